import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { memoryStorage } from '../device/testing/memoryStorage';
import { verseAt } from '../domain/quran/verses';
import { selectBookmarkedVerses } from './bookmarks';
import { collections, selectCollections } from './collections';
import { counts, selectCountedDhikr } from './counter';
import { selectGoals } from './goals';
import { selectProgress } from './listening/progress';
import { notes } from './notes';
import { selectPlaces } from './places';
import { selectPrayerSettings } from './prayerSettings';
import * as records from './storage/records';
import * as subject from './storage/subject';
import { selectTroubles } from './storage/troubles';
import { openStore } from './testing/openStore';
import { releasedStores, storedBy } from './testing/releasedStores';
import type { AppStore } from './types';

// The real functions, watched, so that the test learns of every stored kind without a list of its own.
jest.mock('./storage/subject', () => {
  const actual = jest.requireActual('./storage/subject');
  return { ...actual, defineSubject: jest.fn(actual.defineSubject) };
});
jest.mock('./storage/records', () => ({
  defineRecords: jest.fn(jest.requireActual('./storage/records').defineRecords),
}));

const source = join(__dirname, '..');
for (const file of globSync('**/*.{ts,tsx}', { cwd: source })) {
  const path = join(source, file);
  if (!file.includes('.test.') && /\bdefine(Subject|Records)\b/.test(readFileSync(path, 'utf8')))
    jest.requireActual(path);
}

const subjects = jest.mocked(subject.defineSubject).mock;
const recordKinds = jest.mocked(records.defineRecords).mock;
const kinds = [
  ...subjects.calls.map(([{ name }, format], index) => ({
    name,
    format,
    read: async (store: AppStore) => subjects.results[index]!.value.select(store.getState()),
  })),
  ...recordKinds.calls.map(([name, format], index) => ({
    name,
    format,
    read: async (store: AppStore, id: string) => store.dispatch(recordKinds.results[index]!.value.load(id)),
  })),
];

const kindOf = (key: string) => key.split('/')[0]!;

test('every stored kind, in its present format, is in the fixture of some release', () => {
  const covered = Object.values(releasedStores).flatMap((stored) =>
    Object.entries(stored).map(([key, { version }]) => `${kindOf(key)} v${version}`),
  );
  const present = kinds.map(({ name, format }) => `${name} v${(format.migrations?.length ?? 0) + 1}`);
  expect(present).toEqual(expect.arrayContaining([expect.stringMatching(/^notes /)]));
  expect(present.filter((kind) => !covered.includes(kind))).toEqual([]);
});

test.each(Object.keys(releasedStores))(
  'what release %s stored opens whole, and opening rewrites nothing',
  async (release) => {
    const { store, storage } = await openStore(memoryStorage(storedBy(release)));
    for (const [key, { version, data }] of Object.entries(releasedStores[release]!)) {
      const kind = kinds.find(({ name }) => name === kindOf(key));
      const pending = kind?.format.migrations?.slice(version - 1) ?? [];
      const loaded = await kind?.read(store, key.slice(kindOf(key).length + 1));
      // A schema silently drops the fields that it does not name.
      expect({ [key]: loaded }).toMatchObject({
        [key]: pending.reduce((old, migrate) => migrate(old), data),
      });
    }
    expect(selectTroubles(store.getState())).toEqual({});
    expect(Object.fromEntries(storage.data)).toEqual(storedBy(release));
  },
);

test('the values of release 1.0.0 keep their meaning', async () => {
  const { store } = await openStore(memoryStorage(storedBy('1.0.0')));
  await store.dispatch(collections.loadAll());
  const state = store.getState();

  expect(selectPlaces(state, 'read')[0]!.verse).toBe(verseAt(3, 10));
  expect(selectBookmarkedVerses(state)).toEqual([verseAt(2, 255), verseAt(18, 10), verseAt(114, 6)]);
  expect(selectCollections(state)![0]).toMatchObject({
    name: 'Sabr',
    verses: [verseAt(2, 153), verseAt(2, 45)],
  });
  expect(await store.dispatch(notes.load(String(verseAt(2, 255))))).toMatchObject({
    text: 'Učiti poslije svakog namaza.\nآية الكرسي 🌙',
  });
  expect(selectPrayerSettings(state).cityId).toBe('sarajevo');
  expect(selectGoals(state).hifz!.place).toBe(verseAt(78, 4));
  expect(selectProgress(state, 'test-lecture')!.positionSec).toBe(750);
  expect(await store.dispatch(counts.load(selectCountedDhikr(state).id))).toMatchObject({ count: 41 });
});
