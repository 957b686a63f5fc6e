import { randomBytes } from "node:crypto";
import { createTable } from "@finds/core/db/createTable";
import type { Kysely } from "kysely";

export async function createAccountTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, "identities", {
    columns: { kind: "text", subject: "text", userId: "text" },
    key: ["kind", "subject"],
    indexes: [["userId"]],
  });
  await createTable(db, "signInCodes", {
    columns: {
      kind: "text",
      subject: "text",
      codeHash: "text",
      linkHash: "text",
      attempts: "int",
      expiresAt: "int",
    },
    key: ["kind", "subject"],
    indexes: [["linkHash"]],
  });
  await createTable(db, "usedNonces", {
    columns: { nonceHash: "text", expiresAt: "int" },
    key: ["nonceHash"],
  });
  await createTable(db, "devices", {
    columns: { id: "text", userId: "text", platform: "text", createdAt: "int", lastSyncAt: "int?" },
    key: ["id"],
    indexes: [["userId"]],
  });
  await createTable(db, "sessions", {
    columns: {
      sessionHash: "text",
      refreshHash: "text",
      deviceId: "text",
      userId: "text",
      generation: "int",
      expiresAt: "int",
      refreshExpiresAt: "int",
    },
    key: ["sessionHash"],
    indexes: [["refreshHash"], ["deviceId"]],
  });
  await createTable(db, "secrets", { columns: { name: "text", value: "text" }, key: ["name"] });
  await (db as Kysely<{ secrets: { name: string; value: string } }>)
    .insertInto("secrets")
    .values({ name: "accounts", value: randomBytes(32).toString("base64url") })
    .execute();
}
