import type { Position } from "@finds/core/records/types";
import { Refusal } from "@finds/core/refusal";
import * as Location from "expo-location";

const FIX_TIMEOUT_MS = 20_000;
/** A browser would otherwise hand back a position of any age. Phones ignore both extras. */
const FRESH_FIX = {
  accuracy: Location.Accuracy.Balanced,
  maximumAge: 60_000,
  timeout: FIX_TIMEOUT_MS,
};

async function fix(): Promise<Position> {
  const { coords } = await Location.getCurrentPositionAsync(FRESH_FIX);
  return { lat: Number(coords.latitude.toFixed(5)), lng: Number(coords.longitude.toFixed(5)) };
}

/** Indoors, a phone can wait for a fix without end. */
function fixInTime(): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void fix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Shows the system's question if it hasn't been answered, and refuses unless the answer is yes. */
export async function askForLocation(): Promise<void> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted) return;
  throw new Refusal("permission", "Finds may not use your location. Allow it in settings.");
}

/** For when the person asks for their position. */
export async function currentPosition(): Promise<Position> {
  await askForLocation();
  const position = await fixInTime();
  if (position) return position;
  throw new Refusal("no_location", "Your position isn't available. Check that location is on.");
}

/** Never asks for anything: null without permission or without a fix. */
export async function positionIfAllowed(): Promise<Position | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted ? fixInTime() : null;
}
