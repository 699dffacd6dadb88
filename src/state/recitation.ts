// What the Reader needs from the player.
import type { VerseId } from '../domain/quran/verses';
import type { AppThunk, RootState } from './types';

/** The verse that the player is on, playing or paused. */
export const selectRecitedVerse = (_state: RootState): VerseId | undefined => undefined;

/** Starts the recitation at a verse, or tells the user why it cannot. */
export const reciteFrom =
  (_verse: VerseId): AppThunk =>
  () => {};
