// What text search needs to know about Bosnian and Arabic.
import { foldLatin } from '../text/fold';
import { foldArabic, hasArabic } from '../text/foldArabic';

export type Language = 'bosnian' | 'arabic';

/** Pasted text often brings its translation or reference along; its Arabic decides. */
export const languageOf = (query: string): Language => (hasArabic(query) ? 'arabic' : 'bosnian');

/** Folds verses and queries alike. Neither text has digits, so verse numbers in a paste are dropped. */
export const foldText = (language: Language, text: string): string =>
  (language === 'arabic'
    ? foldArabic(text).replace(/[^\u0621-\u06d3]+/g, ' ')
    : foldLatin(text).replace(/[\d ]+/g, ' ')
  ).trim();

/** Arabic writes these onto the front of a word. */
const PREFIXES = new Set(
  ['', 'و', 'ف'].flatMap((conjunction) =>
    ['', 'ب', 'ل', 'ك', 'ال', 'بال', 'كال', 'لل', 'يا'].map((particle) => conjunction + particle),
  ),
);
const LONGEST_PREFIX = 4;

/** Whether a word of folded text begins here, its prefixes aside. */
export function opensWord(language: Language, folded: string, at: number): boolean {
  if (language === 'bosnian') return at === 0 || folded[at - 1] === ' ';
  const before = folded.slice(Math.max(0, at - LONGEST_PREFIX - 1), at);
  return PREFIXES.has(before.slice(before.lastIndexOf(' ') + 1));
}
