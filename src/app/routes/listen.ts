// The library, the Player, a series and the downloads.
import { preloadPlayer } from '../../ui/listen/MiniPlayer';
import { onDemand } from '../../ui/onDemand';
import type { screens } from './listenScreens';
import type { Routes } from './route';

async function load(): Promise<typeof screens> {
  const [chunk] = await Promise.all([import('./listenScreens'), preloadPlayer()]);
  return chunk.screens;
}

export const listenRoutes: Routes = {
  Library: { path: 'slusaj', component: onDemand(async () => (await load()).LibraryScreen) },
  Player: { path: 'slusaj/red', component: onDemand(async () => (await load()).PlayerScreen) },
  Series: { path: 'slusaj/serijal/:id', component: onDemand(async () => (await load()).SeriesScreen) },
  Downloads: { path: 'preuzimanja', component: onDemand(async () => (await load()).DownloadsScreen) },
};
