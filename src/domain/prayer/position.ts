// A place on the Earth, and the distance between two.

/** In degrees. */
export interface Position {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export function distanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
