import type { Kysely, Generated } from "kysely";
import type { Db, SharedTables } from "../db/schema";

/** A group as the index knows it. */
export interface IndexedGroup {
  groupId: string;
  /** Short and never reused, unlike a group's id after leaving and joining again. */
  number: number;
  /** How many slots its finds have taken. A deleted find's slot stays empty. */
  slots: number;
  /** Grows with each write to the group's index. */
  version: number;
}

/** A group's place among the blocks of one search. */
export interface ScopedGroup extends IndexedGroup {
  firstBlock: number;
  blocks: number;
}

interface IndexTables extends SharedTables {
  searchGroups: Omit<IndexedGroup, "number"> & { number: Generated<number> };
  searchSlots: { groupNumber: number; findId: string; slot: number };
  searchWords: { groupNumber: number; spelling: string };
  searchColumns: {
    groupNumber: number;
    name: string;
    block: number;
    version: number;
    json: string;
  };
}

export function indexTables(db: Db): Kysely<IndexTables> {
  return db as unknown as Kysely<IndexTables>;
}
