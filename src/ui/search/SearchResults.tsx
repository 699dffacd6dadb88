// Runs a query and lists what it finds, under the number of verses.
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { loadSearchIndex, peekSearchIndex } from '../../device/searchIndex';
import type { VerseId } from '../../domain/quran/verses';
import type { Place, Problem } from '../../domain/search/findPlaces';
import { languageOf } from '../../domain/search/languages';
import { LONGEST_QUERY, search, type Results } from '../../domain/search/search';
import { i18n } from '../../locale/i18n';
import type { Mode } from '../../state/places';
import { EmptyState } from '../EmptyState';
import { LoadFailed } from '../LoadFailed';
import { Notice } from '../Notice';
import { contentStyles } from '../Screen';
import { Text } from '../Text';
import { useLoaded } from '../useLoaded';
import { PlaceRow } from './PlaceRow';
import { useOpenResult } from './useOpenResult';
import { VerseRow } from './VerseRow';

type Heading = 'otherSpelling' | 'scatteredWords' | 'inside';
/** A verse found in the text is its bare id, since one letter finds thousands. */
type Item = Place | Heading | VerseId;

function itemsOf({ places, text }: Results): Item[] {
  const items: Item[] = places;
  if (!text) return items;
  return items.concat(
    text.fit !== 'exact' && text.verses.length > 0 ? text.fit : [],
    text.verses,
    text.inside.length > 0 ? 'inside' : [],
    text.inside,
  );
}

const keyOf = (_item: Item, index: number): string => String(index);

const messageOf = (problem: Problem): string =>
  problem.kind === 'noVerse'
    ? i18n.t('search:problems.noVerse', {
        number: problem.number,
        surah: problem.surah.name,
        length: i18n.t('verses', { count: problem.surah.length }),
      })
    : i18n.t(`search:problems.${problem.kind}`, { number: problem.number });

export const SearchResults = memo(function SearchResults(props: { query: string; mode: Mode }): ReactElement {
  const { query, mode } = props;
  const { t } = useTranslation('search');
  const open = useOpenResult(mode);
  const language = languageOf(query);
  const { value: index, retry } = useLoaded(language, loadSearchIndex, peekSearchIndex);
  // Read anew on each render, so that a retry of the index above brings the translation too.
  const translation =
    useLoaded('bosnian', loadSearchIndex, peekSearchIndex).value ?? peekSearchIndex('bosnian');
  const results = useMemo(() => search(query, index), [query, index]);
  const items = useMemo(() => (results === 'tooLong' ? [] : itemsOf(results)), [results]);

  if (results === 'tooLong') {
    return (
      <View style={contentStyles.list}>
        <Notice testID="search-problem" message={t('tooLong', { limit: LONGEST_QUERY })} />
      </View>
    );
  }
  const { problems, count, waiting, text } = results;

  const renderItem = ({ item }: { item: Item }): ReactElement => {
    if (typeof item === 'string') {
      return (
        <Text role="heading" size="caption" tone="warning" style={styles.heading}>
          {t(`headings.${item}`)}
        </Text>
      );
    }
    if (typeof item === 'object') return <PlaceRow place={item} translation={translation} open={open} />;
    return (
      <VerseRow
        verse={item}
        bosnian={translation?.verses[item - 1]}
        arabic={language === 'arabic' ? index?.verses[item - 1] : undefined}
        spansIn={text?.spansIn}
        onOpen={open.verse}
      />
    );
  };

  return (
    <>
      <View aria-live="polite" style={[contentStyles.column, styles.status]}>
        <Text size="caption" tone="soft" style={styles.count}>
          {waiting && !retry && t('searching')}
          {count !== undefined && (
            <>
              {t('found')}{' '}
              <Text testID="search-count" size="caption" style={styles.number}>
                {count}
              </Text>
            </>
          )}
        </Text>
        {waiting && retry && <LoadFailed retry={retry} />}
        {problems.map(messageOf).map((message) => (
          <Notice key={message} testID="search-problem" message={message} />
        ))}
      </View>
      <FlatList
        // A new list starts at the top and draws one screenful; a reused one would redraw its whole window.
        key={`${waiting} ${query}`}
        testID="search-results"
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={[contentStyles.list, styles.list]}
        ListEmptyComponent={
          waiting || problems.length > 0 ? undefined : (
            <EmptyState icon="search-outline" message={t('nothing')} />
          )
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  status: { gap: 6, paddingTop: 8, paddingBottom: 4 },
  count: { paddingHorizontal: 14 },
  number: { fontWeight: '700' },
  list: { paddingTop: 0 },
  heading: { paddingTop: 14, paddingBottom: 4, fontWeight: '600' },
});
