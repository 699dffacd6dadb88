// Records that can grow without bound: each has a storage key of its own and loads on demand.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defineTransient } from '../registry';
import type { AppThunk, RootState } from '../types';
import type { Format } from './format';
import type { Vault } from './vault';

export interface Records<T> {
  /** The ids that exist, as a set; undefined until `list` has finished. */
  selectIds(state: RootState): Readonly<Record<string, true>> | undefined;
  /** Undefined until `load` has finished; null if there is no such record. */
  select(state: RootState, id: string): T | null | undefined;
  list(): AppThunk<Promise<string[]>>;
  load(id: string): AppThunk<Promise<T | null>>;
  /** Reads, changes and writes a record; null removes it. Resolves once it is stored. */
  update(id: string, change: (current: T | null) => T | null): AppThunk<Promise<void>>;
}

interface Cache {
  ids?: Record<string, true>;
  values: Record<string, unknown>;
}

export function defineRecords<T>(name: string, format: Format<T>): Records<T> {
  const prefix = `${name}/`;
  const mark = (ids: Record<string, true>, id: string, value: unknown): void => {
    if (value === null) delete ids[id];
    else ids[id] = true;
  };
  const slice = createSlice({
    name,
    initialState: { values: {} } as Cache,
    reducers: {
      listed(cache, { payload }: PayloadAction<string[]>) {
        const ids: Record<string, true> = Object.fromEntries(payload.map((id) => [id, true]));
        for (const [id, value] of Object.entries(cache.values)) mark(ids, id, value);
        cache.ids = ids;
      },
      known(cache, { payload: { id, value } }: PayloadAction<{ id: string; value: unknown }>) {
        cache.values[id] = value;
        if (cache.ids) mark(cache.ids, id, value);
      },
    },
  });
  const selectCache = defineTransient(slice);
  const select: Records<T>['select'] = (state, id) => selectCache(state).values[id] as T | null | undefined;

  // Each read happens once per store, however many components ask for it.
  const reads = new WeakMap<Vault, Map<string, Promise<unknown>>>();
  function once(vault: Vault, key: string, read: () => Promise<unknown>): Promise<unknown> {
    const started = reads.get(vault) ?? reads.set(vault, new Map()).get(vault)!;
    return started.get(key) ?? started.set(key, read()).get(key)!;
  }

  const load: Records<T>['load'] = (id) => async (dispatch, getState, vault) => {
    await once(vault, prefix + id, async () =>
      dispatch(slice.actions.known({ id, value: (await vault.load(prefix + id, format)) ?? null })),
    );
    return select(getState(), id) ?? null;
  };

  return {
    selectIds: (state) => selectCache(state).ids,
    select,
    load,
    list: () => async (dispatch, getState, vault) => {
      await once(vault, name, async () => dispatch(slice.actions.listed(await vault.list(prefix))));
      return Object.keys(selectCache(getState()).ids ?? {});
    },
    update: (id, change) => async (dispatch, getState, vault) => {
      if (select(getState(), id) === undefined) await dispatch(load(id));
      const current = select(getState(), id) ?? null;
      const value = change(current);
      if (value === current) return;
      const saved = vault.save(prefix + id, format, value ?? undefined);
      dispatch(slice.actions.known({ id, value }));
      await saved;
    },
  };
}
