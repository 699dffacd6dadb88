// A goal's daily count and streak. The streak is carried from day to day, so no past day is ever read.
import * as v from 'valibot';
import { daysBetween, type IsoDay } from '../calendar/days';
import type { NumberRange } from '../text/number';

export const wholeIn = ({ min, max }: NumberRange): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const count = wholeIn({ min: 0, max: Number.MAX_SAFE_INTEGER });
const day = v.pipe(v.string(), v.isoDate());

export const tallySchema = v.object({
  day,
  target: count,
  amount: count,
  /** The latest run of finished days that met their own target. */
  run: v.nullable(v.object({ last: day, length: count })),
});

export type Tally = v.InferOutput<typeof tallySchema>;

export const newTally = (day: IsoDay, target: number): Tally => ({ day, target, amount: 0, run: null });

export const isMet = ({ amount, target }: Tally): boolean => amount >= target;

/** An unfinished day adds to the streak once it is met, and takes nothing from it before. */
export function streakOf(tally: Tally): number {
  const carried = tally.run && daysBetween(tally.run.last, tally.day) <= 1 ? tally.run.length : 0;
  return carried + (isMet(tally) ? 1 : 0);
}

/** The tally as it stands on a day. An earlier day is closed with the target that it had. */
export function tallyOn(tally: Tally, today: IsoDay): Tally {
  const passed = daysBetween(tally.day, today);
  // Flying west can bring yesterday back; the day that has begun goes on.
  if (passed === 0 || passed === -1) return tally;
  const run = passed > 0 && isMet(tally) ? { last: tally.day, length: streakOf(tally) } : tally.run;
  return { ...tally, day: today, amount: 0, run };
}

export const withTarget = (tally: Tally, today: IsoDay, target: number): Tally => ({
  ...tallyOn(tally, today),
  target,
});
