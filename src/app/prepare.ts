// What the first screen has to wait for.
import { loadFont } from '../device/fonts';
import { selectSettled } from '../state/storage/subject';
import type { AppStore } from '../state/types';
import { whenState } from '../state/watch';

export async function prepare(store: AppStore): Promise<true> {
  await Promise.allSettled([whenState(store, selectSettled), loadFont('Hafs'), loadFont('Icons')]);
  return true;
}
