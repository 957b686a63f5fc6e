import { expect } from "bun:test";
import { collectionTree } from "@finds/core/collections/tree";
import { storedVersion } from "@finds/core/db/records";
import type { Db } from "@finds/core/db/schema";
import { countPending, countUnsent } from "@finds/core/device/outbox";
import { LIMITS } from "@finds/core/records/limits";
import { fieldOf, groupIdOf, TABLE_NAMES } from "@finds/core/records/tables";
import type { Change } from "@finds/core/records/types";
import { UNSORTED } from "@finds/core/search/query";
import type { SearchQuery } from "@finds/core/search/query";
import { search } from "@finds/core/search/search";
import { allRecords } from "../testGroup";
import type { TestDevice } from "../testDevice";
import { EMOJI, WORDS } from "./actions";
import type { World } from "./world";

const QUERIES: SearchQuery[] = [
  { facets: ["collectionIds", "reactions", "foundBy", "brands"], sort: "reactions" },
  { text: WORDS[0], sort: "priceAsc" },
  { text: WORDS[1], collectionIds: [UNSORTED] },
  { reactions: [{ emoji: EMOJI[0]!, min: 1 }] },
];

async function expectSameRows(
  server: Db,
  { store }: TestDevice,
  { mayHoldMore = false } = {},
): Promise<void> {
  const memberships = await allRecords(server, "memberships");
  const groupIds = memberships
    .filter(({ userId }) => userId === store.userId)
    .map(({ groupId }) => groupId);
  const people = memberships
    .filter(({ groupId }) => groupIds.includes(groupId))
    .map(({ userId }) => userId);
  for (const table of TABLE_NAMES) {
    const isDue = (record: Change["record"]): boolean =>
      table === "users"
        ? record.id === store.userId || people.includes(record.id)
        : groupIds.includes(groupIdOf({ table, record } as Change) ?? "") &&
          (table !== "readMarkers" || fieldOf(record, "userId") === store.userId);
    const due = (await allRecords(server, table)).filter(isDue);
    const dueIds = new Set(due.map(({ id }) => id));
    // A device also keeps the names of former members, as it last heard them.
    const held = (await allRecords(store.db, table)).filter((row) =>
      mayHoldMore ? dueIds.has(row.id) : table !== "users" || isDue(row),
    );
    expect({ [table]: held }, "a device's rows").toEqual({ [table]: due });
  }
}

async function expectSameSearches(server: Db, { store }: TestDevice): Promise<void> {
  for (const query of QUERIES) {
    const [local, remote] = [
      await search(store.db, store.userId, query),
      await search(server, store.userId, query),
    ];
    expect(local, "a device's search").toEqual(remote);
  }
}

async function expectAcknowledgedKept({ db, acknowledged, deletedIds }: World): Promise<void> {
  const seen = new Set<string>();
  for (const { sent, result, at } of acknowledged) {
    if (result.status !== "ok" || deletedIds.has(groupIdOf(sent) ?? "")) continue;
    // A restored server takes no comment on a find that has since been deleted.
    if (sent.table === "messages" && deletedIds.has(fieldOf(sent.record, "findId") as string))
      continue;
    // A stamp from the future counts from when the write first arrived, not from its retry.
    const write = `${sent.table} ${sent.record.id} ${sent.record.updatedAt} ${sent.record.deleted}`;
    if (seen.has(write)) continue;
    seen.add(write);
    const stored = await storedVersion(db, sent.table, sent.record.id);
    const isKept =
      stored?.deleted ||
      (!sent.record.deleted && (stored?.updatedAt ?? -1) >= Math.min(sent.record.updatedAt, at));
    expect({ sent, stored, isKept }, "an acknowledged write").toMatchObject({ isKept: true });
  }
}

async function expectCreatedKept({ db, created, deletedIds, ousted }: World): Promise<void> {
  for (const { change, userId } of created) {
    const groupId = groupIdOf(change) ?? "";
    if (deletedIds.has(groupId) || deletedIds.has(change.record.id)) continue;
    const stored = await storedVersion(db, change.table, change.record.id);
    if (!stored && ousted.has(`${userId} ${groupId}`)) continue;
    expect(stored, "something that a person saved").toMatchObject({ deleted: false });
  }
}

async function expectLegalTrees(server: Db): Promise<void> {
  for (const { collection, parent, depth } of collectionTree(
    await allRecords(server, "collections"),
  ).values()) {
    expect(collection, "the tree").toMatchObject({
      depth,
      parentId: parent?.collection.id ?? null,
    });
    expect(depth, "the tree").toBeLessThan(LIMITS.collectionLevels);
  }
}

export async function expectConsistent(world: World): Promise<void> {
  await expectAcknowledgedKept(world);
  await expectCreatedKept(world);
  await expectLegalTrees(world.db);
  for (const device of world.devices) {
    expect(await countPending(device.store.db), "a device's outbox").toBe(0);
    await expectSameRows(world.db, device);
    await expectSameSearches(world.db, device);
  }
}

/**
 * After both restores and changes of membership. What a removed person wrote since the backup
 * can't return to the server, so the other devices may rightly hold more than it does.
 */
export async function expectRecovered(world: World): Promise<void> {
  await expectCreatedKept(world);
  await expectLegalTrees(world.db);
  for (const device of world.devices) {
    expect((await countUnsent(device.store.db)).pending, "a device's badge").toBe(0);
    await expectSameRows(world.db, device, { mayHoldMore: true });
  }
}
