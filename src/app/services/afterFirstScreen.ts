// Lets a service wait until the first screen has had its turn.
import { selectSettled } from '../../state/storage/subject';
import type { AppStore } from '../../state/types';
import { whenState } from '../../state/watch';

const FIRST_SCREEN_MS = 1000;

export async function afterFirstScreen(store: AppStore): Promise<void> {
  await whenState(store, selectSettled);
  await new Promise((resolve) => setTimeout(resolve, FIRST_SCREEN_MS));
}
