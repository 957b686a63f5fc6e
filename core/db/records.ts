import type { Compilable, Kysely } from "kysely";
import type { Find, Records, TableName, Tombstone, Version } from "../records/types";
import { precompiledForList } from "./precompiled";
import { findFromRow, findToRow } from "./schema";
import type { Db, FindRow } from "./schema";

export type AnyRow = { id: string } & Record<string, unknown>;

/** Keeps a statement under SQLite's 32,766 parameters, for the widest table too. */
export const ROWS_PER_STATEMENT = 500;

/** For code that treats every record table alike. */
export function anyTable(db: Db): Kysely<Record<TableName, AnyRow>> {
  return db as unknown as Kysely<Record<TableName, AnyRow>>;
}

export function recordFromRow<Table extends TableName>(table: Table, row: object): Records[Table] {
  const record = table === "finds" ? findFromRow(row as FindRow) : { ...row, deleted: false };
  return record as Records[Table];
}

export function recordToRow(table: TableName, record: Records[TableName]): AnyRow {
  if (table === "finds") return findToRow(record as Find);
  const { deleted: _deleted, ...row } = record;
  return row;
}

type ListQuery = (db: Db, values: readonly string[]) => Promise<unknown[]>;
const listQueries = new Map<string, ListQuery>();

/** One precompiled query for each `key`, which names what `build` takes from around it. */
function listQuery<Row>(
  key: string,
  build: (db: Db, list: string[]) => Compilable<Row>,
): (db: Db, values: readonly string[]) => Promise<Row[]> {
  if (!listQueries.has(key)) listQueries.set(key, precompiledForList(build));
  return listQueries.get(key) as (db: Db, values: readonly string[]) => Promise<Row[]>;
}

/** The live records whose `field` is one of `values`. */
export async function liveRecords<Table extends TableName>(
  db: Db,
  table: Table,
  field: keyof Records[Table] & string,
  values: readonly string[],
): Promise<Records[Table][]> {
  const lookUp = listQuery(`${table}.${field}`, (from, list) =>
    anyTable(from)
      .selectFrom(table as TableName)
      .selectAll()
      .where(field as string, "in", list),
  );
  return (await lookUp(db, values)).map((row) => recordFromRow(table, row));
}

export async function liveRecord<Table extends TableName>(
  db: Db,
  table: Table,
  id: string,
): Promise<Records[Table] | null> {
  const [record] = await liveRecords(db, table, "id", [id]);
  return record ?? null;
}

/** What is stored under these ids, live or deleted. */
export async function storedVersions<Table extends TableName>(
  db: Db,
  table: Table,
  ids: readonly string[],
): Promise<Map<string, Version<Table>>> {
  const live = await liveRecords(db, table, "id", ids);
  const versions = new Map<string, Version<Table>>(live.map((record) => [record.id, record]));
  const missing = ids.filter((id) => !versions.has(id));
  const buried = listQuery(`tombstones of ${table}`, (from, list) =>
    from
      .selectFrom("tombstones")
      .select(["id", "json"])
      .where("tableName", "=", table)
      .where("id", "in", list),
  );
  for (const { id, json } of await buried(db, missing)) {
    versions.set(id, JSON.parse(json) as Tombstone);
  }
  return versions;
}

export async function storedVersion<Table extends TableName>(
  db: Db,
  table: Table,
  id: string,
): Promise<Version<Table> | null> {
  return (await storedVersions(db, table, [id])).get(id) ?? null;
}

export async function deleteTombstones(
  tx: Db,
  table: TableName,
  ids: readonly string[],
): Promise<void> {
  await listQuery(`delete tombstones of ${table}`, (from, list) =>
    from.deleteFrom("tombstones").where("tableName", "=", table).where("id", "in", list),
  )(tx, ids);
}
