// How far the user has listened to an item or a series.
export interface ListenProgress {
  positionSec: number;
  completed: boolean;
}

const COMPLETE_SHARE = 0.95;

/** Listening again does not undo a completion. */
export const progressAt = (
  before: ListenProgress | undefined,
  positionSec: number,
  durationSec: number,
): ListenProgress => ({
  positionSec,
  completed: Boolean(before?.completed) || positionSec >= durationSec * COMPLETE_SHARE,
});

/** An item that was heard to its end starts over. One that is merely completed keeps its place. */
export const resumePosition = (progress: ListenProgress | undefined, durationSec: number): number =>
  progress && progress.positionSec < durationSec ? progress.positionSec : 0;

export const percentHeard = (progress: ListenProgress | undefined, durationSec: number): number =>
  progress?.completed ? 100 : Math.min(99, Math.floor(((progress?.positionSec ?? 0) / durationSec) * 100));
