// Every screen with its link.
import { ReaderScreen } from '../../screens/reader/ReaderScreen';
import { NotFound } from '../../ui/NotFound';
import { onDemand } from '../../ui/onDemand';
import { dhikrRoutes } from './dhikr';
import { goalsRoutes } from './goals';
import { listenRoutes } from './listen';
import { prayerRoutes } from './prayer';
import { remindersRoutes } from './reminders';
import type { Routes } from './route';
import { savedRoutes } from './saved';
import { searchRoutes } from './search';

export const routes: Routes = {
  More: {
    path: 'vise',
    component: onDemand(async () => (await import('../../screens/more/MoreScreen')).MoreScreen),
  },
  Reader: { path: 'kuran/:scope/:number', component: ReaderScreen },
  ...searchRoutes,
  ...savedRoutes,
  ...prayerRoutes,
  ...remindersRoutes,
  ...listenRoutes,
  ...goalsRoutes,
  ...dhikrRoutes,
  NotFound: { path: '*', component: NotFound },
};
