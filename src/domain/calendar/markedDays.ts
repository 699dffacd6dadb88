// The Islamic days and nights that the takvim marks. A night is dated by its evening.
import { addDays, weekdayOf, type IsoDay } from './days';
import { hijriOf } from './hijri';

const RAJAB = 7;
const THURSDAY = 3;

const BY_MONTH_AND_DAY = {
  '1-1': 'newYear',
  '1-10': 'ashura',
  '3-12': 'mawlid',
  '7-26': 'miraj',
  '8-14': 'barat',
  '9-1': 'ramadan',
  '9-16': 'badr',
  '9-26': 'qadr',
  '10-1': 'fitr',
  '10-2': 'martyrs',
  '12-9': 'arafah',
  '12-10': 'adha',
} as const;

export type Mark = (typeof BY_MONTH_AND_DAY)[keyof typeof BY_MONTH_AND_DAY] | 'raghaib';

export function markOf(isoDay: IsoDay, correction: number): Mark | undefined {
  if (weekdayOf(isoDay) === THURSDAY) {
    // The eve of Rajab's first Friday, which may still be in the month before.
    const friday = hijriOf(addDays(isoDay, 1), correction);
    if (friday.month === RAJAB && friday.day <= 7) return 'raghaib';
  }
  const { month, day } = hijriOf(isoDay, correction);
  const marks: Partial<Record<string, Mark>> = BY_MONTH_AND_DAY;
  return marks[`${month}-${day}`];
}
