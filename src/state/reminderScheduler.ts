// Keeps the phone's pending notifications in step with the reminders, the city and its times.
import { AppState } from 'react-native';
import { notifier } from '../device/notifier';
import { planReminders } from '../domain/reminders/plan';
import { latestOnly } from './latestOnly';
import { accessChanged, checkAccess, selectAccess } from './notificationAccess';
import { selectPrayerSettingsLoaded, selectPrayerSetup } from './prayerSettings';
import { selectReminders, selectRemindersLoaded } from './reminders';
import type { AppStore, RootState } from './types';
import { watchState } from './watch';

// Defaults say "nothing is on", so scheduling from them would cancel the user's reminders.
const selectReady = (state: RootState): boolean =>
  selectRemindersLoaded(state) &&
  selectPrayerSettingsLoaded(state) &&
  selectAccess(state).permission !== null;

async function replaceSchedule(state: RootState): Promise<void> {
  await notifier.cancelAll();
  if (selectAccess(state).permission !== 'granted') return;
  const planned = planReminders(selectReminders(state), selectPrayerSetup(state), Date.now());
  // One refusal must not cost the others their place.
  const results = await Promise.allSettled(
    planned.map(({ kind, fireAt, sound, message }) => notifier.schedule(kind, fireAt, sound, message)),
  );
  const refusal = results.find((result) => result.status === 'rejected');
  if (refusal) throw refusal.reason;
}

/** Returns a stop function. */
export function startScheduler(store: AppStore): () => void {
  const reschedule = latestOnly(async () => {
    const failed = await replaceSchedule(store.getState()).then(
      () => false,
      () => true,
    );
    store.dispatch(accessChanged({ failed }));
  });

  const stopWatching = watchState(
    store,
    (state) => ({
      ready: selectReady(state),
      reminders: selectReminders(state),
      setup: selectPrayerSetup(state),
      permission: selectAccess(state).permission,
      checkedAt: selectAccess(state).checkedAt,
    }),
    ({ ready }) => ready && void reschedule(),
  );
  const returning = AppState.addEventListener('change', (status) => {
    if (status === 'active') void store.dispatch(checkAccess());
  });
  void store.dispatch(checkAccess());

  return () => {
    stopWatching();
    returning.remove();
  };
}
