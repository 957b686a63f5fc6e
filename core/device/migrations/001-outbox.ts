import { sql } from "kysely";
import type { Kysely } from "kysely";
import { createTable } from "../../db/createTable";

export async function createOutboxTables(db: Kysely<unknown>): Promise<void> {
  // Autoincrement: a late acknowledgement must never meet a reused position.
  await sql`
    create table outbox (
      position integer primary key autoincrement,
      actionId text not null,
      tableName text not null,
      recordId text not null,
      groupId text,
      json text not null,
      state text not null,
      attempts integer not null
    )`.execute(db);
  await db.schema.createIndex("outbox_recordId").on("outbox").column("recordId").execute();
  await db.schema.createIndex("outbox_state").on("outbox").column("state").execute();

  await createTable(db, "notices", {
    columns: { id: "text", groupId: "text?", message: "text", lostText: "text?", createdAt: "int" },
    key: ["id"],
  });
  await createTable(db, "settings", {
    columns: { key: "text", groupId: "text?", json: "text" },
    key: ["key"],
  });
}
