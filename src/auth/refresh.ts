import { liveRecord } from "@finds/core/db/records";
import type { Db } from "@finds/core/db/schema";
import { accountTables } from "../db/accountTables";
import type { Parts } from "../parts";
import { issueTokens, signedOut } from "./sessions";
import type { SignedIn } from "./signIn";
import { hashToken } from "./tokens";

/** Replies that were lost, or that went to other tabs, whose tokens still work. */
const UNUSED_SUCCESSORS = 10;

interface Held {
  deviceId: string;
  refreshHash: string;
  generation: number;
}

/** Presenting a token shows that the device holds it, so its elders and rivals can go. */
async function retireOthers(tx: Db, held: Held): Promise<void> {
  const sessions = accountTables(tx);
  const successors = sessions
    .selectFrom("sessions")
    .select("refreshHash")
    .where("deviceId", "=", held.deviceId)
    .where("generation", ">", held.generation)
    .orderBy("expiresAt", "desc")
    .limit(UNUSED_SUCCESSORS - 1);
  await sessions
    .deleteFrom("sessions")
    .where("deviceId", "=", held.deviceId)
    .where("refreshHash", "!=", held.refreshHash)
    .where("refreshHash", "not in", successors)
    .execute();
}

/** A refresh token works until its successor is used, so a lost reply signs nobody out. */
export function refreshSession({ db, now }: Parts, refreshToken: string): Promise<SignedIn> {
  return db.transaction().execute(async (tx) => {
    const held = await accountTables(tx)
      .selectFrom("sessions")
      .select(["userId", "deviceId", "refreshHash", "generation"])
      .where("refreshHash", "=", hashToken(refreshToken))
      .where("refreshExpiresAt", ">", now())
      .executeTakeFirst();
    const user = held && (await liveRecord(tx, "users", held.userId));
    if (!held || !user) throw signedOut();

    const { userId, deviceId, generation } = held;
    await retireOthers(tx, held);
    const tokens = await issueTokens(tx, { userId, deviceId, generation: generation + 1 }, now());
    const device = await accountTables(tx)
      .selectFrom("devices")
      .selectAll()
      .where("id", "=", deviceId)
      .executeTakeFirstOrThrow();
    return { ...tokens, user, device, isNewAccount: false, serverTime: now() };
  });
}
