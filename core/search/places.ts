import { FIND_COLUMNS } from "./columns/definitions";
import type { NumberBlock } from "./columns/numbers";
import { distanceKm } from "./distance";
import type { Circle, SearchQuery } from "./query";
import type { Scope } from "./scope";

export const PLACE_FILTERS = ["locatedNear", "foundNear"] as const;
export type PlaceFilter = (typeof PLACE_FILTERS)[number];

export const COORDINATES = {
  locatedNear: { lat: FIND_COLUMNS.lat, lng: FIND_COLUMNS.lng },
  foundNear: { lat: FIND_COLUMNS.foundLat, lng: FIND_COLUMNS.foundLng },
};

/** A block's rows to their distance; NaN for a find without those coordinates. */
export type Distances = (block: number) => (row: number) => number;

export async function distancesFrom(
  scope: Scope,
  filter: PlaceFilter,
  centre: Circle,
): Promise<Distances> {
  const lats = await scope.blocksOf(COORDINATES[filter].lat);
  const lngs = await scope.blocksOf(COORDINATES[filter].lng);
  return (block) => {
    const lat = (lats[block] as NumberBlock).values;
    const lng = (lngs[block] as NumberBlock).values;
    return (row) => distanceKm(centre, { lat: lat[row] ?? NaN, lng: lng[row] ?? NaN });
  };
}

/** The distances that hits show and the distance sort uses. */
export async function shownDistances(scope: Scope, query: SearchQuery): Promise<Distances | null> {
  for (const filter of PLACE_FILTERS) {
    const centre = query[filter];
    if (centre) return distancesFrom(scope, filter, centre);
  }
  return null;
}
