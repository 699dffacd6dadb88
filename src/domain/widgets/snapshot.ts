// Everything that the widgets and the watch show, and the taps that they send back.
import * as v from 'valibot';
import type { Week } from './week';

/** The watch app is updated apart from the phone's, and refuses a version that it does not know. */
export const SNAPSHOT_VERSION = 1;

export interface ShownCounter {
  id: string;
  name: string;
  target: number;
  count: number;
  /** How many of each source's taps `count` holds. A source shows `count` plus the rest of its own. */
  merged: Record<string, number>;
}

export interface ShownPicks {
  /** When the phone's day ends. */
  until: number;
  items: { label: string; title: string }[];
}

export interface Snapshot {
  version: typeof SNAPSHOT_VERSION;
  /** Empty without a city. */
  week: Week;
  /** Shown in place of the times when the week has no period for the moment. */
  notice: string;
  picks: ShownPicks;
  counter: ShownCounter;
}

/** Every tap that a source has ever made, by dhikr. Totals make a repeated or late message harmless. */
export const tapsSchema = v.object({
  source: v.pipe(v.string(), v.nonEmpty()),
  totals: v.record(v.string(), v.pipe(v.number(), v.safeInteger(), v.minValue(0))),
});

export type Taps = v.InferOutput<typeof tapsSchema>;

export interface WidgetHost {
  /** Takes a source's `Taps`, and ignores anything else. */
  report(taps: unknown): Promise<void>;
  /** Shows the snapshot again. */
  refresh(): void;
}

/** A family of widgets, or the watch: given the app's side, it returns the function that shows a snapshot. */
export type Surface = (host: WidgetHost) => (snapshot: Snapshot) => Promise<void>;
