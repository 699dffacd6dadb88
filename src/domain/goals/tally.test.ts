import * as fc from 'fast-check';
import { addDays } from '../calendar/days';
import { newTally, streakOf, tallyOn, withTarget } from './tally';

const add = (tally, day, amount) => {
  const current = tallyOn(tally, day);
  return { ...current, amount: current.amount + amount };
};
const streakOn = (tally, day) => streakOf(tallyOn(tally, day));
const twoDaysMet = add(add(newTally('2027-03-27', 5), '2027-03-27', 5), '2027-03-28', 6);

test('an unfinished today leaves the streak, and a finished day below its target breaks it', () => {
  const begun = add(twoDaysMet, '2027-03-29', 4);
  expect(streakOn(begun, '2027-03-29')).toBe(2);
  expect(streakOn(begun, '2027-03-30')).toBe(0);
  expect(streakOn(twoDaysMet, '2027-03-30')).toBe(0);
});

test('a new target applies from today, and not to the past', () => {
  expect(streakOf(withTarget(twoDaysMet, '2027-03-29', 60))).toBe(2);
  expect(streakOf(withTarget(twoDaysMet, '2027-03-28', 60))).toBe(1);
  expect(streakOf(withTarget(add(twoDaysMet, '2027-03-29', 4), '2027-03-30', 1))).toBe(0);
});

test('flying west into yesterday loses nothing and counts no day twice', () => {
  expect(tallyOn(twoDaysMet, '2027-03-27')).toEqual(twoDaysMet);
});

test('a clock that was wrong for a while does not cost the streak', () => {
  for (const wrong of ['2031-01-01', '2020-01-01']) {
    const strayed = add(tallyOn(twoDaysMet, '2027-03-29'), wrong, 1);
    expect(streakOn(add(strayed, '2027-03-29', 5), '2027-03-29')).toBe(3);
  }
});

test('the carried streak equals one counted from the whole history', () => {
  const days = fc.array(fc.record({ target: fc.integer({ min: 1, max: 3 }), amount: fc.nat(4) }), {
    minLength: 1,
    maxLength: 40,
  });
  fc.assert(
    fc.property(days, (history) => {
      let tally = newTally('2027-10-20', 1);
      const dayOf = (index) => addDays('2027-10-20', index);
      history.forEach(({ target, amount }, index) => {
        if (amount > 0) tally = add(withTarget(tally, dayOf(index), target), dayOf(index), amount);
      });
      const met = history.map(({ target, amount }) => amount >= target);
      const counted = met.at(-1) ? met : met.slice(0, -1);
      expect(streakOn(tally, dayOf(history.length - 1))).toBe(
        counted.length - 1 - counted.lastIndexOf(false),
      );
    }),
    { seed: 1 },
  );
});
