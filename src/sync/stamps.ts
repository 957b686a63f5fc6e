import type { Db } from "@finds/core/db/schema";
import { groupIdOf } from "@finds/core/records/tables";
import type { Change, Version } from "@finds/core/records/types";
import { syncTables } from "./tables";

const MAX_AHEAD_MS = 60_000;

/** A delete is final and beats any edit. Otherwise the later stamp wins, and a tie keeps. */
export async function beatsStored(tx: Db, { record }: Change, stored: Version): Promise<boolean> {
  if (stored.deleted) return false;
  if (record.deleted) return true;
  if (record.updatedAt <= stored.updatedAt) return false;
  const replay = await syncTables(tx)
    .selectFrom("loweredStamps")
    .select("recordId")
    .where("recordId", "=", record.id)
    .where("claimedAt", "=", record.updatedAt)
    .executeTakeFirst();
  return !replay;
}

/** Lowers a stamp from a fast clock, which would otherwise beat everyone's later edits. */
export async function withHonestStamp(
  tx: Db,
  change: Change,
  stored: Version | null,
  now: number,
): Promise<Change> {
  const { table, record } = change;
  if (record.updatedAt <= now + MAX_AHEAD_MS) return change;
  await syncTables(tx)
    .insertInto("loweredStamps")
    .values({
      recordId: record.id,
      claimedAt: record.updatedAt,
      groupId: groupIdOf(change) ?? record.id,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const updatedAt = Math.max(now, (stored?.updatedAt ?? 0) + 1);
  return { table, record: { ...record, updatedAt } } as Change;
}
