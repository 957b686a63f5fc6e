import type { PushResult } from "@finds/core/api/shapes";
import { storedVersion } from "@finds/core/db/records";
import { id } from "@finds/core/records/fields";
import { fieldOf, groupIdOf, parseChange, TABLE_NAMES } from "@finds/core/records/tables";
import type { Change, Version } from "@finds/core/records/types";
import { Refusal } from "@finds/core/refusal";
import { authorise, roleOf } from "@finds/core/rules/permissions";
import type { Actor, Role } from "@finds/core/rules/permissions";
import { settle } from "@finds/core/rules/settle";
import { z } from "zod";
import type { Ledger } from "./ledger";
import type { LedgerEntry } from "./ledgerEntry";
import { beatsStored, withHonestStamp } from "./stamps";
import { syncTables } from "./tables";

const recordAddress = z.object({ table: z.enum(TABLE_NAMES), record: z.object({ id }) });

/** What a refused device goes back to: the server's version, if the person may see it. */
async function visibleVersion(actor: Actor, input: unknown): Promise<Version | null> {
  const { data: address } = recordAddress.safeParse(input);
  if (!address) return null;
  const { table } = address;
  const record = await storedVersion(actor.db, table, address.record.id);
  if (!record) return null;
  const groupId = groupIdOf({ table, record } as Change);
  if (groupId === null) return record.id === actor.id ? record : null;
  if (table === "readMarkers" && fieldOf(record, "userId") !== actor.id) return null;
  return (await actor.roleIn(groupId)) ? record : null;
}

async function apply(
  entry: LedgerEntry,
  actor: Actor,
  change: Change,
  now: number,
): Promise<Version> {
  const { tx } = entry;
  const stored = await storedVersion(tx, change.table, change.record.id);
  await authorise(actor, change, stored);
  if (stored && !(await beatsStored(tx, change, stored))) return stored;

  const settled = await settle(actor, change, stored);
  const { table, record } = await entry.record(await withHonestStamp(tx, settled, stored, now));
  if (table === "memberships" && stored && fieldOf(record, "userId") !== actor.id) {
    // The removed member may still hold an invite.
    await syncTables(tx)
      .updateTable("invites")
      .set({ expiresAt: now - 1 })
      .where("groupId", "=", record.groupId ?? "")
      .execute();
  }
  return record;
}

/** Applies the changes in order, in one transaction. A refused one doesn't stop the rest. */
export function pushChanges(
  ledger: Ledger,
  userId: string,
  changes: readonly unknown[],
): Promise<PushResult[]> {
  return ledger.write(async (entry) => {
    const roles = new Map<string, Role | null>();
    const actor: Actor = {
      id: userId,
      db: entry.tx,
      async roleIn(groupId) {
        if (!roles.has(groupId)) roles.set(groupId, await roleOf(entry.tx, userId, groupId));
        return roles.get(groupId) ?? null;
      },
    };

    const results: PushResult[] = [];
    for (const input of changes) {
      try {
        const change = parseChange(input);
        results.push({ status: "ok", record: await apply(entry, actor, change, ledger.now()) });
        if (change.table === "groups" || change.table === "memberships") roles.clear();
      } catch (error) {
        // The rules refuse before anything is written, so there is nothing to undo.
        if (!(error instanceof Refusal)) throw error;
        const { code, message } = error;
        const record = await visibleVersion(actor, input);
        results.push({ status: "rejected", error: { code, message }, record });
      }
    }
    return results;
  });
}
