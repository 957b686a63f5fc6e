import { createHmac } from "node:crypto";
import { liveRecord, storedVersion } from "@finds/core/db/records";
import { RecordWriter } from "@finds/core/db/recordWriter";
import type { Db } from "@finds/core/db/schema";
import type { User } from "@finds/core/records/types";
import { accountTables } from "../db/accountTables";
import type { Identity } from "../db/accountTables";

/**
 * Derived instead of random, so that an account newer than a restored backup comes back under the
 * id that its devices know. Deleted accounts' ids are skipped.
 */
async function newUserId(tx: Db, { kind, subject }: Identity): Promise<string> {
  const { value: secret } = await accountTables(tx)
    .selectFrom("secrets")
    .select("value")
    .where("name", "=", "accounts")
    .executeTakeFirstOrThrow();
  for (let turn = 0; ; turn++) {
    const hex = createHmac("sha256", secret).update(`${turn} ${kind} ${subject}`).digest("hex");
    const id = hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
    if (!(await storedVersion(tx, "users", id))) return id;
  }
}

export async function userFor(
  tx: Db,
  identity: Identity,
  displayName: string,
  now: number,
): Promise<User> {
  const known = await accountTables(tx)
    .selectFrom("identities")
    .select("userId")
    .where("kind", "=", identity.kind)
    .where("subject", "=", identity.subject)
    .executeTakeFirst();
  const existing = known && (await liveRecord(tx, "users", known.userId));
  if (existing) return existing;
  const id = await newUserId(tx, identity);
  const user: User = {
    id,
    displayName,
    avatarUrl: null,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
  await new RecordWriter(tx).put("users", [user]);
  await accountTables(tx)
    .insertInto("identities")
    .values({ ...identity, userId: id })
    .execute();
  return user;
}
