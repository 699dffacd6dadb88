// Downloads items one after another, and deletes them.
import { deleteFiles, freeBytes, saveFile } from '../../device/audioFiles';
import { isOffline } from '../../device/network';
import type { AudioItem } from '../../domain/catalog/catalog';
import { tracksOf } from '../../domain/catalog/tracks';
import { authorOf } from '../../domain/playback/library';
import type { AppThunk, RootState } from '../types';
import {
  downloadForgotten,
  downloadRecorded,
  fileNameOf,
  selectDownloads,
  selectTransfers,
  transferEnded,
  transferMoved,
} from './downloads';

type DownloadOutcome = 'done' | 'failed' | 'cancelled' | 'onlineOnly' | 'offline' | 'lowStorage';

/** Downloads leave this much free, so that places and notes can still be saved. */
const RESERVE_BYTES = 100_000_000;
/** A transfer that brings nothing for this long has failed. */
const STALL_MS = 30_000;

const jobs = new Map<string, AbortController>();
let turn: Promise<unknown> = Promise.resolve();

const selectPendingBytes = (state: RootState): number =>
  Object.entries(selectTransfers(state)).reduce(
    (sum, [id, percent]) => sum + (selectDownloads(state)[id]?.bytes ?? 0) * (1 - (percent ?? 0) / 100),
    0,
  );

async function fetchItem(
  item: AudioItem,
  job: AbortController,
  report: (bytes: number) => void,
): Promise<void> {
  let stall: ReturnType<typeof setTimeout> | undefined;
  let total = 0;
  const onProgress = (bytes: number): void => {
    clearTimeout(stall);
    stall = setTimeout(() => job.abort(), STALL_MS);
    report(total + bytes);
  };
  try {
    for (const [index, { url }] of tracksOf(item).entries()) {
      onProgress(0);
      total += await saveFile(item.id, fileNameOf(item.url, index), url, { signal: job.signal, onProgress });
    }
  } finally {
    clearTimeout(stall);
  }
  // A proxy's page or a cut-off answer can arrive as a success.
  if (total !== item.bytes) throw new Error(`${item.id}: got ${total} of ${item.bytes} bytes.`);
}

/** Also retries a failed download. Resolves when it has ended, or at once if it cannot start. */
export const download =
  (item: AudioItem): AppThunk<Promise<DownloadOutcome>> =>
  async (dispatch, getState) => {
    if (!item.downloadable) return 'onlineOnly';
    if (await isOffline()) return 'offline';
    const free = await freeBytes();
    const { id, title, url, bytes } = item;
    if (id in selectTransfers(getState())) return 'cancelled';
    if (free - selectPendingBytes(getState()) - bytes < RESERVE_BYTES) return 'lowStorage';

    const job = new AbortController();
    const isWanted = (): boolean => jobs.get(id) === job;
    const record = { id, title, author: authorOf(item), url, bytes };
    jobs.set(id, job);
    dispatch(transferMoved({ id, percent: null }));
    dispatch(downloadRecorded({ ...record, done: false }));

    const report = (received: number): void => {
      const percent = Math.min(99, Math.floor((received / bytes) * 100));
      if (isWanted() && percent !== selectTransfers(getState())[id]) dispatch(transferMoved({ id, percent }));
    };
    const run = async (): Promise<DownloadOutcome> => {
      if (!isWanted()) return 'cancelled';
      const whole = await fetchItem(item, job, report).then(
        () => true,
        () => false,
      );
      if (!whole || !isWanted()) await deleteFiles(id).catch(() => undefined);
      if (!isWanted()) return 'cancelled';
      jobs.delete(id);
      if (whole) dispatch(downloadRecorded({ ...record, done: true }));
      dispatch(transferEnded(id));
      return whole ? 'done' : 'failed';
    };
    const outcome = turn.then(run);
    turn = outcome;
    return outcome;
  };

/** Also cancels a download that is under way. The listening progress stays. */
export const deleteDownload =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    jobs.get(id)?.abort();
    jobs.delete(id);
    dispatch(downloadForgotten(id));
    dispatch(transferEnded(id));
    await deleteFiles(id);
  };

export const clearDownloads = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await Promise.all(Object.keys(selectDownloads(getState())).map((id) => dispatch(deleteDownload(id))));
};
