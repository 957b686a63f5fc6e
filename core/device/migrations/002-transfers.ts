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
    columns: { findId: "text", groupId: "text", detailsJson: "text?" },
    key: ["findId"],
  });
}
