// The catalog in memory: loaded on first use, then refreshed in the background.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { contentHost } from '../../generated/config/config';
import { downloadCatalog, readLocalCatalog, type CatalogCopy } from '../device/catalogSource';
import type { Catalog } from '../domain/catalog/catalog';
import { defineTransient } from './registry';
import type { AppThunk, RootState } from './types';

type RefreshOutcome = 'updated' | 'current' | 'failed' | 'noHost';

interface CatalogState {
  copy?: CatalogCopy;
  /** Work under way, which a second caller joins. */
  reading?: Promise<CatalogCopy>;
  refreshing?: Promise<RefreshOutcome>;
  /** When the last refresh ended, whatever its outcome. */
  checkedAt?: number;
}

/** A use of the catalog asks the host again once this much time has passed. */
const RECHECK_MS = 5 * 60_000;

const changed = createAction<CatalogState>('catalog/changed');

// A plain reducer: Immer would walk and freeze thousands of items.
const selectState = defineTransient<CatalogState>({
  name: 'catalog',
  reducer: (state: CatalogState = {}, action: UnknownAction) =>
    changed.match(action) ? { ...state, ...action.payload } : state,
});

/** Undefined until `loadCatalog` has finished. */
export const selectCatalog = (state: RootState): Catalog | undefined => selectState(state).copy?.catalog;

/** Null while the catalog is the bundled one. */
export const selectCatalogFetchedAt = (state: RootState): string | null =>
  selectState(state).copy?.fetchedAt ?? null;

/** While true, a catalog without recordings may be about to get some. */
export const selectCatalogRefreshing = (state: RootState): boolean =>
  selectState(state).refreshing !== undefined;

const readCatalog = (): AppThunk<Promise<CatalogCopy>> => async (dispatch, getState) => {
  const state = selectState(getState());
  const known = state.copy ?? state.reading;
  if (known) return known;

  const reading = readLocalCatalog()
    .then((copy) => {
      dispatch(changed({ copy }));
      return copy;
    })
    .finally(() => dispatch(changed({ reading: undefined })));
  dispatch(changed({ reading }));
  return reading;
};

/** Asks the host for a newer catalog, or joins the refresh under way. It never rejects. */
export const refreshCatalog = (): AppThunk<Promise<RefreshOutcome>> => async (dispatch, getState) => {
  if (!contentHost) return 'noHost';
  const running = selectState(getState()).refreshing;
  if (running) return running;

  async function refresh(host: string): Promise<RefreshOutcome> {
    const version = dispatch(readCatalog()).then((local) => local.version);
    const copy = await downloadCatalog(host, version);
    if (copy) dispatch(changed({ copy }));
    return copy ? 'updated' : 'current';
  }
  const refreshing = refresh(contentHost)
    .catch((): RefreshOutcome => 'failed')
    .finally(() => dispatch(changed({ refreshing: undefined, checkedAt: Date.now() })));
  dispatch(changed({ refreshing }));
  return refreshing;
};

/** Gives the device's catalog without waiting for the host. Rejects if even the bundled one is unreadable. */
export const loadCatalog = (): AppThunk<Promise<Catalog>> => async (dispatch, getState) => {
  const { checkedAt = -Infinity } = selectState(getState());
  if (Date.now() - checkedAt >= RECHECK_MS) void dispatch(refreshCatalog());
  return (await dispatch(readCatalog())).catalog;
};
