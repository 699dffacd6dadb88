// The catalog for components. The first use loads it, and a refresh swaps it in place.
import { useCallback } from 'react';
import type { Catalog } from '../domain/catalog/catalog';
import { loadCatalog, selectCatalog } from '../state/catalog';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { useLoaded, type Loaded } from './useLoaded';

/** For a screen that offers `retry` when the load fails. */
export function useLoadedCatalog(): Loaded<Catalog> {
  const dispatch = useAppDispatch();
  const load = useCallback(() => dispatch(loadCatalog()).then(() => true), [dispatch]);
  const { retry } = useLoaded('catalog', load);
  const value = useAppSelector(selectCatalog);
  return { value, retry: value ? undefined : retry };
}

/** Undefined while it loads. */
export const useCatalog = (): Catalog | undefined => useLoadedCatalog().value;
