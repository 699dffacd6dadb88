// The one search box. Its results take the place of its children while there is a query.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadSearchIndex } from '../../device/searchIndex';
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

/** A failure here is reported by the search that needs the text, which tries again. */
const preload = (): void => void loadSearchIndex('bosnian').catch(() => undefined);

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
