// Finds what to play and where its files are: on the device, or on the host.
import { openFiles } from '../../device/audioFiles';
import { isOffline } from '../../device/network';
import type { AudioItem, Catalog, Recitation } from '../../domain/catalog/catalog';
import { tracksOf } from '../../domain/catalog/tracks';
import { libraryOf, recitationsOf } from '../../domain/playback/library';
import { loadCatalog, refreshCatalog, selectCatalog } from '../catalog';
import type { AppThunk } from '../types';
import { downloadRecorded, fileNameOf, selectDownloads, selectIsOutdated } from './downloads';
import type { Problem } from './nowPlaying';
import { selectListening } from './queue';

/** One address for each track; undefined if that needs a connection and there is none. */
export const locate =
  (item: AudioItem): AppThunk<Promise<string[] | undefined>> =>
  async (dispatch, getState) => {
    const tracks = tracksOf(item);
    const offline = await isOffline();
    const download = selectDownloads(getState())[item.id];
    if (download?.done && (offline || !selectIsOutdated(getState(), item))) {
      const names = tracks.map((_, index) => fileNameOf(download.url, index));
      const files = await openFiles(item.id, names);
      if (files) return files;
      dispatch(downloadRecorded({ id: item.id, ...download, done: false }));
    }
    return offline ? undefined : tracks.map(({ url }) => url);
  };

/** On a first launch the recordings are still on their way, so a miss waits for the host's answer. */
const lookUp =
  <T>(find: (catalog: Catalog) => T | undefined): AppThunk<Promise<T | Problem | undefined>> =>
  async (dispatch, getState) => {
    const known = find(await dispatch(loadCatalog()));
    if (known) return known;
    const outcome = await dispatch(refreshCatalog());
    const catalog = selectCatalog(getState())!;
    if (outcome !== 'failed' || catalog.audio.length > 0) return find(catalog);
    return (await isOffline()) ? 'offline' : 'failed';
  };

export const findItem =
  (id: string): AppThunk<Promise<AudioItem | Problem>> =>
  async (dispatch) =>
    (await dispatch(lookUp((catalog) => libraryOf(catalog).items.get(id)))) ?? 'gone';

/** The chosen reciter's surah. Another's stands in where that one is missing, or is out of reach offline. */
export const findRecitation =
  (surah: number): AppThunk<Promise<Recitation | Problem>> =>
  async (dispatch, getState) => {
    const offline = await isOffline();
    const find = (catalog: Catalog): Recitation | undefined => {
      const all = recitationsOf(catalog, surah, selectListening(getState()).reciterId);
      return all.find(({ id }) => offline && selectDownloads(getState())[id]?.done) ?? all[0];
    };
    return (await dispatch(lookUp(find))) ?? 'noRecording';
  };
