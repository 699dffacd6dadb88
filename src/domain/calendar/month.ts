// A Gregorian month's days, each with its Hijri date and its mark.
import { dayFrom, daysBetween, daysFrom, partsOf, type DayParts, type IsoDay } from './days';
import { hijriOf } from './hijri';
import { markOf, type Mark } from './markedDays';

export interface CalendarDay {
  day: IsoDay;
  hijri: DayParts;
  mark: Mark | undefined;
}

/** The month that lies `monthsAhead` from the one that `from` is in. */
export function calendarMonth(from: IsoDay, monthsAhead: number, correction: number): CalendarDay[] {
  const { year, month } = partsOf(from);
  const start = (ahead: number): IsoDay => dayFrom({ year, month: month + ahead, day: 1 });
  const first = start(monthsAhead);
  return daysFrom(first, daysBetween(first, start(monthsAhead + 1))).map((day) => ({
    day,
    hijri: hijriOf(day, correction),
    mark: markOf(day, correction),
  }));
}
