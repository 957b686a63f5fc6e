import { liveRecords } from "@finds/core/db/records";
import { findFromRow } from "@finds/core/db/schema";
import { tombstoneOf } from "@finds/core/records/tables";
import type { Version } from "@finds/core/records/types";
import { accountTables } from "../db/accountTables";
import type { Parts } from "../parts";
import type { LedgerEntry } from "../sync/ledgerEntry";
import { devicesOf } from "./devices";

const DELETED_ACCOUNT_NAME = "Deleted account";

type Stamp = (record: Version) => number;

/** In every group that holds one, also those that the person has left. */
async function eraseLocations(entry: LedgerEntry, userId: string, stamp: Stamp): Promise<void> {
  const located = await entry.tx
    .selectFrom("finds")
    .selectAll()
    .where("foundById", "=", userId)
    .where("foundLat", "is not", null)
    .execute();
  for (const find of located.map(findFromRow)) {
    const record = { ...find, foundLat: null, foundLng: null, updatedAt: stamp(find) };
    await entry.record({ table: "finds", record });
  }
}

/** A group's owner never changes, so an owned group goes with the account. */
async function leaveGroups(entry: LedgerEntry, userId: string, stamp: Stamp): Promise<void> {
  for (const membership of await liveRecords(entry.tx, "memberships", "userId", [userId])) {
    const table = membership.role === "owner" ? "groups" : "memberships";
    const id = table === "groups" ? membership.groupId : membership.id;
    for (const record of await liveRecords(entry.tx, table, "id", [id])) {
      await entry.record({ table, record: tombstoneOf(table, record, stamp(record)) });
    }
  }
}

async function forgetSignIns(entry: LedgerEntry, userId: string): Promise<void> {
  const { tx } = entry;
  const identities = await accountTables(tx)
    .deleteFrom("identities")
    .where("userId", "=", userId)
    .returning("subject")
    .execute();
  for (const { subject } of identities) {
    await accountTables(tx).deleteFrom("signInCodes").where("subject", "=", subject).execute();
  }
  await entry.signOut((await devicesOf(tx, userId)).map(({ id }) => id));
}

/** What the person added to other people's groups stays, without their name or whereabouts. */
export async function deleteAccount({ ledger, now }: Parts, userId: string): Promise<void> {
  const stamp: Stamp = (record) => Math.max(now(), record.updatedAt + 1);
  await ledger.write(async (entry) => {
    for (const user of await liveRecords(entry.tx, "users", "id", [userId])) {
      const nameless = { displayName: DELETED_ACCOUNT_NAME, avatarUrl: null };
      await entry.record({
        table: "users",
        record: { ...user, ...nameless, updatedAt: stamp(user) },
      });
    }
    await leaveGroups(entry, userId, stamp);
    await eraseLocations(entry, userId, stamp);
    await forgetSignIns(entry, userId);
  });
}
