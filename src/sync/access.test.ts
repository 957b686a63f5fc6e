import { describe, expect, test } from "bun:test";
import { createCollection } from "@finds/core/device/actions/collections";
import { createFind, editFind } from "@finds/core/device/actions/finds";
import {
  createGroup,
  deleteGroup,
  leaveGroup,
  removeMember,
} from "@finds/core/device/actions/groups";
import { listNotices } from "@finds/core/device/notices";
import { countPending } from "@finds/core/device/outbox";
import { TABLE_NAMES } from "@finds/core/records/tables";
import type { Change } from "@finds/core/records/types";
import * as fc from "fast-check";
import { decodeCursor, encodeCursor } from "./cursor";
import { allRecords, testGroup, titlesOn } from "./testing/testGroup";
import { joinGroup, offline, online, syncAll } from "./testing/testDevice";
import type { TestDevice } from "./testing/testDevice";

async function heldTables({ store }: TestDevice): Promise<Record<string, number>> {
  const counts = await Promise.all(
    TABLE_NAMES.map(async (table) => [table, (await allRecords(store.db, table)).length] as const),
  );
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

async function pushOne({ api }: TestDevice, table: string, record: object): Promise<unknown> {
  return (await api.push([{ table, record } as Change])).results[0];
}

describe("losing a group", () => {
  test("a removed member's device is purged, and says how much was unsent", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    await group.save(ana, "Shared");
    await syncAll(ana, ben);
    await group.save(ben, "Unsent 1");
    await group.save(ben, "Unsent 2");
    await removeMember(ana.store, groupId, ben.store.userId);
    await syncAll(ana, ben);
    expect(await heldTables(ben)).toEqual({ users: 1 });
    expect(await countPending(ben.store.db)).toBe(0);
    expect(await listNotices(ben.store)).toMatchObject([
      { message: expect.stringMatching(/“Lisbon trip”.*2 unsent changes/) },
    ]);

    await joinGroup(ana, groupId, ben);
    expect(await titlesOn(ben)).toEqual(["Shared"]);
  });

  test("leaving sends what was unsent first, and needs no notice", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    await group.save(ben, "Parting gift");
    await leaveGroup(ben.store, groupId);
    await syncAll(ben, ana);
    expect(await titlesOn(ana)).toEqual(["Parting gift"]);
    expect([await heldTables(ben), await listNotices(ben.store)]).toEqual([{ users: 1 }, []]);
    await expect(leaveGroup(ana.store, groupId)).rejects.toThrow("Delete the group instead");
  });

  test("a deleted group leaves every device and the server, also if the reply is lost", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    await group.save(ben, "Gone");
    await syncAll(ben, ana);
    await deleteGroup(ana.store, groupId);
    ana.link = async (url, deliver) => deliver().then(() => offline(url, deliver));
    await ana.syncer.sync();
    ana.link = online;
    await syncAll(ana, ben);
    expect([await heldTables(ana), await heldTables(ben)]).toEqual([{ users: 1 }, { users: 1 }]);
    expect([await listNotices(ana.store), await countPending(ana.store.db)]).toEqual([[], 0]);
    expect(await allRecords(group.server.parts.db, "finds")).toEqual([]);
  });
});

