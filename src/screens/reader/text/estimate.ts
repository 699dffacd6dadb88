// Guesses a verse's height before it is drawn. It errs low, so that a "screenful" always fills the screen.
import type { VerseText } from '../../../device/quranText';
import type { ReadingSettings } from '../../../state/readingSettings';
import { QURAN_LINE_HEIGHT } from '../../../ui/quran/QuranText';
import { TRANSLATION_LINE_HEIGHT } from '../Translation';

// The average advance of a character, in em. Most of the Arabic text's characters are marks with none.
const ARABIC_ADVANCE = 0.19;
const LATIN_ADVANCE = 0.43;
const BAR_AND_PADDING = 66;

export function estimateHeight(
  text: VerseText,
  settings: ReadingSettings,
  width: number,
  beside: boolean,
): number {
  const column = beside ? width / 2 : width;
  const height = (length: number, size: number, advance: number, line: number): number =>
    Math.ceil((length * size * advance) / column) * size * line;
  const { shown, arabicSize, translationSize } = settings;
  const arabic =
    shown === 'translation' ? 0 : height(text.arabic.length, arabicSize, ARABIC_ADVANCE, QURAN_LINE_HEIGHT);
  const bosnian =
    shown === 'arabic'
      ? 0
      : height(text.bosnian.length, translationSize, LATIN_ADVANCE, TRANSLATION_LINE_HEIGHT);
  return BAR_AND_PADDING + (beside ? Math.max(arabic, bosnian) : arabic + bosnian);
}
