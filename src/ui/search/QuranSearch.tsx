// The one search box. Its results take the place of its children while there is a query.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadSearchIndex, peekSearchIndex } from '../../device/searchIndex';
import { search } from '../../domain/search/search';
import type { Mode } from '../../state/places';
import { contentStyles } from '../Screen';
import { SearchField } from '../SearchField';
import { SearchResults } from './SearchResults';

interface Props {
  query: string;
  onChangeQuery(query: string): void;
  mode: Mode;
  autoFocus?: boolean;
  children: ReactNode;
}

/**
 * One throwaway search compiles the patterns before the first keystroke needs them. A failed load is
 * reported by the search that needs the text, which tries again.
 */
function preload(): void {
  if (peekSearchIndex('bosnian')) return;
  loadSearchIndex('bosnian').then(
    (index) => search('u ime', index),
    () => undefined,
  );
}

export function QuranSearch({ query, onChangeQuery, mode, autoFocus, children }: Props): ReactElement {
  const { t } = useTranslation('search');
  return (
    <>
      <View style={[contentStyles.column, styles.field]}>
        <SearchField
          testID="search-input"
          label={t('field')}
          value={query}
          onChangeText={onChangeQuery}
          onFocus={preload}
          autoFocus={autoFocus}
        />
      </View>
      {query.trim() === '' ? children : <SearchResults query={query} mode={mode} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: 16 } });
