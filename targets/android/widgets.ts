// Draws the Android widgets and counts their taps. They run in the app's own process, on its store.
import { requestWidgetUpdate, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import type { Snapshot, Surface } from '../../src/domain/widgets/snapshot';
import { countTap } from '../../src/state/counter';
import type { AppStore } from '../../src/state/types';
import { takeSnapshot } from '../../src/state/widgetSnapshot';
import { COUNT_ACTION, layouts } from './layouts';

export async function handleWidgetTask(store: AppStore, task: WidgetTaskHandlerProps): Promise<void> {
  const { widgetAction, widgetInfo, clickAction, clickActionData, renderWidget } = task;
  const layout = layouts[widgetInfo.widgetName];
  if (!layout || widgetAction === 'WIDGET_DELETED') return;
  // The tap names the dhikr that the widget showed, which the app may have left since.
  if (clickAction === COUNT_ACTION) await store.dispatch(countTap(String(clickActionData?.id)));
  renderWidget(layout(await takeSnapshot(store), Date.now()));
}

export const androidWidgets: Surface = () => {
  let last: Snapshot | undefined;
  return async (snapshot) => {
    const onlyCounted = snapshot.week === last?.week && snapshot.counter.count !== last.counter.count;
    last = snapshot;
    for (const [widgetName, layout] of Object.entries(layouts)) {
      if (onlyCounted && widgetName !== 'Counter') continue;
      await requestWidgetUpdate({ widgetName, renderWidget: () => layout(snapshot, Date.now()) });
    }
  };
};
