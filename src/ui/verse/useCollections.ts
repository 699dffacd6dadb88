// Gives every collection, the newest first: undefined while they load.
import { useEffect } from 'react';
import { collections, selectCollections, type Collection } from '../../state/collections';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

export function useCollections(): Collection[] | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(collections.loadAll()), [dispatch]);
  return useAppSelector(selectCollections);
}
