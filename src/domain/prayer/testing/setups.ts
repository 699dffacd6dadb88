// Builds prayer setups, and reads their times as the city's clock shows them.
import { clockIn } from '../../calendar/zones';
import { cityById } from '../cities';
import { DEFAULT_METHOD, type Method, type Offsets } from '../prayers';
import { timesOn, type PrayerSetup } from '../times';

export const setupOf = (id: string, method: Partial<Method> = {}, offsets: Offsets = {}): PrayerSetup => ({
  city: cityById(id)!,
  method: { ...DEFAULT_METHOD, ...method },
  offsets,
});

export const clocksOn = (setup: PrayerSetup, day: string) =>
  Object.values(timesOn(setup, day)).map(({ at }) => clockIn(at, setup.city.tz));
