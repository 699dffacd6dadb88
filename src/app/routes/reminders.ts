// The links of the reminders and the qibla.
import { onDemand } from '../../ui/onDemand';
import type { Routes } from './route';

export const remindersRoutes: Routes = {
  Reminders: {
    path: 'podsjetnici',
    component: onDemand(
      async () => (await import('../../screens/reminders/RemindersScreen')).RemindersScreen,
    ),
  },
  Qibla: {
    path: 'kibla',
    component: onDemand(async () => (await import('../../screens/qibla/QiblaScreen')).QiblaScreen),
  },
};
