// A dhikr that the user writes, and the rules of its form.
import { exceeds, shortened } from '../text/characters';
import { parseNumber, type NumberRange } from '../text/number';

export const MAX_CHARACTERS = 500;
export const TARGETS: NumberRange = { min: 1, max: 9999 };

export interface CustomDhikr {
  text: string;
  meaning: string;
  target: number;
}

/** The form's fields, as typed. */
export type DhikrDraft = Record<keyof CustomDhikr, string>;

/** Spaces, direction marks and other invisible characters alone are not a text. */
export const isBlank = (text: string): boolean => !/[^\s\p{Cf}]/u.test(text);

export const isTooLong = (text: string): boolean => exceeds(text.trim(), MAX_CHARACTERS);

/** About three lines of a list's row. */
export const listedName = (text: string): string => shortened(text.replace(/\s+/g, ' '), 80);

/** The dhikr, or the first field that breaks its rule. */
export function parseDraft({ text, meaning, target: typed }: DhikrDraft): CustomDhikr | keyof DhikrDraft {
  const target = parseNumber(typed, TARGETS);
  if (isBlank(text) || isTooLong(text)) return 'text';
  if (isTooLong(meaning)) return 'meaning';
  if (target === null) return 'target';
  return { text: text.trim(), meaning: meaning.trim(), target };
}
