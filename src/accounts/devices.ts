import type { Db } from "@finds/core/db/schema";
import { inChunks } from "@finds/core/lists";
import { ROWS_PER_STATEMENT } from "@finds/core/db/records";
import { accountTables } from "../db/accountTables";
import type { DeviceRow } from "../db/accountTables";

export const DEVICES_PER_PERSON = 100;

/** The most recently used first. */
export function devicesOf(db: Db, userId: string): Promise<DeviceRow[]> {
  return accountTables(db)
    .selectFrom("devices")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy((eb) => eb.fn.coalesce("lastSyncAt", "createdAt"), "desc")
    .orderBy("id")
    .execute();
}

/** Ends their tokens. `LedgerEntry.signOut` ends their sockets too. */
export async function forgetDevices(tx: Db, deviceIds: readonly string[]): Promise<void> {
  for (const ids of inChunks(deviceIds, ROWS_PER_STATEMENT)) {
    await accountTables(tx).deleteFrom("sessions").where("deviceId", "in", ids).execute();
    await accountTables(tx).deleteFrom("devices").where("id", "in", ids).execute();
  }
}
