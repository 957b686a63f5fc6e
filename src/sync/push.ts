import { setTimeout as pause } from "node:timers/promises";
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
import { endInvites } from "../invites/invites";
import type { Ledger } from "./ledger";
import type { LedgerEntry } from "./ledgerEntry";
import { beatsStored, withHonestStamp } from "./stamps";

/** A transaction holds up every other request, so a heavy push commits in turns. */
const TURN = { characters: 500_000, milliseconds: 1000, pauseMs: 5 };

const recordAddress = z.object({ table: z.enum(TABLE_NAMES), record: z.object({ id }) });

/** A delete may name another group than its record's, so it doesn't count. */
const changesWithinGroups = z.array(
  z.object({
    table: z.enum(TABLE_NAMES).exclude(["users", "groups", "memberships"]),
    record: z.object({ id, groupId: id, deleted: z.literal(false).nullish() }),
  }),
);

/** What the changes write, if that is known before any of them is applied. */
function keysOf(changes: readonly unknown[]): string[] | undefined {
  const { data } = changesWithinGroups.safeParse(changes);
  return data?.flatMap(({ record }) => [record.id, record.groupId]);
}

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
  if (table === "memberships" && fieldOf(record, "userId") !== actor.id) {
    // The removed member may still hold an invite. An unknown membership is an old removal sent
    // again after a restore, and the invites made since then are to bring the others back.
    await endInvites(tx, record.groupId ?? "", now, stored ? null : record.updatedAt);
  }
  return record;
}

/** Applies changes from the front of the list until this transaction has had its turn. */
async function applySome(
  entry: LedgerEntry,
  userId: string,
  changes: readonly unknown[],
  ledger: Ledger,
): Promise<PushResult[]> {
  const deadline = performance.now() + TURN.milliseconds;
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
    if (entry.characters > TURN.characters || performance.now() > deadline) break;
  }
  return results;
}

/** Applies the changes in order. A refused one doesn't stop the rest. */
export async function pushChanges(
  ledger: Ledger,
  userId: string,
  changes: readonly unknown[],
): Promise<PushResult[]> {
  const results: PushResult[] = [];
  while (results.length < changes.length) {
    if (results.length > 0) await pause(TURN.pauseMs);
    const rest = changes.slice(results.length);
    const turn = (entry: LedgerEntry): Promise<PushResult[]> =>
      applySome(entry, userId, rest, ledger);
    results.push(...(await ledger.write(turn, keysOf(rest))));
  }
  return results;
}
