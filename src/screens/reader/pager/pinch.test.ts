import * as fc from 'fast-check';
import { UNZOOMED, zoomBetween } from './pinch';

const space = { width: 400, height: 700 };
const grip = (x, y, span = 0) => ({ x, y, span });

test('what was between the fingers stays between them', () => {
  const zoom = zoomBetween(UNZOOMED, grip(100, 300, 80), grip(120, 280, 160), space);
  expect(zoom.scale).toBe(2);
  expect([100 * zoom.scale + zoom.x, 300 * zoom.scale + zoom.y]).toEqual([120, 280]);
});

test('one finger pans without scaling, as far as the edge', () => {
  const zoom = { scale: 2, x: -100, y: -100 };
  expect(zoomBetween(zoom, grip(50, 50), grip(80, 10), space)).toEqual({ scale: 2, x: -70, y: -140 });
  expect(zoomBetween(zoom, grip(0, 700), grip(400, 0), space)).toEqual({ scale: 2, x: 0, y: -700 });
});

test('a finger that joins or lifts does not change the scale', () => {
  const zoom = { scale: 2, x: -100, y: -100 };
  expect(zoomBetween(zoom, grip(50, 50), grip(50, 50, 90), space)).toEqual(zoom);
  expect(zoomBetween(zoom, grip(50, 50, 90), grip(50, 50), space)).toEqual(zoom);
});

test('after any gesture the page still covers its space, at a bounded scale', () => {
  const grips = fc.record({ x: fc.nat(space.width), y: fc.nat(space.height), span: fc.nat(600) });
  fc.assert(
    fc.property(fc.array(fc.tuple(grips, grips), { minLength: 1 }), (moves) => {
      const { scale, x, y } = moves.reduce(
        (zoom, [from, to]) => zoomBetween(zoom, from, to, space),
        UNZOOMED,
      );
      expect(scale).toBeGreaterThanOrEqual(1);
      expect(scale).toBeLessThanOrEqual(3.5);
      expect(Math.max(x, y)).toBeLessThanOrEqual(0);
      expect(x + space.width * scale).toBeGreaterThan(space.width - 1e-6);
      expect(y + space.height * scale).toBeGreaterThan(space.height - 1e-6);
    }),
    { seed: 604 },
  );
});
