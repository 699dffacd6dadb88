// Quotes a verse on the sheet, by reference to the bundled text.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VerseId } from '../../domain/quran/verses';
import { useAppSelector } from '../../state/hooks';
import { selectReadingSettings, type ReadingSettings } from '../../state/readingSettings';
import { LoadFailed } from '../LoadFailed';
import { Text } from '../Text';
import { usePalette } from '../theme/theme';
import { QuranText } from './QuranText';
import { useVerseText } from './useVerseText';

interface Props {
  verse: VerseId;
  shown?: ReadingSettings['shown'];
}

export function VerseQuote({ verse, shown = 'both' }: Props): ReactElement {
  const { value: text, retry } = useVerseText(verse);
  const { arabicSize, translationSize } = useAppSelector(selectReadingSettings);
  const color = usePalette().text;
  if (retry) return <LoadFailed retry={retry} />;
  return (
    <View style={styles.quote}>
      {text && shown !== 'translation' && (
        <QuranText text={text.arabic} verse={verse} size={arabicSize} color={color} />
      )}
      {text && shown !== 'arabic' && (
        <Text style={{ fontSize: translationSize, lineHeight: translationSize * 1.5 }}>{text.bosnian}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ quote: { gap: 4, minHeight: 48 } });
