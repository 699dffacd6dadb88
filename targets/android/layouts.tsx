// The Android widgets. Each is a picture redrawn about every half hour, so none shows a countdown.
import type { ReactElement, ReactNode } from 'react';
import { FlexWidget, TextWidget, type ClickActionProps } from 'react-native-android-widget';
import { LINK_PREFIX } from '../../src/domain/links';
import type { Snapshot } from '../../src/domain/widgets/snapshot';
import { periodAt, type Period, type ShownTime } from '../../src/domain/widgets/week';
import { i18n } from '../../src/locale/i18n';

export const COUNT_ACTION = 'count';

type Layout = (snapshot: Snapshot, now: number) => ReactElement;

const OPEN_HOME = { clickAction: 'OPEN_URI', clickActionData: { uri: LINK_PREFIX } };

// The text is sized for the widget's cells, so it does not follow the system's scale.
const line = (text: string, fontSize: number, maxLines = 1): ReactElement => (
  <TextWidget
    text={text}
    maxLines={maxLines}
    truncate="END"
    allowFontScaling={false}
    style={{ fontSize, color: '#FFFFFF', textAlign: 'center' }}
  />
);

const card = (action: ClickActionProps, spoken: string[], children: ReactNode[]): ReactElement => (
  <FlexWidget
    {...action}
    accessibilityLabel={spoken.join(', ')}
    style={{
      width: 'match_parent',
      height: 'match_parent',
      alignItems: 'center',
      justifyContent: 'center',
      padding: 6,
      borderRadius: 20,
      backgroundColor: '#00797B',
    }}
  >
    {children}
  </FlexWidget>
);

const spoken = ({ name, clock }: ShownTime): string => `${name} ${clock}`;

const timed =
  (layout: (snapshot: Snapshot, period: Period) => ReactElement): Layout =>
  (snapshot, now) => {
    const period = periodAt(snapshot.week, now);
    return period
      ? layout(snapshot, period)
      : card(OPEN_HOME, [snapshot.notice], [line(snapshot.notice, 14, 3)]);
  };

// The time after it is there too, so the widget stays of use between a prayer and its next redraw.
const NextPrayer = timed(({ week }, { next, day }) => {
  const { title } = week.days[day]!;
  const after = periodAt(week, next.at)?.next;
  const then = after ? i18n.t('widgets:then', { prayer: after.name, clock: after.clock }) : '';
  return card(
    OPEN_HOME,
    [spoken(next), then, title],
    [line(title, 12), line(next.name, 16), line(next.clock, 30), line(then, 12, 2)],
  );
});

const DayTimes = timed(({ week }, { next, day }) => {
  const { title, times } = week.days[day]!;
  const cells = times.map(({ name, clock, at }) => (
    <FlexWidget
      key={name}
      style={{
        flex: 1,
        width: 0,
        alignItems: 'center',
        borderRadius: 8,
        ...(at === next.at && { backgroundColor: '#005556' }),
      }}
    >
      {line(name.split(' ')[0]!, 11)}
      {line(clock, 14)}
    </FlexWidget>
  ));
  return card(
    OPEN_HOME,
    [title, ...times.map(spoken)],
    [
      line(title, 12),
      <FlexWidget key="times" style={{ width: 'match_parent', flexDirection: 'row' }}>
        {cells}
      </FlexWidget>,
    ],
  );
});

const Counter: Layout = ({ counter: { id, name, count, target } }) => {
  const [value, hint] = [`${count}/${target}`, i18n.t('widgets:count')];
  return card(
    { clickAction: COUNT_ACTION, clickActionData: { id } },
    [name, value, hint],
    [line(name, 14, 2), line(value, value.length > 7 ? 22 : 30), line(hint, 12)],
  );
};

export const layouts: Record<string, Layout> = { NextPrayer, DayTimes, Counter };
