// The setting that moves the Hijri date by up to two days.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HIJRI_CORRECTION } from '../../domain/calendar/hijri';
import { formatSigned } from '../../domain/text/number';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { hijriCorrected, selectHijriCorrection } from '../../state/prayerSettings';
import { Choice } from '../Choice';
import { Setting } from '../Setting';

const { min, max } = HIJRI_CORRECTION;
const options = Array.from({ length: max - min + 1 }, (_, index) => ({
  value: min + index,
  label: formatSigned(min + index),
}));

export function HijriCorrection(): ReactElement {
  const { t } = useTranslation('prayer');
  const dispatch = useAppDispatch();
  const correction = useAppSelector(selectHijriCorrection);
  const label = t('calendar.correction');
  return (
    <Setting icon="calendar-outline" label={label}>
      <Choice
        label={label}
        options={options}
        value={correction}
        onChange={(days) => dispatch(hijriCorrected(days))}
      />
    </Setting>
  );
}
