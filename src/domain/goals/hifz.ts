// A hifz goal: the portion that is being learned, the session's step, and the day's verses.
import * as v from 'valibot';
import type { IsoDay } from '../calendar/days';
import { verseIdSchema } from '../quran/schemas';
import { LAST_VERSE, toVerseId, type VerseId, type VerseRange } from '../quran/verses';
import { newTally, tallyOn, tallySchema, wholeIn, withTarget } from './tally';

export const HIFZ_TARGETS = { min: 1, max: 50 };
export const REPEATS = { min: 1, max: 10 };
export const STEPS = ['listen', 'link', 'recall', 'done'] as const;

export const hifzSchema = v.object({
  id: v.string(),
  tally: tallySchema,
  /** The first verse still to learn; the Quran's last once `finished`. */
  place: verseIdSchema,
  finished: v.boolean(),
  step: v.picklist(STEPS),
  repeats: wholeIn(REPEATS),
});

export type Hifz = v.InferOutput<typeof hifzSchema>;
export type Step = Hifz['step'];

export const newHifz = (id: string, today: IsoDay, target: number, place: VerseId): Hifz => ({
  id,
  tally: newTally(today, target),
  place,
  finished: false,
  step: 'listen',
  repeats: 3,
});

/** A day's worth of verses from the place, across surah ends. */
export const portionOf = ({ place, tally }: Hifz): VerseRange => ({
  first: place,
  last: toVerseId(place + tally.target - 1) ?? LAST_VERSE,
});

/** The steps start over if the portion gains verses that have not been through them. */
export function withPlan(hifz: Hifz, today: IsoDay, target: number, place: VerseId): Hifz {
  const moved = place !== hifz.place;
  return {
    ...hifz,
    tally: withTarget(hifz.tally, today, target),
    place,
    finished: hifz.finished && !moved,
    step: moved || target > hifz.tally.target ? 'listen' : hifz.step,
  };
}

/** Only the last step marks a portion, so a double tap cannot mark the next one too. */
export function withPortionLearned(hifz: Hifz, today: IsoDay): Hifz {
  if (hifz.finished || hifz.step !== 'done') return hifz;
  const { first, last } = portionOf(hifz);
  const tally = tallyOn(hifz.tally, today);
  return {
    ...hifz,
    tally: { ...tally, amount: tally.amount + last - first + 1 },
    place: toVerseId(last + 1) ?? LAST_VERSE,
    finished: last === LAST_VERSE,
    step: 'listen',
  };
}
