// The lines hold the whole Quran, as the 1405 AH Madinah print breaks it.
import { createHash } from 'node:crypto';
import { pageOf } from '../../src/domain/quran/pages';
import {
  BASMALA,
  hasBasmalaHeading,
  rosetteOf,
  surahs,
  verseAt,
  verseKey,
} from '../../src/domain/quran/verses';
import { readArabic } from '../quran/sources';
import { layOutPages } from './layout';

const arabic = readArabic();
const pages = layOutPages();
const lines = pages.flat();
const itemsOf = (someLines) => someLines.flatMap((line) => line.items ?? []);
const spaced = (text) => text.replaceAll('\u00a0', ' ');

test('604 pages hold 9,046 lines: eight on the first two, fifteen on the rest', () => {
  expect(pages.map((page) => page.length)).toEqual([8, 8, ...Array(602).fill(15)]);
  expect(lines).toHaveLength(9046);
});

test('every word appears once and in order, and a rosette closes each verse', () => {
  const expected = arabic.flatMap((text, index) =>
    [...spaced(text).split(' '), rosetteOf(index + 1)].map((word) => `${index + 1} ${word}`),
  );
  const laidOut = itemsOf(lines).flatMap(({ verse, text }) =>
    spaced(text)
      .split(' ')
      .map((word) => `${verse} ${word}`),
  );
  expect(laidOut).toEqual(expected);
});

test('every verse is on the page where the Reader looks for it', () => {
  const astray = pages.flatMap((page, index) =>
    itemsOf(page).filter(({ verse }) => pageOf(verse) !== index + 1),
  );
  expect(astray).toEqual([]);
});

test('each surah opens with its title and, but for 1 and 9, the basmala', () => {
  for (const surah of surahs) {
    const at = lines.findIndex((line) => line.kind === 'title' && line.surah === surah.number);
    const heading = hasBasmalaHeading(surah) ? lines[at + 1] : undefined;
    if (heading) expect(heading.words.join(' ')).toBe(BASMALA);
    expect(lines[at + (heading ? 2 : 1)].items[0].verse).toBe(surah.first);
  }
  expect(lines.filter((line) => line.kind === 'basmala')).toHaveLength(112);
  expect(pages.filter((page) => page.at(-1).kind === 'title')).toHaveLength(21);
});

test('the quarter sign stays with the word after it', () => {
  const marked = itemsOf(lines).filter(({ text }) => text.includes('۞'));
  expect(marked).toHaveLength(199);
  expect(marked.filter(({ text }) => !/^۞\u00a0./.test(text))).toEqual([]);
});

test('line 13 of page 443 opens with the last two words of 36:52', () => {
  const verse = verseAt(36, 52);
  const opening = pages[442][12].items.slice(0, 2).map((item) => item.text);
  expect(opening).toEqual(arabic[verse - 1].split(' ').slice(-2));
});

test('the line breaks are those that were compared with an independent count of the print', () => {
  const outline = lines.map((line) =>
    line.kind === 'text'
      ? `${verseKey(line.items[0].verse)} ${line.items.length}`
      : `${line.kind} ${line.surah}`,
  );
  expect(createHash('sha256').update(outline.join('\n')).digest('hex')).toBe(
    'a89ed9cfbc5b3bdd2eb4b207ef0c843b7e63921ff0eed018ae8d52be9363df99',
  );
});

test.each([
  ['gains', (text) => `${text} ${text.split(' ')[0]}`],
  ['loses', (text) => text.split(' ').slice(1).join(' ')],
])('a verse that %s a word stops the generator', (_, change) => {
  const index = verseAt(2, 255) - 1;
  expect(() => layOutPages(arabic.with(index, change(arabic[index])))).toThrow('2:255');
});
