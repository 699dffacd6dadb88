// Turns measured recordings into the catalog's items, and finds what is missing or doubled.
import { hash } from 'node:crypto';
import { extname } from 'node:path';
import type { AudioItem, Series } from '../../src/domain/catalog/catalog';
import { verseFileName } from '../../src/domain/catalog/tracks';
import { hasBasmalaHeading, surahs } from '../../src/domain/quran/verses';
import { foldLatin } from '../../src/domain/text/fold';
import { recitationItem } from '../items';
import type { Recording, SingleFile, VerseFile } from './layout';
import type { Measured } from './measure';

/** One item's files: for each published name, the operator's file. */
type Bundle = Map<string, string>;

export interface Library {
  series: Series[];
  audio: AudioItem[];
  /** By their folder on the host. */
  bundles: Map<string, Bundle>;
  problems: string[];
}

/** A broken file has no entry, and has been reported. */
type Measures = ReadonlyMap<string, Measured>;

/** Depends on folded names alone, so listeners keep their progress when a name gains its diacritics. */
function idOf(kind: string, ...names: (string | undefined)[]): string {
  const key = names.map((name) => foldLatin(name ?? '')).join('/');
  const words = key.slice(0, 80).match(/[a-z0-9]+/g) ?? [];
  return [kind, ...words, hash('sha256', key).slice(0, 8)].join('-');
}

/** The folder is named after its contents, so that caches may keep its files for ever. */
function addBundle(library: Library, bundle: Bundle, measures: Measures): string {
  const contents = [...bundle].map(([name, file]) => name + measures.get(file)!.digest).join();
  const folder = `/audio/${hash('sha256', contents).slice(0, 24)}`;
  library.bundles.set(folder, bundle);
  return folder;
}

function byKey<T extends Recording>(library: Library, files: T[], keyOf: (one: T) => string): Map<string, T> {
  const found = new Map<string, T>();
  for (const one of files) {
    const first = found.get(keyOf(one));
    if (first) library.problems.push(`${one.file}: it doubles ${first.file}; remove or rename one of them`);
    else found.set(keyOf(one), one);
  }
  return found;
}

function addReciter(library: Library, reciterId: string, files: VerseFile[], measures: Measures): void {
  const { reciter } = files[0]!;
  const byName = byKey(library, files, ({ surah, ayah }) => verseFileName(surah, ayah));
  const begun = new Set(files.filter(({ ayah }) => ayah > 0).map(({ surah }) => surah));

  for (const surah of surahs.filter(({ number }) => begun.has(number))) {
    const heading = hasBasmalaHeading(surah);
    const ayahs = Array.from({ length: surah.length + 1 }, (_, ayah) => ayah).slice(heading ? 0 : 1);
    const names = ayahs.map((ayah) => verseFileName(surah.number, ayah));
    const parts = names.map((name) => byName.get(name));
    if (heading) parts[0] ??= byName.get(verseFileName(0, 0)) ?? byName.get(verseFileName(1, 1));

    const missing = names.filter((_, index) => !parts[index]);
    if (heading && !parts[0]) missing[0] = `its basmala (bismillah.mp3, 001001.mp3 or ${names[0]})`;
    if (missing.length > 0) {
      library.problems.push(`${reciter}, surah ${surah.number} (${surah.name}) lacks ${missing.join(', ')}`);
    }
    if (!parts.every((part): part is VerseFile => part !== undefined && measures.has(part.file))) continue;

    const folder = addBundle(library, new Map(parts.map(({ file }, at) => [names[at]!, file])), measures);
    const verses = parts.map(({ file }) => measures.get(file)!);
    const basmala = heading ? verses.shift() : undefined;
    library.audio.push({
      ...recitationItem({ reciterId, reciter, surah, folder, basmala, verses }),
      downloadable: !parts.some(({ onlineOnly }) => onlineOnly),
      credit: parts.find(({ credit }) => credit)?.credit,
    });
  }
}

function addSingles(library: Library, files: SingleFile[], measures: Measures): void {
  const series = new Map<string, Series>();
  const byId = byKey(library, files, ({ kind, credit, group, title }) =>
    idOf(kind === 'series_ep' ? 'episode' : kind, credit, group, title),
  );
  for (const [id, { file, kind, title, group, credit, onlineOnly }] of byId) {
    if (!measures.has(file)) continue;
    const { durationSec, bytes } = measures.get(file)!;
    const name = `audio${extname(file).toLowerCase()}`;
    const url = `${addBundle(library, new Map([[name, file]]), measures)}/${name}`;
    const item = { id, title, url, durationSec, bytes, credit, downloadable: !onlineOnly };
    if (kind === 'series_ep') {
      const seriesId = idOf('series', credit, group);
      if (!series.has(seriesId)) series.set(seriesId, { id: seriesId, title: group!, episodeIds: [] });
      series.get(seriesId)!.episodeIds.push(id);
      library.audio.push({ ...item, kind, seriesId });
    } else {
      library.audio.push({ ...item, kind, seriesId: null, speaker: group });
    }
  }
  library.series.push(...series.values());
}

export function assemble(recordings: Recording[], measures: Measures): Library {
  const library: Library = { series: [], audio: [], bundles: new Map(), problems: [] };
  const reciters = new Map<string, VerseFile[]>();
  for (const verse of recordings.filter((one) => one.kind === 'recitation')) {
    const id = idOf('recitation', verse.reciter);
    if (!reciters.has(id)) reciters.set(id, []);
    reciters.get(id)!.push(verse);
  }
  for (const [id, files] of reciters) addReciter(library, id, files, measures);
  addSingles(
    library,
    recordings.filter((one) => one.kind !== 'recitation'),
    measures,
  );
  return library;
}
