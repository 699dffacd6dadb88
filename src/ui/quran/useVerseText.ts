// Gives a verse's Arabic and Bosnian text: undefined until its part of the Quran has loaded.
import { partOfVerse, textParts, verseInPart, type VerseText } from '../../device/quranText';
import type { VerseId } from '../../domain/quran/verses';
import { useLoaded, type Loaded } from '../useLoaded';

export function useVerseText(verse: VerseId): Loaded<VerseText> {
  const { value, retry } = useLoaded(partOfVerse(verse), textParts.load, textParts.peek);
  return { value: value && verseInPart(value, verse), retry };
}
