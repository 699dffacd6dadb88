// The arithmetic of pinching and panning a page inside its space.
import type { Size } from '../layout';

const LARGEST = 3.5;

/** A scale about the space's top left corner, followed by a shift. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

/** The fingers' midpoint, and the distance between them (0 for one finger). */
export interface Grip {
  x: number;
  y: number;
  span: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** Keeps what was under the fingers under them, and the page covering its space. */
export function zoomBetween(zoom: Zoom, from: Grip, to: Grip, space: Size): Zoom {
  const scale = from.span && to.span ? clamp((zoom.scale * to.span) / from.span, 1, LARGEST) : zoom.scale;
  const shift = (axis: 'x' | 'y', length: number): number =>
    clamp(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, length * (1 - scale), 0);
  return { scale, x: shift('x', space.width), y: shift('y', space.height) };
}
