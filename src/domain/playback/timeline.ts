// Lays an item's tracks end to end, so that many files seek and show progress as one recording.
import type { Track } from '../catalog/tracks';
import { refOf, type VerseId } from '../quran/verses';

/** A point in a list of tracks. */
export interface Spot {
  index: number;
  offsetSec: number;
}

export const START: Spot = { index: 0, offsetSec: 0 };

const startOf = (tracks: Track[], index: number): number =>
  tracks.slice(0, index).reduce((sum, track) => sum + track.durationSec, 0);

/** A file may play a little longer than its listed duration; that time still belongs to its track. */
export const positionOf = (tracks: Track[], { index, offsetSec }: Spot): number =>
  startOf(tracks, index) + Math.min(offsetSec, tracks[index]!.durationSec);

/** A position outside the recording gives its nearest end. */
export function spotAt(tracks: Track[], positionSec: number): Spot {
  let index = 0;
  let start = 0;
  while (index < tracks.length - 1 && positionSec >= start + tracks[index]!.durationSec) {
    start += tracks[index++]!.durationSec;
  }
  return { index, offsetSec: Math.min(Math.max(0, positionSec - start), tracks[index]!.durationSec) };
}

/** A surah's first verse starts with the basmala that heads it. */
export const spotOfVerse = (tracks: Track[], verse: VerseId): Spot =>
  refOf(verse).ayah === 1
    ? START
    : { index: tracks.findIndex((track) => track.verse === verse), offsetSec: 0 };

/** The basmala counts as the verse that follows it. */
export const verseOfTrack = (tracks: Track[], index: number): VerseId | undefined =>
  tracks[index]?.verse ?? tracks[index + 1]?.verse;
