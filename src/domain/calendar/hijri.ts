// Hijri dates, from the device's Umm al-Qura calendar.
import { HIJRI_MONTHS } from '../../locale/dateNames';
import { addDays, DAY, daysFrom, utcMidnight, type DayParts, type IsoDay } from './days';
import { numbersIn } from './zones';

export const HIJRI_CORRECTION = { min: -2, max: 2 };
export const RAMADAN = 9;

let formatter: Intl.DateTimeFormat | undefined;

/** The Hijri date of a day's daylight. A correction of +1 makes the date one later. */
export function hijriOf(isoDay: IsoDay, correction: number): DayParts {
  formatter ??= new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const [month, day, year] = numbersIn(formatter, utcMidnight(isoDay) + (correction + 0.5) * DAY);
  return { year: year!, month: month!, day: day! };
}

/** `16. džumade-l-uhra 1447.` */
export const formatHijri = ({ year, month, day }: DayParts): string =>
  `${day}. ${HIJRI_MONTHS[month - 1]} ${year}.`;

/** `redžeb – ša'ban 1448.` */
export function formatHijriMonths(first: DayParts, last: DayParts): string {
  const end = `${HIJRI_MONTHS[last.month - 1]} ${last.year}.`;
  if (first.month === last.month) return end;
  return `${HIJRI_MONTHS[first.month - 1]}${first.year === last.year ? '' : ` ${first.year}.`} – ${end}`;
}

/** The days of the Ramadan that `from` is in, or else of the next one. */
export function ramadanDays(from: IsoDay, correction: number): IsoDay[] {
  let inside = from;
  while (hijriOf(inside, correction).month !== RAMADAN) inside = addDays(inside, 28);
  const first = addDays(inside, 1 - hijriOf(inside, correction).day);
  return daysFrom(first, hijriOf(addDays(first, 29), correction).month === RAMADAN ? 30 : 29);
}
