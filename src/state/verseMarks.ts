// What the Reader needs in order to show which verses are marked. Each selector is one look-up.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { LAST_VERSE, type VerseId } from '../domain/quran/verses';
import { bookmarkAdded, bookmarkRemoved, selectBookmarks } from './bookmarks';
import { collections } from './collections';
import { notes } from './notes';
import type { AppThunk, RootState } from './types';

const selectCollectedFlags = createSelector(
  [collections.selectAll],
  (all) => {
    const flags = new Uint8Array(LAST_VERSE + 1);
    all?.forEach((collection) => collection?.verses.forEach((verse) => (flags[verse] = 1)));
    return flags;
  },
  // It runs for every verse after every action; the default would add a cache entry for each state.
  { argsMemoize: lruMemoize },
);

export const selectBookmarked = (state: RootState, verse: VerseId): boolean =>
  verse in selectBookmarks(state);

/** A half-written note counts, so that it can be found again. */
export const selectHasNote = (state: RootState, verse: VerseId): boolean =>
  notes.selectIds(state)?.[verse] === true;

export const selectCollected = (state: RootState, verse: VerseId): boolean =>
  selectCollectedFlags(state)[verse] === 1;

/** Loads what the selectors above need. The Reader calls it after its first page has been drawn. */
export const loadVerseMarks = (): AppThunk => (dispatch) => {
  void dispatch(notes.list());
  void dispatch(collections.loadAll());
};

export const toggleBookmark =
  (verse: VerseId): AppThunk =>
  (dispatch, getState) => {
    dispatch(selectBookmarked(getState(), verse) ? bookmarkRemoved(verse) : bookmarkAdded(verse));
  };
