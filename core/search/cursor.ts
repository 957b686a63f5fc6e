import { Refusal } from "../refusal";
import type { Sort } from "./query";

/** A find's place in a sort. It names no slot, so a cursor works on the device and the server. */
export interface SortKey {
  /** Tiers come in ascending order: title matches before the rest, or one currency after another. */
  tier: string;
  /** Ascending within a tier. Ties go to the newest find, then to the lowest id. */
  value: number;
  foundAt: number;
  id: string;
}

const CURSOR = /^([a-zA-Z]+)_(\w{1,5})_(-?\d+(?:\.\d+)?)_(\d+)_([\w-]+)$/;

export function printCursor(sort: Sort, { tier, value, foundAt, id }: SortKey): string {
  return [sort, tier, value, foundAt, id].join("_");
}

export function parseCursor(sort: Sort, cursor: string): SortKey {
  const [, cursorSort, tier, value, foundAt, id] = CURSOR.exec(cursor) ?? [];
  if (cursorSort !== sort || tier === undefined || id === undefined) {
    throw new Refusal("invalid", "cursor: Must come from an earlier page with the same sort");
  }
  return { tier, value: Number(value), foundAt: Number(foundAt), id };
}
