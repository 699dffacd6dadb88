// Places a page's words on its image: chooses the type size, justifies the lines and keeps them apart.
import { IMAGE_HEIGHT, IMAGE_WIDTH, LINE_HEIGHT, SIDE_MARGIN } from '../../src/domain/quran/mushaf';
import { LAST_VERSE, surahOf } from '../../src/domain/quran/verses';
import { STRIP } from './ink';
import { justify, lineSetter, type Setting, type Word } from './justify';
import type { Line } from './layout';
import { inkLeft, inkRight, type Placed, type Shaper } from './shape';

export interface SetLine {
  line: Line;
  /** The upper edge of the line's band. */
  top: number;
  /** In reading order; none on a title line. */
  words: Placed[];
  justified: boolean;
}

const MEASURE = IMAGE_WIDTH - 2 * SIDE_MARGIN;
const BASELINE = 78;
/** Type sizes, in pixels per em. */
const SIZE = { least: 56, usual: 64, most: 69, opening: 64 };
/** The width inside the frame of pages 1 and 2. */
const OPENING_MEASURE = 880;
/** Pixels that stay free between the ink of two lines. */
const LINE_CLEARANCE = 3;
/** A surah's closing line is centred if it is naturally narrower than this, in em. */
const SHORT_LINE = 12;
/** Looseness of centred lines. */
const RELAXED = 0.25;

export const isOpening = (lines: unknown[]): boolean => lines.length < 15;

function wordsOf(line: Line, shape: Shaper): Word[] {
  if (line.kind === 'title') return [];
  const items = line.kind === 'text' ? line.items : line.words.map((text) => ({ text, rosette: false }));
  return items.map((item) => ({ ...item, shape: shape(item.text) }));
}

/** Whether the line ends a surah. The print also tapers the Quran's last line but one. */
function closesSurah(line: Line): boolean {
  if (line.kind !== 'text') return false;
  const { verse, rosette } = line.items.at(-1)!;
  return rosette && (verse === surahOf(verse).last || verse === LAST_VERSE - 1);
}

/** The lowest or the highest ink of a line in each column of pixels, widened by the clearance. */
function skyline(words: Placed[], side: 'low' | 'high'): Float32Array {
  const outer = side === 'low' ? Math.max : Math.min;
  const edge = new Float32Array(IMAGE_WIDTH).fill(side === 'low' ? -Infinity : Infinity);
  for (const { shape, x, y, size, stretch } of words) {
    const { columns } = shape.ink;
    const step = STRIP * size * stretch;
    columns[side].forEach((height, strip) => {
      const from = x + (columns.first + strip) * step;
      for (let column = Math.floor(from - LINE_CLEARANCE); column < from + step + LINE_CLEARANCE; column++) {
        edge[column] = outer(edge[column]!, y - height * size);
      }
    });
  }
  return edge;
}

function touch(upper: SetLine, lower: SetLine): boolean {
  const below = skyline(lower.words, 'high');
  return skyline(upper.words, 'low').some((y, column) => y + LINE_CLEARANCE > below[column]!);
}

const overflows = ({ words }: SetLine): boolean =>
  words.some((word) => inkLeft(word) < SIDE_MARGIN - 1 || inkRight(word) > IMAGE_WIDTH - SIDE_MARGIN + 1);

export function typesetPage(lines: Line[], shape: Shaper): SetLine[] {
  const opening = isOpening(lines);
  const measure = opening ? OPENING_MEASURE : MEASURE;
  const firstTop = (IMAGE_HEIGHT - lines.length * LINE_HEIGHT) / 2;
  const rows = lines.map((line) => {
    const words = wordsOf(line, shape);
    const setAt = words.length > 0 ? lineSetter(words) : (): Setting => ({ words: [], width: 0 });
    const natural = setAt(0).width;
    const short = closesSurah(line) && natural < SHORT_LINE;
    return { line, words, setAt, natural, justified: line.kind === 'text' && !opening && !short };
  });

  function setPage(size: number): SetLine[] {
    return rows.map(({ line, words, setAt, justified }, index) => {
      const relaxed = setAt(RELAXED);
      const setting = justified || relaxed.width * size > measure ? justify(setAt, measure / size) : relaxed;
      const left = (IMAGE_WIDTH - setting.width * size) / 2;
      const top = firstTop + index * LINE_HEIGHT;
      const placed = setting.words.map(({ x, stretch }, word) => ({
        shape: words[word]!.shape,
        x: left + x * size,
        y: top + BASELINE,
        size,
        stretch,
      }));
      return { line, top, words: placed, justified };
    });
  }

  // A dense page takes slightly smaller type and a sparse one larger, which halves the distortion.
  const full = rows.filter((row) => row.justified);
  const ideal = (MEASURE * full.length) / full.reduce((sum, row) => sum + row.natural, 0);
  const largest = opening ? SIZE.opening : Math.min(SIZE.most, Math.round(Math.sqrt(ideal * SIZE.usual)));
  for (let size = largest; size >= SIZE.least; size -= 0.5) {
    const page = setPage(size);
    if (!page.some((line, index) => overflows(line) || (index > 0 && touch(page[index - 1]!, line))))
      return page;
  }
  throw new Error('The lines do not fit the page at any allowed size.');
}
