// The slices that have been defined so far. A screen's state loads with the screen, not at start.
import type { Reducer, Slice } from '@reduxjs/toolkit';
import type { Vault } from './storage/vault';
import type { RootState } from './types';

interface Registration {
  name: string;
  createReducer(vault: Vault): Reducer;
}

const registrations: Registration[] = [];
const listeners: ((registration: Registration) => void)[] = [];

export function register(registration: Registration): void {
  registrations.push(registration);
  for (const listener of listeners) listener(registration);
}

/** Calls the listener for every slice, defined already or later. */
export function forEachSlice(listener: (registration: Registration) => void): void {
  registrations.forEach(listener);
  listeners.push(listener);
}

/** Adds a slice that is never saved, and returns its selector. */
export function defineTransient<State>(
  slice: Pick<Slice<State>, 'name' | 'reducer'>,
): (state: RootState) => State {
  register({ name: slice.name, createReducer: () => slice.reducer });
  return (state) => state[slice.name] as State;
}
