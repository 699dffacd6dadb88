// What the player is doing now. It loads at start, so it knows nothing of the catalog or the engine.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DrillStep } from '../../domain/playback/drill';
import type { VerseId } from '../../domain/quran/verses';
import { defineTransient } from '../registry';

export type Status = 'loading' | 'playing' | 'paused';
export type Problem = 'noRecording' | 'gone' | 'offline' | 'failed';

export interface Heard {
  id: string;
  title: string;
  author: string | undefined;
  durationSec: number;
}

interface NowPlaying {
  /** The queue's item that is in the player. */
  item?: Heard;
  /** A drill is in the player instead. */
  drill?: DrillStep;
  status: Status;
  /** In whole seconds, so that the store changes once a second at most. */
  positionSec: number;
  verse?: VerseId;
  /** Why the last request did not play. */
  problem?: Problem;
}

const initialState: NowPlaying = { status: 'paused', positionSec: 0 };

const slice = createSlice({
  name: 'nowPlaying',
  initialState,
  reducers: {
    playerChanged: (state, { payload }: PayloadAction<Partial<NowPlaying>>) =>
      void Object.assign(state, payload),
    playerEmptied: () => initialState,
  },
});

export const { playerChanged, playerEmptied } = slice.actions;

/** Select one field of it: `positionSec` changes every second. */
export const selectNowPlaying = defineTransient(slice);
