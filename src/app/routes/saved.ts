// Bookmarks, notes and collections.
import { onDemand } from '../../ui/onDemand';
import type { Routes } from './route';

export const savedRoutes: Routes = {
  Saved: {
    path: 'sacuvano',
    component: onDemand(async () => (await import('../../screens/saved/SavedScreen')).SavedScreen),
  },
  Collection: {
    path: 'sacuvano/zbirka/:id',
    component: onDemand(
      async () => (await import('../../screens/collection/CollectionScreen')).CollectionScreen,
    ),
  },
};
