// The entries that iOS steps through with the app closed. Their props are stored as a property list: no nulls.
import type { WidgetTimelineEntry } from 'expo-widgets';
import { LINK_PREFIX } from '../../src/domain/links';
import type { ShownPicks, Snapshot } from '../../src/domain/widgets/snapshot';
import type { Period, ShownDay } from '../../src/domain/widgets/week';

export interface TimesProps {
  link: string;
  notice: string;
  /** Missing in the last entry, which stays until the app is opened. */
  shown?: Omit<Period, 'day'> & ShownDay & { picks: ShownPicks['items'] };
}

export function timelineOf(
  { week, notice, picks }: Snapshot,
  now: number,
): WidgetTimelineEntry<TimesProps>[] {
  // The picks end with the phone's day, which need not be the city's.
  const cutAtPicks = (period: Period): Period[] =>
    period.from < picks.until && picks.until < period.until
      ? [
          { ...period, until: picks.until },
          { ...period, from: picks.until },
        ]
      : [period];
  const ahead = week.periods.flatMap(cutAtPicks).filter(({ until }) => until > now);
  const props = { link: LINK_PREFIX, notice };
  return [
    ...ahead.map(({ day, ...period }) => ({
      date: new Date(period.from),
      props: {
        ...props,
        shown: { ...period, ...week.days[day]!, picks: period.until <= picks.until ? picks.items : [] },
      },
    })),
    { date: new Date(ahead.at(-1)?.until ?? now), props },
  ];
}
