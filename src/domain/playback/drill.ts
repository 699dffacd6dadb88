// The order in which verses are played for memorizing. A drill has no basmala but El-Fatiha's first verse.
import { versesIn, type VerseId, type VerseRange } from '../quran/verses';

export interface Drill {
  /** It may cross the end of a surah. */
  range: VerseRange;
  /** `verse` gives 1 1 2 2 3 3, and `chain` 1 2 3 1 2 3. */
  repeat: 'verse' | 'chain';
  times: number;
}

export interface DrillStep {
  verse: VerseId;
  /** From 1 to the drill's `times`. */
  round: number;
}

export function drillSteps({ range, repeat, times }: Drill): DrillStep[] {
  const verses = versesIn(range);
  const rounds = Array.from({ length: times }, (_, index) => index + 1);
  return repeat === 'verse'
    ? verses.flatMap((verse) => rounds.map((round) => ({ verse, round })))
    : rounds.flatMap((round) => verses.map((verse) => ({ verse, round })));
}
