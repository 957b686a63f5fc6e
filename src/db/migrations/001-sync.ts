import { createTable } from "@finds/core/db/createTable";
import { sql } from "kysely";
import type { Kysely } from "kysely";

export async function createSyncTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, "streams", {
    columns: { number: "int", key: "text", head: "int" },
    key: ["number"],
    indexes: [["key"]],
  });
  await createTable(db, "streamEntries", {
    columns: {
      stream: "int",
      seq: "int",
      tableName: "text",
      recordId: "text",
      size: "int",
      audience: "text?",
    },
    key: ["stream", "recordId", "tableName"],
    indexes: [["stream", "seq"]],
  });
  await createTable(db, "revocations", {
    columns: { userId: "text", groupId: "text", revokedAt: "int" },
    key: ["userId", "groupId"],
    indexes: [["groupId"]],
  });
  await createTable(db, "loweredStamps", {
    columns: { recordId: "text", claimedAt: "int", groupId: "text" },
    key: ["recordId", "claimedAt"],
    indexes: [["groupId"]],
  });
  await createTable(db, "abandonedFiles", { columns: { id: "text" }, key: ["id"] });
  await createTable(db, "invites", {
    columns: {
      code: "text",
      groupId: "text",
      createdBy: "text",
      expiresAt: "int",
      maxUses: "int",
      uses: "int",
    },
    key: ["code"],
    indexes: [["groupId"]],
  });
  await createTable(db, "epoch", { columns: { value: "text" }, key: ["value"] });
  await sql`insert into epoch (value) values (${crypto.randomUUID()})`.execute(db);
}
