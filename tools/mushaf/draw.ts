// Draws a typeset page, and encodes it as black ink on transparency.
import sharp from 'sharp';
import { IMAGE_HEIGHT, IMAGE_WIDTH, LINE_HEIGHT } from '../../src/domain/quran/mushaf';
import { surahs } from '../../src/domain/quran/verses';
import { openingFrame, SOFT, titleFrame, WASH } from './ornaments';
import { centred, drawShape, type Shaper } from './shape';
import { isOpening, type SetLine } from './typeset';

const TITLE_SIZE = 50;
/** Six levels of alpha keep edges smooth, and all the pages within 55 MB. */
const ALPHA_LEVELS = [0, WASH, 0.37, SOFT, 0.79, 1].map((opacity) => Math.round(opacity * 255));
const nearestLevel = Uint8Array.from({ length: 256 }, (_, alpha) =>
  ALPHA_LEVELS.reduce((best, level) => (Math.abs(level - alpha) < Math.abs(best - alpha) ? level : best)),
);
/** Below quality 25 the lossless encoder takes half the time, for files 4% larger. */
const WEBP = { lossless: true, effort: 1, quality: 24 };

export function drawLine({ line, top, words }: SetLine, opening: boolean, shape: Shaper): string {
  if (line.kind !== 'title') return words.map(drawShape).join('');
  const middle = top + LINE_HEIGHT / 2;
  const title = shape(`سُورَةُ ${surahs[line.surah - 1]!.arabicName}`);
  const frame = opening ? openingFrame(middle) : titleFrame(middle);
  return frame + drawShape(centred(title, IMAGE_WIDTH / 2, middle, TITLE_SIZE));
}

/** The page's coverage by ink, one byte a pixel. */
export function rasterise(content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}">${content}</svg>`;
  return sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
}

export async function drawPage(page: SetLine[], shape: Shaper): Promise<Buffer> {
  const coverage = await rasterise(page.map((line) => drawLine(line, isOpening(page), shape)).join(''));
  const pixels = new Uint8Array(coverage.length * 4);
  for (let i = 0; i < coverage.length; i++) pixels[i * 4 + 3] = nearestLevel[coverage[i]!]!;
  return sharp(pixels, { raw: { width: IMAGE_WIDTH, height: IMAGE_HEIGHT, channels: 4 } })
    .webp(WEBP)
    .toBuffer();
}
