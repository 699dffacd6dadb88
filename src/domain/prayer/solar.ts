// A day's times from the sun's position alone.
import { CalculationParameters, Coordinates, HighLatitudeRule, Madhab, PrayerTimes } from 'adhan';
import { daysBetween, localMoment, MINUTE, type IsoDay } from '../calendar/days';
import { toRadians, type Position } from './position';
import { perPrayer, type Method, type Prayer } from './prayers';

export interface Moment {
  /** Milliseconds since the epoch, on a whole minute. */
  at: number;
  /** The sun gives no usable sign, so a rule for high latitudes set this time. */
  estimated: boolean;
}

// The Islamic Community's Council of Muftis advises the times of 45° from 66° northward.
const POLAR_LATITUDE = 66;
const STAND_IN_LATITUDE = 45;
/** An angle that the sun never reaches, which leaves the high-latitude rule alone to set the time. */
const UNREACHED = 90;
/** When the sun passes an angle by less than this, adhan's time for it can be hours off. */
const GRAZING_DEGREES = 0.25;

/** How many degrees the sun sinks below the horizon, by the Astronomical Almanac's short formula. */
function nightDepth(latitude: number, day: IsoDay): number {
  const days = daysBetween('2000-01-01', day) - 0.5;
  const longitude = 280.46 + 0.9856474 * days + 1.915 * Math.sin(toRadians(357.528 + 0.9856003 * days));
  const declination = Math.asin(Math.sin(toRadians(23.44)) * Math.sin(toRadians(longitude))) / toRadians(1);
  return 90 - Math.abs(latitude + declination);
}

export function solarTimes({ lat, lon }: Position, day: IsoDay, method: Method): Record<Prayer, Moment> {
  const polar = lat >= POLAR_LATITUDE;
  const coordinates = new Coordinates(polar ? STAND_IN_LATITUDE : lat, lon);
  // adhan takes the day from the date's local fields.
  const date = new Date(localMoment(day, '12:00'));
  const rule = new CalculationParameters(null, method.fajrAngle, method.ishaAngle);
  rule.highLatitudeRule = HighLatitudeRule.TwilightAngle;

  const calculate = (fajrAngle: number, ishaAngle: number): PrayerTimes => {
    const parameters = new CalculationParameters(null, fajrAngle, ishaAngle);
    parameters.madhab = method.asrFactor === 2 ? Madhab.Hanafi : Madhab.Shafi;
    parameters.nightPortions = () => rule.nightPortions();
    return new PrayerTimes(coordinates, date, parameters);
  };
  const deepest = nightDepth(coordinates.latitude, day) - GRAZING_DEGREES;
  const usable = (angle: number): number => (angle < deepest ? angle : UNREACHED);
  const times = calculate(usable(method.fajrAngle), usable(method.ishaAngle));
  const byRule = calculate(UNREACHED, UNREACHED);

  return perPrayer((prayer) => {
    const time = times[prayer].getTime();
    const twilight = prayer === 'fajr' || prayer === 'isha';
    // adhan's rounding leaves the milliseconds in.
    const at = time - (time % MINUTE);
    return { at, estimated: polar || (twilight && time === byRule[prayer].getTime()) };
  });
}
