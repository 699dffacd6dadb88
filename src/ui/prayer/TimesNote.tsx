// Says when the times shown are estimates, or have been moved by the user's settings.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ESTIMATE_SIGN } from '../../domain/prayer/timeLabel';
import { isAdjusted, type PrayerSetup, type PrayerTime } from '../../domain/prayer/times';
import { Text } from '../Text';

export function TimesNote({
  setup,
  times,
}: {
  setup: PrayerSetup;
  times: PrayerTime[];
}): ReactElement | null {
  const { t } = useTranslation('prayer', { keyPrefix: 'note' });
  const notes = [
    times.some(({ estimated }) => estimated) && `${ESTIMATE_SIGN} ${t('estimated')}`,
    isAdjusted(setup) && t('adjusted'),
  ].filter(Boolean);
  return notes.length === 0 ? null : (
    <Text size="caption" tone="soft" centered>
      {notes.join('\n')}
    </Text>
  );
}
