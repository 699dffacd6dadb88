import * as fc from 'fast-check';
import { grown, screenfulFrom } from './growth';

const page = { first: 11, last: 20 };

test('a page opens with its top verse and just enough below it to fill the screen', () => {
  expect(screenfulFrom(13, page, 250, () => 100)).toEqual({ first: 13, last: 15 });
  expect(screenfulFrom(13, page, 250, () => 900)).toEqual({ first: 13, last: 13 });
  expect(screenfulFrom(19, page, 250, () => 100)).toEqual({ first: 19, last: 20 });
});

test('it grows downward first, then upward, and ends as exactly the whole page', () => {
  const heights = fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 10, maxLength: 10 });
  const top = fc.integer({ min: page.first, max: page.last });
  fc.assert(
    fc.property(heights, top, fc.nat(1200), (tall, opening, screen) => {
      const heightOf = (verse) => tall[verse - page.first];
      let drawn = screenfulFrom(opening, page, screen, heightOf);
      for (let next; (next = grown(drawn, page, screen, heightOf)); drawn = next) {
        expect(next.last - next.first).toBeGreaterThan(drawn.last - drawn.first);
        if (drawn.last < page.last) expect(next.first).toBe(opening);
      }
      expect(drawn).toEqual(page);
    }),
    { seed: 604 },
  );
});
