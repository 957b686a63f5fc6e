import { liveRecords, ROWS_PER_STATEMENT } from "@finds/core/db/records";
import type { Db } from "@finds/core/db/schema";
import { groupBy, inChunks } from "@finds/core/lists";
import type { Session } from "../auth/sessions";
import { accountTables } from "../db/accountTables";
import type { Signal } from "../sync/signals";

/** Every signal that these connected devices could have missed. */
export async function missedSignals(db: Db, sessions: readonly Session[]): Promise<Signal[]> {
  const gone = new Set(sessions.map(({ deviceId }) => deviceId));
  for (const ids of inChunks([...gone], ROWS_PER_STATEMENT)) {
    const devices = accountTables(db).selectFrom("devices").select("id").where("id", "in", ids);
    for (const { id } of await devices.execute()) gone.delete(id);
  }
  const userIds = [...new Set(sessions.map(({ userId }) => userId))];
  const memberships = await liveRecords(db, "memberships", "userId", userIds);
  const signals: Signal[] = [{ type: "signedOut", deviceIds: [...gone] }];
  for (const [groupId, members] of groupBy(memberships, (membership) => membership.groupId)) {
    signals.push({ type: "changed", groupId, userIds: members.map(({ userId }) => userId) });
  }
  // Someone who was removed from their last group must pull too.
  return [...signals, { type: "changed", groupId: null, userIds }];
}
