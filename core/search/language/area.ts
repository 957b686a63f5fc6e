import type { Position } from "../../records/types";
import { Refusal } from "../../refusal";
import { SEARCH_LIMITS } from "../query";
import { DEFAULT_RADIUS_KM } from "./filters";
import type { AreaField, AreaFilter } from "./filters";
import { quoteValue } from "./terms";

const NUMBER = String.raw`-?\d+(?:\.\d+)?(?:e-\d+)?`;
const POSITION = new RegExp(`(?:^|@)(${NUMBER}),(${NUMBER})$`);
const RADIUS = /~(\d+(?:[.,]\d+)?(?:e-\d+)?)(km|m|mi)?$/i;
const KM_PER_UNIT: Record<string, number> = { km: 1, m: 0.001, mi: 1.609344 };

export interface WrittenArea {
  name: string;
  /** Null when the name has still to be looked up. */
  position: Position | null;
  radiusKm: number;
}

/** The radius after the last "~", if there is one and it is within the limit. */
export function radiusIn(written: string): number | null {
  const [, amount, unit = "km"] = RADIUS.exec(written) ?? [];
  const km = Number(amount?.replace(",", ".")) * (KM_PER_UNIT[unit.toLowerCase()] ?? 1);
  return km > 0 && km <= SEARCH_LIMITS.radiusKm ? km : null;
}

/** Reads "Lisbon", "Lisbon~5km", "38.7,-9.1~500m" or "Home@38.7,-9.1", or throws a refusal. */
export function readArea(written: string): WrittenArea {
  const tilde = written.lastIndexOf("~");
  const centre = tilde < 0 ? written : written.slice(0, tilde);
  const radiusKm = tilde < 0 ? DEFAULT_RADIUS_KM : radiusIn(written);
  if (radiusKm === null) {
    throw new Refusal("invalid", `Write a radius such as ~5km, up to ${SEARCH_LIMITS.radiusKm} km`);
  }
  const coordinates = POSITION.exec(centre);
  if (!coordinates) return { name: centre.trim(), position: null, radiusKm };

  const position = { lat: Number(coordinates[1]) || 0, lng: Number(coordinates[2]) || 0 };
  if (Math.abs(position.lat) > 90 || Math.abs(position.lng) > 180) {
    throw new Refusal("invalid", "Latitude runs to 90 and longitude to 180");
  }
  const name = centre.slice(0, coordinates.index).trim();
  return { name: name || `${position.lat}, ${position.lng}`, position, radiusKm };
}

export function areaAround(
  field: AreaField,
  { name, lat, lng }: Position & { name: string },
  radiusKm: number,
): AreaFilter {
  return { field, name, lat, lng, radiusKm };
}

/** With its coordinates, so that reading it back needs no look-up and finds the same place. */
export function printArea({ name, lat, lng, radiusKm }: AreaFilter): string {
  return `${quoteValue(name)}@${lat},${lng}~${radiusKm}km`;
}
