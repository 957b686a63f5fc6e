import { expect, test } from "bun:test";
import { createFind, toggleReaction } from "@finds/core/device/actions/finds";
import { createGroup, leaveGroup } from "@finds/core/device/actions/groups";
import { sendMessage } from "@finds/core/device/actions/messages";
import { listNotices } from "@finds/core/device/notices";
import type { Find } from "@finds/core/records/types";
import { World } from "./testing/simulation/world";
import { syncAll } from "./testing/testDevice";
import type { TestDevice } from "./testing/testDevice";
import { allRecords, testGroup, titlesOn } from "./testing/testGroup";

/** As if an older app had let through something that the server doesn't take. */
async function spoilFirstChange({ store }: TestDevice): Promise<void> {
  const first = await store.db.selectFrom("outbox").selectAll().executeTakeFirstOrThrow();
  const json = JSON.stringify({ ...JSON.parse(first.json), updatedAt: "now" });
  await store.db
    .updateTable("outbox")
    .set({ json })
    .where("position", "=", first.position)
    .execute();
}

const save = ({ store }: TestDevice, groupId: string, title: string): Promise<Find> =>
  createFind(store, { groupId, fields: { type: "link", title } });

const handedBack = async ({ store }: TestDevice): Promise<unknown[]> =>
  (await listNotices(store)).map(({ lostText }) => lostText ?? "").toSorted();

test("a refused find takes its reaction and comment along, and the words come back", async () => {
  await using group = await testGroup();
  const { ben, groupId } = group;
  const { id: findId } = await save(ben, groupId, "Tram 28");
  await toggleReaction(ben.store, findId, "👍");
  await sendMessage(ben.store, { groupId, findId, text: "Go early" });
  await spoilFirstChange(ben);
  await ben.sync();

  expect(ben.syncer.status).toMatchObject({ unsent: 0, pending: 0 });
  expect(await handedBack(ben)).toEqual(["Go early", "Tram 28"]);
  for (const table of ["finds", "reactions", "messages"] as const) {
    expect(await allRecords(ben.store.db, table)).toEqual([]);
  }
});

test("a refused new group hands back everything that was saved in it", async () => {
  await using group = await testGroup();
  const { ben } = group;
  const { id: groupId } = await createGroup(ben.store, "Gifts");
  await save(ben, groupId, "Red scarf");
  await sendMessage(ben.store, { groupId, findId: null, text: "For Ana" });
  await spoilFirstChange(ben);
  await ben.sync();

  expect(ben.syncer.status).toMatchObject({ unsent: 0, pending: 0 });
  expect(await handedBack(ben)).toEqual(["Gifts\n\nRed scarf\n\nFor Ana"]);
});

async function withWorld(play: (world: World, ana: TestDevice, ben: TestDevice) => Promise<void>) {
  const world = new World();
  await world.start();
  await play(world, world.devices[0]!, world.devices[1]!).finally(() => world.stop());
}

test("a comment on a find that a restore lost isn't pending, and goes when the find is back", () =>
  withWorld(async (world, ana, ben) => {
    const { id: findId, groupId } = await save(ben, world.firstGroupId, "Tram 28");
    await syncAll(ben, ana);
    await sendMessage(ana.store, { groupId, findId, text: "Go early" });
    await world.restoreBackup();
    await ana.sync();
    expect(ana.syncer.status).toMatchObject({ unsent: 1, pending: 0 });
    expect(await titlesOn(ana)).toEqual(["Tram 28"]);

    await syncAll(ben, ana);
    expect(ana.syncer.status).toMatchObject({ unsent: 0, pending: 0 });
    expect(await allRecords(world.db, "messages")).toMatchObject([{ text: "Go early" }]);
  }));

test("leaving a group whose membership a restore lost clears the badge", () =>
  withWorld(async (world, ana, ben) => {
    const group = await createGroup(ana.store, "Gifts");
    await ana.sync();
    await world.join(group, ben);
    await ben.sync();
    await save(ben, group.id, "Red scarf");
    await world.restoreBackup();
    await syncAll(ana, ben);
    expect(ben.syncer.status.pending).toBe(1);

    await leaveGroup(ben.store, group.id);
    await ben.sync();
    expect(ben.syncer.status).toMatchObject({ unsent: 0, pending: 0 });
    expect(await titlesOn(ben)).toEqual([]);
  }));
