// Times of day, stored as "HH:mm" and read as people type them.
import { formatClock } from '../calendar/format';
import { parseNumber } from '../text/number';

const SEPARATED = /^(\p{Nd}{1,2}) ?[:.,;٫h -] ?(\p{Nd}{1,2})$/u;
const RUN_TOGETHER = /^(\p{Nd}{1,2}?)(\p{Nd}{2})?$/u;

/** Reads `7:5`, `07.30`, `0730`, `730`, `7` or `7 h`. Null if the text is no time of day. */
export function parseClockTime(typed: string): string | null {
  const text = typed
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?(h|sat[ia]?)$/, '');
  const [, hours = '', minutes = '0'] = SEPARATED.exec(text) ?? RUN_TOGETHER.exec(text) ?? [];
  const minute = parseNumber(minutes, { min: 0, max: 59 });
  const hour = parseNumber(hours, { min: 0, max: minute === 0 ? 24 : 23 });
  return hour === null || minute === null ? null : formatClock(hour % 24, minute);
}
