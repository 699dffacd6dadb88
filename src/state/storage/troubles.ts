// Which stored keys are in trouble right now, so that the user can be told.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import type { Trouble } from './vault';

type Troubles = Record<string, Trouble>;

export const troublesSlice = createSlice({
  name: 'troubles',
  initialState: {} as Troubles,
  reducers: {
    troubleReported(state, { payload }: PayloadAction<{ key: string; trouble: Trouble | null }>) {
      if (payload.trouble) state[payload.key] = payload.trouble;
      else delete state[payload.key];
    },
    damageAcknowledged: (state) =>
      Object.fromEntries(Object.entries(state).filter(([, trouble]) => trouble !== 'damaged')),
  },
});

export const { troubleReported, damageAcknowledged } = troublesSlice.actions;

export const selectTroubles = (state: RootState): Troubles => state[troublesSlice.name] as Troubles;
