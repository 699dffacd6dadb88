// The picks of today and of the days before it.
import * as v from 'valibot';
import type { ContentItem } from '../domain/catalog/content';
import { dailyPickSchema, withPicksFor, type DailyPick } from '../domain/dhikr/picks';
import { defineRecords } from './storage/records';
import type { AppThunk, RootState } from './types';

// A record, because its update waits for the stored value: a draw must never come before it.
const picks = defineRecords('dailyPicks', { schema: v.array(dailyPickSchema) });
const HISTORY = 'recent';

/** Draws whatever this local day (`YYYY-MM-DD`) lacks. Calling it again changes nothing. */
export const drawDailyPicks = (date: string, items: readonly ContentItem[]): AppThunk<Promise<void>> =>
  picks.update(HISTORY, (history) => withPicksFor(history ?? [], date, items));

/** Undefined until `drawDailyPicks` has run for this date. */
export const selectDailyPicks = (state: RootState, date: string): DailyPick['ids'] | undefined =>
  picks.select(state, HISTORY)?.find((day) => day.date === date)?.ids;
