// The pages' ornaments, as SVG in one ink: a surah's title frame, and the frame of pages 1 and 2.
import { IMAGE_HEIGHT, IMAGE_WIDTH, SIDE_MARGIN } from '../../src/domain/quran/mushaf';
import { star } from './star';

/** The two lighter tones, as opacities. */
export const WASH = 0.16;
export const SOFT = 0.58;

const line = (d: string, width: number, opacity: number = 1): string =>
  `<path d="${d}" fill="none" stroke="#000" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
const fill = (d: string, opacity: number = 1): string =>
  `<path d="${d}" fill-rule="evenodd" fill-opacity="${opacity}"/>`;
const at = (x: number, y: number, content: string): string =>
  `<g transform="translate(${x} ${y})">${content}</g>`;
const withTurned = (content: string): string => `${content}<g transform="rotate(180)">${content}</g>`;
const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

// Every outline is centred on the origin, and takes half its width and half its height.
const box = (w: number, h: number): string => `M${-w} ${-h}H${w}V${h}H${-w}Z`;
const circle = (r: number): string => `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
const diamond = (r: number): string => `M0 ${-r}L${r} 0L0 ${r}L${-r} 0Z`;

/** A panel whose two ends close in pointed arches, each `rise` deep. */
function cartouche(w: number, h: number, rise: number): string {
  const end = (s: number): string => {
    const x = (depth: number): number => s * (w - rise * depth);
    const y = (height: number): number => s * h * height;
    return (
      `${x(1)} ${y(-1)}Q${x(0.7)} ${y(-1)} ${x(0.66)} ${y(-0.68)}` +
      `C${x(0.22)} ${y(-0.68)} ${x(0.34)} ${y(-0.16)} ${x(0)} 0` +
      `C${x(0.34)} ${y(0.16)} ${x(0.22)} ${y(0.68)} ${x(0.66)} ${y(0.68)}` +
      `Q${x(0.7)} ${y(1)} ${x(1)} ${y(1)}`
    );
  };
  return `M${end(1)}L${end(-1)}Z`;
}

function petals(count: number, from: number, to: number, width: number): string {
  const belly = from + (to - from) * 0.62;
  const petal = `M0 ${from}Q${width} ${belly} 0 ${to}Q${-width} ${belly} 0 ${from}Z`;
  return repeat(count, (index) => `<path d="${petal}" transform="rotate(${(360 * index) / count})"/>`);
}

const flower = (r: number): string =>
  `<g opacity="${SOFT}">${petals(8, r * 0.22, r, r * 0.36)}</g>${fill(circle(r * 0.13))}`;

/** Eight-pointed stars that touch tip to tip, with washed crosses between them, inside `region`. */
function lattice(id: string, region: string, r: number, columns: number, rows: number): string {
  const tile =
    fill(box(r, r) + star(r), WASH) + line(star(r), 1.6) + line(star(r * 0.8), 1, SOFT) + flower(r * 0.54);
  const grid = (across: number, down: number, cell: string): string =>
    repeat(across * down, (index) =>
      at((2 * (index % across) - across + 1) * r, (2 * Math.floor(index / across) - down + 1) * r, cell),
    );
  const cells = grid(columns, rows, tile) + grid(columns + 1, rows + 1, fill(diamond(r * 0.17), SOFT));
  return `<clipPath id="${id}"><path d="${region}" clip-rule="evenodd"/></clipPath><g clip-path="url(#${id})">${cells}</g>`;
}

const titlePanel = (w: number): string =>
  line(cartouche(w, 41, 62), 2) + line(cartouche(w - 9, 36, 56), 1, SOFT);

/** The band across the page that holds a surah's title, centred on `y`. */
export function titleFrame(y: number): string {
  const w = IMAGE_WIDTH / 2 - SIDE_MARGIN;
  const r = 41;
  const panel = w - 7 - 6 * r;
  // The lattice ends halfway through a pair of its diamonds.
  const otherHalves = fill(`M${panel} ${-r}h-7l7 7ZM${panel} ${r}h-7l7-7Z`, SOFT);
  const wing = at(panel + 3 * r, 0, lattice('band', box(3 * r, r), r, 3, 1)) + otherHalves;
  return at(
    IMAGE_WIDTH / 2,
    y,
    line(box(w - 1.5, 46.5), 3) +
      line(box(w - 7, r), 2) +
      fill(box(panel, r) + cartouche(panel, r, 62), WASH) +
      withTurned(wing) +
      titlePanel(panel),
  );
}

/** A sunburst, for the heads of the opening's arches. */
function medallion(r: number): string {
  const beads = repeat(32, (index) => `<circle cy="${r * 0.9}" r="2" transform="rotate(${index * 11.25})"/>`);
  return (
    `<g opacity="${SOFT}">${petals(16, r * 1.04, r * 1.34, r * 0.13)}</g>` +
    line(circle(r), 2) +
    beads +
    line(circle(r * 0.8), 1.4) +
    fill(circle(r * 0.8) + star(r * 0.8), WASH) +
    line(star(r * 0.8), 1.6) +
    flower(r * 0.52)
  );
}

/** The illuminated frame of pages 1 and 2, with a panel for the title centred on `titleY`. */
export function openingFrame(titleY: number): string {
  const [w, h] = [IMAGE_WIDTH / 2 - SIDE_MARGIN, IMAGE_HEIGHT / 2 - SIDE_MARGIN];
  const [innerW, innerH] = [w - 40, h - 40];
  const window = (inset: number): string =>
    cartouche(innerH - 16 - 1.5 * inset, innerW - inset, 350 - inset / 2);
  const chain = (length: number): string => {
    const links = 2 * Math.round(length / 36);
    const link = (index: number): string => (index % 2 ? fill(circle(3)) : fill(star(10), SOFT));
    return repeat(2 * links, (index) => at(length * (index / links - 1), 0, link(index)));
  };
  const border =
    at(0, 22 - h, chain(w - 22)) + `<g transform="rotate(90)">${at(0, 22 - w, chain(h - 22))}</g>`;
  // The window is a cartouche stood on end.
  const field =
    lattice('field', box(innerH, innerW) + window(0), innerW / 11, 21, 11) +
    line(window(0), 3) +
    line(window(8), 1.2, SOFT);
  return (
    at(
      IMAGE_WIDTH / 2,
      IMAGE_HEIGHT / 2,
      line(box(w - 1.5, h - 1.5), 3) +
        line(box(w - 7.5, h - 7.5), 1) +
        line(box(innerW + 3.5, innerH + 3.5), 1) +
        withTurned(border + at(0, 620, medallion(78))) +
        line(box(innerW, innerH), 2) +
        `<g transform="rotate(90)">${field}</g>`,
    ) +
    at(
      IMAGE_WIDTH / 2,
      titleY,
      fill(cartouche(260, 41, 62) + cartouche(251, 36, 56), WASH) +
        titlePanel(260) +
        withTurned(at(290, 0, flower(20))),
    )
  );
}
