// Starts a store as the app does. Pass an earlier run's storage to simulate a restart.
import { memoryStorage } from '../../device/testing/memoryStorage';
import { selectSettled } from '../storage/subject';
import { createStore } from '../store';
import { whenState } from '../watch';

export async function openStore(storage = memoryStorage()) {
  const store = createStore(storage);
  await whenState(store, selectSettled);
  return { store, storage };
}
