import { writesSoFar } from "../../db/sqlite";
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

async function readPlaces(store: DeviceStore): Promise<SavedPlace[]> {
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

  const places = new Map<string, SavedPlace>();
  function add(name: string | null, { lat, lng, groupName }: (typeof finds)[number]): void {
    if (name === null || lat === null || lng === null) return;
    const key = placeKey(name);
    const spot = `${groupName}\n${key}`;
    if (!places.has(spot)) places.set(spot, { name, lat, lng, groupName, key });
  }
  // A find is known by its title, "Casa Azul", and by its place name, "Alfama".
  for (const find of finds) for (const name of [find.title, find.placeName]) add(name, find);
  for (const event of events) add(event.placeName ?? event.title, event);
  return [...places.values()];
}

const lastReads = new WeakMap<DeviceStore, { writes?: number; places: Promise<SavedPlace[]> }>();

/**
 * The place finds, named places and event venues of the person's groups, newest first.
 * Typing asks about every name on the way, so they are read again only after a write.
 */
export function savedPlaces(store: DeviceStore): Promise<readonly SavedPlace[]> {
  const writes = writesSoFar(store.db);
  const last = lastReads.get(store);
  if (writes !== undefined && last?.writes === writes) return last.places;
  const places = readPlaces(store);
  lastReads.set(store, { writes, places });
  places.catch(() => lastReads.delete(store));
  return places;
}

/** Whole names first, then names that the text starts, then those with a word that it starts. */
export function matchSavedPlaces(places: readonly SavedPlace[], typed: string): SavedPlace[] {
  const wanted = placeKey(typed);
  const holding = places.filter(({ key }) => key.includes(wanted));
  return [
    ...holding.filter(({ key }) => key === wanted),
    ...holding.filter(({ key }) => key !== wanted && key.startsWith(wanted)),
    ...holding.filter(({ key }) => !key.startsWith(wanted) && key.includes(` ${wanted}`)),
  ];
}
