// What a clock and a calendar show in a time zone, whatever the device's own.
import { dayFrom, type IsoDay } from './days';
import { formatClock } from './format';

// Building a formatter is slow, so each zone gets one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** The numbers in a formatted date. Hermes has had faults in `formatToParts`, so they come from `format`. */
export const numbersIn = (formatter: Intl.DateTimeFormat, at: number): number[] =>
  formatter.format(at).match(/\d+/g)!.map(Number);

function read(at: number, timeZone: string): number[] {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
    formatters.set(timeZone, formatter);
  }
  return numbersIn(formatter, at);
}

export function dayIn(at: number, timeZone: string): IsoDay {
  const [month, day, year] = read(at, timeZone);
  return dayFrom({ year: year!, month: month!, day: day! });
}

/** `HH:mm`. */
export function clockIn(at: number, timeZone: string): string {
  const [, , , hour, minute] = read(at, timeZone);
  // Some engines call the first hour of the day 24.
  return formatClock(hour! % 24, minute!);
}
