import { placeKey } from "../../places/gazetteer";
import type { Position } from "../../records/types";
import type { DeviceStore } from "../store";

export interface SavedPlace extends Position {
  name: string;
  groupName: string;
  /** The place's name and its find's title, folded for matching. */
  keys: string[];
}

/** The place finds, named places and event venues of the person's groups, newest first. */
export async function savedPlaces({ db }: DeviceStore): Promise<SavedPlace[]> {
  const columns = ["title", "placeName", "lat", "lng", "groups.name as groupName"] as const;
  const finds = await db
    .selectFrom("finds")
    .innerJoin("groups", "groups.id", "finds.groupId")
    .select(columns)
    .where("lat", "is not", null)
    .orderBy("foundAt", "desc")
    .execute();
  const events = await db
    .selectFrom("events")
    .innerJoin("groups", "groups.id", "events.groupId")
    .select(columns)
    .where("lat", "is not", null)
    .execute();

  // A find's place name is often just its town, so its title says better which place it is.
  const named = [
    ...finds.map((find) => ({ ...find, name: find.title })),
    ...events.map((event) => ({ ...event, name: event.placeName ?? event.title })),
  ];
  const places = new Map<string, SavedPlace>();
  for (const { name, title, placeName, lat, lng, groupName } of named) {
    const spot = `${name} ${lat} ${lng}`;
    if (lat === null || lng === null || places.has(spot)) continue;
    const keys = [title, placeName ?? ""].map(placeKey);
    places.set(spot, { name, lat, lng, groupName, keys });
  }
  return [...places.values()];
}

/** Whole names first, then names with a word that the text starts. */
export function matchSavedPlaces(places: readonly SavedPlace[], typed: string): SavedPlace[] {
  const wanted = placeKey(typed);
  const matching = places.filter(({ keys }) =>
    keys.some((key) => ` ${key}`.includes(` ${wanted}`)),
  );
  const isWhole = ({ keys }: SavedPlace): number => Number(keys.includes(wanted));
  return matching.sort((a, b) => isWhole(b) - isWhole(a));
}
