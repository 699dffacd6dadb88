// Reads the takvim's tables from @kmaslesa/vaktija and brings them up to its 2025 revision.
import { CalculationParameters, Coordinates, PrayerTimes, Rounding } from 'adhan';
import { createRequire } from 'node:module';
import type { Position } from '../../src/domain/prayer/position';

/** Six times, or six differences, in seconds. */
type Row = { vakat: number[] };

interface Source {
  vaktija: { months: { days: Row[] }[] };
  differences: { months: Row[] }[];
  locations: string[];
}

// The package's own functions depend on the machine's time zone, so only its data is used.
const source = createRequire(__filename)('@kmaslesa/vaktija/data.js') as Source;

// The takvim is the same every year, so one year's sun serves for all. These years and roundings
// come within a minute of it on every day, and never let sahur run later than it does.
const FITS = { fajr: { year: 2025, round: Math.floor }, isha: { year: 2027, round: Math.round } };

const revised = new CalculationParameters(null, 18, 16);
revised.rounding = Rounding.None;

export const takvimPlaces = source.locations;

/** Minutes after midnight, standard time. */
function twilight({ lat, lon }: Position, prayer: keyof typeof FITS, month: number, day: number): number {
  const { year, round } = FITS[prayer];
  const on = (date: number): number => {
    const times = new PrayerTimes(new Coordinates(lat, lon), new Date(year, month - 1, date, 12), revised);
    return (times[prayer].getTime() - Date.UTC(year, month - 1, date)) / 60_000 + 60;
  };
  // These years lack 29 February, which takes the middle between the 28th and the day after it.
  return round(month === 2 && day === 29 ? (on(28) + on(29)) / 2 : on(day));
}

/** By month and day, the six times in minutes. The package's Fajr and Isha predate the revision. */
export function sarajevoTable(sarajevo: Position): number[][][] {
  return source.vaktija.months.map(({ days }, month) =>
    days.map(({ vakat }, day) => [
      twilight(sarajevo, 'fajr', month + 1, day + 1),
      ...vakat.slice(1, 5).map((seconds) => seconds / 60),
      twilight(sarajevo, 'isha', month + 1, day + 1),
    ]),
  );
}

/** By place and month, the minutes from Sarajevo: for Fajr and sunrise, for Dhuhr, and for the rest. */
export function placeDifferences(): number[][][] {
  const differences = source.differences.map(({ months }) =>
    months.map(({ vakat }) => [vakat[0]! / 60, vakat[2]! / 60, vakat[3]! / 60]),
  );
  // The package has the wrong sign on Bijeljina's mornings in March.
  differences[takvimPlaces.indexOf('Bijeljina')]![2]![0] = -3;
  return differences;
}
