// Arabic from outside the Quran, at the Reader's size, and the transliteration that goes under any Arabic.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectReadingSettings } from '../../state/readingSettings';
import { ArabicText } from '../ArabicText';
import { Text } from '../Text';

export function RecitedArabic({ text }: { text: string }): ReactElement {
  const { arabicSize } = useAppSelector(selectReadingSettings);
  return <ArabicText size={arabicSize}>{text}</ArabicText>;
}

export function Transliteration({ text }: { text: string }): ReactElement {
  return <Text style={styles.translit}>{text}</Text>;
}

const styles = StyleSheet.create({ translit: { fontStyle: 'italic' } });
