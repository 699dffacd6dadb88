// The player's commands: what to start, and what follows. Reach them through `player`, which loads this on demand.
import { isOffline } from '../../device/network';
import type { AudioItem } from '../../domain/catalog/catalog';
import { tracksOf } from '../../domain/catalog/tracks';
import { libraryOf, sequelsOf } from '../../domain/playback/library';
import { isNearEnd, resumePosition } from '../../domain/playback/progress';
import {
  currentOf,
  jumpedTo,
  keeping,
  neighbourOf,
  startedWith,
  successorOf,
  type Queue,
} from '../../domain/playback/queue';
import { positionOf, spotAt, spotOfVerse, START, type Spot } from '../../domain/playback/timeline';
import { surahOf, type VerseId } from '../../domain/quran/verses';
import { selectCatalog } from '../catalog';
import type { AppThunk, RootState } from '../types';
import { beginRequest, eject, untilRestored } from './deck';
import { playerChanged, playerEmptied, selectNowPlaying, type Problem } from './nowPlaying';
import { selectProgress } from './progress';
import { listeningChanged, queueChanged, selectListening } from './queue';
import { openSession, type Session } from './session';
import { findItem, findRecitation, locate } from './sources';

export { runDrill, stopDrill } from './drillEngine';

type Command = AppThunk<Promise<void>>;

interface Request {
  find: AppThunk<Promise<AudioItem | Problem>>;
  /** Without a spot, the item resumes at its saved position. */
  from?(item: AudioItem): Spot | undefined;
  /** The item is one of the queue's, instead of the start of a new queue. */
  queued?: boolean;
  follows?: boolean;
  paused?: boolean;
}

let session: Session | undefined;

const selectSession = (state: RootState): Session | undefined =>
  session?.isOpen() && selectNowPlaying(state).item?.id === session.item.id ? session : undefined;

/** A request that cannot play says why, and leaves the queue and whatever is playing as they are. */
const start =
  ({ find, from, queued, follows = false, paused }: Request): Command =>
  async (dispatch, getState) => {
    const isNewest = beginRequest();
    await dispatch(untilRestored());
    const item = await dispatch(find);
    const uris = typeof item === 'string' ? undefined : await dispatch(locate(item));
    if (!isNewest()) return;
    if (typeof item === 'string' || !uris) {
      if (follows) eject();
      return void dispatch(playerChanged({ problem: typeof item === 'string' ? item : 'offline' }));
    }

    const { id, durationSec } = item;
    const catalog = selectCatalog(getState())!;
    const arrange = (queue: Queue): Queue =>
      (queued ? queue.itemIds.includes(id) : currentOf(queue) === id)
        ? jumpedTo(queue, id)
        : startedWith(queue, id, sequelsOf(catalog, item));
    dispatch(
      queueChanged((queue) => keeping(arrange(queue), (other) => libraryOf(catalog).items.has(other))),
    );

    // The old session saves its position as it goes, and that may be this very item's.
    eject();
    const spot =
      from?.(item) ?? spotAt(tracksOf(item), resumePosition(selectProgress(getState(), id), durationSec));
    const onStop = (cause: 'ended' | 'failed'): void =>
      void dispatch(cause === 'ended' ? goOn() : recover(item, uris));
    session = dispatch(openSession({ item, uris, start: spot, follows, onStop }));
    if (!paused) session.play();
  };

/** A sound whose download was finished or deleted while it was open goes on from where its files are now. */
const recover =
  (item: AudioItem, failedUris: string[]): Command =>
  async (dispatch, getState) => {
    const failed = session;
    eject();
    const [uris, offline] = await Promise.all([dispatch(locate(item)), isOffline()]);
    if (session !== failed || selectNowPlaying(getState()).item?.id !== item.id) return;
    if (uris && uris[0] !== failedUris[0])
      return dispatch(start({ find: findItem(item.id), queued: true, follows: true }));
    dispatch(playerChanged({ problem: offline ? 'offline' : 'failed' }));
  };

