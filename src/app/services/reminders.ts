// Starts the reminders' scheduler, once the first screen is up.
import type { AppStore } from '../../state/types';
import { afterFirstScreen } from './afterFirstScreen';

export function startReminders(store: AppStore): void {
  void afterFirstScreen(store).then(async () =>
    (await import('../../state/reminderScheduler')).startScheduler(store),
  );
}
