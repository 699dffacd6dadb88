// Searches the library's shelves by title and author, and its surahs by whatever the Quran's index accepts.
import type { AudioItem, Series } from '../catalog/catalog';
import { surahOf } from '../quran/verses';
import { findPlaces, guessPlaces, type Places } from '../search/findPlaces';
import { foldLatin } from '../text/fold';
import { authorOf } from './library';

type Entry = AudioItem | Series;

const keys = new WeakMap<Entry, string>();

/** A shelf holds one reciter, whose name would match every row. */
function textOf(entry: Entry): string {
  if (!('kind' in entry)) return entry.title;
  return entry.kind === 'recitation' ? entry.title : `${entry.title} ${authorOf(entry) ?? ''}`;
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

const surahsIn = ({ places }: Places): number[] =>
  places.flatMap((place) => {
    if (place.kind === 'surah') return [place.surah.number];
    return place.kind === 'verse' ? [surahOf(place.verse).number] : [];
  });

const recitesOneOf = (entry: Entry, surahs: number[]): boolean =>
  'surah' in entry && surahs.includes(entry.surah);

/** Every typed word must occur, and a number must be a whole one: `2` is not in `112`. */
export function searchShelf<T extends Entry>(entries: T[], query: string): T[] {
  const words = [...new Set(foldLatin(query).split(' '))].filter(Boolean);
  if (words.length === 0) return entries;
  const needles = words.map((word) => (/^\d+$/.test(word) ? [` ${word} `, ` ${Number(word)} `] : [word]));
  const named = surahsIn(findPlaces(query));
  const found = entries.filter(
    (entry) =>
      recitesOneOf(entry, named) ||
      needles.every((forms) => forms.some((form) => keyOf(entry).includes(form))),
  );
  if (found.length > 0) return found;
  const guessed = surahsIn(guessPlaces(query));
  return entries.filter((entry) => recitesOneOf(entry, guessed));
}
