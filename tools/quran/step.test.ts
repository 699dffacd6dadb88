// The generated text, read the way the app reads it.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadVerse } from '../../src/device/quranText';
import { pageOf } from '../../src/domain/quran/pages';
import {
  BASMALA,
  BASMALA_TRANSLATION,
  FIRST_VERSE,
  LAST_VERSE,
  rosetteOf,
  sajdaOf,
  verseAt,
  verseKey,
  versesIn,
} from '../../src/domain/quran/verses';
import { root } from '../lib/step';
import { translationErrata } from './errata';

jest.mock('../../src/device/dataFile', () => jest.requireActual('../../src/device/testing/dataFile'));

const all = versesIn({ first: FIRST_VERSE, last: LAST_VERSE });
const font = readFileSync(join(root, 'generated/quran/hafs.ttf'));
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const texts = [];

beforeAll(async () => {
  for (const verse of all) texts.push(await loadVerse(verse));
});

// A digest may change only together with an erratum that explains the change.
test.each([
  ['arabic', 'ef73a688345ff57c4d877acc1a1ae183b299dfffa67434c6d6184412ab408786'],
  ['bosnian', '99520557964abb4f967a270fbc313d6eea76cec9c95fbf66c82d15dce1dbe6a4'],
])('no letter of the %s text has changed', (language, digest) => {
  expect(sha256(texts.map((text) => text[language]).join('\n'))).toBe(digest);
});

test('no verse has changed its number or its page', () => {
  expect(sha256(all.map((verse) => `${verseKey(verse)} ${pageOf(verse)}`).join('\n'))).toBe(
    'ffac0a43b56218c6acc4817b3f940970f6297d702e57abfdd6b8729e7450e7d9',
  );
});

test('the font is unchanged, as its licence asks', () => {
  expect(sha256(font)).toBe('aa68bffce289b4c0ebac68e90502eb69e42356abcd1603cb2b8e99c2c723f145');
});

test('each misprint is corrected', () => {
  expect(translationErrata).toHaveLength(5);
  for (const { surah, ayah, printed, right } of translationErrata) {
    const { bosnian } = texts[verseAt(surah, ayah) - 1];
    expect(bosnian).toContain(right);
    expect(bosnian).not.toContain(printed);
  }
});

test('the basmala heading is the text of 1:1', () => {
  expect({ arabic: BASMALA, bosnian: BASMALA_TRANSLATION }).toEqual(texts[0]);
});

test('the verses labelled as a sajda are those that carry its sign', () => {
  expect(all.filter(sajdaOf)).toEqual(all.filter((verse) => texts[verse - 1].arabic.includes('۩')));
});

test('the font has a glyph for every character of the text and its rosettes', () => {
  // HarfBuzz is an ES module with top-level await, which Jest cannot load.
  const script = `
    const { Blob, Face } = await import('harfbuzzjs');
    console.log(new Face(new Blob(fs.readFileSync(0))).collectUnicodes().join());`;
  const listed = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
    cwd: root,
    input: font,
  });
  const covered = new Set(String(listed).split(',').map(Number));
  const drawn = all.map((verse) => `${texts[verse - 1].arabic}\u00a0${rosetteOf(verse)}`);
  const characters = [...new Set(drawn.join(''))];
  expect(characters.filter((character) => !covered.has(character.codePointAt(0)))).toEqual([]);
});
