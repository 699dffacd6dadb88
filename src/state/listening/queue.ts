// The saved queue, and the listener's choices for playing it.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { EMPTY_QUEUE, type Queue } from '../../domain/playback/queue';
import { defineSubject } from '../storage/subject';

const schema = v.object({
  queue: v.object({ itemIds: v.array(v.string()), index: v.number(), pickedIds: v.array(v.string()) }),
  repeat: v.picklist(['off', 'one', 'all']),
  sleep: v.nullable(v.union([v.literal('itemEnd'), v.object({ minutes: v.number(), at: v.number() })])),
  speed: v.number(),
  reciterId: v.nullable(v.string()),
  /** The last item played, unless it was a recitation. Home offers it without reading the catalog. */
  lastTalk: v.nullable(v.object({ id: v.string(), title: v.string(), durationSec: v.number() })),
});

export type Listening = v.InferOutput<typeof schema>;

const initialState: Listening = {
  queue: EMPTY_QUEUE,
  repeat: 'off',
  sleep: null,
  speed: 1,
  reciterId: null,
  lastTalk: null,
};

const slice = createSlice({
  name: 'listening',
  initialState,
  reducers: {
    listeningChanged: (state, { payload }: PayloadAction<Partial<Omit<Listening, 'queue'>>>) =>
      void Object.assign(state, payload),
    /** It carries the change, not the result, so that it can be replayed over a queue that loads late. */
    queueChanged: (state, { payload }: PayloadAction<(queue: Queue) => Queue>) =>
      void (state.queue = payload(state.queue)),
  },
});

export const { listeningChanged, queueChanged } = slice.actions;

export const { select: selectListening, isLoaded: selectListeningLoaded } = defineSubject(slice, { schema });
