import { ROWS_PER_STATEMENT } from "@finds/core/db/records";
import type { Db } from "@finds/core/db/schema";
import { inChunks } from "@finds/core/lists";
import type { Change, TableName } from "@finds/core/records/types";
import { syncTables } from "./tables";

interface Entry {
  tableName: TableName;
  recordId: string;
  size: number;
  audience: string | null;
}

interface OpenStream {
  number: number;
  head: number;
  entries: Map<string, Entry & { seq: number }>;
}

/** Prefixed, because anyone can make a group with a person's id. */
export function personalStream(userId: string): string {
  return `person:${userId}`;
}

/** Gives one transaction's changes their sequence numbers. A group's stream key is its id. */
export class StreamWriter {
  /** The length of all the records appended. */
  characters = 0;
  private readonly tx: ReturnType<typeof syncTables>;
  private readonly streams = new Map<string, OpenStream>();

  constructor(tx: Db) {
    this.tx = syncTables(tx);
  }

  async append(
    key: string,
    { table, record }: Change,
    audience: string | null = null,
  ): Promise<number> {
    const stream = await this.open(key);
    const seq = ++stream.head;
    const size = JSON.stringify(record).length;
    this.characters += size;
    stream.entries.set(`${table} ${record.id}`, {
      seq,
      tableName: table,
      recordId: record.id,
      size,
      audience,
    });
    return seq;
  }

  /** The stream's row stays, so that its number is never given to another. */
  async empty(key: string): Promise<void> {
    const stream = await this.open(key);
    stream.entries.clear();
    await this.tx.deleteFrom("streamEntries").where("stream", "=", stream.number).execute();
  }

  async flush(): Promise<void> {
    for (const { number, head, entries } of this.streams.values()) {
      await this.tx.updateTable("streams").set({ head }).where("number", "=", number).execute();
      for (const chunk of inChunks([...entries.values()], ROWS_PER_STATEMENT)) {
        await this.tx
          .insertInto("streamEntries")
          .values(chunk.map((entry) => ({ ...entry, stream: number })))
          .onConflict((conflict) =>
            conflict.columns(["stream", "recordId", "tableName"]).doUpdateSet((eb) => ({
              seq: eb.ref("excluded.seq"),
              size: eb.ref("excluded.size"),
            })),
          )
          .execute();
      }
    }
  }

  private async open(key: string): Promise<OpenStream> {
    let stream = this.streams.get(key);
    if (!stream) {
      const stored = await this.tx
        .selectFrom("streams")
        .select(["number", "head"])
        .where("key", "=", key)
        .executeTakeFirst();
      stream = { ...(stored ?? (await this.start(key))), entries: new Map() };
      this.streams.set(key, stream);
    }
    return stream;
  }

  private async start(key: string): Promise<{ number: number; head: number }> {
    const { last } = await this.tx
      .selectFrom("streams")
      .select((eb) => eb.fn.max<number | null>("number").as("last"))
      .executeTakeFirstOrThrow();
    const stream = { number: (last ?? 0) + 1, head: 0 };
    await this.tx
      .insertInto("streams")
      .values({ ...stream, key })
      .execute();
    return stream;
  }
}
