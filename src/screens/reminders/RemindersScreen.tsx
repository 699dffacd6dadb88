// Every reminder but the goals', each with its switch and settings.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DEVOTION_KINDS } from '../../domain/reminders/reminders';
import { WithCity } from '../../ui/prayer/WithCity';
import { PrayerReminders } from '../../ui/reminders/PrayerReminders';
import { ReminderRow } from '../../ui/reminders/ReminderRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const screen = (
    <Screen title={t('title')}>
      <PrayerReminders />
      <Text role="heading" size="label">
        {t('others')}
      </Text>
      {DEVOTION_KINDS.map((kind) => (
        <ReminderRow key={kind} kind={kind} />
      ))}
      <Text size="caption" tone="soft">
        {t('horizon')}
      </Text>
    </Screen>
  );
  // The browser schedules nothing, so a city would be asked for in vain.
  return Platform.OS === 'web' ? screen : <WithCity title={t('title')}>{() => screen}</WithCity>;
}
