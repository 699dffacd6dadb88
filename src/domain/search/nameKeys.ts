// Reduces the name of a surah or a passage to keys on which its many transliterations agree.
import { foldArabic } from '../text/foldArabic';

/** A surah, or a passage with its title, and the keys of all its names. Prepared by tools/search. */
export interface Named {
  surah: number;
  passage?: { title: string; first: number; last: number };
  /** Folded, without spaces. */
  spelled: string[];
  meanings: string[];
  sounds: string[];
  stems: string[];
}

/** In names `dj` and `đ` stand for `dž`, and `šura` must not turn into the word `sura`. */
export const foldName = (text: string): string =>
  foldArabic(
    text
      .normalize('NFC')
      .replace(/dj|đ/gi, 'dz')
      .replace(/š(?=ura)/gi, 'sh'),
  );

export const joined = (folded: string): string => folded.replace(/ /g, '');

export const ARTICLE = /^(?:[aeu]?(?:l|[dnrstz]|[dst]h)|ال)$/;

export function withoutArticle(folded: string): string {
  const [first, ...rest] = folded.split(' ');
  return rest.length > 0 && ARTICLE.test(first!) ? rest.join(' ') : folded.replace(/^ال(?=.)/, '');
}

/** Applied in order. Bosnian and English spell the same Arabic sounds differently. */
const SOUNDS: [RegExp, string][] = [
  [/dzh?|y/g, 'j'],
  [/[st]h/g, 's'],
  [/dh/g, 'z'],
  [/kh/g, 'h'],
  [/gh/g, 'g'],
  [/q/g, 'k'],
  [/w/g, 'v'],
  [/ee/g, 'i'],
  [/o/g, 'u'],
  [/e/g, 'a'],
  [/(.)\1+/g, '$1'],
  [/au/g, 'av'],
  [/ai/g, 'aj'],
  [/ij/g, 'i'],
  [/(.{3}a)h$/, '$1'],
];

/** `Bekare`, `baqara` and `Baqarah` all give `bakara`. */
export const soundOf = (folded: string): string =>
  SOUNDS.reduce((sound, [pattern, plain]) => sound.replace(pattern, plain), joined(folded));

/** A sound without its case ending: `Jasin`, `Jasina`, `Jasinu`. */
export const stemOf = (sound: string): string => sound.replace(/(.{3})(?:um|[aiu])$/, '$1');
