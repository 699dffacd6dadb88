// The outlined eight-pointed star, the Kaaba and the Prophet's Mosque, each in a square of its `side`.
import svgpath from 'svgpath';
import { star } from '../mushaf/star';

// Mirrored, the inner star runs the other way round, which cuts a hole.
const outline = star(23.5) + svgpath(star(21.5)).scale(-1, 1).toString();

export const drawings = {
  star: { side: 48, path: svgpath(outline).translate(24, 24).toString() },
  kaaba: {
    side: 32,
    path: [
      'M16 3.5 27.5 7.6 16 11.7 4.5 7.6z',
      'M3.5 8.6l12 4.3v2.6l-12-4.3zM28.5 8.6l-12 4.3v2.6l12-4.3z',
      'M3.5 13.2l12 4.3V30l-12-4.3z',
      'M28.5 13.2l-12 4.3V30l5-1.8v-7.4l3.6-1.3v7.4l3.4-1.2z',
    ].join(''),
  },
  mosque: {
    side: 32,
    path: [
      'M11.5 5.5h1V9c3.5 2 7.5 4.5 7.5 9.5 0 .9-.2 1.7-.5 2.5h-15c-.3-.8-.5-1.6-.5-2.5 0-5 4-7.5 7.5-9.5z',
      'M2 22.2h20V30h-8v-3a2 2 0 0 0-4 0v3H2z',
      'M26.5 1l2.2 7h-4.4zM24.6 9h3.8v5h-3.8z',
      'M23.6 15h5.8l-.7 2v13h-4.4V17z',
    ].join(''),
  },
};
