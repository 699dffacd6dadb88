// Finds surahs and well-known passages by any of their names.
import names from '../../../generated/search/names.json';
import { joined, soundOf, stemOf, withoutArticle, type Named } from './nameKeys';

const all: readonly Named[] = names;

export interface NameMatches {
  /** The query is one of their names. */
  whole: Named[];
  /** One of their names starts with the query. */
  begun: Named[];
}

/** Shorter beginnings than these are more often the start of an ordinary word. */
const SHORTEST = { loose: 3, passage: 4, mistyped: 5 };

const having = (list: 'spelled' | 'meanings' | 'sounds' | 'stems', fits: (key: string) => boolean): Named[] =>
  all.filter((named) => named[list].some(fits));

/** `name` is folded by `foldName`. */
export function findNames(name: string): NameMatches {
  const typed = joined(name);
  const bare = joined(withoutArticle(name));
  const sound = soundOf(bare);
  const stems = [typed, bare, typed.replace(/^[ae]l/, '')].map((form) => stemOf(soundOf(form)));

  const exact = [
    ...having('spelled', (key) => key === typed || key === bare),
    ...having('meanings', (key) => key === typed),
  ];
  const whole = new Set(exact.length > 0 ? exact : having('stems', (key) => stems.includes(key)));
  const loose = (form: string): boolean => form.length >= SHORTEST.loose;
  const begun = new Set([
    ...having('spelled', (key) => key.startsWith(typed) || (loose(bare) && key.startsWith(bare))),
    ...(loose(typed) ? having('meanings', (key) => key.startsWith(typed)) : []),
    ...(loose(sound) && whole.size === 0 ? having('sounds', (key) => key.startsWith(sound)) : []),
  ]);
  return {
    whole: [...whole],
    begun: [...begun].filter(
      (named) => !whole.has(named) && (!named.passage || typed.length >= SHORTEST.passage),
    ),
  };
}

/** One letter added, missing or changed, or two neighbours swapped. */
function oneSlipApart(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return (
    a.slice(at + 1) === b.slice(at + 1) ||
    a.slice(at + 1) === b.slice(at) ||
    a.slice(at) === b.slice(at + 1) ||
    (a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2))
  );
}

export function findMistyped(name: string): Named[] {
  const bare = joined(withoutArticle(name));
  if (bare.length < SHORTEST.mistyped) return [];
  const sound = soundOf(bare);
  return all.filter(
    ({ spelled, meanings, sounds }) =>
      [...spelled, ...meanings].some((key) => oneSlipApart(key, bare)) ||
      sounds.some((key) => oneSlipApart(key, sound)),
  );
}
