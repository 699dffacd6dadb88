// The prepared texts that search reads, loaded when first needed.
import { files } from '../../generated/search/texts';
import type { TextIndex } from '../domain/search/corpus';
import type { Language } from '../domain/search/languages';
import { createParts } from './parts';

const LANGUAGES: Language[] = ['bosnian', 'arabic'];
const parts = createParts<TextIndex>((index) => files[LANGUAGES[index]!]());

export const loadSearchIndex = (language: Language): Promise<TextIndex> =>
  parts.load(LANGUAGES.indexOf(language));

export const peekSearchIndex = (language: Language): TextIndex | undefined =>
  parts.peek(LANGUAGES.indexOf(language));
