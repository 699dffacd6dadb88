// Writes a prayer time as the city's clock shows it.
import { clockIn } from '../calendar/zones';
import type { PrayerTime } from './times';

export const ESTIMATE_SIGN = '≈';

export const timeLabel = ({ at, estimated }: PrayerTime, timeZone: string): string =>
  `${estimated ? ESTIMATE_SIGN : ''}${clockIn(at, timeZone)}`;
