// The geometry of the mushaf's page images, shared by the generator and the Reader.
import type { VerseId } from './verses';

export const IMAGE_WIDTH = 1080;
export const IMAGE_HEIGHT = 1800;
/** The lines of a page follow one another at this pitch, centred in the image. */
export const LINE_HEIGHT = 118;
/** The blank strip on either side of a full line. */
export const SIDE_MARGIN = 16;

/** The part of one line that a verse fills, in the image's pixels. */
export interface VerseBox {
  verse: VerseId;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The boxes of one part's pages (see `textParts.ts`), in reading order, by page number. */
export type BoxesPart = Record<number, VerseBox[]>;

export const verseAtPoint = (boxes: VerseBox[], x: number, y: number): VerseId | undefined =>
  boxes.find((box) => x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height)?.verse;
