// Measures where a shape's ink lies, so that shapes can be set close without touching. Lengths are in em.

/** Points along a glyph's outline, as x, y, x, y..., and where the glyph stands. */
export interface Outline {
  points: number[];
  offset: [x: number, y: number];
}

/** The ink's extent in each thin strip across one axis. Strip `i` starts at `(first + i) * STRIP`. */
export interface Profile {
  first: number;
  low: Float32Array;
  high: Float32Array;
}

export interface Ink {
  left: number;
  right: number;
  bottom: number;
  top: number;
  /** Extent along x, by height. */
  rows: Profile;
  /** Extent along y, by position. */
  columns: Profile;
}

export const STRIP = 1 / 32;

/** Samples a glyph's contours closely enough to leave no strip out. TrueType has no cubic curves. */
export function trace(commands: { type: string; values: number[] }[], unitsPerEm: number): number[] {
  const points: number[] = [];
  for (const { type, values } of commands) {
    if (type === 'Z') continue;
    const [x1 = 0, y1 = 0, x2 = x1, y2 = y1] = values.map((value) => value / unitsPerEm);
    const [x0 = x1, y0 = y1] = type === 'M' ? [] : points.slice(-2);
    const longerLeg = Math.max(Math.hypot(x1 - x0, y1 - y0), Math.hypot(x2 - x1, y2 - y1));
    const steps = 1 + Math.floor((2 * longerLeg) / STRIP);
    for (let step = 1; step <= steps; step++) {
      const t = step / steps;
      const [a, b, c] = [(1 - t) ** 2, 2 * t * (1 - t), t ** 2];
      points.push(a * x0 + b * x1 + c * x2, a * y0 + b * y1 + c * y2);
    }
  }
  return points;
}

function extent(outlines: Outline[], axis: 0 | 1): [from: number, to: number] {
  let from = Infinity;
  let to = -Infinity;
  for (const { points, offset } of outlines) {
    for (let i = axis; i < points.length; i += 2) {
      from = Math.min(from, points[i]! + offset[axis]);
      to = Math.max(to, points[i]! + offset[axis]);
    }
  }
  return [from, to];
}

function profile(outlines: Outline[], axis: 0 | 1, from: number, to: number): Profile {
  const first = Math.floor(from / STRIP);
  const length = Math.floor(to / STRIP) - first + 1;
  const low = new Float32Array(length).fill(Infinity);
  const high = new Float32Array(length).fill(-Infinity);
  for (const { points, offset } of outlines) {
    for (let i = 0; i < points.length; i += 2) {
      const strip = Math.floor((points[i + axis]! + offset[axis]) / STRIP) - first;
      const value = points[i + 1 - axis]! + offset[1 - axis]!;
      low[strip] = Math.min(low[strip]!, value);
      high[strip] = Math.max(high[strip]!, value);
    }
  }
  return { first, low, high };
}

export function measureInk(outlines: Outline[]): Ink {
  const [left, right] = extent(outlines, 0);
  const [bottom, top] = extent(outlines, 1);
  const rows = profile(outlines, 1, bottom, top);
  return { left, right, bottom, top, rows, columns: profile(outlines, 0, left, right) };
}

/** Ink this many strips above or below still counts as being in the way. */
const NEARBY = 2;

/** The distance between two shapes' origins at which the left one's ink meets the right one's. */
export function contactDistance({ rows: left }: Ink, { rows: right }: Ink): number {
  let distance = -Infinity;
  left.high.forEach((edge, strip) => {
    for (let near = -NEARBY; near <= NEARBY; near++) {
      distance = Math.max(distance, edge - (right.low[left.first + strip + near - right.first] ?? Infinity));
    }
  });
  return distance;
}
