// The dhikrs that the user wrote, one record each.
import { nanoid } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { CustomDhikr } from '../domain/dhikr/custom';
import { counts, dhikrChosen, dhikrRemoved, type CountedDhikr } from './counter';
import { favouriteRemoved } from './favourites';
import { defineRecords } from './storage/records';
import type { AppThunk } from './types';

export const customDhikrs = defineRecords<CustomDhikr>('customDhikrs', {
  schema: v.object({
    text: v.string(),
    meaning: v.string(),
    target: v.pipe(v.number(), v.integer(), v.minValue(1)),
  }),
});

/** It sorts by time, and no id of the catalog has an underscore. */
const newId = (): string => `moj_${Date.now()}_${nanoid(6)}`;

export const countedCustom = (id: string, { text, target }: CustomDhikr): CountedDhikr => ({
  id,
  name: text,
  target,
});

/** Adds a dhikr, or changes the one with this id, and starts counting it. */
export const saveCustomDhikr =
  (dhikr: CustomDhikr, id: string = newId()): AppThunk<Promise<void>> =>
  (dispatch) => {
    const saved = dispatch(customDhikrs.update(id, () => dhikr));
    dispatch(dhikrChosen(countedCustom(id, dhikr)));
    return saved;
  };

export const deleteCustomDhikr =
  (id: string): AppThunk<Promise<unknown>> =>
  (dispatch) => {
    dispatch(dhikrRemoved(id));
    dispatch(favouriteRemoved({ refType: 'custom', refId: id }));
    return Promise.all([
      dispatch(customDhikrs.update(id, () => null)),
      dispatch(counts.update(id, () => null)),
    ]);
  };
