// A khatm: the day's unique pages, and a place of its own that never passes an unread page.
import * as v from 'valibot';
import type { IsoDay } from '../calendar/days';
import { FIRST_PAGE, LAST_PAGE, type Page } from '../quran/pages';
import { pageSchema } from '../quran/schemas';
import { newTally, tallyOn, tallySchema, wholeIn } from './tally';

export const KHATM_TARGETS = { min: 1, max: 60 };
export const PAGES = { min: FIRST_PAGE, max: LAST_PAGE };

/** A longer jump is other reading, such as El-Kehf on a Friday, and no part of the khatm. */
const LONGEST_SKIP = 4;

const courseSchema = v.object({
  /** Every page up to this one is read. */
  through: wholeIn({ min: 0, max: LAST_PAGE }),
  /** The page last read in order. It counted after a few seconds, so it may be unfinished. */
  place: pageSchema,
  /** Pages read beyond a skipped one, ascending. */
  ahead: v.array(pageSchema),
  /** The latest page, if it was too far ahead to belong to the khatm. */
  stray: v.nullable(pageSchema),
});

export const khatmSchema = v.object({
  id: v.string(),
  tally: tallySchema,
  /** Those that the tally counts. */
  pages: v.array(pageSchema),
  course: courseSchema,
});

export type Course = v.InferOutput<typeof courseSchema>;
export type Khatm = v.InferOutput<typeof khatmSchema>;

export const courseFrom = (place: Page): Course => ({ through: place - 1, place, ahead: [], stray: null });

export const newKhatm = (id: string, today: IsoDay, target: number, place: Page): Khatm => ({
  id,
  tally: newTally(today, target),
  pages: [],
  course: courseFrom(place),
});

export const isComplete = ({ through }: Course): boolean => through === LAST_PAGE;

/** The first unread pages that later ones were read past. */
export const skippedIn = ({ through, ahead }: Course): { first: Page; last: Page } | undefined =>
  ahead[0] && { first: (through + 1) as Page, last: (ahead[0] - 1) as Page };

export const resumePage = (course: Course): Page => skippedIn(course)?.first ?? course.place;

function advance(through: number, ahead: Page[]): Course {
  let joined = 0;
  while (ahead[joined] === through + joined + 1) joined++;
  const place = (through + joined) as Page;
  return { through: place, place, ahead: ahead.slice(joined), stray: null };
}

/** Takes the user's word that the skipped pages were read. */
export function withSkippedRead(course: Course): Course {
  const skipped = skippedIn(course);
  return skipped ? advance(skipped.last, course.ahead) : course;
}

function withPage(course: Course, page: Page): Course {
  const { through, ahead } = course;
  if (page <= through || ahead.includes(page)) return course;
  if (page === through + 1) return advance(page, ahead);
  // The last page holds the surahs that are opened most often on their own.
  const allowed = page === LAST_PAGE ? 0 : LONGEST_SKIP;
  if (page - (ahead.at(-1) ?? through) - 1 > allowed) return { ...course, stray: page };
  return { ...course, ahead: [...ahead, page].sort((a, b) => a - b), stray: null };
}

/** `shown` is one page, or a spread's two in order. */
export function withPagesRead(khatm: Khatm, today: IsoDay, shown: readonly Page[]): Khatm {
  const tally = tallyOn(khatm.tally, today);
  const pages = [...new Set([...(tally.amount > 0 ? khatm.pages : []), ...shown])];
  const course = shown.reduce(withPage, khatm.course);
  // Both pages of a spread count at once, while the user is still on the first.
  const onSpread = course.through > khatm.course.through && shown.includes(course.place);
  const place = onSpread ? shown.find((page) => page > khatm.course.through)! : course.place;
  return { ...khatm, tally: { ...tally, amount: pages.length }, pages, course: { ...course, place } };
}
