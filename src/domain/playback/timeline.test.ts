import * as fc from 'fast-check';
import { positionOf, spotAt } from './timeline';

test('the saved position of a track’s start resumes in that very track', () => {
  const durations = fc.array(fc.integer({ min: 500, max: 90_000 }), { minLength: 1, maxLength: 287 });
  fc.assert(
    fc.property(durations, fc.nat(), (milliseconds, pick) => {
      const tracks = milliseconds.map((length) => ({ url: '', durationSec: length / 1000 }));
      const spot = { index: pick % tracks.length, offsetSec: 0 };
      expect(spotAt(tracks, positionOf(tracks, spot))).toEqual(spot);
    }),
  );
});
