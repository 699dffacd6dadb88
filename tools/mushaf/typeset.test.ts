// Typesetting, tried on rectangles whose ink is known exactly.
import { IMAGE_WIDTH, SIDE_MARGIN } from '../../src/domain/quran/mushaf';
import { verseAt } from '../../src/domain/quran/verses';
import { measureInk, trace } from './ink';
import { MAX_STRETCH, MIN_STRETCH } from './justify';
import { inkLeft, inkRight } from './shape';
import { typesetPage } from './typeset';

/** Reads a word as `advance left right bottom top`, in em. */
function shape(text) {
  const [advance, left, right, bottom, top] = text.split(' ').map(Number);
  const corners = [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
    [left, bottom],
  ];
  const points = trace(
    corners.map((values, index) => ({ type: index ? 'L' : 'M', values })),
    1,
  );
  return { svg: '', advance, ink: measureInk([{ points, offset: [0, 0] }]) };
}

const word = '1.6 0 1.6 -0.3 0.8';
const line = (count, text = word, verse = verseAt(2, 10)) => ({
  kind: 'text',
  items: [
    ...Array(count).fill({ verse, text, rosette: false }),
    { verse, text: '0.8 0 0.8 -0.2 0.6', rosette: true },
  ],
});
const page = (...first) => typesetPage([...first, ...Array(15 - first.length).fill(line(8))], shape);

test.each([4, 8, 11])('a line of %i words fills the measure within the bounds of scale', (count) => {
  const { words } = page(line(count))[0];
  expect(inkRight(words[0])).toBeCloseTo(IMAGE_WIDTH - SIDE_MARGIN, 1);
  expect(inkLeft(words.at(-1))).toBeCloseTo(SIDE_MARGIN, 1);
  expect(words[0].stretch).toBeGreaterThanOrEqual(MIN_STRETCH);
  expect(words[0].stretch).toBeLessThanOrEqual(MAX_STRETCH);
  expect(words.at(-1).stretch).toBe(1);
});

test('a short line is centred when it ends a surah', () => {
  const { words } = page(line(4, word, verseAt(2, 286)))[0];
  expect(inkLeft(words.at(-1))).toBeGreaterThan(200);
  expect(inkLeft(words.at(-1))).toBeCloseTo(IMAGE_WIDTH - inkRight(words[0]));
});

test('ink that overhangs a word stays clear of its neighbour', () => {
  const { words } = page(line(10, '1.2 -0.4 1.3 -0.3 0.8'))[0];
  words.slice(1).forEach((left, index) => expect(inkLeft(words[index]) - inkRight(left)).toBeGreaterThan(4));
});

test('the type shrinks until two lines no longer touch', () => {
  const [upper, lower] = page(line(8, '1.6 0 1.6 -0.7 0.8'), line(8, '1.6 0 1.6 -0.3 1.2')).map(
    ({ words }) => words[0],
  );
  expect(upper.size).toBeLessThan(page()[0].words[0].size);
  expect(upper.y + 0.7 * upper.size).toBeLessThan(lower.y - 1.2 * lower.size);
});

test('a line that cannot fit stops the generator', () => {
  expect(() => page(line(16))).toThrow('do not fit');
});
