// The Quran's index and its search.
import { onDemand } from '../../ui/onDemand';
import type { Routes } from './route';

export const searchRoutes: Routes = {
  Quran: {
    path: 'kuran',
    component: onDemand(async () => (await import('../../screens/quran-index/IndexScreen')).IndexScreen),
  },
  Search: {
    path: 'trazi',
    component: onDemand(async () => (await import('../../screens/search/SearchScreen')).SearchScreen),
  },
};
