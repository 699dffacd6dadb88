import { pageParams, verseParams } from '../../ui/quran/readerLink';
import { FIRST_VERSE, LAST_VERSE, verseAt, versesIn } from '../../domain/quran/verses';
import { readEntry, readView } from './entry';

test('the link of every verse and of every page leads back to it', () => {
  const verses = versesIn({ first: FIRST_VERSE, last: LAST_VERSE });
  expect(verses.map((verse) => readEntry(verseParams(verse)))).toEqual(verses.map((verse) => ({ verse })));
  for (const mode of ['read', 'listen']) {
    const entries = Array.from({ length: 604 }, (_, index) => ({ page: index + 1, mode }));
    expect(entries.map(({ page }) => readEntry(pageParams(page, mode)))).toEqual(entries);
  }
});

test('capitals, spaces and leading zeros change nothing', () => {
  expect(readEntry({ scope: 'Stranica', number: ' 050 ' })).toEqual({ page: 50, mode: 'read' });
  expect(readEntry({ scope: '002', number: '255 ' })).toEqual({ verse: verseAt(2, 255) });
  expect(readView({ prikaz: 'Mushaf ' })).toBe('mushaf');
});

test.each(['0', '605', '-1', '1.5', '1e2', '0x10', '50a', '', '99999999999999999999', undefined])(
  'page "%s" is refused with the pages that there are',
  (number) => {
    expect(readEntry({ scope: 'stranica', number })).toEqual({
      problem: expect.stringContaining('od 1 do 604'),
    });
  },
);

test.each([
  ['0', '1', 'sure od 1 do 114'],
  ['115', '1', 'sure od 1 do 114'],
  ['sura', '1', 'sure od 1 do 114'],
  ['2', '287', 'El-Bekare ima 286 ajeta'],
  ['2', '0', 'El-Bekare ima 286 ajeta'],
  ['92', 'x', 'ima 21 ajet.'],
])('%s/%s is refused: %s', (scope, number, reason) => {
  expect(readEntry({ scope, number })).toEqual({ problem: expect.stringContaining(reason) });
});

test('a link without a known view leaves the remembered one', () => {
  const views = ['tekst', 'mushaf', 'slika', 'constructor', undefined].map((prikaz) => readView({ prikaz }));
  expect(views).toEqual(['text', 'mushaf', undefined, undefined, undefined]);
});
