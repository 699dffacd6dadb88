// Plays a drill in the one engine. It moves neither the Listening place nor any item's progress.
import type { SoundEvent } from '../../device/audio';
import { isOffline } from '../../device/network';
import { tracksOf } from '../../domain/catalog/tracks';
import { drillSteps, type Drill } from '../../domain/playback/drill';
import { START } from '../../domain/playback/timeline';
import { splitBySurah } from '../../domain/quran/pages';
import { verseLabel, type VerseId } from '../../domain/quran/verses';
import type { AppThunk } from '../types';
import { beginRequest, eject, insert, untilRestored } from './deck';
import type { DrillOutcome } from './drill';
import { playerChanged, playerEmptied, selectNowPlaying } from './nowPlaying';
import { findRecitation, locate } from './sources';

const OUTCOMES = { ended: 'finished', paused: 'stopped', failed: 'failed' } as const;

/** Whether the engine's newest request is a drill's. */
let isDrillNewest: (() => boolean) | undefined;

const gather =
  ({
    range,
  }: Drill): AppThunk<Promise<{ files: Map<VerseId | undefined, string>; artist: string } | DrillOutcome>> =>
  async (dispatch) => {
    const files = new Map<VerseId | undefined, string>();
    let artist = '';
    for (const { surah } of splitBySurah(range)) {
      const item = await dispatch(findRecitation(surah.number));
      if (typeof item === 'string') return item === 'gone' ? 'noRecording' : item;
      const uris = await dispatch(locate(item));
      if (!uris) return 'offline';
      tracksOf(item).forEach(({ verse }, index) => files.set(verse, uris[index]!));
      artist = item.reciter;
    }
    return { files, artist };
  };

export const runDrill =
  (drill: Drill): AppThunk<Promise<DrillOutcome>> =>
  async (dispatch, getState) => {
    const isNewest = (isDrillNewest = beginRequest());
    await dispatch(untilRestored());
    const found = await dispatch(gather(drill));
    if (!isNewest()) return 'stopped';
    if (typeof found === 'string') return found;

    const steps = drillSteps(drill);
    const uris = steps.map(({ verse }) => found.files.get(verse)!);
    const outcome = await new Promise<DrillOutcome>((resolve) => {
      function onEvent(event: SoundEvent): void {
        if (event.type === 'playing') {
          const step = steps[event.spot.index];
          if (step !== selectNowPlaying(getState()).drill) dispatch(playerChanged({ drill: step }));
          return;
        }
        // A drill has no pause: one from the lock screen or a call ends it. Before the first verse it is only loading.
        if (event.type === 'paused' && event.spot.offsetSec === 0) return;
        resolve(OUTCOMES[event.type]);
        eject();
      }
      function onEject(): void {
        resolve('stopped');
        dispatch(playerEmptied());
      }
      const source = { uris, start: START, title: verseLabel(drill.range.first), artist: found.artist };
      const sound = insert(source, { onEvent, onEject });
      dispatch(playerEmptied());
      dispatch(playerChanged({ drill: steps[0] }));
      sound.play();
    });
    return outcome === 'failed' && (await isOffline()) ? 'offline' : outcome;
  };

export const stopDrill = (): AppThunk => (_dispatch, getState) => {
  if (isDrillNewest?.()) beginRequest();
  if (selectNowPlaying(getState()).drill) eject();
};
