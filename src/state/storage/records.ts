// Records that can grow without bound: each has a storage key of its own and loads on demand.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { defineTransient } from '../registry';
import type { AppThunk, RootState } from '../types';
import type { Format } from './format';
import type { Vault } from './vault';

type Ids = Readonly<Record<string, true>>;
type Entry<T> = [id: string, value: T | null];

export interface Records<T> {
  /** The ids that exist, as a set; undefined until `list` has finished. */
  selectIds(state: RootState): Ids | undefined;
  /** Undefined until `load` has finished; null if there is no such record. */
  select(state: RootState, id: string): T | null | undefined;
  /** Undefined until `loadAll` has finished. A removed record stays in it as null. */
  selectAll(state: RootState): ReadonlyMap<string, T | null> | undefined;
  list(): AppThunk<Promise<string[]>>;
  load(id: string): AppThunk<Promise<T | null>>;
  /** Reads every record, and updates the store once. */
  loadAll(): AppThunk<Promise<void>>;
  /** Reads, changes and writes a record; null removes it. Resolves once it is stored. */
  update(id: string, change: (current: T | null) => T | null): AppThunk<Promise<void>>;
}

// Ids come from links too, so `constructor` must be an id like any other: hence a Map, and sets with no prototype.
interface Cache<T> {
  ids?: Ids;
  values: ReadonlyMap<string, T | null>;
  complete?: boolean;
}

function withIds<T>(ids: Ids, entries: Entry<T>[]): Ids {
  if (entries.every(([id, value]) => id in ids === (value !== null))) return ids;
  const next: Record<string, true> = Object.assign(Object.create(null), ids);
  for (const [id, value] of entries) {
    if (value === null) delete next[id];
    else next[id] = true;
  }
  return next;
}

function withValues<T>(cache: Cache<T>, entries: Entry<T>[]): Cache<T> {
  const values = new Map(cache.values);
  for (const [id, value] of entries) values.set(id, value);
  return { ...cache, values, ids: cache.ids && withIds(cache.ids, entries) };
}

export function defineRecords<T>(name: string, format: Format<T>): Records<T> {
  const prefix = `${name}/`;
  const listed = createAction<string[]>(`${prefix}listed`);
  const loaded = createAction<{ entries: Entry<T>[]; complete?: true }>(`${prefix}loaded`);
  const changed = createAction<Entry<T>[]>(`${prefix}changed`);

  function reducer(cache: Cache<T> = { values: new Map() }, action: UnknownAction): Cache<T> {
    if (listed.match(action)) {
      const stored: Record<string, true> = Object.create(null);
      for (const id of action.payload) stored[id] = true;
      return { ...cache, ids: withIds(stored, [...cache.values]) };
    }
    if (loaded.match(action)) {
      // What is known already may have changed since it was read.
      const unknown = action.payload.entries.filter(([id]) => !cache.values.has(id));
      return { ...withValues(cache, unknown), complete: cache.complete ?? action.payload.complete };
    }
    return changed.match(action) ? withValues(cache, action.payload) : cache;
  }

  const selectCache = defineTransient({ name, reducer });
  const select: Records<T>['select'] = (state, id) => selectCache(state).values.get(id);

  // Each read happens once per store, however many components ask for it.
  const reads = new WeakMap<Vault, Map<string, Promise<unknown>>>();
  function once<Result>(vault: Vault, key: string, start: () => Promise<Result>): Promise<Result> {
    const started = reads.get(vault) ?? reads.set(vault, new Map()).get(vault)!;
    return (started.get(key) ?? started.set(key, start()).get(key)) as Promise<Result>;
  }
  const read = (vault: Vault, id: string): Promise<Entry<T>> =>
    once(vault, prefix + id, async () => [id, (await vault.load(prefix + id, format)) ?? null]);

  const load: Records<T>['load'] = (id) => async (dispatch, getState, vault) => {
    const entry = await read(vault, id);
    if (select(getState(), id) === undefined) dispatch(loaded({ entries: [entry] }));
    return select(getState(), id) ?? null;
  };

  const list: Records<T>['list'] = () => async (dispatch, getState, vault) => {
    await once(vault, 'list', async () => dispatch(listed(await vault.list(prefix))));
    return Object.keys(selectCache(getState()).ids ?? {});
  };

  return {
    selectIds: (state) => selectCache(state).ids,
    select,
    selectAll: (state) => (selectCache(state).complete ? selectCache(state).values : undefined),
    load,
    list,
    loadAll: () => (dispatch, _getState, vault) =>
      once(vault, 'all', async () => {
        const ids = await dispatch(list());
        dispatch(loaded({ entries: await Promise.all(ids.map((id) => read(vault, id))), complete: true }));
      }),
    update: (id, change) => async (dispatch, getState, vault) => {
      if (select(getState(), id) === undefined) await dispatch(load(id));
      const current = select(getState(), id) ?? null;
      const value = change(current);
      if (value === current) return;
      const saved = vault.save(prefix + id, format, value ?? undefined);
      dispatch(changed([[id, value]]));
      await saved;
    },
  };
}
