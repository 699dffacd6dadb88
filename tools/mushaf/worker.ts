// Makes one page in a process of the pool: its image, unless an interrupted run left it, and its boxes.
import { existsSync, renameSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import type { VerseBox } from '../../src/domain/quran/mushaf';
import { sourceFiles } from '../quran/sources';
import { boxesOfPage } from './boxes';
import { drawPage } from './draw';
import type { Line } from './layout';
import { loadShaper } from './shape';
import { typesetPage } from './typeset';

export interface PageTask {
  lines: Line[];
  file: string;
}

// The pool already has a process for each core, and no image is read twice.
sharp.concurrency(1);
sharp.cache(false);
const shaper = loadShaper(sourceFiles.font);

export async function makePage({ lines, file }: PageTask): Promise<VerseBox[]> {
  const shape = await shaper;
  const page = typesetPage(lines, shape);
  if (!existsSync(file)) {
    // An image gets its name only when it is whole.
    writeFileSync(`${file}.part`, await drawPage(page, shape));
    renameSync(`${file}.part`, file);
  }
  return boxesOfPage(page);
}
