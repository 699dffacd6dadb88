// The bundled Arabic text and its Bosnian translation.
import { files } from '../../generated/quran/text';
import { pageOf } from '../domain/quran/pages';
import { partOfPage, type TextPart } from '../domain/quran/textParts';
import type { VerseId } from '../domain/quran/verses';
import { createParts } from './parts';

export interface VerseText {
  arabic: string;
  bosnian: string;
}

export const textParts = createParts<TextPart>((index) => files[`text${index}` as keyof typeof files]());

export const partOfVerse = (id: VerseId): number => partOfPage(pageOf(id));

export function verseInPart(part: TextPart, id: VerseId): VerseText {
  return { arabic: part.arabic[id - part.first]!, bosnian: part.bosnian[id - part.first]! };
}

export async function loadVerse(id: VerseId): Promise<VerseText> {
  return verseInPart(await textParts.load(partOfVerse(id)), id);
}