const goOn = (): Command => async (dispatch, getState) => {
  const { queue, repeat, sleep } = selectListening(getState());
  const next = successorOf(queue, repeat);
  if (sleep === 'itemEnd') dispatch(listeningChanged({ sleep: null }));
  if (next === undefined) return eject();
  // If it cannot play now, it is what the play button tries next.
  dispatch(queueChanged((current) => jumpedTo(current, next)));
  await dispatch(
    start({
      find: findItem(next),
      queued: true,
      follows: true,
      paused: sleep === 'itemEnd',
      // The Quran runs on from a surah's start, while a talk that was left half-way resumes.
      from: (item) =>
        item.kind === 'recitation' ||
        isNearEnd(selectProgress(getState(), item.id)?.positionSec ?? 0, item.durationSec)
          ? START
          : undefined,
    }),
  );
};

/** Resumes an item at its saved position. */
export const playItem =
  (id: string): Command =>
  (dispatch, getState) =>
    dispatch(selectSession(getState())?.item.id === id ? play() : start({ find: findItem(id) }));

export const playFromStart = (id: string): Command => start({ find: findItem(id), from: () => START });

export const playQueued = (id: string): Command => start({ find: findItem(id), queued: true });

export const recite = (verse: VerseId, paused: boolean = false): Command =>
  start({
    paused,
    find: findRecitation(surahOf(verse).number),
    from: (item) => spotOfVerse(tracksOf(item), verse),
  });

export const play = (): Command => async (dispatch, getState) => {
  const open = selectSession(getState());
  if (open) {
    beginRequest();
    dispatch(playerChanged({ problem: undefined }));
    return open.play();
  }
  await dispatch(untilRestored());
  const id = currentOf(selectListening(getState()).queue);
  if (id !== undefined) await dispatch(playQueued(id));
};

export const pause = (): AppThunk => (_dispatch, getState) => {
  beginRequest();
  selectSession(getState())?.pause();
};

/** With no sound open, as after a restart, it opens the queue's item paused. */
const seek =
  (to: (positionSec: number) => number, jump: boolean): Command =>
  async (dispatch, getState) => {
    const open = selectSession(getState());
    if (open) return open.seek(spotAt(open.tracks, to(positionOf(open.tracks, open.spot()))), jump);
    const id = currentOf(selectListening(getState()).queue);
    if (id === undefined) return;
    await dispatch(start({ find: findItem(id), queued: true, paused: true }));
    if (selectSession(getState())) await dispatch(seek(to, jump));
  };

export const seekTo = (positionSec: number): Command => seek(() => positionSec, true);

export const seekBy = (seconds: number): Command => seek((positionSec) => positionSec + seconds, false);

/** Within a recitation a step is a verse; past its ends, and in anything else, an item of the queue. */
export const step =
  (direction: 1 | -1): Command =>
  async (dispatch, getState) => {
    const open = selectSession(getState());
    const index = (open?.spot().index ?? NaN) + direction;
    if (open?.tracks[index]) return open.seek({ index, offsetSec: 0 });
    const { queue, repeat } = selectListening(getState());
    const id = neighbourOf(queue, direction, repeat);
    if (id !== undefined) await dispatch(playQueued(id));
    else if (direction < 0) open?.seek(START);
  };

export const setSpeed =
  (speed: number): AppThunk =>
  (dispatch, getState) => {
    dispatch(listeningChanged({ speed }));
    selectSession(getState())?.setSpeed(speed);
  };

/** A recitation that is in the player goes on from the same verse in the new voice. */
export const chooseReciter =
  (reciterId: string): Command =>
  async (dispatch, getState) => {
    dispatch(listeningChanged({ reciterId }));
    const { verse, status } = selectNowPlaying(getState());
    if (verse && selectSession(getState())) await dispatch(recite(verse, status === 'paused'));
  };

/** Stops, and hides the audio bar. The queue and the position stay. */
export const close = (): AppThunk => (dispatch) => {
  beginRequest();
  eject();
  dispatch(playerEmptied());
};

export const removeFromQueue =
  (id: string): Command =>
  async (dispatch, getState) => {
    const { queue } = selectListening(getState());
    const { item, status } = selectNowPlaying(getState());
    dispatch(queueChanged((current) => keeping(current, (other) => other !== id)));
    if (item?.id !== id) return;
    dispatch(close());
    if (status !== 'paused' && neighbourOf(queue, 1, 'off') !== undefined) await dispatch(play());
  };
