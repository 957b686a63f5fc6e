import { liveRecord, liveRecords, storedVersion } from "../db/records";
import type { Db } from "../db/schema";
import { LIMITS } from "../records/limits";
import { fieldOf } from "../records/tables";
import type { Collection } from "../records/types";
import { Refusal } from "../refusal";
import { missingReference } from "./permissions";

const LEVELS = LIMITS.collectionLevels;

export function tooDeep(): Refusal {
  return new Refusal("too_deep", `Collections nest at most ${LEVELS} levels deep.`);
}

/** The live collections from the top level down to `parentId`, stepping over deleted ones. */
export async function liveAncestry(
  db: Db,
  groupId: string,
  parentId: string | null,
): Promise<Collection[]> {
  const ancestry: Collection[] = [];
  // A loop is possible on a device between syncs, and among the ids that deletes claim.
  for (let id = parentId, steps = 0; id !== null && steps < 2 * LEVELS; steps++) {
    const version = await storedVersion(db, "collections", id);
    if (version?.groupId !== groupId) {
      if (id === parentId) throw missingReference("parentId");
      break;
    }
    if (!version.deleted) ancestry.unshift(version);
    id = (fieldOf(version, "parentId") as string | null) ?? null;
  }
  const nearest = ancestry.at(-1);
  // Past a deleted collection, only the nearest live one's own ancestry counts.
  return nearest && nearest.id !== parentId ? liveAncestry(db, groupId, nearest.id) : ancestry;
}

/** The collections under `id`, one list for each level. */
export async function levelsBelow(db: Db, id: string): Promise<Collection[][]> {
  const levels: Collection[][] = [];
  let level = await liveRecords(db, "collections", "parentId", [id]);
  while (level.length > 0 && levels.length < LEVELS) {
    levels.push(level);
    const ids = level.map((collection) => collection.id);
    level = await liveRecords(db, "collections", "parentId", ids);
  }
  return levels;
}

/** A new collection goes to the nearest legal place; an illegal move is refused. */
export async function placeCollection(db: Db, collection: Collection): Promise<Collection> {
  const stored = await liveRecord(db, "collections", collection.id);
  if (stored?.parentId === collection.parentId) return { ...collection, depth: stored.depth };

  let ancestry = await liveAncestry(db, collection.groupId, collection.parentId);
  if (!stored) {
    ancestry = ancestry.slice(0, LEVELS - 1);
  } else if (ancestry.some((ancestor) => ancestor.id === collection.id)) {
    throw new Refusal("collection_loop", "A collection can't be moved inside itself.");
  } else if (ancestry.length + (await levelsBelow(db, collection.id)).length >= LEVELS) {
    throw tooDeep();
  }
  return { ...collection, parentId: ancestry.at(-1)?.id ?? null, depth: ancestry.length };
}
