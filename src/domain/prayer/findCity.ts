// Finds cities by a typed name or by a position.
import { COUNTRIES, COUNTRY_ALIASES } from '../../locale/countries';
import { foldLatin } from '../text/fold';
import { CITIES, type City } from './cities';
import { distanceKm, type Position } from './position';

/** Beyond this the nearest city's times can be two minutes or more off. */
export const FAR_KM = 40;

const fold = (text: string): string =>
  foldLatin(text).replace(/ø/g, 'o').replace(/ı/g, 'i').replace(/æ/g, 'ae').replace(/ß/g, 'ss');

/** München is also typed as Muenchen, and Malmö as Malmoe. */
const spelledOut = (name: string): string =>
  name.replace(/ü/gi, 'ue').replace(/[öø]/gi, 'oe').replace(/ä/gi, 'ae').replace(/å/gi, 'aa');

const joined = (text: string): string => text.replace(/ /g, '');

interface Entry {
  city: City;
  names: string[];
  words: string[];
}

let entries: Entry[] | undefined;

function toEntry(city: City): Entry {
  const names = [city.name, ...(city.aliases ?? []), ...(city.districts ?? [])]
    .flatMap((name) => [name, spelledOut(name)])
    .map(fold);
  const words = [...names, fold(COUNTRIES[city.country]), fold(COUNTRY_ALIASES[city.country] ?? '')];
  return { city, names: names.map(joined), words: words.flatMap((name) => name.split(' ')) };
}

/** Best match first: the whole name, its start, the starts of its words and its country's, any part of it. */
export function searchCities(query: string): readonly City[] {
  if (query.trim() === '') return CITIES;
  const typed = fold(query);
  if (typed === '') return [];
  const whole = joined(typed);
  const parts = typed.split(' ');
  const tests: ((entry: Entry) => boolean)[] = [
    ({ names }) => names.includes(whole),
    ({ names }) => names[0]!.startsWith(whole),
    ({ names }) => names.some((name) => name.startsWith(whole)),
    ({ words }) => parts.every((part) => words.some((word) => word.startsWith(part))),
    ({ names }) => names.some((name) => name.includes(whole)),
  ];
  const all = (entries ??= CITIES.map(toEntry));
  return [...new Set(tests.flatMap((test) => all.filter(test)))].map(({ city }) => city);
}

export const nearestCity = (position: Position): { city: City; km: number } =>
  CITIES.map((city) => ({ city, km: distanceKm(position, city) })).reduce((best, next) =>
    next.km < best.km ? next : best,
  );
