// A whole surah in one scrolling list. Only the verses near the screen are drawn, and only their text is read.
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import {
  BASMALA,
  findSurah,
  hasBasmalaHeading,
  surahs,
  verseKey,
  versesIn,
  type Surah,
  type VerseId,
} from '../../domain/quran/verses';
import { useAppSelector } from '../../state/hooks';
import { selectReadingSettings } from '../../state/readingSettings';
import { StudyVerse } from '../../ui/goals/StudyVerse';
import { KeepAwake } from '../../ui/KeepAwake';
import { NotFound } from '../../ui/NotFound';
import { QuranText } from '../../ui/quran/QuranText';
import { useVerseText } from '../../ui/quran/useVerseText';
import { VerseBar } from '../../ui/quran/VerseBar';
import type { ScreenProps } from '../../ui/routes';
import { contentStyles, Screen } from '../../ui/Screen';
import { usePalette } from '../../ui/theme/theme';

/** The shortest surah's length, so that none draws more before its first frame. */
const FIRST_DRAWN = 3;

const renderVerse: ListRenderItem<VerseId> = ({ item }) => (
  <View testID={`review-${verseKey(item, '-')}`} style={styles.verse}>
    <StudyVerse verse={item} />
    <VerseBar verse={item}>{null}</VerseBar>
  </View>
);

function Basmala(): ReactElement {
  const size = useAppSelector((state) => selectReadingSettings(state).arabicSize);
  return <QuranText text={BASMALA} size={size} color={usePalette().softText} style={styles.basmala} />;
}

function Verses({ surah }: { surah: Surah }): ReactElement {
  // Rows without their text are short, and the list would draw dozens of them ahead of the first words.
  const loaded = useDeferredValue(useVerseText(surah.first).value !== undefined, false);
  const verses = versesIn(surah);
  return (
    <FlatList
      testID="review-list"
      tabIndex={0}
      data={loaded ? verses : verses.slice(0, FIRST_DRAWN)}
      keyExtractor={String}
      renderItem={renderVerse}
      ListHeaderComponent={hasBasmalaHeading(surah) ? Basmala : undefined}
      initialNumToRender={FIRST_DRAWN}
      windowSize={7}
      contentContainerStyle={contentStyles.list}
    />
  );
}

export function SurahReviewScreen({ route }: ScreenProps<'SurahReview'>): ReactElement {
  const { t } = useTranslation('goals');
  const surah = findSurah(Number(route.params.surah));
  if (!surah) return <NotFound message={t('verseField.noSurah', { last: surahs.length })} />;
  return (
    <Screen list title={`${surah.number}. ${surah.name}`}>
      <KeepAwake />
      <Verses key={surah.number} surah={surah} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  verse: { gap: 8, paddingVertical: 7 },
  basmala: { textAlign: 'center' },
});
