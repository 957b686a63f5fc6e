import type { Position } from "../records/types";

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export const KM_PER_DEGREE_OF_LATITUDE = EARTH_RADIUS_KM * RADIANS;

/** Rounded to a millimetre, so that engines whose sines differ in the last bit agree. */
export function distanceKm(a: Position, b: Position): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return Math.round(2e6 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, chord)))) / 1e6;
}
