// Fits one line's words to a width with word gaps and a bounded horizontal scale. Lengths are in em.
import { contactDistance } from './ink';
import type { Item } from './layout';
import type { Shape } from './shape';

export interface Word extends Pick<Item, 'text' | 'rosette'> {
  shape: Shape;
}

export interface Setting {
  /** Each word's origin, from the line's left end, and its horizontal scale. */
  words: { x: number; stretch: number }[];
  width: number;
}

export const MIN_STRETCH = 0.8;
export const MAX_STRETCH = 1.32;
/** The font's own space. */
const NATURAL_GAP = 0.22;
const MIN_CLEARANCE = 0.08;
/** The font draws this sign as a rule over the words of a prostration; neighbouring rules overlap to join. */
const SAJDA_RULE = '\u06e4';

const shareRule = (a: Word, b: Word): boolean => a.text.includes(SAJDA_RULE) && b.text.includes(SAJDA_RULE);

/**
 * Returns the line's setting at any looseness: 0 is natural, -1 the tightest allowed, and past 1 only
 * the gaps still grow.
 */
export function lineSetter(words: Word[]): (looseness: number) => Setting {
  const contacts = words
    .slice(1)
    .map((left, index) => contactDistance(left.shape.ink, words[index]!.shape.ink));

  return (looseness) => {
    const scale = Math.min(MAX_STRETCH, 1 + looseness * (looseness < 0 ? 1 - MIN_STRETCH : MAX_STRETCH - 1));
    const gap = NATURAL_GAP + looseness * (looseness < 0 ? 0.12 : 0.2);
    const clearance = Math.max(MIN_CLEARANCE, gap * 0.6);
    // Rosettes stay round.
    const stretches = words.map((word) => (word.rosette ? 1 : scale));

    let x = -words[0]!.shape.ink.right * stretches[0]!;
    const origins = words.map((left, index) => {
      const right = words[index - 1];
      if (!right) return x;
      const stretch = stretches[index]!;
      const spaced = left.shape.advance * stretch + gap;
      if (left.rosette || right.rosette) {
        // Nothing reaches over a rosette, so a straight cut separates two verses.
        const edgeToEdge = left.shape.ink.right * stretch - right.shape.ink.left * stretches[index - 1]!;
        x -= edgeToEdge + Math.max(MIN_CLEARANCE, gap * 0.8);
      } else {
        x -= shareRule(left, right) ? spaced : Math.max(spaced, contacts[index - 1]! * scale + clearance);
      }
      return x;
    });
    const width = -(x + words.at(-1)!.shape.ink.left * stretches.at(-1)!);
    return {
      width,
      words: origins.map((origin, index) => ({ x: origin + width, stretch: stretches[index]! })),
    };
  };
}

/** The setting that is `width` wide, or the tightest one if even that is wider. */
export function justify(setAt: (looseness: number) => Setting, width: number): Setting {
  let tight = -1;
  let loose = 16;
  while (loose - tight > 1e-5) {
    const middle = (tight + loose) / 2;
    if (setAt(middle).width > width) loose = middle;
    else tight = middle;
  }
  return setAt(tight);
}
