import { deviceGazetteer } from "@finds/core/places/deviceTowns";
import { townLabels } from "@finds/core/places/townLabels";
import type { MapArea, TownLabel } from "@finds/core/places/townLabels";
import type { Position } from "@finds/core/records/types";

export interface MapCanvasProps {
  position: Position | null;
  /** Lets a tap place the pin. */
  onPick?: (position: Position) => void;
}

export const MAP_HEIGHT = 220;

/** Past the deepest tiles the map zooms on by enlarging them, until one pixel fills a tile. */
export const ZOOM = { world: 1, tiles: 5, pin: 8, deepest: 13 } as const;

/** Without the towns, which a browser may be too late to fetch, the map still shows its pin. */
export function townsIn(area: MapArea): Promise<TownLabel[]> {
  return deviceGazetteer().then(
    (towns) => townLabels(towns, area),
    () => [],
  );
}
