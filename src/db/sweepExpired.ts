import type { Parts } from "../parts";
import { syncTables } from "../sync/tables";
import { accountTables } from "./accountTables";

/** For this long an old invite still says "expired" instead of "unknown". */
const EXPIRED_INVITES_KEPT = 90 * 86_400_000;

/** Only frees room: every reader checks expiry itself. */
export async function sweepExpired({ ledger, now }: Parts): Promise<void> {
  await ledger.write(async (entry) => {
    const { tx } = entry;
    const accounts = accountTables(tx);
    await accounts.deleteFrom("signInCodes").where("expiresAt", "<=", now()).execute();
    await accounts.deleteFrom("usedNonces").where("expiresAt", "<", now()).execute();
    await accounts.deleteFrom("sessions").where("refreshExpiresAt", "<=", now()).execute();
    await syncTables(tx)
      .deleteFrom("invites")
      .where("expiresAt", "<", now() - EXPIRED_INVITES_KEPT)
      .execute();
    const lapsed = await accounts
      .selectFrom("devices")
      .select("id")
      .where("id", "not in", accounts.selectFrom("sessions").select("deviceId"))
      .execute();
    await entry.signOut(lapsed.map(({ id }) => id));
  });
}
