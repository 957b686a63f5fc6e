import { describe, expect, test } from "bun:test";
import { collectionTree, pathTo } from "@finds/core/collections/tree";
import { storedVersion } from "@finds/core/db/records";
import {
  createCollection,
  deleteCollection,
  moveCollection,
} from "@finds/core/device/actions/collections";
import { answerEvent, createEvent, latestAnswers } from "@finds/core/device/actions/events";
import { deleteFind, editFind, toggleReaction } from "@finds/core/device/actions/finds";
import { sendMessage } from "@finds/core/device/actions/messages";
import { listNotices } from "@finds/core/device/notices";
import { allRecords, testGroup, titlesOn } from "./testing/testGroup";
import { syncAll } from "./testing/testDevice";
import type { TestDevice } from "./testing/testDevice";

const YEAR = 365 * 24 * 3600 * 1000;

/** Makes collections nested in the order given, and returns their ids. */
async function nest({ store }: TestDevice, groupId: string, names: string): Promise<string[]> {
  const ids: string[] = [];
  for (const name of names.split("/")) {
    ids.push((await createCollection(store, { groupId, parentId: ids.at(-1) ?? null, name })).id);
  }
  return ids;
}

async function pathsOn({ store }: TestDevice): Promise<string[]> {
  const nodes = [...collectionTree(await allRecords(store.db, "collections")).values()];
  for (const node of nodes) expect(node.collection.depth).toBe(node.depth);
  return nodes
    .map((node) =>
      pathTo(node)
        .map(({ name }) => name)
        .join("/"),
    )
    .toSorted();
}

describe("two edits of one record", () => {
  test.each(["earlier", "later"])("the later wins when the %s is pushed first", async (first) => {
    await using group = await testGroup();
    const { ana, ben } = group;
    const find = await group.save(ben, "Original");
    await syncAll(ben, ana);
    group.clock.advance(1000);
    await editFind(ana.store, find.id, { title: "Earlier" });
    group.clock.advance(1000);
    await editFind(ben.store, find.id, { title: "Later" });
    await (first === "earlier" ? syncAll(ana, ben) : syncAll(ben, ana));
    expect([await titlesOn(ana), await titlesOn(ben)]).toEqual([["Later"], ["Later"]]);
  });

  test("on a tie the stored one stays", async () => {
    await using group = await testGroup();
    const { ana, ben } = group;
    const find = await group.save(ben, "Original");
    await syncAll(ben, ana);
    await editFind(ana.store, find.id, { title: "Pushed first" });
    await editFind(ben.store, find.id, { title: "Pushed second" });
    await syncAll(ana, ben);
    expect(await titlesOn(ben)).toEqual(["Pushed first"]);
  });

  test("a delete beats a later edit, and erases the find with all that hangs on it", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const find = await group.save(ben, "Secret title", await nest(ben, groupId, "Stay"));
    await sendMessage(ben.store, { groupId, findId: find.id, text: "Secret comment" });
    await syncAll(ben, ana);
    await deleteFind(ana.store, find.id);
    group.clock.advance(1000);
    await editFind(ben.store, find.id, { title: "Secret edit" });
    await toggleReaction(ben.store, find.id, "👍");
    await syncAll(ana, ben);
    for (const table of ["finds", "messages", "reactions", "findCollections"] as const) {
      expect(await allRecords(ben.store.db, table)).toEqual([]);
    }
    expect(JSON.stringify(await ana.api.pull(undefined))).not.toContain("Secret");
    expect(await listNotices(ben.store)).toEqual([]);
  });

  test("a clock a year ahead doesn't beat a later edit, even when its push is replayed", async () => {
    await using group = await testGroup();
    const { ana, ben } = group;
    const find = await group.save(ben, "Original");
    await ben.sync();
    const record = { ...find, title: "Fast clock", updatedAt: group.clock.now() + YEAR };
    await ben.api.push([{ table: "finds", record }]);
    await ana.sync();
    expect(await titlesOn(ana)).toEqual(["Fast clock"]);
    await editFind(ana.store, find.id, { title: "Ana's edit" });
    await ana.sync();
    group.clock.advance(5000);
    await ben.api.push([{ table: "finds", record }]);
    await syncAll(ana, ben);
    expect([await titlesOn(ana), await titlesOn(ben)]).toEqual([["Ana's edit"], ["Ana's edit"]]);
  });

  test.each([YEAR, -YEAR])("a device %d ms off stamps by the server's time", async (skew) => {
    await using group = await testGroup();
    const skewed = await group.deviceOf("Ana", skew);
    await skewed.sync();
    await skewed.restart();
    const { foundAt, updatedAt } = await group.save(skewed, "On time");
    expect([foundAt, updatedAt]).toEqual([group.clock.now(), group.clock.now()]);
  });

  test("react, undo, react offline leaves one reaction", async () => {
    await using group = await testGroup();
    const find = await group.save(group.ana, "Lamp");
    for (const emoji of ["👍", "👍🏽", "👍"]) await toggleReaction(group.ana.store, find.id, emoji);
    await syncAll(group.ana, group.ben);
    expect(await allRecords(group.ben.store.db, "reactions")).toMatchObject([{ emoji: "👍" }]);
  });

  test("of two devices' answers to an event, the latest counts", async () => {
    await using group = await testGroup();
    const { ana, groupId } = group;
    const tablet = await group.deviceOf("Ana");
    const event = await createEvent(ana.store, groupId, { title: "Fado", startAt: 1, endAt: 1 });
    await syncAll(ana, tablet);
    await answerEvent(ana.store, event.id, "going");
    group.clock.advance(1000);
    await answerEvent(tablet.store, event.id, "no");
    await syncAll(tablet, ana);
    const answers = latestAnswers(await allRecords(ana.store.db, "rsvps"));
    expect([...answers.values()]).toMatchObject([{ answer: "no" }]);
  });

  test("a comment on a deleted find is handed back, and doesn't block the queue", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const find = await group.save(ana, "Doomed");
    await syncAll(ana, ben);
    await deleteFind(ana.store, find.id);
    const comment = await sendMessage(ben.store, {
      groupId,
      findId: find.id,
      text: "Long thought",
    });
    await group.save(ben, "After it");
    await syncAll(ana, ben);
    expect(await listNotices(ben.store)).toMatchObject([
      { lostText: "Long thought", message: expect.stringContaining("has been deleted") },
    ]);
    expect(await storedVersion(ben.store.db, "messages", comment.id)).toBeNull();
    expect(await titlesOn(ana)).toEqual(["After it"]);
  });
});

