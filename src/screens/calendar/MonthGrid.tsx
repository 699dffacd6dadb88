// A month in weeks from Monday: each day's date over its Hijri date, with marked days outlined.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { partsOf, weekdayOf, type IsoDay } from '../../domain/calendar/days';
import { formatFullDate } from '../../domain/calendar/format';
import { formatHijri } from '../../domain/calendar/hijri';
import type { CalendarDay } from '../../domain/calendar/month';
import { SHORT_WEEKDAYS } from '../../locale/dateNames';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme/theme';

/** Seven columns leave no room for larger text. */
const MAX_SCALE = 1.5;

export function MonthGrid({ days, today }: { days: CalendarDay[]; today: IsoDay }): ReactElement {
  const { t } = useTranslation('prayer');
  const styles = useStyles();
  return (
    <Card style={styles.grid}>
      {SHORT_WEEKDAYS.map((name) => (
        <Text
          key={name}
          aria-hidden
          size="caption"
          tone="soft"
          centered
          maxFontSizeMultiplier={1.2}
          style={styles.cell}
        >
          {name}
        </Text>
      ))}
      {SHORT_WEEKDAYS.slice(0, weekdayOf(days[0]!.day)).map((name) => (
        <View key={`before ${name}`} style={styles.cell} />
      ))}
      {days.map(({ day, hijri, mark }) => {
        const ink = day === today && styles.todayInk;
        const spoken = [formatFullDate(day), formatHijri(hijri), mark && t(`marks.${mark}`)];
        return (
          <View
            key={day}
            accessible
            role="group"
            aria-label={spoken.filter(Boolean).join(' ')}
            style={[styles.cell, styles.day, mark && styles.marked, day === today && styles.today]}
          >
            <Text size="label" centered maxFontSizeMultiplier={MAX_SCALE} style={ink}>
              {partsOf(day).day}
            </Text>
            <Text
              size="caption"
              tone={mark ? 'warning' : 'soft'}
              centered
              maxFontSizeMultiplier={MAX_SCALE}
              style={[styles.hijri, ink]}
            >
              {hijri.day}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 8 },
  cell: { width: '14.28%', paddingVertical: 4 },
  day: { borderRadius: 10, borderWidth: 1, borderColor: 'transparent' },
  hijri: { fontSize: 12 },
  marked: { borderColor: palette.warning, backgroundColor: palette.well },
  today: { backgroundColor: palette.chosen },
  todayInk: { color: palette.onChosen },
}));
