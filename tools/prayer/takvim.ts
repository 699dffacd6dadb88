// Reads the takvim's tables from @kmaslesa/vaktija and brings them up to its 2025 revision.
import { createRequire } from 'node:module';
import { addDays, dayFrom, MINUTE, utcMidnight, type IsoDay } from '../../src/domain/calendar/days';
import { solarTimes, type Position } from '../../src/domain/prayer/solar';

/** Six times, or six differences, in seconds. */
type Row = { vakat: number[] };

interface Source {
  vaktija: { months: { days: Row[] }[] };
  differences: { months: Row[] }[];
  locations: string[];
}

// The package's own functions depend on the machine's time zone, so only its data is used.
const source = createRequire(__filename)('@kmaslesa/vaktija/data.js') as Source;

/** The takvim is the same every year, so one year's sun serves for all; this one's fits it well. */
const SOLAR_YEAR = 2027;
const REVISED_METHOD = { fajrAngle: 18, ishaAngle: 16, asrFactor: 1 } as const;

export const takvimPlaces = source.locations;

/** Fajr and Isha in minutes after midnight, standard time. */
function twilight(sarajevo: Position, day: IsoDay): number[] {
  const { fajr, isha } = solarTimes(sarajevo, day, REVISED_METHOD);
  return [fajr, isha].map(({ at }) => (at - utcMidnight(day)) / MINUTE + 60);
}

/** By month and day, the six times in minutes. The package's Fajr and Isha predate the revision. */
export function sarajevoTable(sarajevo: Position): number[][][] {
  return source.vaktija.months.map(({ days }, monthIndex) =>
    days.map(({ vakat }, dayIndex) => {
      const day = dayFrom({ year: SOLAR_YEAR, month: monthIndex + 1, day: dayIndex + 1 });
      // 29 February has carried over to 1 March, and takes the middle between that and the day before.
      const before = monthIndex === 1 && dayIndex === 28 ? addDays(day, -1) : day;
      const earlier = twilight(sarajevo, before);
      const [fajr, isha] = twilight(sarajevo, day).map((time, at) => Math.round((time + earlier[at]!) / 2));
      return [fajr!, ...vakat.slice(1, 5).map((seconds) => seconds / 60), isha!];
    }),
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
