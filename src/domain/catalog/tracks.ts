// The files that an audio item plays, in order.
import { verseAt, type VerseId } from '../quran/verses';
import type { AudioItem } from './catalog';

export interface Track {
  url: string;
  durationSec: number;
  /** Absent on the basmala that heads a surah, and on anything but a recitation. */
  verse?: VerseId;
}

/** `002255.mp3`. Ayah 0 is the basmala that heads the surah. */
export const verseFileName = (surah: number, ayah: number): string =>
  `${String(surah * 1000 + ayah).padStart(6, '0')}.mp3`;

/** The addresses are absolute for an item of the app's catalog. */
export function tracksOf(item: AudioItem): Track[] {
  if (item.kind !== 'recitation') return [{ url: item.url, durationSec: item.durationSec }];

  const { url, surah, verseSec, basmalaSec } = item;
  const folder = url.slice(0, url.lastIndexOf('/') + 1);
  const verses = verseSec.map((durationSec, index) => ({
    url: folder + verseFileName(surah, index + 1),
    durationSec,
    verse: verseAt(surah, index + 1),
  }));
  return basmalaSec
    ? [{ url: folder + verseFileName(surah, 0), durationSec: basmalaSec }, ...verses]
    : verses;
}
