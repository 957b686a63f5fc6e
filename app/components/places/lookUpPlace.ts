import type { Api } from "@finds/core/api/client";
import { savedPlaces } from "@finds/core/device/reads/savedPlaces";
import type { DeviceStore } from "@finds/core/device/store";
import { deviceGazetteer } from "@finds/core/places/deviceTowns";
import { findTowns, LONGEST_PLACE_QUERY, placeKey } from "@finds/core/places/gazetteer";
import type { Town } from "@finds/core/places/gazetteer";
import type { Position } from "@finds/core/records/types";

export interface NamedPlace extends Position {
  name: string;
}

const SERVER_PATIENCE_MS = 4000;

export async function townsOnDevice(name: string): Promise<Town[]> {
  return findTowns(await deviceGazetteer(), name);
}

export async function townsOnServer(api: Api, name: string, signal?: AbortSignal): Promise<Town[]> {
  const query = { q: name.slice(0, LONGEST_PLACE_QUERY) };
  const call = { query, signal, timeoutMs: SERVER_PATIENCE_MS };
  return (await api.call<{ places: Town[] }>("/places", call)).places;
}

/** The device comes first, so that a name means the same place online and offline. */
export async function placeCalled(
  store: DeviceStore,
  api: Api,
  name: string,
): Promise<NamedPlace | null> {
  const key = placeKey(name);
  if (!key) return null;
  const exact = (towns: Town[]): Town | undefined => towns.find((town) => town.exact);
  return (
    (await townsOnDevice(name).then(exact, () => undefined)) ??
    (await savedPlaces(store)).find((place) => place.key === key) ??
    (await townsOnServer(api, name).then(exact, () => undefined)) ??
    null
  );
}
