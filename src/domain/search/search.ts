// The one search box: everything that a query finds, in the order in which it is shown.
import type { VerseId } from '../quran/verses';
import type { TextIndex } from './corpus';
import { findPlaces, guessPlaces, type Places } from './findPlaces';
import { findText, type TextHits } from './findText';
import { languageOf } from './languages';

export const LONGEST_QUERY = 500;

export interface Results extends Places {
  /** Absent when the query is a reference, or while the index loads. No verse of `places` is repeated in it. */
  text?: TextHits;
  /** The verses found, as places and in the text. Absent when the query cannot have meant a verse. */
  count?: number;
  /** The text has yet to be searched. */
  waiting: boolean;
}

/** `index` is that of the query's `languageOf`, once it has loaded. */
export function search(query: string, index: TextIndex | undefined): Results | 'tooLong' {
  if (query.length > LONGEST_QUERY) return 'tooLong';
  const { places, problems, isReference } = findPlaces(query);
  const listed = places.flatMap((place) => (place.kind === 'verse' ? [place.verse] : []));
  if (isReference) return { places, problems, count: listed.length || undefined, waiting: false };
  if (!index) return { places, problems, waiting: true };

  const hits = findText(languageOf(query), index, query);
  // The words of a name, found scattered in some verse, are no answer to it.
  const wanted = places.length === 0 || hits.fit !== 'scatteredWords';
  const unlisted = (verses: VerseId[]): VerseId[] =>
    wanted ? verses.filter((verse) => !listed.includes(verse)) : [];
  const text = { ...hits, verses: unlisted(hits.verses), inside: unlisted(hits.inside) };
  const inText = text.verses.length + text.inside.length;
  const offered = places.length + inText > 0 ? { places, problems } : guessPlaces(query);
  const count = inText + offered.places.filter(({ kind }) => kind === 'verse').length;
  return { ...offered, text, count, waiting: false };
}
