import type { SyncCalls } from "../api/client";
import type { PullReply } from "../api/shapes";
import { liveRecords, storedVersions } from "../db/records";
import type { Draft } from "../device/draft";
import { addNotice } from "../device/notices";
import { countPending, WAITING_STATES } from "../device/outbox";
import { forgetStrangers, purgeGroup } from "../device/purge";
import { readSetting, writeSetting } from "../device/settings";
import type { DeviceStore } from "../device/store";
import { groupIdOf, TABLE_NAMES } from "../records/tables";
import type { Change, Group, Membership, Version } from "../records/types";
import { takeServerVersions } from "./acknowledge";
import { noticeRestore } from "./restore";

export interface PulledPage {
  records: number;
  remaining: number;
  /** Whether another round has work: more pages, or changes to push again. */
  hasMore: boolean;
}

async function purgeRevoked(draft: Draft, group: Group, revokedAt = Infinity): Promise<void> {
  const memberships = await liveRecords(draft.tx, "memberships", "userId", [draft.userId]);
  const own = memberships.find((membership) => membership.groupId === group.id);
  // A restored server can remember a removal and have lost the joining that came after it.
  if (own && own.joinedAt > revokedAt) return;
  const unsent = await countPending(draft.tx, [group.id]);
  await purgeGroup(draft, group.id);
  if (!own) return;
  const lost =
    unsent === 1 ? " 1 unsent change went with it." : ` ${unsent} unsent changes went with it.`;
  await addNotice(draft, {
    groupId: null,
    message: `You're no longer in “${group.name}”, so it was removed from this device.${unsent > 0 ? lost : ""}`,
    lostText: null,
  });
}

/** A membership that a restore lost gives way to the one made on joining again. */
async function dropReplacedMemberships(draft: Draft, pulled: Version[]): Promise<void> {
  const own = (pulled as Membership[]).filter((row) => !row.deleted && row.userId === draft.userId);
  if (own.length === 0) return;
  const held = await liveRecords(draft.tx, "memberships", "userId", [draft.userId]);
  const replaced = held.filter((old) =>
    own.some((row) => row.groupId === old.groupId && row.id !== old.id),
  );
  await draft.writer.forget(
    "memberships",
    replaced.map((row) => row.id),
  );
}

/** Returns the groups that changed. */
async function takeChanges(draft: Draft, changes: PullReply["changes"]): Promise<string[]> {
  const byTable = TABLE_NAMES.map((table) =>
    (changes[table] ?? []).map((record) => ({ table, record }) as Change),
  );
  const groupIds = [...new Set(byTable.flat().flatMap((change) => groupIdOf(change) ?? []))];
  // The owner may have deleted a group here while this page was on its way.
  const groups = await storedVersions(draft.tx, "groups", groupIds);
  for (const [index, table] of TABLE_NAMES.entries()) {
    const wanted = byTable[index]?.filter(
      (change) => !groups.get(groupIdOf(change) ?? "")?.deleted,
    );
    await takeServerVersions(draft, table, wanted?.map((change) => change.record) ?? []);
  }
  await dropReplacedMemberships(draft, changes.memberships ?? []);
  return groupIds;
}

async function requeueParked(draft: Draft, groupIds: string[]): Promise<boolean> {
  const requeued = await draft.tx
    .updateTable("outbox")
    .set({ state: "queued" })
    .where("state", "in", WAITING_STATES)
    .where("groupId", "in", groupIds)
    .returning("position")
    .execute();
  return requeued.length > 0;
}

/** Pulls one page. The page and its cursor commit together. */
export async function pullPage(store: DeviceStore, api: SyncCalls): Promise<PulledPage> {
  const since = await readSetting<string>(store.db, "cursor");
  const page = await api.pull(since);
  await store.correctClock(page.serverTime);
  return store.write(async (draft) => {
    // The old cursor stays, and the restored server reads it as the start.
    if (await noticeRestore(draft, page.epoch)) return { records: 0, remaining: 0, hasMore: true };

    for (const group of await liveRecords(draft.tx, "groups", "id", page.revokedGroupIds)) {
      await purgeRevoked(draft, group, page.revokedAt[group.id]);
    }
    const changedGroupIds = await takeChanges(draft, page.changes);
    if (page.cursor !== since) await writeSetting(draft.tx, "cursor", page.cursor);
    if (!page.hasMore) await forgetStrangers(draft);
    return {
      records: Object.values(page.changes).flat().length,
      remaining: page.remaining,
      hasMore: (await requeueParked(draft, changedGroupIds)) || page.hasMore,
    };
  });
}
