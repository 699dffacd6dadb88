// Searches the real generated data, and describes the results in a form that tests can compare.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { verseKey } from '../../quran/verses';
import type { TextIndex } from '../corpus';
import type { Place } from '../findPlaces';
import { languageOf } from '../languages';
import { search, type Results } from '../search';

const read = (name: string): TextIndex =>
  JSON.parse(readFileSync(join(__dirname, `../../../../generated/search/${name}.data`), 'utf8'));

export const indexes = { bosnian: read('bosnian'), arabic: read('arabic') };

export const searchFor = (query: string) => search(query, indexes[languageOf(query)]) as Results;

function describe(place: Place) {
  if (place.kind === 'verse') return verseKey(place.verse);
  if (place.kind === 'surah') return `surah ${place.surah.number}`;
  return place.kind === 'juz' ? `juz ${place.number}` : `page ${place.page}`;
}

export const placesFor = (query: string) => searchFor(query).places.map(describe);

export function versesFor(query: string) {
  const { places, text } = searchFor(query);
  const listed = places.flatMap((place) => (place.kind === 'verse' ? [place.verse] : []));
  return listed.concat(text?.verses ?? [], text?.inside ?? []).map((verse) => verseKey(verse));
}