describe("what a push may not do", () => {
  test.each([
    ["foundAt", 5],
    ["source", "extension"],
    ["foundById", crypto.randomUUID()],
    ["groupId", crypto.randomUUID()],
  ])("change a find's %s", async (field, value) => {
    await using group = await testGroup();
    const find = await group.save(group.ana, "Fixed");
    await group.ana.sync();
    const record = { ...find, [field]: value, updatedAt: find.updatedAt + 1 };
    expect(await pushOne(group.ana, "finds", record)).toEqual({
      status: "rejected",
      error: { code: "forbidden", message: `${field}: This can't be changed` },
      record: find,
    });
  });

  test("edit another member's find, which the device refuses too", async () => {
    await using group = await testGroup();
    const find = await group.save(group.ana, "Ana's");
    await syncAll(group.ana, group.ben);
    const edit = editFind(group.ben.store, find.id, { title: "Ben's" });
    await expect(edit).rejects.toThrow("Only its author or the group's owner can edit this find.");
    const claimed = { ...find, foundById: group.ben.store.userId, deleted: true };
    expect(await pushOne(group.ben, "finds", claimed)).toMatchObject({
      status: "rejected",
      record: find,
    });
  });

  test("say where another member stood", async () => {
    await using group = await testGroup();
    const find = await group.save(group.ben, "Ben's");
    await group.ben.sync();
    const edit = {
      ...find,
      title: "Edited",
      foundLat: 1,
      foundLng: 2,
      updatedAt: find.updatedAt + 1,
    };
    expect(await pushOne(group.ana, "finds", edit)).toMatchObject({
      record: { title: "Edited", foundLat: null, foundLng: null },
    });
  });

  test("file a find into another group's collection", async () => {
    await using group = await testGroup();
    const { ana, groupId } = group;
    const other = await createGroup(ana.store, "Other");
    const elsewhere = await createCollection(ana.store, {
      groupId: other.id,
      parentId: null,
      name: "X",
    });
    const find = await group.save(ana, "Here");
    await ana.sync();
    const filing = {
      id: crypto.randomUUID(),
      groupId,
      findId: find.id,
      collectionId: elsewhere.id,
      updatedAt: 1,
    };
    expect(await pushOne(ana, "findCollections", filing)).toMatchObject({
      error: { code: "missing_reference", message: expect.stringContaining("collectionId") },
    });
  });

  test("take over a membership or a person's stream by reusing its id for a group", async () => {
    await using group = await testGroup();
    const { ana, ben } = group;
    const memberships = await allRecords(ben.store.db, "memberships");
    const target = memberships.find((membership) => membership.role === "member");
    const fields = { name: "Trap", ownerId: ana.store.userId, createdAt: 1, updatedAt: 1 };
    expect(await pushOne(ana, "groups", { ...fields, id: target?.id })).toMatchObject({
      status: "rejected",
    });
    await pushOne(ana, "groups", { ...fields, id: ben.store.userId });
    await ben.sync();
    expect(await allRecords(ben.store.db, "groups")).toMatchObject([{ name: "Lisbon trip" }]);
  });

  test.each([
    [{ title: "  " }, "title: Title is required"],
    [{ title: "x".repeat(201) }, "title: Title can have at most 200 characters"],
    [
      { url: "javascript:alert(1)" },
      "url: Link must be a web address that starts with http or https",
    ],
    [{ priceMinor: 100 }, "currency: A price needs a currency"],
    [
      { priceMinor: 1.5, currency: "EUR" },
      "priceMinor: Price must be a whole number of minor units",
    ],
    [{ lat: 38.7 }, "lng: A position needs both latitude and longitude"],
  ])("store %j", async (fields, message) => {
    await using group = await testGroup();
    const find = await group.save(group.ana, "Valid");
    expect(await pushOne(group.ana, "finds", { ...find, ...fields })).toEqual({
      status: "rejected",
      error: { code: "invalid", message },
      record: null,
    });
  });

  test("leave text untidy: both sides store the same clean find", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const fields = {
      type: "product" as const,
      title: ` ${"😀".repeat(200)} `,
      note: "a\0b\uD800",
      brand: " ",
      url: "https://WWW.Bücher.example/x",
      priceMinor: 0,
      currency: "eur",
    };
    await createFind(ana.store, { groupId, fields });
    await syncAll(ana, ben);
    expect(await allRecords(ben.store.db, "finds")).toMatchObject([
      {
        title: "😀".repeat(200),
        note: "a\uFFFDb\uFFFD",
        brand: null,
        domain: "xn--bcher-kva.example",
        currency: "EUR",
      },
    ]);
  });
});

describe("cursors", () => {
  const epoch = crypto.randomUUID();

  test("come back as they went", async () => {
    const positions = fc.array(fc.tuple(fc.nat(), fc.nat())).map((pairs) => new Map(pairs));
    const roundTrip = fc.property(positions, (sent) => {
      expect(decodeCursor(encodeCursor(epoch, sent), epoch)).toEqual(sent);
    });
    await fc.assert(roundTrip, { seed: 1 });
  });

  test("of any other shape are read or refused by name, never a fault", async () => {
    await using group = await testGroup();
    const { cursor } = await group.ana.api.pull(undefined);
    const tail = fc.string({ unit: fc.constantFrom("_", ".", "1", "zzzzzzzzz", "-", "é", " ") });
    const answered = fc.property(fc.constantFrom("", cursor), tail, async (start, end) => {
      await group.ana.api.pull(start + end).catch((error: unknown) => {
        expect(error).toMatchObject({ status: 400, message: expect.stringContaining("since") });
      });
    });
    await fc.assert(answered, { seed: 2 });
  });
});
