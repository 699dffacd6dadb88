// Edits one reminder's offset or time, its content and its sound.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pickTypes } from '../../domain/dhikr/picks';
import { parseClockTime } from '../../domain/reminders/clockTime';
import { REMINDER_OFFSETS, type Reminder } from '../../domain/reminders/reminders';
import { SOUNDS } from '../../domain/reminders/sounds';
import { formatNumber, parseNumber } from '../../domain/text/number';
import { Choice } from '../Choice';
import { Dialog } from '../Dialog';
import { NumberField } from '../NumberField';
import { Text } from '../Text';
import { TimeField } from './TimeField';

interface Props {
  name: string;
  reminder: Reminder;
  onSave(changes: Partial<Reminder>): void;
  onClose(): void;
}

export function ReminderDialog({ name, reminder, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const [when, setWhen] = useState('time' in reminder ? reminder.time : formatNumber(reminder.offsetMin));
  const [pick, setPick] = useState('pick' in reminder ? reminder.pick : undefined);
  const [sound, setSound] = useState(reminder.sound);
  const [checked, setChecked] = useState(false);

  const save = (): void => {
    const value = 'time' in reminder ? parseClockTime(when) : parseNumber(when, REMINDER_OFFSETS);
    if (value === null) return setChecked(true);
    onSave({
      sound,
      ...(pick && { pick }),
      ...(typeof value === 'string' ? { time: value } : { offsetMin: value }),
    });
    onClose();
  };

  return (
    <Dialog title={name} onClose={onClose} confirm={{ label: t('common:save'), onPress: save }}>
      {'time' in reminder ? (
        <TimeField value={when} onChange={setWhen} checked={checked} testID="reminder-time" />
      ) : (
        <NumberField
          label={t('offset.label')}
          hint={t('offset.hint', { max: REMINDER_OFFSETS.max })}
          range={REMINDER_OFFSETS}
          value={when}
          onChangeText={setWhen}
          testID="reminder-offset"
        />
      )}
      {pick && (
        <>
          <Text size="caption">{t('content')}</Text>
          <Choice
            label={t('content')}
            options={pickTypes.map((value) => ({ value, label: t(`picks.${value}`) }))}
            value={pick}
            onChange={setPick}
          />
        </>
      )}
      <Text size="caption">{t('sound')}</Text>
      <Choice
        label={t('sound')}
        options={SOUNDS.map((value) => ({ value, label: t(`sounds.${value}`) }))}
        value={sound}
        onChange={setSound}
      />
    </Dialog>
  );
}
