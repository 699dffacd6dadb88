import { surahs } from '../quran/verses';
import { searchShelf } from './search';

const recitations = surahs.map(({ number, name }) => ({ kind: 'recitation', title: name, surah: number }));
const lectures = [
  { kind: 'lecture', title: 'Također o strpljenju', speaker: 'Probni Čitač' },
  { kind: 'lecture', title: 'Post (2. dio)' },
];

test.each([
  ['2', 2],
  ['002', 2],
  ['sura 36.', 36],
  ['  EL BEKARE ', 2],
  ['elbekare', 2],
  ['fatiha', 1],
  ['dzinn', 72],
  ['kurejs', 106],
  ['jasin', 36],
  ['Yaseen', 36],
  ['al-baqarah', 2],
  ['krava', 2],
  ['البقرة', 2],
  ['2:255', 2],
  ['sura ihlas', 112],
  ['bekatre', 2],
])('“%s” finds surah %i alone', (query, surah) => {
  expect(searchShelf(recitations, query).map((item) => item.surah)).toEqual([surah]);
});

test.each(['takodjer', 'citac', 'strpljenju TAKOĐER'])('“%s” finds a lecture', (query) => {
  expect(searchShelf(lectures, query)).toEqual([lectures[0]]);
});

test('punctuation is no pattern', () => {
  expect(searchShelf(lectures, '(2.')).toEqual([lectures[1]]);
});
