// Draws a day's verse, hadith, dua and dhikr at random, leaving out those of the seven days before.
import * as v from 'valibot';
import type { ContentItem } from '../catalog/content';

export const pickTypes = ['ayah', 'hadith', 'dua', 'dhikr'] as const;
export type PickType = (typeof pickTypes)[number];

/** A type is missing only while the catalog has no item of it. */
export const dailyPickSchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  ids: v.record(v.picklist(pickTypes), v.string()),
});

export type DailyPick = v.InferOutput<typeof dailyPickSchema>;

const EXCLUDED_DAYS = 7;
/** More than the excluded days, since travel or a corrected clock can bring an earlier day back. */
const KEPT_DAYS = 31;

/** The same words can be listed twice, for two occasions, and would look like a repeat. */
const wordsOf = (item: ContentItem): string =>
  JSON.stringify(('verses' in item && item.verses) || ('meaning' in item && item.meaning) || item.body);

/** `recent` is newest first: a pool too small to avoid them all repeats the oldest. */
function drawOne(pool: ContentItem[], recent: (string | undefined)[], random: () => number): string {
  const left = new Set(pool.map(wordsOf));
  for (const id of recent) {
    const picked = pool.find((item) => item.id === id);
    if (picked && left.size > 1) left.delete(wordsOf(picked));
  }
  const allowed = pool.filter((item) => left.has(wordsOf(item)));
  return allowed[Math.floor(random() * allowed.length)]!.id;
}

/** The history with this date's picks in it; the same array if it had them all, and they still exist. */
export function withPicksFor(
  history: DailyPick[],
  date: string,
  items: readonly ContentItem[],
  random: () => number = Math.random,
): DailyPick[] {
  const stored = history.find((day) => day.date === date)?.ids ?? {};
  const before = history
    .filter((day) => day.date < date)
    .sort((a, b) => (a.date < b.date ? 1 : -1))
    .slice(0, EXCLUDED_DAYS);
  const ids = { ...stored };
  for (const type of pickTypes) {
    const pool = items.filter((item) => item.type === type);
    if (pool.length === 0 || pool.some(({ id }) => id === stored[type])) continue;
    ids[type] = drawOne(
      pool,
      before.map((day) => day.ids[type]),
      random,
    );
  }
  if (pickTypes.every((type) => ids[type] === stored[type])) return history;
  return [{ date, ids }, ...history.filter((day) => day.date !== date)].slice(0, KEPT_DAYS);
}
