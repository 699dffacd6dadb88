// The six prayers' reminders, under the notice that says if they cannot come.
import type { ReactElement } from 'react';
import { PRAYERS } from '../../domain/prayer/prayers';
import { AccessNotice } from './AccessNotice';
import { ReminderRow } from './ReminderRow';

export function PrayerReminders(): ReactElement {
  return (
    <>
      <AccessNotice />
      {PRAYERS.map((prayer) => (
        <ReminderRow key={prayer} kind={prayer} />
      ))}
    </>
  );
}
