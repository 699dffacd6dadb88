// Shapes text with HarfBuzz into outlines. Lengths are in em, with y pointing up from the baseline.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../lib/step';
import { measureInk, trace, type Ink, type Outline } from './ink';

export interface Shape {
  /** SVG markup of the glyphs. */
  svg: string;
  advance: number;
  ink: Ink;
}

/** A shape on the image: its origin in pixels, its size in pixels per em, and its horizontal scale. */
export interface Placed {
  shape: Shape;
  x: number;
  y: number;
  size: number;
  stretch: number;
}

export const inkLeft = ({ shape, x, size, stretch }: Placed): number => x + shape.ink.left * size * stretch;
export const inkRight = ({ shape, x, size, stretch }: Placed): number => x + shape.ink.right * size * stretch;

export const drawShape = ({ shape, x, y, size, stretch }: Placed): string =>
  `<g transform="matrix(${size * stretch} 0 0 ${-size} ${x} ${y})">${shape.svg}</g>`;

/** Places a shape with its ink centred on a point. */
export function centred(shape: Shape, x: number, y: number, size: number): Placed {
  const { left, right, top, bottom } = shape.ink;
  return { shape, x: x - ((left + right) / 2) * size, y: y + ((top + bottom) / 2) * size, size, stretch: 1 };
}

export type Shaper = (text: string) => Shape;

function remembered<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => known.get(key) ?? known.set(key, make(key)).get(key)!;
}

/** The shaper throws on a character that the font cannot draw. */
export async function loadShaper(fontFile: string): Promise<Shaper> {
  const hb = await import('harfbuzzjs');
  const face = new hb.Face(new hb.Blob(readFileSync(join(root, fontFile))));
  const font = new hb.Font(face);
  const buffer = new hb.Buffer();
  const em = face.upem;
  const glyphOf = remembered((id: number) => ({
    path: font.glyphToPath(id),
    points: trace(font.glyphToJson(id), em),
  }));

  return remembered((text: string): Shape => {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    buffer.setFlags(hb.BufferFlag.DO_NOT_INSERT_DOTTED_CIRCLE);
    // The Quran font forms a rosette only from digits that run left to right.
    if (/^[٠-٩]+$/.test(text)) buffer.setDirection(hb.Direction.LTR);
    hb.shape(font, buffer);

    let pen = 0;
    let paths = '';
    const outlines: Outline[] = [];
    const positions = buffer.getGlyphPositions();
    buffer.getGlyphInfos().forEach(({ codepoint: id }, index) => {
      if (id === 0) throw new Error(`The font has no glyph for a character of ${text}.`);
      const { xAdvance, xOffset, yOffset } = positions[index]!;
      const { path, points } = glyphOf(id);
      const x = pen + xOffset;
      paths += `<path transform="translate(${x} ${yOffset})" d="${path}"/>`;
      outlines.push({ points, offset: [x / em, yOffset / em] });
      pen += xAdvance;
    });
    return {
      svg: `<g transform="scale(${1 / em})">${paths}</g>`,
      advance: pen / em,
      ink: measureInk(outlines),
    };
  });
}
