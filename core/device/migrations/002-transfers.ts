import type { Kysely } from "kysely";
import { createTable } from "../../db/createTable";

export async function createTransferTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, "uploads", {
    columns: {
      fileId: "text",
      groupId: "text",
      state: "text",
      attempts: "int",
      nextAttemptAt: "int",
    },
    key: ["fileId"],
  });
  await createTable(db, "linkLookups", {
    columns: {
      findId: "text",
      groupId: "text",
      url: "text",
      detailsJson: "text?",
      fills: "int",
      queuedAt: "int",
    },
    key: ["findId"],
  });
  await db.schema.createIndex("files_uploadedAt").on("files").column("uploadedAt").execute();
}
