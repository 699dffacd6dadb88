// A city's prayer times under the user's settings, and the next one.
import { addDays, daysFrom, MINUTE, type IsoDay } from '../calendar/days';
import { dayIn } from '../calendar/zones';
import type { City } from './cities';
import {
  DEFAULT_METHOD,
  isDefaultMethod,
  perPrayer,
  type Method,
  type Offsets,
  type Prayer,
} from './prayers';
import { solarTimes, type Moment } from './solar';
import { takvimTimes } from './takvim';

/** Everything that decides the times. Never change one in place: its days are remembered. */
export interface PrayerSetup {
  readonly city: City;
  readonly method: Method;
  readonly offsets: Offsets;
}

export interface PrayerTime extends Moment {
  prayer: Prayer;
  /** The city's day that the time belongs to. In the far north a time may fall after its midnight. */
  day: IsoDay;
}

export type PrayerDay = Record<Prayer, PrayerTime>;

function momentsOf({ city, method }: PrayerSetup, day: IsoDay): Record<Prayer, Moment> {
  if (city.takvim === undefined) return solarTimes(city, day, method);
  const official = takvimTimes(city.takvim, day);
  if (isDefaultMethod(method)) return official;
  // Other settings move the takvim's time by as much as they move the sun's.
  const usual = solarTimes(city, day, DEFAULT_METHOD);
  const chosen = solarTimes(city, day, method);
  return perPrayer((prayer) => ({
    at: official[prayer].at + chosen[prayer].at - usual[prayer].at,
    estimated: chosen[prayer].estimated,
  }));
}

const remembered = new WeakMap<PrayerSetup, Record<IsoDay, PrayerDay>>();

/** The six times of one of the city's days. The same setup and day give the same objects. */
export function timesOn(setup: PrayerSetup, day: IsoDay): PrayerDay {
  const days = remembered.get(setup) ?? {};
  remembered.set(setup, days);
  if (!days[day]) {
    const moments = momentsOf(setup, day);
    days[day] = perPrayer((prayer) => {
      const { at, estimated } = moments[prayer];
      return { prayer, day, estimated, at: at + (setup.offsets[prayer] ?? 0) * MINUTE };
    });
  }
  return days[day];
}

/** Every time later than `now` through `days` of the city's days, today being the first, soonest first. */
export function timesAfter(setup: PrayerSetup, now: number, days: number): PrayerTime[] {
  // Yesterday's Isha may still be ahead.
  const yesterday = addDays(dayIn(now, setup.city.tz), -1);
  return daysFrom(yesterday, days + 1)
    .flatMap((day) => Object.values(timesOn(setup, day)))
    .filter(({ at }) => at > now)
    .sort((one, other) => one.at - other.at);
}

/** The first time later than `now`; after Isha, the next day's Fajr. */
export const nextPrayer = (setup: PrayerSetup, now: number): PrayerTime => timesAfter(setup, now, 2)[0]!;

/** Whether the user's settings move any time from the city's own. */
export const isAdjusted = ({ method, offsets }: PrayerSetup): boolean =>
  !isDefaultMethod(method) || Object.values(offsets).some(Boolean);
