// How the Quran is shown, and the app's colours.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { defineSubject } from './storage/subject';

export const ARABIC_SIZES = { min: 18, max: 48 };
export const TRANSLATION_SIZES = { min: 14, max: 30 };
export const THEMES = ['light', 'sepia', 'dark', 'system'] as const;
export const ACCENTS = ['#009193', '#036670', '#3D52A0', '#2E9CCA', '#124E66', '#08895F'] as const;

const size = ({ min, max }: typeof ARABIC_SIZES): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const schema = v.object({
  view: v.picklist(['text', 'mushaf']),
  arabicSize: size(ARABIC_SIZES),
  translationSize: size(TRANSLATION_SIZES),
  /** One value, so that both can never be off. */
  shown: v.picklist(['both', 'arabic', 'translation']),
  theme: v.picklist(THEMES),
  accent: v.picklist(ACCENTS),
});

export type ReadingSettings = v.InferOutput<typeof schema>;

const initialState: ReadingSettings = {
  view: 'text',
  arabicSize: 28,
  translationSize: 17,
  shown: 'both',
  theme: 'system',
  accent: ACCENTS[0],
};

const slice = createSlice({
  name: 'readingSettings',
  initialState,
  reducers: {
    readingSettingsChanged(state, { payload }: PayloadAction<Partial<ReadingSettings>>) {
      Object.assign(state, payload);
    },
  },
});

export const { readingSettingsChanged } = slice.actions;
export const selectReadingSettings = defineSubject(slice, { schema }).select;
