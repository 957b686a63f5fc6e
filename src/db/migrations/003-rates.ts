import { createTable } from "@finds/core/db/createTable";
import type { Kysely } from "kysely";

export function createRateTable(db: Kysely<unknown>): Promise<void> {
  return createTable(db, "rateCounts", {
    columns: { keyHash: "text", used: "real", at: "int", expiresAt: "int" },
    key: ["keyHash"],
  });
}
