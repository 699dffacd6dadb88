// The sahur and iftar of one day of Ramadan, leading to the whole month's.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IsoDay } from '../../domain/calendar/days';
import { formatDayAndMonth, formatWeekday } from '../../domain/calendar/format';
import { hijriOf } from '../../domain/calendar/hijri';
import { timeLabel } from '../../domain/prayer/timeLabel';
import { timesOn, type PrayerSetup } from '../../domain/prayer/times';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { TimesNote } from '../../ui/prayer/TimesNote';
import { Text } from '../../ui/Text';
import { TitleAndDetail } from '../../ui/TitleAndDetail';

interface Props {
  setup: PrayerSetup;
  day: IsoDay;
  correction: number;
}

export function RamadanBanner({ setup, day, correction }: Props): ReactElement {
  const { t } = useTranslation('prayer', { keyPrefix: 'ramadan' });
  const navigation = useNavigation();
  const times = timesOn(setup, day);
  return (
    <Card testID="ramadan-banner" onPress={() => navigation.navigate('Ramadan')}>
      <View style={styles.heading}>
        <Icon name="moon-outline" size={24} />
        <TitleAndDetail
          title={t('day', { day: hijriOf(day, correction).day })}
          detail={`${setup.city.name} · ${formatWeekday(day)}, ${formatDayAndMonth(day)}`}
        />
        <Icon name="chevron-forward" size={18} />
      </View>
      <View style={styles.times}>
        {(['fajr', 'maghrib'] as const).map((prayer) => (
          <View key={prayer}>
            <Text size="caption" tone="soft" centered>
              {t(prayer)}
            </Text>
            <Text size="display" centered testID={`ramadan-${prayer}`} style={styles.clock}>
              {timeLabel(times[prayer], setup.city.tz)}
            </Text>
          </View>
        ))}
      </View>
      <TimesNote setup={setup} times={[times.fajr, times.maghrib]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: 16 },
  clock: { fontSize: 32 },
});
