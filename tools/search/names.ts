// Prepares the keys by which surahs and passages are found.
import { createRequire } from 'node:module';
import { join } from 'node:path';
import {
  foldName,
  joined,
  soundOf,
  stemOf,
  withoutArticle,
  type Named,
} from '../../src/domain/search/nameKeys';
import { foldLatin } from '../../src/domain/text/fold';
import { hasArabic } from '../../src/domain/text/foldArabic';
import { root } from '../lib/step';
import { readSurahs, sourceFiles } from '../quran/sources';
import { passages, surahAliases } from './otherNames';

export function readEnglishNames(): string[] {
  const { suraList } = createRequire(__filename)(join(root, sourceFiles.names)) as {
    suraList: { name: { englishTranscription: string } }[];
  };
  return suraList.map(({ name }) => name.englishTranscription);
}

const unique = (keys: string[]): string[] => [...new Set(keys)];

/** `Imranova porodica` is also found from `porodica`. */
const tailsOf = (meaning: string): string[] =>
  meaning
    .split(' ')
    .flatMap((word, index, words) => (index === 0 || word.length > 3 ? [words.slice(index).join('')] : []));

/**
 * English names keep no article in `spelled`, nor does any name in `sounds`: those lists are matched by
 * their beginnings, and every `Al-` would answer someone who types `Allah`.
 */
function keysOf(names: string[], english: string[], meanings: string[]): Omit<Named, 'surah'> {
  const folded = names.map(foldName);
  const bare = [...folded, ...english.map(foldName)].map(withoutArticle);
  const latin = (list: string[]): string[] => list.filter((name) => !hasArabic(name));
  const foldedMeanings = meanings.flatMap((meaning) => [foldName(meaning), foldLatin(meaning)]);
  return {
    spelled: unique([...folded, ...bare].map(joined)),
    meanings: unique(foldedMeanings.flatMap(tailsOf)),
    sounds: unique(latin(bare).map(soundOf)),
    stems: unique(latin([...folded, ...bare, ...foldedMeanings]).map((name) => stemOf(soundOf(name)))),
  };
}

export function prepareNames(): Named[] {
  const english = readEnglishNames();
  return [
    ...readSurahs().map(({ name, arabicName, meaning }, index) => ({
      surah: index + 1,
      ...keysOf([name, arabicName, ...(surahAliases[index + 1] ?? [])], [english[index]!], [meaning]),
    })),
    ...passages.map(({ title, at: [surah, first, last], aliases }) => ({
      surah,
      passage: { title, first, last },
      ...keysOf([title, ...aliases], [], []),
    })),
  ];
}
