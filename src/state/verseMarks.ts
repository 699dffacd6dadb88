// What the Reader needs in order to show which verses are marked.
import type { VerseId } from '../domain/quran/verses';
import type { AppThunk, RootState } from './types';

export const selectBookmarked = (_state: RootState, _verse: VerseId): boolean => false;

export const selectHasNote = (_state: RootState, _verse: VerseId): boolean => false;

export const selectCollected = (_state: RootState, _verse: VerseId): boolean => false;

/** Loads what the selectors above need. The Reader calls it after its first page has been drawn. */
export const loadVerseMarks = (): AppThunk => () => {};

export const toggleBookmark =
  (_verse: VerseId): AppThunk =>
  () => {};
