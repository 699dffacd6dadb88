// A field for a time of day. Its owner keeps the text and reads it with `parseClockTime`.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseClockTime } from '../../domain/reminders/clockTime';
import { TextField } from '../TextField';

interface Props {
  value: string;
  onChange(text: string): void;
  /** Set once the user has tried to save, so that half-typed text is not called wrong. */
  checked: boolean;
  label?: string;
  testID?: string;
}

export function TimeField({ value, onChange, checked, label, testID }: Props): ReactElement {
  const { t } = useTranslation('reminders');
  const time = parseClockTime(value);
  return (
    <TextField
      label={label ?? t('time.label')}
      hint={time ? t('at', { time }) : t('time.hint')}
      error={checked && !time ? t('time.error') : undefined}
      value={value}
      onChangeText={onChange}
      inputMode="decimal"
      selectTextOnFocus
      testID={testID}
    />
  );
}
