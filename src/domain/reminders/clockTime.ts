// Times of day, stored as "HH:mm", and minute offsets, both read as people type them.
import * as v from 'valibot';

export const MAX_OFFSET = 60;

export const clockTimeSchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
export const offsetSchema = v.pipe(v.number(), v.integer(), v.minValue(-MAX_OFFSET), v.maxValue(MAX_OFFSET));

const SEPARATED = /^(\d{1,2}) ?[:.,;h -] ?(\d{1,2})$/;
const RUN_TOGETHER = /^(\d{1,2}?)(\d{2})?$/;

/** Reads `7:5`, `07.30`, `0730`, `730`, `7` or `7 h`. Null if the text is no time of day. */
export function parseClockTime(typed: string): string | null {
  const text = typed
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?(h|sat[ia]?)$/, '');
  const [, hours, minutes = '0'] = SEPARATED.exec(text) ?? RUN_TOGETHER.exec(text) ?? [];
  if (hours === undefined) return null;
  const time = `${hours.padStart(2, '0')}:${minutes.padStart(2, '0')}`.replace('24:00', '00:00');
  return v.is(clockTimeSchema, time) ? time : null;
}

/** Reads `-10`, `− 10`, `+5` or `15 min`. Null if the text is no whole number within the limit. */
export function parseOffset(typed: string): number | null {
  const text = typed.toLowerCase().replace(/\s+/g, ' ').trim();
  const [, sign, digits] = /^([+\-−–—]?) ?(\d+) ?(?:m|min\.?|minut[aeu]?)?$/.exec(text) ?? [];
  const minutes = Number(digits);
  const offset = sign && sign !== '+' ? 0 - minutes : minutes;
  return v.is(offsetSchema, offset) ? offset : null;
}
