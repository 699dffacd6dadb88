import { addDays, daysFrom } from './days';
import { formatHijri, formatHijriMonths, hijriOf, ramadanDays } from './hijri';
import { markOf } from './markedDays';
import { calendarMonth } from './month';

test('a correction moves the Hijri date, across a month too', () => {
  expect(formatHijri(hijriOf('2025-12-07', 0))).toBe('16. džumade-l-uhra 1447.');
  expect(formatHijri(hijriOf('2025-12-07', 1))).toBe('17. džumade-l-uhra 1447.');
  expect(hijriOf('2027-02-08', -1).month).toBe(8);
});

test('the marked days of 2027', () => {
  const marked = daysFrom('2027-01-01', 365).filter((day) => markOf(day, 0));
  expect(marked.map((day) => `${day.slice(5)} ${markOf(day, 0)}`)).toEqual([
    '01-04 miraj',
    '01-22 barat',
    '02-08 ramadan',
    '02-23 badr',
    '03-05 qadr',
    '03-09 fitr',
    '03-10 martyrs',
    '05-15 arafah',
    '05-16 adha',
    '06-06 newYear',
    '06-15 ashura',
    '08-14 mawlid',
    '12-02 raghaib',
    '12-24 miraj',
  ]);
});

test('Regaib is the evening before Rajab when Rajab starts on a Friday', () => {
  const friday = daysFrom('2027-01-01', 15 * 365).find(
    (day) => new Date(day).getUTCDay() === 5 && formatHijri(hijriOf(day, 0)).startsWith('1. redžeb'),
  );
  expect(markOf(addDays(friday, 6), 0)).toBeUndefined();
  expect(markOf(addDays(friday, -1), 0)).toBe('raghaib');
});

test("Ramadan is the current one until its last day, then next year's", () => {
  const span = (from, correction = 0) => {
    const days = ramadanDays(from, correction);
    return [days[0], days.at(-1)];
  };
  expect(span('2027-01-06')).toEqual(['2027-02-08', '2027-03-08']);
  expect(span('2027-03-08')).toEqual(['2027-02-08', '2027-03-08']);
  expect(span('2027-01-06', -1)).toEqual(['2027-02-09', '2027-03-09']);
  expect(hijriOf(span('2027-03-09')[0], 0)).toEqual({ year: 1449, month: 9, day: 1 });
});

test('a month has its own number of days, and names the Hijri months that it spans', () => {
  expect(calendarMonth('2027-01-31', 13, 0)).toHaveLength(29);
  const june = calendarMonth('2027-06-10', 0, 0);
  expect(formatHijriMonths(june[0].hijri, june[29].hijri)).toBe('zu-l-hidždže 1448. – muharrem 1449.');
});
