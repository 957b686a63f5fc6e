import { placeKey } from "../../places/gazetteer";
import type { Position } from "../../records/types";
import type { DeviceStore } from "../store";
import { ownGroups } from "./groups";

export interface SavedPlace extends Position {
  name: string;
  groupName: string;
  /** The name, folded for matching. */
  key: string;
}

/** The place finds, named places and event venues of the person's groups, newest first. */
export async function savedPlaces(store: DeviceStore): Promise<SavedPlace[]> {
  const columns = ["title", "placeName", "lat", "lng", "groups.name as groupName"] as const;
  const finds = await ownGroups(store)
    .innerJoin("finds", "finds.groupId", "groups.id")
    .select(columns)
    .where("lat", "is not", null)
    .orderBy("foundAt", "desc")
    .execute();
  const events = await ownGroups(store)
    .innerJoin("events", "events.groupId", "groups.id")
    .select(columns)
    .where("lat", "is not", null)
    .execute();

  // A find is known by its title, "Casa Azul", and by its place name, "Alfama".
  const named = [
    ...finds.flatMap((find) => [find.title, find.placeName].map((name) => ({ ...find, name }))),
    ...events.map((event) => ({ ...event, name: event.placeName ?? event.title })),
  ];
  const places = new Map<string, SavedPlace>();
  for (const { name, lat, lng, groupName } of named) {
    if (name === null || lat === null || lng === null) continue;
    const key = placeKey(name);
    const spot = `${groupName}\n${key}`;
    if (!places.has(spot)) places.set(spot, { name, lat, lng, groupName, key });
  }
  return [...places.values()];
}

/** Whole names first, then names that the text starts, then those with a word that it starts. */
export function matchSavedPlaces(places: readonly SavedPlace[], typed: string): SavedPlace[] {
  const wanted = placeKey(typed);
  const fit = ({ key }: SavedPlace): number =>
    Number(key === wanted) + Number(key.startsWith(wanted));
  return places
    .filter(({ key }) => ` ${key}`.includes(` ${wanted}`))
    .sort((a, b) => fit(b) - fit(a));
}
