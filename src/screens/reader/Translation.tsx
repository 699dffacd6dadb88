// A verse's Bosnian text on paper, with the sajda's label where there is one.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { sajdaOf, verseKey, type VerseId } from '../../domain/quran/verses';
import { i18n } from '../../locale/i18n';
import { themedStyles } from '../../ui/theme/theme';

interface Props {
  verse: VerseId;
  text: string;
  size: number;
  /** Context for the verse that follows it. */
  dimmed?: boolean;
  style?: TextProps['style'];
}

export const TRANSLATION_LINE_HEIGHT = 1.5;

export function Translation({ verse, text, size, dimmed, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Text
      testID={`${dimmed ? 'context' : 'translation'}-${verseKey(verse, '-')}`}
      style={[
        dimmed ? styles.dimmed : styles.text,
        { fontSize: size, lineHeight: size * TRANSLATION_LINE_HEIGHT },
        style,
      ]}
    >
      {text}
    </Text>
  );
}

export function SajdaLabel({ verse }: { verse: VerseId }): ReactElement | null {
  const styles = useStyles();
  const sajda = sajdaOf(verse);
  return sajda ? <Text style={styles.sajda}>{i18n.t(`reader:sajda.${sajda}`)}</Text> : null;
}

const useStyles = themedStyles((palette) => ({
  text: { color: palette.ink, writingDirection: 'ltr' },
  dimmed: { color: palette.softInk, fontStyle: 'italic', writingDirection: 'ltr' },
  sajda: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.accentInk,
    color: palette.accentInk,
    fontSize: 13,
    fontWeight: '600',
  },
}));
