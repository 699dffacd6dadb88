// Cuts a typeset page into one box for each verse on each line.
import { IMAGE_WIDTH, LINE_HEIGHT, type VerseBox } from '../../src/domain/quran/mushaf';
import { inkLeft, inkRight } from './shape';
import type { SetLine } from './typeset';

/** Pixels that a box reaches past the ink at either end of a line. */
const PADDING = 8;

function boxesOfLine({ line, top, words }: SetLine): VerseBox[] {
  if (line.kind !== 'text') return [];
  const boxes: VerseBox[] = [];
  let right = Math.min(IMAGE_WIDTH, Math.round(inkRight(words[0]!)) + PADDING);
  line.items.forEach(({ verse }, index) => {
    if (line.items[index + 1]?.verse === verse) return;
    const end = inkLeft(words[index]!);
    const next = words[index + 1];
    const x = Math.round(next ? (end + inkRight(next)) / 2 : Math.max(0, end - PADDING));
    boxes.push({ verse, x, y: top, width: right - x, height: LINE_HEIGHT });
    right = x;
  });
  return boxes;
}

export const boxesOfPage = (page: SetLine[]): VerseBox[] => page.flatMap(boxesOfLine);
