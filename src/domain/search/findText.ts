// Finds words and phrases in the Quran or its translation. Looser readings are tried only when nothing is found.
import { FIRST_VERSE, type VerseId } from '../quran/verses';
import { skeletonOf } from '../text/foldArabic';
import { scan, verseIn, type Corpus, type TextIndex } from './corpus';
import { realSpans, wordAtSkeleton, type Span } from './highlight';
import { foldText, opensWord, type Language } from './languages';

export interface TextHits {
  fit: 'exact' | 'otherSpelling' | 'scatteredWords';
  /** The match begins a word. In mushaf order. */
  verses: VerseId[];
  /** The match is only inside a longer word. In mushaf order. */
  inside: VerseId[];
  /** The matches in the verse's real text. Computed when asked, so only for rows on screen. */
  spansIn(verse: VerseId): Span[];
}

interface Search extends TextIndex {
  language: Language;
}

const NO_HITS: TextHits = { fit: 'exact', verses: [], inside: [], spansIn: () => [] };
const INSIDE = 1;
const OPENS = 2;
/** A shorter skeleton would match by chance. */
const SHORTEST_SKELETON = 4;

function occurrences(folded: string, needle: string): Span[] {
  const spans: Span[] = [];
  for (let at = folded.indexOf(needle); at !== -1; at = folded.indexOf(needle, at + needle.length)) {
    spans.push({ from: at, to: at + needle.length });
  }
  return spans;
}

/** Where the needle opens a word, a match inside another word is not worth marking. */
function spansOf({ language, verses, spellings }: Search, verse: VerseId, needle: string): Span[] {
  return spellings.flatMap((corpus) => {
    const folded = verseIn(corpus, verse);
    const all = occurrences(folded, needle);
    const opening = all.filter(({ from }) => opensWord(language, folded, from));
    const spans = opening.length > 0 ? opening : all;
    return spans.length > 0 ? realSpans(language, verses[verse - 1]!, folded, spans) : [];
  });
}

function withinVerses(search: Search, needle: string): TextHits {
  const { language, spellings } = search;
  const grades = new Uint8Array(search.verses.length + 1);
  for (const corpus of spellings) {
    scan(corpus, needle, (verse, at) => {
      if (at + needle.length >= corpus.starts[verse]!) return true;
      if (grades[verse] !== OPENS) {
        grades[verse] = needle.length === 1 || opensWord(language, corpus.text, at) ? OPENS : INSIDE;
      }
      return grades[verse] === OPENS;
    });
  }
  const hits: TextHits = { ...NO_HITS, verses: [], inside: [] };
  for (let verse = 1; verse < grades.length; verse++) {
    if (grades[verse]) (grades[verse] === OPENS ? hits.verses : hits.inside).push(verse as VerseId);
  }
  return { ...hits, spansIn: (verse) => spansOf(search, verse, needle) };
}

/** The part of an occurrence that falls in each verse it touches, counted from that verse's start. */
function partsOf({ starts }: Corpus, first: VerseId, at: number, length: number): [VerseId, Span][] {
  const parts: [VerseId, Span][] = [];
  for (let verse = first; starts[verse - 1]! < at + length; verse++) {
    const start = starts[verse - 1]!;
    parts.push([verse, { from: Math.max(0, at - start), to: Math.min(starts[verse]!, at + length) - start }]);
  }
  return parts;
}

const hitsOf = (fit: TextHits['fit'], found: Map<VerseId, () => Span[]>): TextHits => ({
  fit,
  verses: [...found.keys()].sort((a, b) => a - b),
  inside: [],
  spansIn: (verse) => found.get(verse)?.() ?? [],
});

/** A paste that runs from one verse into the next. */
function acrossVerses({ language, verses, spellings }: Search, needle: string): TextHits {
  const found = new Map<VerseId, () => Span[]>();
  for (const corpus of spellings) {
    scan(corpus, needle, (first, at) => {
      if (!opensWord(language, corpus.text, at)) return false;
      for (const [verse, { from, to }] of partsOf(corpus, first, at, needle.length)) {
        const folded = verseIn(corpus, verse);
        const span = { from, to: Math.min(to, folded.length) };
        found.set(verse, () => realSpans(language, verses[verse - 1]!, folded, [span]));
      }
      return true;
    });
  }
  return hitsOf('exact', found);
}

/** Arabic from another edition, in mixed spellings, or with its spaces elsewhere. */
function inOtherSpelling({ verses, spellings, skeleton }: Search, needle: string): TextHits {
  const letters = skeletonOf(needle).replace(/ /g, '');
  if (!skeleton || letters.length < SHORTEST_SKELETON) return NO_HITS;
  const found = new Map<VerseId, () => Span[]>();
  scan(skeleton, letters, (first, at) => {
    const parts = partsOf(skeleton, first, at, letters.length);
    if (!opensSkeletonWord(verseIn(spellings[0]!, first), parts[0]![1].from)) return false;
    for (const [verse, { from, to }] of parts) {
      const real = verses[verse - 1]!;
      found.set(verse, () => [
        { from: wordAtSkeleton(real, from).word.from, to: wordAtSkeleton(real, to - 1).word.to },
      ]);
    }
    return true;
  });
  return hitsOf('otherSpelling', found);
}

function opensSkeletonWord(folded: string, letter: number): boolean {
  let offset = letter;
  for (const word of skeletonOf(folded).split(' ')) {
    if (offset < word.length) return /^ف?[بكل]?ل?$/.test(word.slice(0, offset));
    offset -= word.length;
  }
  return false;
}

/** Every word, in any order: a phrase as it is half remembered. */
function withScatteredWords(search: Search, needle: string): TextHits {
  const words = [...new Set(needle.split(' '))]
    .filter((word) => word.length > 1)
    .sort((a, b) => b.length - a.length);
  if (words.length < 2) return NO_HITS;
  let verses = withinVerses(search, words[0]!).verses;
  for (const word of words.slice(1)) {
    verses = verses.filter((verse) =>
      search.spellings.some((corpus) => {
        const folded = verseIn(corpus, verse);
        return occurrences(folded, word).some(({ from }) => opensWord(search.language, folded, from));
      }),
    );
  }
  return {
    fit: 'scatteredWords',
    verses,
    inside: [],
    spansIn: (verse) => words.flatMap((word) => spansOf(search, verse, word)),
  };
}

export function findText(language: Language, index: TextIndex, query: string): TextHits {
  const search = { ...index, language };
  const needle = foldText(language, query);
  if (!needle) return NO_HITS;
  // Some editions write the basmala into a surah's first verse.
  const basmala = `${verseIn(index.spellings[0]!, FIRST_VERSE)} `;
  const needles = needle.startsWith(basmala) ? [needle, needle.slice(basmala.length)] : [needle];
  for (const text of needles) {
    for (const find of [withinVerses, acrossVerses, inOtherSpelling, withScatteredWords]) {
      const hits = find(search, text);
      if (hits.verses.length + hits.inside.length > 0) return hits;
    }
  }
  return NO_HITS;
}
