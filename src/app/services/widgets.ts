// Starts updating the iOS widgets and the watch, once the first screen is up.
import type { AppStore } from '../../state/types';
import { afterFirstScreen } from './afterFirstScreen';

export function startWidgets(store: AppStore): void {
  void afterFirstScreen(store).then(async () => {
    const { syncWidgets } = await import('../../state/widgetSync');
    const { iosWidgets } = await import('../../../targets/ios/widgets');
    const { watch } = await import('../../../targets/ios/watch');
    syncWidgets(store, [iosWidgets, watch]);
  });
}
