import { matchSavedPlaces, savedPlaces } from "@finds/core/device/reads/savedPlaces";
import type { SavedPlace } from "@finds/core/device/reads/savedPlaces";
import { placeKey } from "@finds/core/places/gazetteer";
import type { Town } from "@finds/core/places/gazetteer";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useDevice } from "@/context/device";
import { PERSISTED } from "@/device/queryCache";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { townsOnDevice, townsOnServer } from "./lookUpPlace";

const SERVER_PAUSE_MS = 250;
const MOST_SAVED = 5;
const TOPICS = ["finds", "events", "groups", "memberships"] as const;

export interface PlaceMatches {
  saved: SavedPlace[];
  towns: Town[];
  isLooking: boolean;
}

/** The device's towns show at once. The server's, which include villages, follow them. Null asks nothing. */
export function usePlaceMatches(typed: string | null): PlaceMatches {
  const { api } = useDevice();
  const name = typed && placeKey(typed) ? typed.trim() : "";
  const [paused, setPaused] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setPaused(name), SERVER_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [name]);

  const all = useLocalQuery(["savedPlaces"], TOPICS, savedPlaces, { enabled: typed !== null }).data;
  const saved = useMemo(() => matchSavedPlaces(all ?? [], name).slice(0, MOST_SAVED), [all, name]);
  const near = useQuery({
    queryKey: ["towns", "device", name],
    queryFn: () => townsOnDevice(name),
    enabled: name !== "",
    placeholderData: keepPreviousData,
  });
  const far = useQuery({
    queryKey: ["towns", "server", name],
    queryFn: ({ signal }) => townsOnServer(api, name, signal),
    enabled: name !== "" && name === paused,
    staleTime: Infinity,
    ...PERSISTED,
  });

  // Rows already on screen stay where they are, so that none moves from under a thumb.
  const shown = name ? (near.data ?? []) : [];
  const isNew = (town: Town): boolean =>
    !shown.some(({ lat, lng }) => lat === town.lat && lng === town.lng);
  return {
    saved,
    towns: [...shown, ...(far.data ?? []).filter(isNew)],
    isLooking: near.isFetching || far.isFetching || name !== paused,
  };
}
