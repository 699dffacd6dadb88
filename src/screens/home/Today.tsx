// The date, the countdown to the next prayer, and the day's six times.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFullDate } from '../../domain/calendar/format';
import { clockIn, dayIn } from '../../domain/calendar/zones';
import { ESTIMATE_SIGN, timeLabel } from '../../domain/prayer/timeLabel';
import { nextPrayer, timesOn, type PrayerSetup } from '../../domain/prayer/times';
import { Card } from '../../ui/Card';
import { TimesNote } from '../../ui/prayer/TimesNote';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme/theme';
import { useClock } from '../../ui/useClock';
import { useToday } from '../../ui/useToday';
import { Countdown } from './Countdown';

export function Today({ setup }: { setup: PrayerSetup }): ReactElement {
  const { t } = useTranslation('prayer');
  const styles = useStyles();
  const navigation = useNavigation();
  const { tz } = setup.city;
  const today = useToday(tz);
  const next = useClock((now) => nextPrayer(setup, now));
  const times = Object.values(timesOn(setup, today));

  return (
    <>
      <View>
        <Text size="caption" tone="soft" centered style={styles.date}>
          {formatFullDate(today)}
        </Text>
        <Text size="title" centered testID="next-prayer">
          {t('home.next', { name: t(`names.${next.prayer}`) })}
        </Text>
        <Countdown until={next.at} />
        {next.day !== today && (
          <Text size="caption" tone="soft" centered>
            {t(dayIn(next.at, tz) === today ? 'home.tonightAt' : 'home.tomorrowAt', {
              time: timeLabel(next, tz),
            })}
          </Text>
        )}
      </View>
      <Card testID="today-times" onPress={() => navigation.navigate('PrayerTimes')} style={styles.times}>
        {times.map((time) => {
          const ink = time === next && styles.nextInk;
          return (
            <View key={time.prayer} style={[styles.time, time === next && styles.next]}>
              <Text size="caption" tone="soft" centered style={ink}>
                {t(`names.${time.prayer}`)}
              </Text>
              <View style={styles.clock}>
                {time.estimated && <Text style={ink}>{ESTIMATE_SIGN}</Text>}
                <Text size="title" testID={`time-${time.prayer}`} style={ink}>
                  {clockIn(time.at, tz)}
                </Text>
              </View>
            </View>
          );
        })}
      </Card>
      <TimesNote setup={setup} times={times} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  date: { marginBottom: 10 },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 6 },
  time: { flexGrow: 1, minWidth: '33%', gap: 2, paddingVertical: 10, borderRadius: 15 },
  clock: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  next: { backgroundColor: palette.chosen },
  nextInk: { color: palette.onChosen },
}));
