// Answers the Android widgets, which may have started the app with no screen, and keeps them up to date.
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { afterFirstScreen } from './afterFirstScreen';
import type * as ios from './widgets';

export const startWidgets: typeof ios.startWidgets = (store) => {
  registerWidgetTaskHandler(async (task) =>
    (await import('../../../targets/android/widgets')).handleWidgetTask(store, task),
  );
  void afterFirstScreen(store).then(async () => {
    const { syncWidgets } = await import('../../state/widgetSync');
    const { androidWidgets } = await import('../../../targets/android/widgets');
    syncWidgets(store, [androidWidgets]);
  });
};
