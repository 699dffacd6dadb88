// The browser has no reminders to schedule.
import type * as phone from './reminders';

export const startReminders: typeof phone.startReminders = () => undefined;
