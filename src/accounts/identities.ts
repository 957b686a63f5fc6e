import { createHmac } from "node:crypto";
import { liveRecord, storedVersion } from "@finds/core/db/records";
import type { Db } from "@finds/core/db/schema";
import type { User } from "@finds/core/records/types";
import { accountTables } from "../db/accountTables";
import type { Identity } from "../db/accountTables";

export function identitiesOf(db: Db, userId: string): Promise<Identity[]> {
  return accountTables(db)
    .selectFrom("identities")
    .select(["kind", "subject"])
    .where("userId", "=", userId)
    .execute();
}

/** The account of the first of these identities that has one. */
export async function userWith(db: Db, identities: readonly Identity[]): Promise<User | null> {
  for (const { kind, subject } of identities) {
    const known = await accountTables(db)
      .selectFrom("identities")
      .select("userId")
      .where("kind", "=", kind)
      .where("subject", "=", subject)
      .executeTakeFirst();
    if (known) return liveRecord(db, "users", known.userId);
  }
  return null;
}

/** An identity that belongs to another account stays there. */
export async function attachIdentities(
  tx: Db,
  userId: string,
  identities: readonly Identity[],
): Promise<void> {
  await accountTables(tx)
    .insertInto("identities")
    .values(identities.map(({ kind, subject }) => ({ kind, subject, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Derived instead of random, so that an account newer than a restored backup comes back under the
 * id that its devices know. Deleted accounts' ids are skipped.
 */
export async function newUserId(
  tx: Db,
  identities: readonly [Identity, ...Identity[]],
): Promise<string> {
  const { kind, subject } = identities.find(({ kind }) => kind === "email") ?? identities[0];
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
