// Folds Arabic for matching. The result is for comparing only, and is never shown.
import { foldLatin } from './fold';

/** Alif wasla, alif maqsura, ta marbuta, and what Persian and Urdu keyboards type. */
const VARIANTS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
  ڪ: 'ك',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
};
const VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');

/** Tatweel and the small waw and ya: marks that Unicode counts as letters. */
const LETTER_LIKE_MARKS = /[\u0640\u06e5\u06e6]/g;

export const hasArabic = (text: string): boolean =>
  /[\u0621-\u064a\u0671-\u06d3\ufb50-\ufd3d\ufdf0-\ufdfd\ufe80-\ufefc]/.test(text);

/**
 * Like `foldLatin`, which it includes, for Arabic: no marks, one form of each letter, and ASCII digits.
 * A hamza is dropped from its carrier. `يا` and `و` join the next word, as people type them both ways.
 */
export function foldArabic(text: string): string {
  return foldLatin(text.normalize('NFKD').replace(LETTER_LIKE_MARKS, ''))
    .replace(VARIANT, (letter) => VARIANTS[letter]!)
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/(^| )و /g, '$1و')
    .replace(/(^| )(و?يا) /g, '$1$2');
}

/** What remains of folded Arabic without the letters that its spellings disagree on. Spaces stay. */
export const skeletonOf = (folded: string): string =>
  folded
    .replace(/لل/g, 'ل')
    .replace(/[اويء]/g, '')
    .replace(/ت/g, 'ه')
    .replace(/ص/g, 'س');
