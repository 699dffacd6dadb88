// The duas, the counter, the lessons, the daily picks and the favourites.
import { onDemand } from '../../ui/onDemand';
import type { Routes } from './route';

export const dhikrRoutes: Routes = {
  Dhikr: {
    path: 'zikr',
    component: onDemand(async () => (await import('../../screens/dhikr/DhikrScreen')).DhikrScreen),
  },
  DhikrCategory: {
    path: 'zikr/:category',
    component: onDemand(
      async () => (await import('../../screens/dhikr-category/DhikrCategoryScreen')).DhikrCategoryScreen,
    ),
  },
  ContentItem: {
    path: 'sadrzaj/:id',
    component: onDemand(
      async () => (await import('../../screens/content-item/ContentItemScreen')).ContentItemScreen,
    ),
  },
  Counter: {
    path: 'brojac',
    component: onDemand(async () => (await import('../../screens/counter/CounterScreen')).CounterScreen),
  },
  Learn: {
    path: 'uci',
    component: onDemand(async () => (await import('../../screens/learn/LearnScreen')).LearnScreen),
  },
  LearnSection: {
    path: 'uci/:section',
    component: onDemand(
      async () => (await import('../../screens/learn-section/LearnSectionScreen')).LearnSectionScreen,
    ),
  },
  DailyPick: {
    path: 'danas/:type',
    component: onDemand(
      async () => (await import('../../screens/daily-pick/DailyPickScreen')).DailyPickScreen,
    ),
  },
  Favourites: {
    path: 'omiljeno',
    component: onDemand(
      async () => (await import('../../screens/favourites/FavouritesScreen')).FavouritesScreen,
    ),
  },
};
