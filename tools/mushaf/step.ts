// Draws the mushaf's 604 pages on all cores, and writes the boxes of their verses.
import { Presets, SingleBar } from 'cli-progress';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  IMAGE_HEIGHT,
  IMAGE_WIDTH,
  LINE_HEIGHT,
  SIDE_MARGIN,
  type BoxesPart,
  type VerseBox,
} from '../../src/domain/quran/mushaf';
import { PAGES_PER_PART, partOfPage } from '../../src/domain/quran/textParts';
import { surahs } from '../../src/domain/quran/verses';
import { writeAssetModule, writeDataFiles } from '../lib/dataFiles';
import type { Step } from '../lib/step';
import { sourceFiles } from '../quran/sources';
import { layOutPages, layoutFile } from './layout';
import type { PageTask } from './worker';

export const step: Step = {
  inputs: [
    'tools/mushaf/*.ts',
    'node_modules/{harfbuzzjs,sharp}/package.json',
    layoutFile,
    sourceFiles.arabic,
    sourceFiles.font,
  ],
  // Values rather than their files, whose other changes must not redraw every page.
  variant: JSON.stringify([
    [IMAGE_WIDTH, IMAGE_HEIGHT, LINE_HEIGHT, SIDE_MARGIN, PAGES_PER_PART],
    surahs.map((surah) => surah.arabicName),
  ]),
  async run(outDir) {
    const { Tinypool } = await import('tinypool');
    const pages = layOutPages();
    const pool = new Tinypool({
      filename: pathToFileURL(join(__dirname, 'worker.ts')).href,
      name: 'makePage',
      // Threads would share one pool of four for sharp's work.
      runtime: 'child_process',
      execArgv: ['--import', 'tsx'],
      minThreads: availableParallelism(),
      maxThreads: availableParallelism(),
    });
    const bar = new SingleBar({ noTTYOutput: true, notTTYSchedule: 10_000 }, Presets.shades_classic);
    bar.start(pages.length, 0);

    const images: Record<string, string> = {};
    const parts: Record<string, BoxesPart> = {};
    try {
      await Promise.all(
        pages.map(async (lines, index) => {
          const page = index + 1;
          images[page] = `${page}.webp`;
          const part = (parts[`boxes${partOfPage(page)}`] ??= {});
          const task: PageTask = { lines, file: join(outDir, images[page]) };
          part[page] = (await pool.run(task)) as VerseBox[];
          bar.increment();
        }),
      );
    } finally {
      bar.stop();
      await pool.destroy();
    }
    writeAssetModule(outDir, 'images', images);
    writeDataFiles(outDir, 'boxes', parts);
  },
};
