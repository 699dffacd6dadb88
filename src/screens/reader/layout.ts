// Decides how the Reader fills its space.
import { IMAGE_HEIGHT, IMAGE_WIDTH } from '../../domain/quran/mushaf';
import type { ReadingSettings } from '../../state/readingSettings';

export const HEADER_HEIGHT = 60;
export const FOOTER_HEIGHT = 52;
/** From this width the translation stands beside the Arabic. */
export const WIDE = 700;
/** Below this height a landscape screen is a phone's. */
const SHORT = 480;

/** Between a mushaf page's edge and its image: the margin, the frame and its padding. */
const FRAME_SIDE = 12;
/** The lines above and below the image that name the surah, juz, hizb and page. */
export const FRAME_HEAD = 34;
export const FRAME_FOOT = 28;
export const FRAME_MARGIN = 6;

export interface Size {
  width: number;
  height: number;
}

export interface MushafLayout {
  /** One page alone, a page with its translation beside it, or two facing pages. */
  kind: 'single' | 'beside' | 'spread';
  /** A page with its frame and margins. It scrolls if it is taller than its space. */
  page: Size;
  image: Size;
}

export function mushafLayout(space: Size, window: Size, shown: ReadingSettings['shown']): MushafLayout {
  const landscape = window.width > window.height;
  const phoneOnItsSide = landscape && window.height < SHORT;
  let kind: MushafLayout['kind'] = 'single';
  if (window.width >= WIDE && shown !== 'arabic') kind = 'beside';
  else if (window.width >= WIDE && landscape && !phoneOnItsSide) kind = 'spread';

  const share = { single: 1, beside: 0.58, spread: 0.5 }[kind];
  const trim = FRAME_HEAD + FRAME_FOOT + 2 * FRAME_MARGIN;
  const widest = space.width * share - 2 * FRAME_SIDE;
  const fitting = phoneOnItsSide ? WIDE : ((space.height - trim) * IMAGE_WIDTH) / IMAGE_HEIGHT;
  const width = Math.floor(Math.min(widest, fitting));
  const image = { width, height: (width * IMAGE_HEIGHT) / IMAGE_WIDTH };
  return {
    kind,
    image,
    page: { width: width + 2 * FRAME_SIDE, height: Math.max(space.height, image.height + trim) },
  };
}
