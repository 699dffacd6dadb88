// Verses played over and over for memorizing, in the app's one engine.
import type { Drill, DrillStep } from '../../domain/playback/drill';
import type { AppThunk, RootState } from '../types';
import { selectNowPlaying } from './nowPlaying';
import { loadEngine, player } from './player';

/** `stopped`: by `stopDrill`, from the lock screen, or because something else was played. */
export type DrillOutcome = 'finished' | 'stopped' | 'noRecording' | 'offline' | 'failed';

/** Takes the engine over, and resolves when the drill is over. It never rejects. */
export const playDrill =
  (drill: Drill): AppThunk<Promise<DrillOutcome>> =>
  (dispatch) =>
    loadEngine()
      .then((engine) => dispatch(engine.runDrill(drill)))
      .catch(() => 'failed' as const);

/** Leaves anything but a drill playing. */
export const stopDrill = (): AppThunk<Promise<void>> => player((engine) => engine.stopDrill());

/** The verse that is sounding; undefined when no drill is. */
export const selectDrillStep = (state: RootState): DrillStep | undefined => selectNowPlaying(state).drill;
