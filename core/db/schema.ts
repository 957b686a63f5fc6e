import type { Kysely } from "kysely";
import type { Find, Records, TableName } from "../records/types";

export type FindRow = Omit<Find, "deleted" | "tags"> & { tags: string };

/** Record tables hold live rows only, so no query has to filter out deleted ones. */
type RecordTables = {
  [Table in TableName]: Table extends "finds" ? FindRow : Omit<Records[Table], "deleted">;
};

/** The tables that the device and the server have in common. */
export interface SharedTables extends RecordTables {
  tombstones: { tableName: TableName; id: string; groupId: string; json: string };
}

export type Db = Kysely<SharedTables>;

export function findFromRow(row: FindRow): Find {
  return { ...row, tags: JSON.parse(row.tags) as string[], deleted: false };
}

export function findToRow({ deleted: _deleted, ...find }: Find): FindRow {
  return { ...find, tags: JSON.stringify(find.tags) };
}
