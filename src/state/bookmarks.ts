// The bookmarked verses. There can be one for every verse, so they bypass immer and per-entry schemas.
import { createAction, createSelector, type UnknownAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { isVerseId, type VerseId } from '../domain/quran/verses';
import { defineSubject } from './storage/subject';

/** When each bookmark was made, in seconds since 1970, by its verse's id. */
type Bookmarks = Readonly<Record<number, number>>;

const NONE: Bookmarks = {};

export const bookmarkAdded = createAction(
  'bookmarks/added',
  (verse: VerseId, createdAt: number = Math.floor(Date.now() / 1000)) => ({ payload: { verse, createdAt } }),
);
export const bookmarkRemoved = createAction<VerseId>('bookmarks/removed');

function reducer(state: Bookmarks = NONE, action: UnknownAction): Bookmarks {
  if (bookmarkAdded.match(action) && !(action.payload.verse in state)) {
    return { ...state, [action.payload.verse]: action.payload.createdAt };
  }
  if (bookmarkRemoved.match(action) && action.payload in state) {
    const rest = { ...state };
    delete rest[action.payload];
    return rest;
  }
  return state;
}

const schema = v.custom<Bookmarks>(
  (data) =>
    typeof data === 'object' &&
    data !== null &&
    !Array.isArray(data) &&
    Object.keys(data).every((verse) => isVerseId(Number(verse))) &&
    Object.values(data).every(Number.isFinite),
);

export const { select: selectBookmarks, isLoaded: selectBookmarksLoaded } = defineSubject(
  { name: 'bookmarks', reducer, getInitialState: () => NONE },
  { schema },
);

/** In the mushaf's order, which is the order that integer keys keep. */
export const selectBookmarkedVerses = createSelector([selectBookmarks], (bookmarks) =>
  Object.keys(bookmarks).map((verse) => Number(verse) as VerseId),
);
