// How far the user has listened to an item or a series.
export interface ListenProgress {
  positionSec: number;
  completed: boolean;
}

const COMPLETE_SHARE = 0.95;

export const isNearEnd = (positionSec: number, durationSec: number): boolean =>
  positionSec >= durationSec * COMPLETE_SHARE;

/** Listening again does not undo a completion. */
export const progressAt = (
  before: ListenProgress | undefined,
  positionSec: number,
  durationSec: number,
): ListenProgress => ({
  positionSec,
  completed: Boolean(before?.completed) || isNearEnd(positionSec, durationSec),
});

/** An item that was heard to its end starts over. One that is merely completed keeps its place. */
export const resumePosition = (progress: ListenProgress | undefined, durationSec: number): number =>
  progress && progress.positionSec < durationSec ? progress.positionSec : 0;

export const percentHeard = ({ positionSec, completed }: ListenProgress, durationSec: number): number =>
  completed ? 100 : Math.min(99, Math.floor((positionSec / durationSec) * 100));
