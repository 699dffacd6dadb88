import type { Transfer } from '../../device/audioFiles';
import { lastSound } from '../../device/testing/audio';
import { disk } from '../../device/testing/audioFiles';
import { network } from '../../device/testing/network';
import { verseAt } from '../../domain/quran/verses';
import { reciteFrom } from '../recitation';
import { deleteDownload, download } from './downloader';
import { selectDownloadedBytes, selectDownloadState, selectTransfers } from './downloads';
import { playItem } from './player';
import { catalog, FILE_BYTES, itemOf, openListening, publish, settle, talk } from './testing/listening';

const hang = (_url: string, { signal, onProgress }: Transfer) =>
  new Promise<number>((_resolve, reject) => {
    onProgress(FILE_BYTES / 2);
    signal.addEventListener('abort', reject);
  });

test('a surah downloads as one item and plays offline after a restart, whoever the chosen reciter is', async () => {
  const { store, storage } = await openListening();
  expect(await store.dispatch(download(itemOf('b-2')))).toBe('done');
  expect(selectDownloadedBytes(store.getState())).toBe(287 * FILE_BYTES);
  await settle();

  network.offline = true;
  await (await openListening(storage)).store.dispatch(reciteFrom(verseAt(2, 255)));
  expect(lastSound().source.uris[lastSound().spot.index]).toBe('file:///b-2/255.mp3');
});

test.each([
  [
    'a refused file',
    async (url: string) => (url.includes('112003') ? Promise.reject(new Error('503')) : FILE_BYTES),
  ],
  ['a short file', async (url: string) => (url.includes('112003') ? 10 : FILE_BYTES)],
])('%s fails the item, leaves nothing behind, and a retry succeeds', async (_name, transfer) => {
  const { store } = await openListening();
  disk.transfer = transfer;
  expect(await store.dispatch(download(itemOf('a-112')))).toBe('failed');
  expect([selectDownloadState(store.getState(), 'a-112'), disk.files.size]).toEqual(['failed', 0]);
  disk.transfer = async () => FILE_BYTES;
  expect(await store.dispatch(download(itemOf('a-112')))).toBe('done');
});

test('a transfer that stands still fails, and the next one gets its turn', async () => {
  jest.useFakeTimers();
  const { store, storage } = await openListening();
  disk.transfer = (url, transfer) =>
    url.includes('lecture') ? hang(url, transfer) : Promise.resolve(FILE_BYTES);
  const outcomes = ['lecture', 'e1'].map((id) => store.dispatch(download(itemOf(id))));
  await settle();
  expect(selectTransfers(store.getState())).toEqual({ lecture: 50, e1: null });
  expect(selectDownloadState((await openListening(storage)).store.getState(), 'lecture')).toBe('failed');

  await jest.advanceTimersByTimeAsync(30_000);
  expect(await Promise.all(outcomes)).toEqual(['failed', 'done']);
});

test('a cancelled download can be started again at once', async () => {
  const { store } = await openListening();
  disk.transfer = hang;
  const first = store.dispatch(download(itemOf('lecture')));
  await settle();
  disk.transfer = async () => FILE_BYTES;
  void store.dispatch(deleteDownload('lecture'));
  const second = store.dispatch(download(itemOf('lecture')));
  expect(await Promise.all([first, second])).toEqual(['cancelled', 'done']);
  expect([...disk.files]).toEqual(['lecture/0.mp3']);
});

test('low storage counts the downloads that are still to come', async () => {
  const { store } = await openListening();
  disk.free = 200_000_000;
  disk.transfer = hang;
  const first = store.dispatch(download(talk('one', { bytes: 60_000_000 })));
  await settle();
  expect(await store.dispatch(download(talk('two', { bytes: 60_000_000 })))).toBe('lowStorage');
  expect(selectDownloadState(store.getState(), 'two')).toBe('none');
  await store.dispatch(deleteDownload('one'));
  await first;
});

test('an online-only item, and any item while offline, is refused', async () => {
  const { store } = await openListening();
  expect(await store.dispatch(download(itemOf('partner')))).toBe('onlineOnly');
  network.offline = true;
  expect(await store.dispatch(download(itemOf('lecture')))).toBe('offline');
  expect(disk.files.size).toBe(0);
});

test('a download whose file is gone is marked as failed, and the item streams', async () => {
  const { store } = await openListening();
  await store.dispatch(download(itemOf('lecture')));
  disk.files.clear();
  await store.dispatch(playItem('lecture'));
  expect(lastSound().source.uris).toEqual(['/audio/lecture.mp3']);
  expect(selectDownloadState(store.getState(), 'lecture')).toBe('failed');
});

test('a replaced recording streams, and its old download still plays offline', async () => {
  const { store, storage } = await openListening();
  await store.dispatch(download(itemOf('lecture')));
  await settle();
  publish({ ...catalog, audio: [talk('lecture', { url: '/audio/corrected.mp3' })] });
  for (const offline of [false, true]) {
    network.offline = offline;
    await (await openListening(storage)).store.dispatch(playItem('lecture'));
    expect(lastSound().source.uris).toEqual([offline ? 'file:///lecture/0.mp3' : '/audio/corrected.mp3']);
  }
});

test('a stream that loses the connection goes on from its download, and from the host once that is deleted', async () => {
  const { store, now } = await openListening();
  async function failAt(offsetSec: number) {
    lastSound().reach(offsetSec);
    lastSound().send({ type: 'failed' });
    await settle();
    expect(lastSound()).toMatchObject({ playing: true, spot: { offsetSec } });
    expect(now().problem).toBeUndefined();
    return lastSound().source.uris;
  }
  await store.dispatch(playItem('lecture'));
  await store.dispatch(download(itemOf('lecture')));
  network.offline = true;
  expect(await failAt(40)).toEqual(['file:///lecture/0.mp3']);
  network.offline = false;
  await store.dispatch(deleteDownload('lecture'));
  expect(await failAt(50)).toEqual(['/audio/lecture.mp3']);
});
