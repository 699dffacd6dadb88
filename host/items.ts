// Builds the catalog's audio items from measured files.
import type { Recitation } from '../src/domain/catalog/catalog';
import { verseFileName } from '../src/domain/catalog/tracks';
import type { Surah } from '../src/domain/quran/verses';

export interface Sound {
  /** To the millisecond. */
  durationSec: number;
  bytes: number;
}

export const toMilliseconds = (seconds: number): number => Math.round(seconds * 1000) / 1000;

export function recitationItem(parts: {
  reciterId: string;
  reciter: string;
  surah: Surah;
  /** The path on the host under which the surah's files lie. */
  folder: string;
  basmala: Sound | undefined;
  verses: Sound[];
}): Recitation {
  const { reciterId, reciter, surah, folder, basmala, verses } = parts;
  const all = basmala ? [basmala, ...verses] : verses;
  return {
    id: `${reciterId}-${surah.number}`,
    kind: 'recitation',
    seriesId: null,
    title: surah.name,
    url: `${folder}/${verseFileName(surah.number, 1)}`,
    durationSec: toMilliseconds(all.reduce((sum, sound) => sum + sound.durationSec, 0)),
    bytes: all.reduce((sum, sound) => sum + sound.bytes, 0),
    downloadable: true,
    reciterId,
    reciter,
    surah: surah.number,
    basmalaSec: basmala?.durationSec,
    verseSec: verses.map((sound) => sound.durationSec),
  };
}
