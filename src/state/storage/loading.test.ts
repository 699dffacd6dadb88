import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { memoryStorage } from '../../device/testing/memoryStorage';
import { verseAt } from '../../domain/quran/verses';
import { bookmarkAdded, selectBookmarkedVerses, selectBookmarksLoaded } from '../bookmarks';
import { notes, saveNote } from '../notes';
import { selectReadingSettings, readingSettingsChanged } from '../readingSettings';
import { createStore } from '../store';
import { openStore } from '../testing/openStore';
import { defineSubject, selectSettled } from './subject';
import { selectTroubles } from './troubles';

const KURSI = verseAt(2, 255);
const FATIHA = verseAt(1, 1);

// A subject on its third format: a bare number, then `{ count }`, then `{ total }`.
const tallySlice = createSlice({
  name: 'tally',
  initialState: { total: 0 },
  reducers: { added: ({ total }, { payload }) => ({ total: total + payload }) },
});
const tally = defineSubject(tallySlice, {
  schema: v.object({ total: v.number() }),
  migrations: [(count) => ({ count: count.valueOf() }), ({ count }) => ({ total: count })],
});

async function usedStorage() {
  const { store, storage } = await openStore();
  store.dispatch(readingSettingsChanged({ arabicSize: 40 }));
  store.dispatch(bookmarkAdded(KURSI));
  await store.dispatch(saveNote(KURSI, 'Prije spavanja'));
  return storage;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const faults = {
  slow: () => new Promise((resolve) => setTimeout(resolve, 6000)),
  unreachable: () => Promise.reject(new Error('refused')),
};

test.each(Object.entries(faults))(
  'a read that is %s overwrites nothing, and what was done meanwhile is kept too',
  async (trouble, fault) => {
    const storage = await usedStorage();
    const original = new Map(storage.data);
    storage.before = (operation, key) => operation === 'getItem' && /^(bookmarks|notes)/.test(key) && fault();

    const store = createStore(storage);
    store.dispatch(bookmarkAdded(FATIHA));
    void store.dispatch(notes.update(`${KURSI}`, (note) => ({ ...note, text: `${note.text}!` })));
    await jest.advanceTimersByTimeAsync(5900);
    expect(storage.data).toEqual(original);
    expect(selectTroubles(store.getState())).toEqual({ bookmarks: trouble, [`notes/${KURSI}`]: trouble });
    expect(selectSettled(store.getState())).toBe(true);
    expect(selectBookmarksLoaded(store.getState())).toBe(false);
    expect(selectReadingSettings(store.getState()).arabicSize).toBe(40);

    storage.before = () => {};
    await jest.advanceTimersByTimeAsync(15_000);
    expect(selectTroubles(store.getState())).toEqual({});
    const restarted = (await openStore(storage)).store;
    expect(selectBookmarkedVerses(restarted.getState())).toEqual([FATIHA, KURSI]);
    expect(await restarted.dispatch(notes.load(`${KURSI}`))).toMatchObject({ text: 'Prije spavanja!' });
  },
);

test.each([
  ['truncated', '{"version":3,"data":{"tot'],
  ['empty', ''],
  ['of another shape', '{"version":3,"data":{"total":"sedam"}}'],
  ['from a later release', '{"version":4,"data":{"total":7}}'],
  ['fatal to a migration', '{"version":1,"data":null}'],
])('bytes that are %s survive, while new changes and other subjects load', async (_, bytes) => {
  const storage = await usedStorage();
  storage.data.set('tally', bytes);
  const { store } = await openStore(storage);
  expect(selectTroubles(store.getState())).toEqual({ tally: 'damaged' });
  expect(selectBookmarkedVerses(store.getState())).toEqual([KURSI]);

  store.dispatch(tallySlice.actions.added(2));
  await jest.advanceTimersByTimeAsync(0);
  expect(selectTroubles(store.getState())).toEqual({ tally: 'damaged' });
  expect(tally.select((await openStore(storage)).store.getState())).toEqual({ total: 2 });
  expect(storage.data.get('tally')).toBe(bytes);
});

test('a truncated note survives being rewritten and deleted, and the other notes load', async () => {
  const storage = await usedStorage();
  const truncated = storage.data.get(`notes/${KURSI}`).slice(0, -9);
  storage.data.set(`notes/${FATIHA}`, truncated);
  const { store } = await openStore(storage);
  await store.dispatch(notes.loadAll());
  expect(selectTroubles(store.getState())).toEqual({ [`notes/${FATIHA}`]: 'damaged' });
  expect(notes.select(store.getState(), `${KURSI}`).text).toBe('Prije spavanja');

  await store.dispatch(saveNote(FATIHA, 'Ponovo'));
  const restarted = (await openStore(storage)).store;
  expect(await restarted.dispatch(notes.list())).toEqual([`${FATIHA}`, `${KURSI}`]);
  expect(await restarted.dispatch(notes.load(`${FATIHA}`))).toMatchObject({ text: 'Ponovo' });
  await restarted.dispatch(notes.update(`${FATIHA}`, () => null));
  expect(storage.data.get(`notes/${FATIHA}`)).toBe(truncated);
});

test.each(['{"version":1,"data":7}', '{"version":2,"data":{"count":7}}', '{"version":3,"data":{"total":7}}'])(
  '%s opens in the latest format, and is not rewritten by being read',
  async (bytes) => {
    const { store, storage } = await openStore(memoryStorage({ tally: bytes }));
    await jest.advanceTimersByTimeAsync(1000);
    expect(tally.select(store.getState())).toEqual({ total: 7 });
    expect(Object.fromEntries(storage.data)).toEqual({ tally: bytes });
  },
);

test('500 notes of 5,000 characters load from a store that refuses reads over 2 MB', async () => {
  const { store, storage } = await openStore();
  const textOf = (verse) => `${verse} čćžšđ صبر `.padEnd(5000, 'ž');
  const verses = Array.from({ length: 500 }, (_, index) => index + 1);
  for (const verse of verses) await store.dispatch(saveNote(verse, textOf(verse)));
  storage.before = (operation, key) => {
    if (operation === 'getItem' && Buffer.byteLength(storage.data.get(key) ?? '') > 2_000_000) {
      throw new Error('Row too big to fit into CursorWindow');
    }
  };

  const restarted = (await openStore(storage)).store;
  await restarted.dispatch(notes.loadAll());
  const loaded = [...notes.selectAll(restarted.getState()).values()];
  expect(loaded.map((note) => note.text)).toEqual(verses.map(textOf));
});
