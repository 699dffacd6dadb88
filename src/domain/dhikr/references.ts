// Names where a text comes from.
import type { ContentOf, Passage } from '../catalog/content';
import { verseAt, verseLabel } from '../quran/verses';

/** `El-Bekare, 255` or `El-Bekare, 285–286`. */
export const passageLabel = ({ surah, from, to }: Passage): string =>
  verseLabel(verseAt(surah, from)) + (to > from ? `–${to}` : '');

export const hadithSource = ({ collection, number }: ContentOf<'hadith'>): string =>
  `${collection}, ${number}`;
