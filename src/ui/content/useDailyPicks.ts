// Today's picks as items of the catalog. The day's first use draws them.
import { useEffect } from 'react';
import type { ContentItem } from '../../domain/catalog/content';
import type { PickType } from '../../domain/dhikr/picks';
import { drawDailyPicks, selectDailyPicks } from '../../state/dailyPicks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useLoadedCatalog } from '../useCatalog';
import type { Loaded } from '../useLoaded';
import { useToday } from '../useToday';

/** The function gives null for a type of which the catalog has nothing. */
export function useDailyPicks(): Loaded<(type: PickType) => ContentItem | null> {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { value: catalog, retry } = useLoadedCatalog();
  const ids = useAppSelector((state) => selectDailyPicks(state, today));

  useEffect(() => {
    if (catalog) void dispatch(drawDailyPicks(today, catalog.content));
  }, [dispatch, today, catalog]);

  return {
    value: catalog && ids && ((type) => catalog.content.find((item) => item.id === ids[type]) ?? null),
    retry,
  };
}
