import type { ContentItem } from '../domain/catalog/content';
import { drawDailyPicks, selectDailyPicks } from './dailyPicks';
import { openStore } from './testing/openStore';

const DAY = '2027-03-01';
const items = Array.from({ length: 1000 }, (_, n) => ({ id: `hadis-${n}`, type: 'hadith' }) as ContentItem);

test('nothing is drawn until the stored picks have loaded', async () => {
  const { store: first, storage } = await openStore();
  await first.dispatch(drawDailyPicks(DAY, items));
  const stored = storage.data.get('dailyPicks/recent');
  expect(stored).toContain('hadis-');

  const { store } = await openStore(storage);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  storage.before = () => held;
  const draws = [store.dispatch(drawDailyPicks(DAY, items)), store.dispatch(drawDailyPicks(DAY, items))];
  await new Promise((resolve) => setTimeout(resolve));
  expect(selectDailyPicks(store.getState(), DAY)).toBeUndefined();

  release();
  await Promise.all(draws);
  expect(selectDailyPicks(store.getState(), DAY)).toEqual(selectDailyPicks(first.getState(), DAY));
  expect(storage.data.get('dailyPicks/recent')).toBe(stored);
});
