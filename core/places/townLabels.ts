import type { Position } from "../records/types";
import { distanceKm } from "../search/distance";
import type { Gazetteer } from "./gazetteer";

export interface TownLabel extends Position {
  name: string;
}

/** What a map shows, in degrees. */
export interface MapArea extends Position {
  latSpan: number;
  lngSpan: number;
}

const MOST_LABELS = 14;
/** The share of the map's width and height that a name keeps clear around itself. */
const CLEAR = { lng: 0.3, lat: 0.12 };
const NEARBY_KM = 30;

const parsed = new WeakMap<Gazetteer, TownLabel[]>();

function largestFirst(gazetteer: Gazetteer): TownLabel[] {
  const towns =
    parsed.get(gazetteer) ??
    gazetteer.towns
      .trimEnd()
      .split("\n")
      .map((line) => {
        const [name = "", , , lat, lng] = line.split("\t");
        return { name, lat: Number(lat), lng: Number(lng) };
      });
  parsed.set(gazetteer, towns);
  return towns;
}

/** The shorter way round, from -180 to 180. */
const eastOf = (lng: number, from: number): number => ((((lng - from) % 360) + 540) % 360) - 180;

/** The largest towns in view whose names don't run into each other. */
export function townLabels(gazetteer: Gazetteer, area: MapArea): TownLabel[] {
  const labels: TownLabel[] = [];
  for (const town of largestFirst(gazetteer)) {
    const east = eastOf(town.lng, area.lng);
    if (Math.abs(town.lat - area.lat) > area.latSpan / 2 || Math.abs(east) > area.lngSpan / 2)
      continue;
    const label = { ...town, lng: area.lng + east };
    const overlaps = (other: TownLabel): boolean =>
      Math.abs(other.lat - label.lat) < CLEAR.lat * area.latSpan &&
      Math.abs(other.lng - label.lng) < CLEAR.lng * area.lngSpan;
    if (!labels.some(overlaps) && labels.push(label) === MOST_LABELS) break;
  }
  return labels;
}

/** The town to name a position by. A larger one wins over a suburb that is only a little nearer. */
export function townNear(gazetteer: Gazetteer, position: Position): string | null {
  const nearby = largestFirst(gazetteer)
    .filter((town) => Math.abs(town.lat - position.lat) < 1)
    .map((town) => ({ name: town.name, km: distanceKm(town, position) }))
    .filter(({ km }) => km <= NEARBY_KM);
  const nearest = Math.min(...nearby.map(({ km }) => km));
  return nearby.find(({ km }) => km <= nearest + 4)?.name ?? null;
}
