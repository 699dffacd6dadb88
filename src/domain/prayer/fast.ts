// Which day's sahur and iftar matter now.
import { addDays, type IsoDay } from '../calendar/days';
import { hijriOf, RAMADAN } from '../calendar/hijri';
import { dayIn } from '../calendar/zones';
import { nextPrayer, type PrayerSetup } from './times';

/** The day of Ramadan whose fast is under way or next: today until Isha, then tomorrow. */
export function fastingDay(setup: PrayerSetup, correction: number, now: number): IsoDay | undefined {
  const today = dayIn(now, setup.city.tz);
  // The eve of Ramadan already shows the first sahur, and the last fast stays until midnight.
  // Where Isha falls after midnight, the next prayer is still yesterday's.
  return [nextPrayer(setup, now).day, today, addDays(today, 1)].find(
    (day) => day >= today && hijriOf(day, correction).month === RAMADAN,
  );
}
