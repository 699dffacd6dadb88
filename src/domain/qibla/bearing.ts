// The direction of the Kaaba along the great circle.
import type { Position } from '../prayer/solar';

const KAABA: Position = { lat: 21.4225, lon: 39.8262 };
const { sin, cos, atan2, hypot, PI } = Math;

const radians = (degrees: number): number => (degrees * PI) / 180;

/** The angle in degrees, from 0 up to 360. */
export const compassDegrees = (angle: number): number => ((angle * 180) / PI + 360) % 360;

/** Degrees clockwise from true north. */
export function qiblaBearing({ lat, lon }: Position): number {
  const [here, there, apart] = [radians(lat), radians(KAABA.lat), radians(KAABA.lon - lon)];
  return compassDegrees(
    atan2(sin(apart) * cos(there), cos(here) * sin(there) - sin(here) * cos(there) * cos(apart)),
  );
}

/** Within about 20 km, neither a city's centre nor an approximate location gives a usable bearing. */
export const isInMecca = ({ lat, lon }: Position): boolean => hypot(lat - KAABA.lat, lon - KAABA.lon) < 0.18;
