import {
  findSurah,
  findVerse,
  FIRST_VERSE,
  hasBasmalaHeading,
  LAST_VERSE,
  refOf,
  rosetteOf,
  sajdaOf,
  surahs,
  toVerseId,
  verseAt,
  verseKey,
  versesIn,
} from './verses';

const all = versesIn({ first: FIRST_VERSE, last: LAST_VERSE });

test('114 surahs hold the 6,236 verses in order, and every reference leads back to its verse', () => {
  expect(surahs).toHaveLength(114);
  expect(all).toHaveLength(6236);
  expect(surahs.flatMap(versesIn)).toEqual(all);
  expect(all.map(refOf).map(({ surah, ayah }) => findVerse(surah, ayah))).toEqual(all);
});

test.each([
  [0, 1],
  [115, 1],
  [1, 0],
  [1, 8],
  [2, 287],
  [2, -1],
  [2, 1.5],
  [1.5, 1],
  [NaN, NaN],
])('there is no verse %d:%d', (surah, ayah) => {
  expect(findVerse(surah, ayah)).toBeUndefined();
  expect(() => verseAt(surah, ayah)).toThrow(RangeError);
});

test('nothing lies before the first verse or after the last', () => {
  expect([0, 1, 6236, 6237, 1.5].map(toVerseId)).toEqual([undefined, 1, 6236, undefined, undefined]);
  expect([findSurah(0), findSurah(115)]).toEqual([undefined, undefined]);
});

test('only El-Fatiha and Et-Tevbe have no basmala heading', () => {
  expect(surahs.filter((surah) => !hasBasmalaHeading(surah)).map(({ number }) => number)).toEqual([1, 9]);
});

test('fourteen of the fifteen sajdas are Hanafi', () => {
  expect(all.filter((verse) => sajdaOf(verse) === 'hanafi')).toHaveLength(14);
  expect(all.filter((verse) => sajdaOf(verse) === 'other').map((verse) => verseKey(verse))).toEqual([
    '22:77',
  ]);
});

test("a rosette is the verse's number in Arabic-Indic digits", () => {
  const digits = new Intl.NumberFormat('ar-u-nu-arab');
  const longest = versesIn(findSurah(2));
  expect(longest.map(rosetteOf)).toEqual(longest.map((_, index) => digits.format(index + 1)));
});