describe("collections", () => {
  test("a sixth level is refused on the device, made or moved", async () => {
    await using group = await testGroup();
    const { ana, groupId } = group;
    const [, , , fourth = "", fifth = ""] = await nest(ana, groupId, "1/2/3/4/5");
    const [pair = ""] = await nest(ana, groupId, "A/B");
    const sixth = createCollection(ana.store, { groupId, parentId: fifth, name: "6" });
    await expect(sixth).rejects.toThrow("at most 5 levels");
    await expect(moveCollection(ana.store, pair, fourth)).rejects.toThrow("at most 5 levels");
  });

  test("of two offline moves that make a loop, the later is refused", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const [[x = ""], [y = ""]] = [
      await nest(ana, groupId, "X/Inner"),
      await nest(ana, groupId, "Y"),
    ];
    await syncAll(ana, ben);
    await moveCollection(ana.store, x, y);
    await moveCollection(ben.store, y, x);
    await syncAll(ana, ben);
    expect(await pathsOn(ana)).toEqual(["Y", "Y/X", "Y/X/Inner"]);
    expect(await pathsOn(ben)).toEqual(await pathsOn(ana));
    expect(await listNotices(ben.store)).toMatchObject([
      { message: expect.stringContaining("inside itself") },
    ]);
  });

  test("one made under a deleted parent goes to the nearest live one, and finds stay", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const [, stay = "", hotels = ""] = await nest(ana, groupId, "Trip/Stay/Hotels");
    await group.save(ana, "Filed before", [hotels]);
    await syncAll(ana, ben);
    await deleteCollection(ana.store, stay);
    await createCollection(ben.store, { groupId, parentId: hotels, name: "Cheap" });
    await group.save(ben, "Filed after", [hotels]);
    await syncAll(ana, ben);
    expect(await pathsOn(ben)).toEqual(["Trip", "Trip/Cheap"]);
    expect(await titlesOn(ana)).toEqual(["Filed after", "Filed before"]);
    expect(await allRecords(ben.store.db, "findCollections")).toEqual([]);
  });

  test("one made under a parent that has sunk to the last level goes beside it", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const [, , , fourth = ""] = await nest(ana, groupId, "1/2/3/4");
    const [sinking = ""] = await nest(ana, groupId, "P");
    await syncAll(ana, ben);
    await moveCollection(ana.store, sinking, fourth);
    await createCollection(ben.store, { groupId, parentId: sinking, name: "New" });
    await syncAll(ana, ben);
    expect((await pathsOn(ben)).slice(-2)).toEqual(["1/2/3/4/New", "1/2/3/4/P"]);
  });
});
