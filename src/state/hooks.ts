// The store, typed, for components.
import { useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Records } from './storage/records';
import type { AppDispatch, AppStore, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore as () => AppStore;

/** Loads one record: undefined while it loads, null if there is none. */
export function useRecord<T>(records: Records<T>, id: string): T | null | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(records.load(id)), [dispatch, records, id]);
  return useAppSelector((state) => records.select(state, id));
}
