import { counts, countTap, FIRST_DHIKR, mergeTaps, resetCount, selectCountedDhikr } from './counter';
import { deleteCustomDhikr, saveCustomDhikr } from './customDhikrs';
import { openStore } from './testing/openStore';

type Storage = Awaited<ReturnType<typeof openStore>>['storage'];

async function countAfterRestart(storage: Storage, id: string) {
  const { store } = await openStore(storage);
  return (await store.dispatch(counts.load(id)))?.count;
}

test('each dhikr has its own count, and it survives a restart', async () => {
  const { store, storage } = await openStore();
  for (const id of ['a', 'b', 'a']) await store.dispatch(countTap(id));
  expect(await countAfterRestart(storage, 'a')).toBe(2);
  expect(await countAfterRestart(storage, 'b')).toBe(1);
});

test('taps faster than the storage, and before the stored count has loaded, all count', async () => {
  const { store: first, storage } = await openStore();
  await first.dispatch(mergeTaps('a', 'watch', 5));
  const { store } = await openStore(storage);
  storage.before = () => new Promise((resolve) => setTimeout(resolve, 20));
  const seen: number[] = [];
  await Promise.all(Array.from({ length: 100 }, () => store.dispatch(countTap('a', (n) => seen.push(n)))));
  expect(seen).toEqual(Array.from({ length: 100 }, (_, n) => n + 6));
  expect(await countAfterRestart(storage, 'a')).toBe(105);
});

test('taps from outside count once, however their messages arrive', async () => {
  const { store, storage } = await openStore();
  await Promise.all([
    ...[3, 7, 7, 5, NaN, 7.5, -1].map((total) => store.dispatch(mergeTaps('a', 'watch', total))),
    store.dispatch(mergeTaps('a', 'widget', 2)),
    store.dispatch(countTap('a')),
  ]);
  expect(await countAfterRestart(storage, 'a')).toBe(10);
});

test('after a reset and a restart, only new taps from outside count', async () => {
  const { store: first, storage } = await openStore();
  await first.dispatch(mergeTaps('a', 'watch', 7));
  await first.dispatch(resetCount('a'));
  const { store } = await openStore(storage);
  await store.dispatch(mergeTaps('a', 'watch', 7));
  await store.dispatch(mergeTaps('a', 'watch', 9));
  expect(await countAfterRestart(storage, 'a')).toBe(2);
});

test('deleting an own dhikr removes its records and returns the counter to the first dhikr', async () => {
  const { store, storage } = await openStore();
  await store.dispatch(saveCustomDhikr({ text: 'Ja Latif', meaning: '', target: 7 }));
  const { id } = selectCountedDhikr(store.getState());
  await store.dispatch(countTap(id));
  const keys = () => [...storage.data.keys()].filter((key) => key.includes(id));
  expect(keys()).toHaveLength(2);

  await store.dispatch(deleteCustomDhikr(id));
  expect(keys()).toEqual([]);
  expect(selectCountedDhikr(store.getState())).toEqual(FIRST_DHIKR);
});
