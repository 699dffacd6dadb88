// The app's emblem, as SVG: an open book on its stand, cut out of an eight-pointed star.
import { star } from '../mushaf/star';

/** Half of the book, drawn to the right of the spine in a star of radius 100. */
const page = 'M2.2-21C12-33 29-37 43-33.5L43 4.5C29 1 12 5 2.2 16Z';
const cover = 'M47.5-25L53-24V14.5C36 9.5 16 12 0 25.5L0 23.5C12 10.5 30 5 47.5 10Z';
const leg = 'M-1 29L8 23.5L38 41.5L31 48.5L-1 30Z';
const lines = [-21, -13, -5].map((y) => `M10 ${y + 3}Q21 ${y - 5} 35 ${y - 3}`).join('');

/** White on transparency, centred on the origin. `plain` leaves out what a small icon cannot show. */
export function emblem(radius: number, plain: boolean = false): string {
  const half =
    `<path d="${page}${cover}"/><path d="${leg}"/>` +
    (plain ? '' : `<path d="${lines}" fill="none" stroke="#fff" stroke-width="2.2" stroke-linecap="round"/>`);
  const body = plain
    ? `<path d="${star(100)}" fill="#fff"/>`
    : `<path d="${star(98)}" fill="none" stroke="#fff" stroke-width="3" stroke-linejoin="round"/>` +
      `<path d="${star(88)}" fill="#fff" stroke="#fff" stroke-width="2" stroke-linejoin="round"/>`;
  const book = `<g transform="scale(${plain ? 1.08 : 0.94}) translate(0 -3)">${half}<g transform="scale(-1 1)">${half}</g></g>`;
  const square = 'x="-100" y="-100" width="200" height="200"';
  return (
    `<g transform="scale(${radius / 100})"><mask id="emblem" maskUnits="userSpaceOnUse" ${square}>${body}${book}</mask>` +
    `<rect ${square} fill="#fff" mask="url(#emblem)"/></g>`
  );
}
