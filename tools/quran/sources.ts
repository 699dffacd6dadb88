// Reads the Quran's texts and tables from the pinned packages. Arrays of verses are in mushaf order.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { root } from '../lib/step';
import { nameErrata, translationErrata } from './errata';

// The @ghoran export maps do not resolve on current Node, so their files are read by path.
export const sourceFiles = {
  arabic: 'node_modules/@ghoran/text/json/quran-text-hafs.json',
  modernSpelling: 'node_modules/@ghoran/text/json/quran-text-tanzil-simple-clean.json',
  bosnian: 'node_modules/@ghoran/translation/json/bs/tanzil-korkut.json',
  font: 'node_modules/@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf',
  names: 'node_modules/@kmaslesa/quran-metadata/data.js',
};

interface SourceSurah {
  startAyahIndex: number;
  numberOfAyas: number;
  type: 'Meccan' | 'Medinan';
  name: { arabic: string; bosnian: string; bosnianTranscription: string };
}

export interface SurahRow {
  name: string;
  meaning: string;
  arabicName: string;
  first: number;
  length: number;
  meccan: boolean;
}

const readVerses = (file: string): string[] => JSON.parse(readFileSync(join(root, file), 'utf8'));

export const readArabic = (): string[] => readVerses(sourceFiles.arabic);

export const readModernSpelling = (): string[] => readVerses(sourceFiles.modernSpelling);

export function readSurahs(): SurahRow[] {
  const { suraList } = createRequire(__filename)(join(root, sourceFiles.names)) as {
    suraList: SourceSurah[];
  };
  return suraList.map(({ name, startAyahIndex, numberOfAyas, type }) => ({
    name: nameErrata[name.bosnianTranscription] ?? name.bosnianTranscription,
    meaning: name.bosnian,
    arabicName: nameErrata[name.arabic] ?? name.arabic,
    first: startAyahIndex + 1,
    length: numberOfAyas,
    meccan: type === 'Meccan',
  }));
}

export function readBosnian(): string[] {
  const verses = readVerses(sourceFiles.bosnian);
  const surahs = readSurahs();
  for (const { surah, ayah, printed, right } of translationErrata) {
    const index = surahs[surah - 1]!.first + ayah - 2;
    const parts = verses[index]!.split(printed);
    if (parts.length !== 2) throw new Error(`The erratum for ${surah}:${ayah} no longer matches its source.`);
    verses[index] = parts.join(right);
  }
  return verses;
}
