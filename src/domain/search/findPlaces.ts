// Reads a query as places in the Quran: verses, surahs, juz, pages and passages.
import { findJuz, JUZ_COUNT, juzOf, toPage, type Page } from '../quran/pages';
import { findSurah, findVerse, verseAt, type Surah, type VerseId } from '../quran/verses';
import { hasArabic } from '../text/foldArabic';
import { findMistyped, findNames } from './findNames';
import type { Named } from './nameKeys';
import { parsePlace, type PlaceQuery, type Unit } from './parsePlace';

export type Place =
  | { kind: 'surah'; surah: Surah }
  | { kind: 'juz'; number: number; first: VerseId }
  | { kind: 'page'; page: Page }
  | { kind: 'verse'; verse: VerseId; passage?: Named['passage'] };

export type Problem =
  | { kind: 'noVerse'; surah: Surah; number: number }
  | { kind: 'noSurah' | 'noPage' | 'noJuz' | 'noNumber' | 'whichSurah'; number: number };

export interface Places {
  places: Place[];
  problems: Problem[];
}

type Reading = Place | Problem;

const isProblem = (reading: Reading): reading is Problem =>
  !['surah', 'juz', 'page', 'verse'].includes(reading.kind);

const sorted = (readings: Reading[]): Places => ({
  places: readings.filter((reading): reading is Place => !isProblem(reading)),
  problems: readings.filter(isProblem),
});

function surahAt(number: number): Reading {
  const surah = findSurah(number);
  return surah ? { kind: 'surah', surah } : { kind: 'noSurah', number };
}

function juzAt(number: number): Reading {
  const range = findJuz(number);
  return range ? { kind: 'juz', number, first: range.first } : { kind: 'noJuz', number };
}

function pageAt(number: number): Reading {
  const page = toPage(number);
  return page ? { kind: 'page', page } : { kind: 'noPage', number };
}

/** A verse that does not exist still leaves its surah on offer. */
function verseOf(surahNumber: number, number: number): Reading[] {
  const surah = findSurah(surahNumber);
  if (!surah) return [surahAt(surahNumber)];
  const verse = findVerse(surahNumber, number);
  return verse ? [{ kind: 'verse', verse }] : [{ kind: 'noVerse', surah, number }, surahAt(surahNumber)];
}

const placeNamed = ({ surah, passage }: Named): Place =>
  passage
    ? { kind: 'verse', verse: verseAt(surah, passage.first), passage }
    : { kind: 'surah', surah: findSurah(surah)! };

function byName({ name, words, units }: PlaceQuery): Reading[] {
  if (!words) return [];
  if (units.includes('juz')) {
    if (!name) return Array.from({ length: JUZ_COUNT }, (_, index) => juzAt(index + 1));
    return findNames(name).whole.map(({ surah }) => juzAt(juzOf(verseAt(surah, 1))));
  }
  const matches = [...new Set([words, name])].filter(Boolean).map(findNames);
  // One letter begins too many names to be of use.
  const begun = words.length > 1 ? matches.flatMap((match) => match.begun) : [];
  return [...new Set([...matches.flatMap((match) => match.whole), ...begun])].map(placeNamed);
}

const surahsAmong = (list: Named[]): number[] =>
  list.filter(({ passage }) => !passage).map(({ surah }) => surah);

function surahsNamed(name: string): number[] {
  const { whole, begun } = findNames(name);
  return surahsAmong(whole.length > 0 || hasArabic(name) ? whole : begun);
}

function withinSurahs(surahs: number[], { numbers, numberFirst, units }: PlaceQuery): Reading[] {
  return surahs.flatMap((surah) => {
    if (units.every((unit) => unit === 'page' || unit === 'juz') && units.length > 0) {
      return [(units[0] === 'page' ? pageAt : juzAt)(numbers[0]!)];
    }
    const [first, second] = numbers as [number, number?];
    if (first !== surah) return verseOf(surah, first);
    if (second !== undefined && !units.includes('page')) return verseOf(surah, second);
    if (units.includes('ayah')) return verseOf(surah, first);
    // The number is the surah's own, and may be a verse of it as well.
    const verse = findVerse(surah, first) ? verseOf(surah, first) : [];
    return numberFirst ? [surahAt(surah), ...verse] : [...verse, surahAt(surah)];
  });
}

function byNumber({ numbers, units }: PlaceQuery): Reading[] {
  const [first, second] = numbers as [number, number?];
  if (units.length === 0 && second === undefined) {
    const places = [surahAt(first), juzAt(first), pageAt(first)].filter((reading) => !isProblem(reading));
    return places.length > 0 ? places : [{ kind: 'noNumber', number: first }];
  }
  // Words and numbers pair up in order, whichever comes first: `sura 2 ajet 255`, `255. ajet 2. sure`.
  const counted: Unit[] =
    units.length >= numbers.length || units.includes('page') || units.includes('juz')
      ? units
      : ['surah', 'ayah'];
  const [surah, ayah, juz, page] = (['surah', 'ayah', 'juz', 'page'] as const).map(
    (unit) => numbers[counted.indexOf(unit)],
  );
  const readings: Reading[] = [];
  if (surah !== undefined) readings.push(...(ayah === undefined ? [surahAt(surah)] : verseOf(surah, ayah)));
  else if (ayah !== undefined) readings.push({ kind: 'whichSurah', number: ayah });
  if (juz !== undefined) readings.push(juzAt(juz));
  if (page !== undefined) readings.push(pageAt(page));
  return readings;
}

/** `isReference` tells that the query named a place by number, so it is not text to look for. */
export function findPlaces(query: string): Places & { isReference: boolean } {
  const parsed = parsePlace(query);
  const numbered = parsed.numbers.length > 0;
  // Vowelled Arabic before a number is a pasted verse with its rosette.
  const pasted = /[\u064b-\u0652]/.test(query) && parsed.units.length === 0;
  let readings: Reading[] = [];
  if (!numbered) readings = byName(parsed);
  else if (!parsed.name) readings = byNumber(parsed);
  else if (!pasted) readings = withinSurahs(surahsNamed(parsed.name), parsed);
  return { ...sorted(readings), isReference: numbered && readings.length > 0 };
}

/** For a query that found nothing: reads its name as one that is a slip of the finger away. */
export function guessPlaces(query: string): Places {
  const parsed = parsePlace(query);
  const guesses = findMistyped(parsed.name);
  return sorted(
    parsed.numbers.length > 0 ? withinSurahs(surahsAmong(guesses), parsed) : guesses.map(placeNamed),
  );
}
