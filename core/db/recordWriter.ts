import { inChunks } from "../lists";
import { fieldOf, TABLE_NAMES } from "../records/tables";
import type { Records, RowChange, TableName, Tombstone, Version } from "../records/types";
import { dropGroupFromSearchIndex, updateSearchIndex } from "../search/indexer";
import {
  anyTable,
  deleteTombstones,
  liveRecords,
  recordToRow,
  ROWS_PER_STATEMENT,
} from "./records";
import type { Db } from "./schema";
import { upsertRows } from "./upsertRows";

function isSame(record: Version, stored: Version | undefined): boolean {
  if (record.updatedAt !== stored?.updatedAt) return false;
  return Object.entries(record).every(
    ([field, value]) => JSON.stringify(value) === JSON.stringify(fieldOf(stored, field)),
  );
}

/** The only way into the record tables, so that the search index never misses a write. */
export class RecordWriter {
  /** Tables whose rows this transaction has changed. */
  readonly touched = new Set<TableName>();
  private readonly tx: Db;
  private unindexed: RowChange[] = [];

  constructor(tx: Db) {
    this.tx = tx;
  }

  /** Stores these versions of distinct records as they are, whatever was there. */
  async put<Table extends TableName>(
    table: Table,
    versions: readonly Version<Table>[],
  ): Promise<void> {
    for (const chunk of inChunks<Version>(versions, ROWS_PER_STATEMENT)) {
      const live = chunk.filter((version) => !version.deleted);
      const tombstones = chunk.filter((version) => version.deleted);
      if (live.length > 0) await this.upsert(table, live);
      if (tombstones.length > 0) await this.bury(table, tombstones);
    }
  }

  /** Removes records without leaving tombstones, as if they had never been written. */
  async forget(table: TableName, ids: readonly string[]): Promise<void> {
    for (const chunk of inChunks(ids, ROWS_PER_STATEMENT)) {
      await this.deleteRows(table, chunk);
      await deleteTombstones(this.tx, table, chunk);
    }
  }

  /** Removes every trace of a group. */
  async forgetGroup(groupId: string): Promise<void> {
    await this.flush();
    await dropGroupFromSearchIndex(this.tx, groupId);
    for (const table of TABLE_NAMES.filter((name) => name !== "users")) {
      const field = table === "groups" ? "id" : "groupId";
      await anyTable(this.tx).deleteFrom(table).where(field, "=", groupId).execute();
      this.touched.add(table);
    }
    await this.tx.deleteFrom("tombstones").where("groupId", "=", groupId).execute();
  }

  /** Brings the search index up to date. Call it before the transaction commits. */
  async flush(): Promise<void> {
    const rows = this.unindexed;
    this.unindexed = [];
    if (rows.length > 0) await updateSearchIndex(this.tx, rows);
  }

  private note(table: TableName, before: Version | null, after: Version | null): void {
    this.touched.add(table);
    this.unindexed.push({ table, before, after } as RowChange);
  }

  private async upsert(table: TableName, versions: Records[TableName][]): Promise<void> {
    const ids = versions.map((record) => record.id);
    const stored = await liveRecords(this.tx, table, "id", ids);
    const before = new Map(stored.map((record) => [record.id, record]));
    // A device gets each of its writes back twice, acknowledged and pulled.
    const records = versions.filter((record) => !isSame(record, before.get(record.id)));
    if (records.length === 0) return;
    const rows = records.map((record) => recordToRow(table, record));
    await upsertRows(anyTable(this.tx), table, ["id"], rows);
    // A device brings a record back when the server refuses its delete.
    if (stored.length < versions.length) await deleteTombstones(this.tx, table, ids);
    for (const record of records) this.note(table, before.get(record.id) ?? null, record);
  }

  private async bury(table: TableName, tombstones: Tombstone[]): Promise<void> {
    await this.deleteRows(
      table,
      tombstones.map((tombstone) => tombstone.id),
    );
    const rows = tombstones.map((tombstone) => ({
      tableName: table,
      id: tombstone.id,
      groupId: tombstone.groupId ?? tombstone.id,
      json: JSON.stringify(tombstone),
    }));
    await upsertRows(this.tx, "tombstones", ["tableName", "id"], rows);
  }

  private async deleteRows(table: TableName, ids: readonly string[]): Promise<void> {
    const stored = await liveRecords(this.tx, table, "id", ids);
    if (stored.length === 0) return;
    await anyTable(this.tx).deleteFrom(table).where("id", "in", ids).execute();
    for (const record of stored) this.note(table, record, null);
  }
}
