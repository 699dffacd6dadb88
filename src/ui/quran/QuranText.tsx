// Draws all of the Quran's text, byte for byte, in the font that it belongs to.
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { rosetteOf, type VerseId } from '../../domain/quran/verses';

interface Props extends Omit<TextProps, 'children'> {
  text: string;
  /** Ends the text with this verse's rosette. */
  verse?: VerseId;
  size: number;
  color: string;
}

/** The font's stacked marks reach this far; a tighter line would clip them. */
export const QURAN_LINE_HEIGHT = 2;

export function QuranText({ text, verse, size, color, style, ...rest }: Props): ReactElement {
  return (
    <Text
      accessibilityLanguage="ar"
      {...rest}
      style={[styles.text, { color, fontSize: size, lineHeight: size * QURAN_LINE_HEIGHT }, style]}
    >
      {verse === undefined ? text : `${text}\u00a0${rosetteOf(verse)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Marks overhang the first and last letters, and Android clips text to its padding box.
  text: { fontFamily: 'Hafs', textAlign: 'right', writingDirection: 'rtl', paddingHorizontal: 6 },
});
