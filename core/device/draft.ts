import { liveRecord } from "../db/records";
import { RecordWriter } from "../db/recordWriter";
import { inChunks } from "../lists";
import { groupIdOf, parseChange, TABLES, tombstoneOf } from "../records/tables";
import type { recordSchemas } from "../records/schemas";
import type { Change, Records, TableName, Version } from "../records/types";
import { Refusal } from "../refusal";
import { authorise, roleOf } from "../rules/permissions";
import type { Actor } from "../rules/permissions";
import { settle } from "../rules/settle";
import type { DeviceDb, Topic } from "./schema";
import type { z } from "zod";

export type Fields<Table extends TableName> = Omit<
  z.input<(typeof recordSchemas)[Table]>,
  "id" | "updatedAt" | "deleted"
>;

/** One transaction on the device: records, outbox and search index commit together. */
export class Draft {
  readonly tx: DeviceDb;
  readonly userId: string;
  /** The device's clock, corrected by the server's. */
  readonly now: number;
  readonly newId: () => string;
  /** Stores records without checking or sending them. */
  readonly writer: RecordWriter;
  /** Add to it after writing to a device table through `tx`. */
  readonly topics = new Set<Topic>();
  hasQueued = false;
  private actionId: string | undefined;

  constructor(tx: DeviceDb, userId: string, now: number, newId: () => string) {
    this.tx = tx;
    this.userId = userId;
    this.now = now;
    this.newId = newId;
    this.writer = new RecordWriter(tx);
  }

  /** The live record; refuses if someone has deleted it. */
  async get<Table extends TableName>(table: Table, id: string): Promise<Records[Table]> {
    const record = await liveRecord(this.tx, table, id);
    if (!record) throw new Refusal("deleted", `This ${TABLES[table].noun} has been deleted.`);
    return record;
  }

  create<Table extends TableName>(
    table: Table,
    fields: Fields<Table>,
    id: string = this.newId(),
  ): Promise<Records[Table]> {
    return this.save(table, { ...fields, id, updatedAt: this.now }, null);
  }

  /** An `automatic` edit gets the smallest newer stamp, so that any person's edit beats it. */
  async edit<Table extends TableName>(
    table: Table,
    id: string,
    fields: Partial<Fields<Table>>,
    { automatic = false }: { automatic?: boolean } = {},
  ): Promise<Records[Table]> {
    const stored = await this.get(table, id);
    const updatedAt = Math.max(automatic ? 0 : this.now, stored.updatedAt + 1);
    return this.save(table, { ...stored, ...fields, updatedAt }, stored);
  }

  /** Does nothing if the record is gone already. */
  async remove(table: TableName, id: string): Promise<void> {
    const stored = await liveRecord(this.tx, table, id);
    if (!stored) return;
    const updatedAt = Math.max(this.now, stored.updatedAt + 1);
    await this.save(table, tombstoneOf(table, stored, updatedAt), stored);
  }

  /** Every version is queued, in order, so that the server meets parents before their children. */
  async queue(changes: readonly Change[]): Promise<void> {
    const actionId = (this.actionId ??= this.newId());
    for (const chunk of inChunks(changes, 500)) {
      const rows = chunk.map((change) => ({
        actionId,
        tableName: change.table,
        recordId: change.record.id,
        groupId: groupIdOf(change),
        json: JSON.stringify(change.record),
        state: "queued" as const,
        attempts: 0,
      }));
      await this.tx.insertInto("outbox").values(rows).execute();
      this.topics.add("outbox");
      this.hasQueued = true;
    }
  }

  private async save<Table extends TableName>(
    table: Table,
    record: object,
    stored: Version | null,
  ): Promise<Records[Table]> {
    const { tx: db, userId: id } = this;
    const change = parseChange({ table, record });
    const actor: Actor = { id, db, roleIn: (groupId) => roleOf(db, id, groupId) };
    await authorise(actor, change, stored);
    const settled = await settle(actor, change, stored);
    await this.writer.put<TableName>(table, [settled.record]);
    await this.queue([settled]);
    return settled.record as Records[Table];
  }
}
