// The phone's side of the watch app: the snapshot goes out as application context, and taps come as user info.
import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import type { Surface } from '../../src/domain/widgets/snapshot';

export const watch: Surface = (host) => {
  watchEvents.on('user-info', (messages) => messages.forEach((taps) => void host.report(taps)));
  watchEvents.on('installed', () => host.refresh());

  return async (snapshot) => {
    if (await getIsWatchAppInstalled()) updateApplicationContext({ snapshot: JSON.stringify(snapshot) });
  };
};
