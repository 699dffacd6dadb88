import { addDays, daysBetween, localDay, localMoment } from './days';
import { formatCountdown, formatDays, formatFullDate } from './format';
import { clockIn, dayIn } from './zones';

test('days carry over leap days, years and changes of the clock', () => {
  expect([addDays('2028-02-28', 1), addDays('2027-02-28', 1), addDays('2027-01-01', -1)]).toEqual([
    '2028-02-29',
    '2027-03-01',
    '2026-12-31',
  ]);
  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test("the device's day runs from its own midnight to the next", () => {
  const midnight = localMoment('2027-01-06', '00:00');
  expect([localDay(midnight - 1), localDay(midnight)]).toEqual(['2027-01-05', '2027-01-06']);
});

test('a zone has its own day and clock, and its first hour is 00', () => {
  const at = Date.parse('2027-01-06T23:05Z');
  expect([dayIn(at, 'Europe/Sarajevo'), clockIn(at, 'Europe/Sarajevo')]).toEqual(['2027-01-07', '00:05']);
  expect([dayIn(at, 'America/Chicago'), clockIn(at, 'America/Chicago')]).toEqual(['2027-01-06', '17:05']);
});

test('dates are written in Bosnian', () => {
  expect(formatFullDate('2027-01-06')).toBe('srijeda, 6. januar 2027.');
  expect(formatDays('2027-01-06', '2027-01-12')).toBe('6–12. januar 2027.');
  expect(formatDays('2027-01-27', '2027-02-02')).toBe('27. januar – 2. februar 2027.');
});

test('a countdown shows zero only when the time has come', () => {
  expect([3_723_000, 1, 0, -5].map(formatCountdown)).toEqual([
    '01:02:03',
    '00:00:01',
    '00:00:00',
    '00:00:00',
  ]);
});
