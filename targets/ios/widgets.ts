// Writes the iOS widgets' timelines, and collects the taps that the counter has stored in its own.
import { createWidget } from 'expo-widgets';
import { LINK_PREFIX } from '../../src/domain/links';
import type { Snapshot, Surface } from '../../src/domain/widgets/snapshot';
import { i18n } from '../../src/locale/i18n';
import { FIRST_DHIKR } from '../../src/state/counter';
import { Counter, type CounterProps } from './Counter';
import { DayTimes } from './DayTimes';
import { NextPrayer } from './NextPrayer';
import { timelineOf, type TimesProps } from './timeline';

export const iosWidgets: Surface = (host) => {
  // iOS draws these props as a placeholder, and until the first timeline is written.
  const waiting: TimesProps = { link: LINK_PREFIX, notice: i18n.t('widgets:openApp') };
  const unused: CounterProps = {
    link: `${LINK_PREFIX}brojac`,
    hint: i18n.t('widgets:count'),
    counter: { ...FIRST_DHIKR, count: 0, merged: {} },
    // Totals that start over need a name under which the app has merged nothing.
    taps: { source: `widget-${Date.now()}`, totals: {} },
  };
  const timeWidgets = [
    createWidget('NextPrayer', NextPrayer, waiting),
    createWidget('DayTimes', DayTimes, waiting),
  ];
  const counterWidget = createWidget('Counter', Counter, unused);
  let last: Snapshot | undefined;

  return async (snapshot) => {
    if (snapshot.week !== last?.week || snapshot.picks !== last.picks) {
      const timeline = timelineOf(snapshot, Date.now());
      for (const widget of timeWidgets) widget.updateTimeline(timeline);
      last = snapshot;
    }
    // Nothing may wait between this read and the write, or a tap made meanwhile would be overwritten.
    const [stored] = await counterWidget.getTimeline();
    const { taps } = stored?.props ?? unused;
    counterWidget.updateSnapshot({ ...unused, counter: snapshot.counter, taps });
    void host.report(taps);
  };
};
