// The kinds of reminder, and how each is set.
import * as v from 'valibot';
import { pickTypes } from '../dhikr/picks';
import { perPrayer, PRAYERS, type Prayer } from '../prayer/prayers';
import { SOUNDS } from './sounds';

export const DEVOTION_KINDS = ['morning', 'evening', 'bedtime', 'daily'] as const;
/** Set from the goals' screen, and scheduled with the rest. */
export const GOAL_KINDS = ['khatm', 'hifz'] as const;
export const CLOCK_KINDS = [...DEVOTION_KINDS, ...GOAL_KINDS] as const;

export type ClockKind = (typeof CLOCK_KINDS)[number];
export type ReminderKind = Prayer | ClockKind;

export const REMINDER_OFFSETS = { min: -60, max: 60 };

const common = { enabled: v.boolean(), sound: v.picklist(SOUNDS) };

const atPrayer = v.object({
  ...common,
  offsetMin: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(REMINDER_OFFSETS.min),
    v.maxValue(REMINDER_OFFSETS.max),
  ),
});

/** `time` is "HH:mm" on the phone's own clock. */
const atTime = v.object({ ...common, time: v.pipe(v.string(), v.isoTime()) });

export const remindersSchema = v.object({
  ...v.entriesFromList(PRAYERS, atPrayer),
  ...v.entriesFromList(CLOCK_KINDS, atTime),
  daily: v.object({ ...atTime.entries, pick: v.picklist(pickTypes) }),
});

export type Reminders = v.InferOutput<typeof remindersSchema>;
export type Reminder = Reminders[ReminderKind];

const off = { enabled: false, sound: 'system' } as const;

export const DEFAULT_REMINDERS: Reminders = {
  ...perPrayer(() => ({ ...off, offsetMin: 0 })),
  morning: { ...off, time: '07:00' },
  evening: { ...off, time: '18:00' },
  bedtime: { ...off, time: '22:00' },
  daily: { ...off, time: '09:00', pick: 'ayah' },
  khatm: { ...off, time: '20:00' },
  hifz: { ...off, time: '20:00' },
};

export const isPrayer = (kind: ReminderKind): kind is Prayer => PRAYERS.some((prayer) => prayer === kind);
