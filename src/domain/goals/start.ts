// Reads the verse from which a hifz goal starts, typed as in the search box: `36:1`, `jasin`, `džuz 30`.
import { pageRange } from '../quran/pages';
import type { Surah, VerseId } from '../quran/verses';
import { findPlaces, type Place } from '../search/findPlaces';

export const LONGEST_START = 200;
const MOST_OFFERED = 5;

export type Start =
  | { kind: 'found'; verse: VerseId }
  | { kind: 'ambiguous'; verses: VerseId[] }
  | { kind: 'noVerse'; surah: Surah }
  | { kind: 'noSurah' | 'unknown' | 'tooLong' };

function firstVerseOf(place: Place): VerseId {
  if (place.kind === 'verse') return place.verse;
  if (place.kind === 'page') return pageRange(place.page).first;
  return place.kind === 'surah' ? place.surah.first : place.first;
}

export function readStart(text: string): Start {
  if (text.length > LONGEST_START) return { kind: 'tooLong' };
  // The field asks for a surah, so a lone number is not a page or a juz.
  const { places, problems } = findPlaces(/^\s*\p{Nd}+[\s.]*$/u.test(text) ? `sura ${text}` : text);
  const [problem] = problems;
  if (problem?.kind === 'noVerse') return { kind: 'noVerse', surah: problem.surah };
  if (problem?.kind === 'noSurah') return { kind: 'noSurah' };
  const verses = [...new Set(places.map(firstVerseOf))];
  if (verses.length > 1) return { kind: 'ambiguous', verses: verses.slice(0, MOST_OFFERED) };
  return verses[0] ? { kind: 'found', verse: verses[0] } : { kind: 'unknown' };
}
