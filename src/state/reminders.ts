// The user's reminders.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_REMINDERS,
  remindersSchema,
  type Reminder,
  type ReminderKind,
} from '../domain/reminders/reminders';
import { askForNotifications, selectAccess } from './notificationAccess';
import { defineSubject } from './storage/subject';
import type { AppThunk } from './types';

const slice = createSlice({
  name: 'reminders',
  initialState: DEFAULT_REMINDERS,
  reducers: {
    reminderChanged(state, { payload }: PayloadAction<{ kind: ReminderKind; changes: Partial<Reminder> }>) {
      Object.assign(state[payload.kind], payload.changes);
    },
  },
});

export const { select: selectReminders, isLoaded: selectRemindersLoaded } = defineSubject(slice, {
  schema: remindersSchema,
});

/** Switching a reminder on also brings up the system's permission prompt, if it has not been answered. */
export const setReminder =
  (kind: ReminderKind, changes: Partial<Reminder>): AppThunk =>
  (dispatch, getState) => {
    dispatch(slice.actions.reminderChanged({ kind, changes }));
    if (changes.enabled && selectAccess(getState()).permission !== 'granted') {
      void dispatch(askForNotifications());
    }
  };
