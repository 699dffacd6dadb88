// Verses from the bundled text, or some words of one, with a button that opens them in the Reader.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { passageRange, pickWords, type Passage } from '../../domain/catalog/content';
import { passageLabel } from '../../domain/dhikr/references';
import { versesIn, type VerseId } from '../../domain/quran/verses';
import { useAppSelector } from '../../state/hooks';
import { selectReadingSettings } from '../../state/readingSettings';
import { Button } from '../Button';
import { Card } from '../Card';
import { LoadFailed } from '../LoadFailed';
import { QuranText } from '../quran/QuranText';
import { useOpenReader } from '../quran/useOpenReader';
import { useVerseText } from '../quran/useVerseText';
import { VerseQuote } from '../quran/VerseQuote';
import { usePalette } from '../theme/theme';

type Words = readonly [number, number];

interface Props {
  passage: Passage;
  words?: Words;
  /** What is said about the verses. */
  children?: ReactNode;
}

function VerseWords({ verse, words }: { verse: VerseId; words: Words }): ReactElement {
  const { value: text, retry } = useVerseText(verse);
  const { arabicSize } = useAppSelector(selectReadingSettings);
  const color = usePalette().text;
  if (retry) return <LoadFailed retry={retry} />;
  return <QuranText text={text ? pickWords(text.arabic, words) : ' '} size={arabicSize} color={color} />;
}

export function PassageView({ passage, words, children }: Props): ReactElement {
  const { t } = useTranslation('dhikr');
  const { lookUp } = useOpenReader();
  const range = passageRange(passage);
  const reference = passageLabel(passage);
  return (
    <Card>
      {words ? (
        <VerseWords verse={range.first} words={words} />
      ) : (
        versesIn(range).map((verse) => <VerseQuote key={verse} verse={verse} />)
      )}
      {children}
      <Button
        icon="book-outline"
        label={reference}
        aria-label={t('item.openVerse', { reference })}
        onPress={() => lookUp(range.first)}
        style={styles.open}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ open: { alignSelf: 'flex-start', maxWidth: '100%' } });
