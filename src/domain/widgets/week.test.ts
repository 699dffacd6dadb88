import { addDays, MINUTE } from '../calendar/days';
import { clockIn, dayIn } from '../calendar/zones';
import { CITIES, cityById } from '../prayer/cities';
import { DEFAULT_METHOD } from '../prayer/prayers';
import { nextPrayer } from '../prayer/times';
import { periodAt, weekFrom } from './week';

const setupOf = (city, offsets = {}) => ({ city, method: DEFAULT_METHOD, offsets });
const sarajevo = setupOf(cityById('sarajevo'));
const shownAt = (week, moment) => {
  const period = periodAt(week, Date.parse(moment));
  return (
    period &&
    `${week.days[period.day].title}: ${period.next.name} ${dayIn(period.next.at, 'Europe/Sarajevo')}`
  );
};

test("after Isha comes tomorrow's Fajr, and at midnight the day turns", () => {
  const week = weekFrom(sarajevo, '2027-02-10');
  expect(shownAt(week, '2027-02-10T18:00+01:00')).toBe('Sarajevo, 10. februar: Jacija 2027-02-10');
  expect(shownAt(week, '2027-02-10T23:59:59+01:00')).toBe('Sarajevo, 10. februar: Zora 2027-02-11');
  expect(shownAt(week, '2027-02-11T00:00+01:00')).toBe('Sarajevo, 11. februar: Zora 2027-02-11');
});

test('outside its seven days the week has nothing to show', () => {
  const week = weekFrom(sarajevo, '2027-02-10');
  expect(shownAt(week, '2027-02-16T23:59+01:00')).toBe('Sarajevo, 16. februar: Zora 2027-02-17');
  expect(shownAt(week, '2027-02-17T00:00+01:00')).toBeUndefined();
  expect(shownAt(week, '2027-02-09T23:59+01:00')).toBeUndefined();
});

test.each([
  ['2027-03-27', ['11:53', '12:53'], 23],
  ['2027-10-30', ['12:31', '11:31'], 25],
])('the clocks change on the night after %s', (first, noons, hours) => {
  const { days, periods } = weekFrom(sarajevo, first);
  const second = periods.filter(({ day }) => day === 1);
  expect(days.slice(0, 2).map(({ times }) => times[2].clock)).toEqual(noons);
  expect(clockIn(second[0].from, 'Europe/Sarajevo')).toBe('00:00');
  expect(second.at(-1).until - second[0].from).toBe(hours * 60 * MINUTE);
});

test('an Isha after midnight is still next on the following day, and an estimate is marked', () => {
  const week = weekFrom(setupOf(cityById('berlin'), { isha: 45 }), '2027-06-22');
  expect(week.periods[0].next).toMatchObject({ name: 'Jacija', clock: '≈00:20' });
});

test.each(['2027-03-10', '2027-04-27', '2027-06-18', '2027-10-26'])(
  "in every time zone the week from %s has no gap, and agrees with the app's next prayer",
  (first) => {
    for (const city of new Map(CITIES.map((each) => [each.tz, each])).values()) {
      const setup = setupOf(city);
      const { periods } = weekFrom(setup, first);
      expect(periods.slice(1).map(({ from }) => from)).toEqual(
        periods.slice(0, -1).map(({ until }) => until),
      );
      expect(dayIn(periods.at(-1).until, city.tz)).toBe(addDays(first, 7));
      const seen = periods.flatMap(({ from, until }) =>
        [from, until - 1].map((at) => [dayIn(at, city.tz), nextPrayer(setup, at).at]),
      );
      expect(seen).toEqual(periods.flatMap(({ day, next }) => Array(2).fill([addDays(first, day), next.at])));
    }
  },
);
