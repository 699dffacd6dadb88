import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { verseAt, verseKey, type VerseId } from '../../src/domain/quran/verses';
import { verseIn } from '../../src/domain/search/corpus';
import { wordsOf } from '../../src/domain/search/highlight';
import { indexes, placesFor, versesFor } from '../../src/domain/search/testing/searchFor';
import { root } from '../lib/step';
import { readArabic, readBosnian } from '../quran/sources';
import { readEnglishNames } from './names';
import { passages, surahAliases } from './otherNames';

test('results show the same text as the Reader', () => {
  expect(indexes.arabic.verses).toEqual(readArabic());
  expect(indexes.bosnian.verses).toEqual(readBosnian());
});

test.each(['bosnian', 'arabic'] as const)('folding keeps every word of the %s text', (language) => {
  const { verses, spellings } = indexes[language];
  const changed = verses.filter(
    (real, index) =>
      wordsOf(real).length !== verseIn(spellings[0]!, (index + 1) as VerseId).split(' ').length,
  );
  expect(changed).toEqual([]);
});

test('every English name, other name and passage is found', () => {
  const expected = [
    ...readEnglishNames().map((name, index) => [name, `surah ${index + 1}`]),
    ...Object.entries(surahAliases).flatMap(([surah, names]) =>
      names.map((name) => [name, `surah ${surah}`]),
    ),
    ...passages.flatMap(({ title, aliases, at }) =>
      [title, ...aliases].map((name) => [name, verseKey(verseAt(at[0], at[1]))]),
    ),
  ];
  expect(expected.filter(([name, place]) => !placesFor(name!).slice(0, 2).includes(place!))).toEqual([]);
});

test.each(['tanzil-simple-clean', 'tanzil-simple-min', 'imla', 'hafs-v13'])(
  'a phrase from the %s edition finds its verse',
  async (edition) => {
    const file = join(root, `node_modules/@ghoran/text/json/quran-text-${edition}.json`);
    const verses: string[] = JSON.parse(readFileSync(file, 'utf8'));
    const cut = fc.tuple(fc.integer({ min: 1, max: 6236 }), fc.nat());
    const missed = (await fc.sample(cut, { seed: 114, numRuns: 300 }))
      .map(([verse, start]) => {
        const words = verses[verse - 1]!.split(' ');
        const from = start % Math.max(1, words.length - 3);
        return [verseKey(verse as VerseId), words.slice(from, from + 4).join(' ')] as const;
      })
      .filter(([key, phrase]) => !versesFor(phrase).includes(key));
    expect(missed).toEqual([]);
  },
);
