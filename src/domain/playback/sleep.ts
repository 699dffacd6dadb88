// The sleep timer: a time on the clock, or the end of the current item.
export type Sleep = { minutes: number; at: number } | 'itemEnd' | null;

export const SLEEP_MINUTES = [15, 30, 60] as const;
const FADE_SEC = 10;

export const sleepIn = (minutes: number, now: number): Sleep => ({ minutes, at: now + minutes * 60_000 });

export const isSleepDue = (sleep: Sleep, now: number): boolean =>
  sleep !== null && sleep !== 'itemEnd' && now >= sleep.at;

/** Falls from 1 to 0 over the last ten seconds. */
export function sleepVolume(sleep: Sleep, now: number, itemLeftSec: number): number {
  if (sleep === null) return 1;
  const leftSec = sleep === 'itemEnd' ? itemLeftSec : (sleep.at - now) / 1000;
  return Math.min(1, Math.max(0, leftSec / FADE_SEC));
}
