// Sahur and iftar for every day of this Ramadan, or of the next.
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { partsOf } from '../../domain/calendar/days';
import { hijriOf, ramadanDays } from '../../domain/calendar/hijri';
import type { PrayerSetup } from '../../domain/prayer/times';
import { useAppSelector } from '../../state/hooks';
import { selectHijriCorrection } from '../../state/prayerSettings';
import { CityRow } from '../../ui/prayer/CityRow';
import { TimesTable } from '../../ui/prayer/TimesTable';
import { WithCity } from '../../ui/prayer/WithCity';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToday } from '../../ui/useToday';

const COLUMNS = ['fajr', 'maghrib', 'isha'] as const;

function Month({ setup }: { setup: PrayerSetup }): ReactElement {
  const { t } = useTranslation('prayer', { keyPrefix: 'ramadan' });
  const correction = useAppSelector(selectHijriCorrection);
  const today = useToday(setup.city.tz);
  const days = useMemo(() => ramadanDays(today, correction), [today, correction]);
  return (
    <Screen title={t('title')}>
      <CityRow />
      <Text role="heading" size="label" centered>
        {t('heading', { year: hijriOf(days[0]!, correction).year, civilYear: partsOf(days[0]!).year })}
      </Text>
      <TimesTable
        numbered
        setup={setup}
        days={days}
        columns={COLUMNS.map((prayer) => ({ prayer, label: t(prayer) }))}
      />
    </Screen>
  );
}

export function RamadanScreen(): ReactElement {
  const { t } = useTranslation('prayer');
  return <WithCity title={t('ramadan.title')}>{(setup) => <Month setup={setup} />}</WithCity>;
}
