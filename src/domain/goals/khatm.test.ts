import * as fc from 'fast-check';
import { isComplete, newKhatm, resumePage, skippedIn, withPagesRead, withSkippedRead } from './khatm';

const DAY = '2027-02-10';
const from = (page) => newKhatm('k', DAY, 5, page);
const read = (khatm, ...views) =>
  views.reduce((state, view) => withPagesRead(state, DAY, [view].flat()), khatm);

test('a day counts each page once, wherever it is, and the next day starts afresh', () => {
  const khatm = read(from(1), 1, 2, 1, 300, [1, 2], [3, 4]);
  expect(khatm.tally.amount).toBe(5);
  expect(withPagesRead(khatm, '2027-02-11', [4]).tally.amount).toBe(1);
});

test('it resumes on the last counted page, which may be unfinished, and never goes back', () => {
  expect(resumePage(read(from(1), 1, 2, 3, 2).course)).toBe(3);
  expect(resumePage(read(from(1), [1, 2], [3, 4]).course)).toBe(3);
  expect(resumePage(read(from(4), [3, 4]).course)).toBe(4);
});

test('a page flicked past holds the place, and reading it catches up with the rest', () => {
  const khatm = read(from(1), 1, 3, 4, 6);
  expect(skippedIn(khatm.course)).toEqual({ first: 2, last: 2 });
  expect(resumePage(khatm.course)).toBe(2);
  expect(resumePage(read(khatm, 2).course)).toBe(5);
  expect(resumePage(read(khatm, 5, 2).course)).toBe(6);
});

test('skipped pages can be declared read', () => {
  expect(resumePage(withSkippedRead(read(from(1), 1, 5, 6).course))).toBe(6);
});

test('El-Kehf on a Friday is no part of the khatm', () => {
  const { course } = read(from(10), 10, 293, 294);
  expect(course).toEqual({ through: 10, place: 10, ahead: [], stray: 294 });
});

test('page 604 completes it only when it is reached in order', () => {
  expect(isComplete(read(from(1), 604).course)).toBe(false);
  expect(isComplete(read(from(602), 604, 602, 603).course)).toBe(false);
  expect(isComplete(read(from(602), 602, 603, 604).course)).toBe(true);
  expect(isComplete(read(from(602), [603, 604], 602).course)).toBe(true);
});

test('in whatever order pages are read, the place passes no unread page', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 592, max: 604 }), { maxLength: 60, size: 'max' }), (pages) => {
      const { course } = read(from(594), ...pages);
      for (let page = 594; page < resumePage(course); page++) expect(pages).toContain(page);
      expect(course.through + 1).toBeGreaterThanOrEqual(resumePage(course));
    }),
    { seed: 1 },
  );
});
