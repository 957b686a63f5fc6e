import { setTimeout as sleep } from "node:timers/promises";
import { forgetDevices } from "./accounts/devices";
import { accountTables } from "./db/accountTables";
import type { Parts } from "./parts";
import { syncTables } from "./sync/tables";

const SECOND = 1000;
const MINUTE = 60 * SECOND;
/** For this long an old invite still says "expired" instead of "unknown". */
const EXPIRED_INVITES_KEPT = 90 * 86_400 * SECOND;

export async function sweepExpired({ db, signals, now }: Parts): Promise<void> {
  const deviceIds = await db.transaction().execute(async (tx) => {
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
    const ids = lapsed.map(({ id }) => id);
    await forgetDevices(tx, ids);
    return ids;
  });
  signals.emit({ type: "signedOut", deviceIds });
}

interface Chore {
  name: string;
  everyMs: number;
  /** Resolving to true asks for another step soon. */
  step: () => Promise<boolean | void> | void;
}

const BETWEEN_STEPS_MS = 50;

/** Starts the background work, and returns the function that stops it after any step under way. */
export function startChores(parts: Parts): () => Promise<void> {
  const chores: Chore[] = [
    { name: "sweep rate limits", everyMs: MINUTE, step: () => parts.limiter.sweep() },
    { name: "sweep expired rows", everyMs: 15 * MINUTE, step: () => sweepExpired(parts) },
  ];
  const stopping = new AbortController();
  const attempt = async ({ name, step }: Chore): Promise<boolean | void> => {
    try {
      return await step();
    } catch (error) {
      parts.log.error({ chore: name, err: error }, "chore failed");
    }
  };
  const running = chores.map(async (chore) => {
    const wait = (ms: number): Promise<boolean> =>
      sleep(ms, true, { signal: stopping.signal }).catch(() => false);
    let hasMore: boolean | void = false;
    while (await wait(hasMore ? BETWEEN_STEPS_MS : chore.everyMs)) hasMore = await attempt(chore);
  });
  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
}
