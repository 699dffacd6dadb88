// The app's one engine. It holds one sound at a time, and the newest request for it wins.
import { openSound, type Sound, type SoundEvent, type SoundSource } from '../../device/audio';
import type { AppThunk } from '../types';
import { selectDownloadsLoaded } from './downloads';
import { selectProgressLoaded } from './progress';
import { selectListeningLoaded } from './queue';

interface Owner {
  onEvent(event: SoundEvent): void;
  /** The sound is about to be closed, by its owner or for another. */
  onEject(): void;
}

const POLL_MS = 50;

let loaded: { sound: Sound; owner: Owner } | undefined;
let requests = 0;

/** Starts a request. The result tells whether it is still the newest. */
export function beginRequest(): () => boolean {
  const request = ++requests;
  return () => request === requests;
}

export function eject(): void {
  const ejected = loaded;
  loaded = undefined;
  ejected?.owner.onEject();
  ejected?.sound.close();
}

export function insert(source: SoundSource, owner: Owner): Sound {
  eject();
  loaded = { sound: openSound(source, owner.onEvent), owner };
  return loaded.sound;
}

/** Starting before the saved positions are in would play from zero, and then save over them. */
export const untilRestored = (): AppThunk<Promise<void>> => async (_dispatch, getState) => {
  const selectors = [selectProgressLoaded, selectListeningLoaded, selectDownloadsLoaded];
  while (!selectors.every((isLoaded) => isLoaded(getState()))) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
};
