// One verse of the text view: its Arabic and translation, stacked or side by side, over its bar.
import { type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { verseKey, type VerseId } from '../../../domain/quran/verses';
import type { ReadingSettings } from '../../../state/readingSettings';
import { QuranText } from '../../../ui/quran/QuranText';
import { themedStyles, usePalette } from '../../../ui/theme/theme';
import { SajdaLabel, Translation } from '../Translation';
import { useHighlighted } from '../useHighlighted';
import { useSession } from '../useSession';
import { VerseActions } from './VerseActions';

export interface VerseBlockProps {
  verse: VerseId;
  arabic: string;
  bosnian: string;
  settings: ReadingSettings;
  beside: boolean;
  /** Whether the bar's buttons work yet. */
  live: boolean;
}

export function VerseBlock({
  verse,
  arabic,
  bosnian,
  settings,
  beside,
  live,
}: VerseBlockProps): ReactElement {
  const styles = useStyles();
  const { ink } = usePalette();
  const session = useSession();
  const highlighted = useHighlighted(verse);
  const key = verseKey(verse, '-');

  const original = settings.shown !== 'translation' && (
    <QuranText
      testID={`arabic-${key}`}
      text={arabic}
      verse={verse}
      size={settings.arabicSize}
      color={ink}
      style={beside && styles.column}
    />
  );
  const translation = settings.shown !== 'arabic' && (
    <Translation
      verse={verse}
      text={bosnian}
      size={settings.translationSize}
      style={[styles.translation, beside && [styles.column, { paddingTop: settings.arabicSize / 2 }]]}
    />
  );

  return (
    <View
      testID={highlighted ? `highlight-${key}` : undefined}
      style={[styles.block, highlighted && styles.highlighted]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={() => session.set({ menu: { verse } })}
        style={[styles.texts, beside && styles.beside]}
      >
        {original}
        {translation}
      </Pressable>
      <SajdaLabel verse={verse} />
      <VerseActions verse={verse} live={live} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  block: { gap: 8, width: '100%', maxWidth: 1100, alignSelf: 'center', padding: 10 },
  highlighted: { backgroundColor: palette.highlight },
  texts: { gap: 2, cursor: 'auto', userSelect: 'none' },
  beside: { flexDirection: 'row-reverse', gap: 28 },
  column: { flex: 1 },
  translation: { paddingHorizontal: 6 },
}));
