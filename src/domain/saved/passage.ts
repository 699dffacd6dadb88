// A few consecutive verses of one surah, as they are copied and shared.
import { i18n } from '../../locale/i18n';
import { refOf, rosetteOf, surahOf, verseKey, type VerseId, type VerseRange } from '../quran/verses';

export const PASSAGE_LIMIT = 10;

interface PassageVerse {
  id: VerseId;
  arabic: string;
  bosnian: string;
}

/** Never empty. */
export type Passage = readonly PassageVerse[];

export const longestPassageFrom = (first: VerseId): VerseRange => ({
  first,
  last: Math.min(first + PASSAGE_LIMIT - 1, surahOf(first).last) as VerseId,
});

/** `2:255` or `2:255–257` */
export function passageKey(passage: Passage): string {
  const start = verseKey(passage[0]!.id);
  return passage.length === 1 ? start : `${start}–${refOf(passage[passage.length - 1]!.id).ayah}`;
}

/** The reference and the translator's name, a line each. */
export function passageCredit(passage: Passage): string {
  const surah = surahOf(passage[0]!.id).name;
  return `${i18n.t('saved:share.source', { surah, verses: passageKey(passage) })}\n${i18n.t('saved:share.translator')}`;
}

/** Numbered when the passage has more than one verse. */
export const translationIn = (passage: Passage, { id, bosnian }: PassageVerse): string =>
  passage.length === 1 ? bosnian : `(${refOf(id).ayah}) ${bosnian}`;

/** Other apps lack the font that draws a rosette, so ornate brackets stand in for it. */
export function passageText(passage: Passage): string {
  const arabic = passage.map(({ id, arabic }) => `${arabic} \ufd3f${rosetteOf(id)}\ufd3e`);
  const bosnian = passage.map((verse) => translationIn(passage, verse));
  return [arabic.join('\n'), bosnian.join('\n'), passageCredit(passage)].join('\n\n');
}
