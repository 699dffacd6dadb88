// A list of saved verses, grouped by surah under ribbons. A long one can be narrowed to one surah.
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { surahOf, type Surah, type VerseId } from '../../domain/quran/verses';
import { Button } from '../Button';
import { contentStyles } from '../Screen';
import { Text } from '../Text';
import { themedStyles } from '../theme/theme';

interface Props {
  /** In the mushaf's order. */
  verses: readonly VerseId[];
  renderVerse(verse: VerseId): ReactNode;
  header?: ReactElement;
  empty: ReactElement;
}

/** Up to this many verses, scrolling is quicker than choosing a surah. */
const FEW = 12;

export function SavedVerses({ verses, renderVerse, header, empty }: Props): ReactElement {
  const { t } = useTranslation('saved');
  const styles = useStyles();
  const [chosen, choose] = useState<Surah>();
  const surahs = useMemo(() => [...new Set(verses.map(surahOf))], [verses]);
  const narrowable = verses.length > FEW && surahs.length > 1;
  const only = narrowable ? surahs.find((surah) => surah === chosen) : undefined;
  const shown = useMemo(
    () => (only ? verses.filter((verse) => surahOf(verse) === only) : verses),
    [verses, only],
  );

  return (
    <>
      {narrowable && (
        <ScrollView horizontal style={styles.chips} contentContainerStyle={styles.chipRow}>
          {[undefined, ...surahs].map((surah) => (
            <Button
              key={surah?.number ?? 0}
              label={surah?.name ?? t('allSurahs')}
              primary={surah === only}
              onPress={() => choose(surah)}
            />
          ))}
        </ScrollView>
      )}
      <FlatList
        key={only?.number}
        data={shown}
        keyExtractor={String}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={7}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <>
            {(index === 0 || shown[index - 1]! < surahOf(item).first) && (
              <View style={styles.ribbon}>
                <Text role="heading" size="label" style={styles.surah}>
                  {`${surahOf(item).number}. ${surahOf(item).name}`}
                </Text>
              </View>
            )}
            <View style={contentStyles.column}>{renderVerse(item)}</View>
          </>
        )}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: { flexGrow: 0, flexShrink: 0 },
  chipRow: { gap: 8, paddingHorizontal: 20, paddingTop: 18, paddingBottom: 8 },
  list: { paddingTop: 8, paddingBottom: 24 },
  ribbon: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    marginTop: 24,
    paddingVertical: 9,
    paddingLeft: 22,
    paddingRight: 26,
    borderTopRightRadius: 22,
    borderBottomRightRadius: 22,
    backgroundColor: palette.chosen,
  },
  surah: { color: palette.onChosen },
}));
