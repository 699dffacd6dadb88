// Searches the library's shelves by title, author and surah number.
import type { AudioItem, Series } from '../catalog/catalog';
import { foldLatin } from '../text/fold';
import { authorOf } from './library';

type Entry = AudioItem | Series;

const keys = new WeakMap<Entry, string>();

/** A shelf holds one reciter, whose name would match every row. */
function textOf(entry: Entry): string {
  if (!('kind' in entry)) return entry.title;
  return `${entry.title} ${entry.kind === 'recitation' ? `sura ${entry.surah}` : (authorOf(entry) ?? '')}`;
}

/** The words between spaces, and then run together, for `elbekare` and `ja sin`. */
function keyOf(entry: Entry): string {
  const known = keys.get(entry);
  if (known !== undefined) return known;
  const words = foldLatin(textOf(entry));
  const key = ` ${words} ${words.replace(/ /g, '')}`;
  keys.set(entry, key);
  return key;
}

/** Every typed word must occur, and a number must be a whole one: `2` is not in `112`. */
export function searchShelf<T extends Entry>(entries: T[], query: string): T[] {
  const words = [...new Set(foldLatin(query).split(' '))].filter(Boolean);
  if (words.length === 0) return entries;
  const needles = words.map((word) => (/^\d+$/.test(word) ? [` ${word} `, ` ${Number(word)} `] : [word]));
  return entries.filter((entry) =>
    needles.every((forms) => forms.some((form) => keyOf(entry).includes(form))),
  );
}
