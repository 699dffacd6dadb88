// The direction of the Kaaba along the great circle.
import { distanceKm, toRadians, type Position } from '../prayer/position';

const KAABA: Position = { lat: 21.4225, lon: 39.8262 };
const { sin, cos, atan2, PI } = Math;

/** The angle in degrees, from 0 up to 360. */
export const compassDegrees = (angle: number): number => ((angle * 180) / PI + 360) % 360;

/** Degrees clockwise from true north. */
export function qiblaBearing({ lat, lon }: Position): number {
  const [here, there, apart] = [toRadians(lat), toRadians(KAABA.lat), toRadians(KAABA.lon - lon)];
  return compassDegrees(
    atan2(sin(apart) * cos(there), cos(here) * sin(there) - sin(here) * cos(there) * cos(apart)),
  );
}

/** This close, neither a city's centre nor an approximate location gives a usable bearing. */
const MECCA_KM = 20;

export const isInMecca = (position: Position): boolean => distanceKm(position, KAABA) < MECCA_KM;
