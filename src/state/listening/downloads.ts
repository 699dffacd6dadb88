// What has been downloaded, and what is on its way.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { AudioItem } from '../../domain/catalog/catalog';
import { defineTransient } from '../registry';
import { defineSubject } from '../storage/subject';
import type { RootState } from '../types';

/** It is stored as not done until its last byte is in, so a download that a restart cut short reads as failed. */
const downloadSchema = v.object({
  title: v.string(),
  author: v.optional(v.string()),
  /** The item's address at the time. */
  url: v.string(),
  bytes: v.number(),
  done: v.boolean(),
});

export type Download = v.InferOutput<typeof downloadSchema>;
export type DownloadState = 'none' | 'queued' | 'downloading' | 'done' | 'failed';

const saved = createSlice({
  name: 'downloads',
  initialState: {} as Record<string, Download>,
  reducers: {
    downloadRecorded: (all, { payload: { id, ...download } }: PayloadAction<Download & { id: string }>) =>
      void (all[id] = download),
    downloadForgotten: (all, { payload }: PayloadAction<string>) => void delete all[payload],
  },
});

/** The percentage of each running download; null while it waits for its turn. */
const running = createSlice({
  name: 'transfers',
  initialState: {} as Record<string, number | null>,
  reducers: {
    transferMoved: (all, { payload }: PayloadAction<{ id: string; percent: number | null }>) =>
      void (all[payload.id] = payload.percent),
    transferEnded: (all, { payload }: PayloadAction<string>) => void delete all[payload],
  },
});

export const { downloadRecorded, downloadForgotten } = saved.actions;
export const { transferMoved, transferEnded } = running.actions;

export const { select: selectDownloads, isLoaded: selectDownloadsLoaded } = defineSubject(saved, {
  schema: v.record(v.string(), downloadSchema),
});
export const selectTransfers = defineTransient(running);

export function selectDownloadState(state: RootState, id: string): DownloadState {
  const percent = selectTransfers(state)[id];
  if (percent !== undefined) return percent === null ? 'queued' : 'downloading';
  const download = selectDownloads(state)[id];
  if (!download) return 'none';
  return download.done ? 'done' : 'failed';
}

/** The host has replaced the recording since it was downloaded. */
export function selectIsOutdated(state: RootState, item: AudioItem): boolean {
  const download = selectDownloads(state)[item.id];
  return download?.done === true && (download.url !== item.url || download.bytes !== item.bytes);
}

export const selectDownloadedBytes = (state: RootState): number =>
  Object.values(selectDownloads(state)).reduce((sum, { bytes, done }) => sum + (done ? bytes : 0), 0);

/** A track's file on the device. iOS tells the format by the extension. */
export const fileNameOf = (itemUrl: string, trackIndex: number): string =>
  trackIndex + itemUrl.slice(itemUrl.lastIndexOf('.'));
