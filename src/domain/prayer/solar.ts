// A day's times from the sun's position alone.
import { CalculationParameters, Coordinates, HighLatitudeRule, Madhab, PrayerTimes } from 'adhan';
import { localMoment, type IsoDay } from '../calendar/days';
import { perPrayer, type Method, type Prayer } from './prayers';

export interface Position {
  lat: number;
  lon: number;
}

export interface Moment {
  /** Milliseconds since the epoch, on a whole minute. */
  at: number;
  /** The sun gives no usable sign, so a rule for high latitudes set this time. */
  estimated: boolean;
}

// The Islamic Community's Council of Muftis advises the times of 45° from 66° northward.
const POLAR_LATITUDE = 66;
const STAND_IN_LATITUDE = 45;

export function solarTimes({ lat, lon }: Position, day: IsoDay, method: Method): Record<Prayer, Moment> {
  const polar = lat >= POLAR_LATITUDE;
  const coordinates = new Coordinates(polar ? STAND_IN_LATITUDE : lat, lon);
  // adhan takes the day from the date's local fields.
  const date = new Date(localMoment(day, '12:00'));
  const calculate = (rule: CalculationParameters['highLatitudeRule']): PrayerTimes => {
    const parameters = new CalculationParameters(null, method.fajrAngle, method.ishaAngle);
    parameters.madhab = method.asrFactor === 2 ? Madhab.Hanafi : Madhab.Shafi;
    parameters.highLatitudeRule = rule;
    return new PrayerTimes(coordinates, date, parameters);
  };
  const times = calculate(HighLatitudeRule.TwilightAngle);
  // The two rules agree only on a time that neither had to bound.
  const loose = calculate(HighLatitudeRule.MiddleOfTheNight);
  return perPrayer((prayer) => {
    const at = times[prayer].getTime();
    return { at, estimated: polar || at !== loose[prayer].getTime() };
  });
}
