import { anyTable, recordFromRow } from "../../db/records";
import type { Db } from "../../db/schema";
import type { Records } from "../../records/types";

const SEARCHED_TABLES = [
  "memberships",
  "collections",
  "finds",
  "findCollections",
  "files",
  "reactions",
  "messages",
] as const;

/** The live records that decide a search's answer. */
export type Snapshot = { [Table in (typeof SEARCHED_TABLES)[number]]: Records[Table][] };

/** Reads the record tables of a device or a server, and nothing of the index. */
export async function snapshotOf(db: Db): Promise<Snapshot> {
  const tables = [];
  for (const table of SEARCHED_TABLES) {
    const rows = await anyTable(db).selectFrom(table).selectAll().orderBy("id").execute();
    tables.push([table, rows.map((row) => recordFromRow(table, row))]);
  }
  return Object.fromEntries(tables) as Snapshot;
}
