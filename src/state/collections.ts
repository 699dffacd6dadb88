// The user's named collections of verses, one record each.
import { createSelector, nanoid } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { isVerseId, type VerseId } from '../domain/quran/verses';
import { defineRecords } from './storage/records';
import type { AppThunk } from './types';

const schema = v.object({
  name: v.string(),
  /** In the order they were added. Checked in one pass, since a schema per entry is slow. */
  verses: v.custom<readonly VerseId[]>((data) => Array.isArray(data) && data.every(isVerseId)),
  createdAt: v.number(),
});

type Stored = v.InferOutput<typeof schema>;
export type Collection = Stored & { id: string };

export const collections = defineRecords<Stored>('collections', { schema });

/** The newest first; undefined until `collections.loadAll` has finished. */
export const selectCollections = createSelector(
  [collections.selectAll],
  (all): Collection[] | undefined =>
    all &&
    [...all]
      .flatMap(([id, stored]) => (stored ? [{ ...stored, id }] : []))
      .sort((a, b) => b.createdAt - a.createdAt),
);

const change = (id: string, edit: (stored: Stored) => Partial<Stored>): AppThunk<Promise<void>> =>
  collections.update(id, (stored) => stored && { ...stored, ...edit(stored) });

export const createCollection = (name: string, verses: VerseId[] = []): AppThunk<Promise<void>> =>
  collections.update(nanoid(), () => ({ name, verses, createdAt: Date.now() }));

export const renameCollection = (id: string, name: string): AppThunk<Promise<void>> =>
  change(id, () => ({ name }));

export const setCollected = (id: string, verse: VerseId, collected: boolean): AppThunk<Promise<void>> =>
  change(id, ({ verses }) => {
    const others = verses.filter((other) => other !== verse);
    return { verses: collected ? [...others, verse] : others };
  });

/** Its verses keep their notes and bookmarks. */
export const deleteCollection = (id: string): AppThunk<Promise<void>> => collections.update(id, () => null);
