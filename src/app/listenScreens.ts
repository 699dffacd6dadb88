// The listening screens as one chunk: once any of them has loaded, all of them work offline.
import { DownloadsScreen } from '../screens/downloads/DownloadsScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PlayerScreen } from '../screens/player/PlayerScreen';
import { SeriesScreen } from '../screens/series/SeriesScreen';

export const screens = { DownloadsScreen, LibraryScreen, PlayerScreen, SeriesScreen };
