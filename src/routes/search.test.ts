import { expect, test } from "bun:test";
import {
  createCollection,
  deleteCollection,
  moveCollection,
} from "@finds/core/device/actions/collections";
import { createFind, deleteFind, editFind, toggleReaction } from "@finds/core/device/actions/finds";
import { moveFind } from "@finds/core/testing/moveFind";
import { createGroup } from "@finds/core/device/actions/groups";
import { deleteMessage, sendMessage } from "@finds/core/device/actions/messages";
import { Refusal } from "@finds/core/refusal";
import { FACETS, INSIGHTS, UNSORTED } from "@finds/core/search/query";
import type { SearchQuery } from "@finds/core/search/query";
import type { SearchResult } from "@finds/core/search/result";
import { search } from "@finds/core/search/search";
import { allPages } from "@finds/core/search/testing/allPages";
import type { Searcher } from "@finds/core/search/testing/allPages";
import { bruteForce } from "@finds/core/search/testing/bruteForce";
import { Dice } from "@finds/core/search/testing/dice";
import {
  EMOJI,
  randomFindFields,
  randomPosition,
  randomQuery,
  randomText,
} from "@finds/core/search/testing/generators";
import { snapshotOf } from "@finds/core/search/testing/snapshot";
import { manualClock } from "@finds/core/testing/manualClock";
import { allRecords, testGroup } from "../sync/testing/testGroup";
import { joinGroup, openTestDevice, syncAll, withoutTimers } from "../sync/testing/testDevice";
import type { TestDevice } from "../sync/testing/testDevice";
import { createTestApp } from "../testing/testServer";

function onDevice(device: TestDevice): Searcher {
  return (query) => search(device.store.db, device.store.userId, query);
}

function onServer({ api }: TestDevice): Searcher {
  return (query) => api.call<SearchResult>("/search", { method: "POST", body: query });
}

/** Something a member might do, which the rules may refuse. */
async function randomAction(dice: Dice, device: TestDevice): Promise<unknown> {
  const { store } = device;
  const { id: groupId } = dice.pick(await allRecords(device.store.db, "groups"));
  const snapshot = await snapshotOf(device.store.db);
  const anyId = (rows: { id: string; groupId: string }[]): string | null =>
    dice.pick(rows.filter((row) => row.groupId === groupId))?.id ?? null;
  const [findId, messageId] = [anyId(snapshot.finds), anyId(snapshot.messages)];
  const [first, second] = [anyId(snapshot.collections), anyId(snapshot.collections)];
  const found = dice.maybe(0.5, () => randomPosition(dice));
  const fields = { ...randomFindFields(dice), foundLat: found?.lat, foundLng: found?.lng };
  const save = () => createFind(store, { groupId, fields, collectionIds: first ? [first] : [] });
  const react = () => findId && toggleReaction(store, findId, dice.pick(EMOJI));
  const addCollection = () => createCollection(store, { groupId, parentId: first, name: "Stay" });
  const actions = [
    ...Array.from({ length: 3 }, () => [save, react]).flat(),
    addCollection,
    addCollection,
    () => findId && editFind(store, findId, randomFindFields(dice)),
    () => findId && moveFind(store, findId, first, second),
    () => findId && deleteFind(store, findId),
    () => sendMessage(store, { groupId, findId, text: randomText(dice) }),
    () => messageId && dice.chance(0.5) && deleteMessage(store, messageId),
    () => first && moveCollection(store, first, dice.chance(0.7) ? second : null),
    () => first && dice.chance(0.4) && deleteCollection(store, first),
  ];
  try {
    return await dice.pick(actions)();
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

test.each([1, 2, 3])("the device, the server and brute force agree (seed %d)", async (seed) => {
  const dice = new Dice(seed);
  const clock = manualClock();
  await using server = await createTestApp({ now: () => clock.now() });
  const options = { clock: withoutTimers(() => clock.now()), newId: () => dice.uuid() };
  const deviceOf = async (name: string): Promise<TestDevice> =>
    openTestDevice(server, await server.signIn(name), options);
  const [ana, ben, cy] = [await deviceOf("Ana"), await deviceOf("Ben"), await deviceOf("Cy")];
  const trip = await createGroup(ana.store, "Trip");
  for (const member of [ben, cy]) await joinGroup(ana, trip.id, member);
  await joinGroup(ana, (await createGroup(ana.store, "Flat")).id, cy);
  await joinGroup(ben, (await createGroup(ben.store, "Ana's present")).id, cy);
  const devices = [ana, ben, cy];

  for (let round = 0; round < 8; round++) {
    for (let count = 0; count < 40; count++) {
      clock.advance(dice.pick([0, 0, 1, 1000]));
      await randomAction(dice, dice.pick(devices));
      if (dice.chance(0.15)) await dice.pick(devices).sync();
    }
    await syncAll(...devices);
    const snapshot = await snapshotOf(server.parts.db);
    for (let count = 0; count < 20; count++) {
      const device = dice.pick(devices);
      const [local, remote] = [onDevice(device), onServer(device)];
      const query = randomQuery(dice, snapshot, device.store.userId);
      const expected = bruteForce(snapshot, device.store.userId, query);
      expect(await allPages(query, local, remote), JSON.stringify(query)).toEqual(expected);
      const full = { ...query, insights: [...INSIGHTS] };
      expect(await remote(full), JSON.stringify(query)).toEqual(await local(full));
    }
  }
});

test("the next search reflects each kind of change, on the device and the server", async () => {
  await using world = await testGroup();
  const { ana, ben, groupId } = world;
  const { store } = ana;
  const collection = async (name: string): Promise<string> =>
    (await createCollection(store, { groupId, parentId: null, name })).id;
  const [stay, hotels, food] = [
    await collection("A"),
    await collection("B"),
    await collection("C"),
  ];
  const { id } = await world.save(ana, "Sofa", [food]);
  const liked = { reactions: [{ emoji: "👍", min: 1 }] };
  const steps: [SearchQuery, before: number, change: () => Promise<unknown>][] = [
    [{ text: "lamp" }, 0, () => editFind(store, id, { title: "Lamp" })],
    [{ collectionIds: [hotels] }, 0, () => moveFind(store, id, food, hotels)],
    [liked, 0, () => toggleReaction(store, id, "👍")],
    [liked, 1, () => toggleReaction(store, id, "👍")],
    [{ collectionIds: [stay] }, 0, () => moveCollection(store, hotels, stay)],
    [{ collectionIds: [UNSORTED] }, 0, () => deleteCollection(store, stay)],
    [{ text: "lamp" }, 1, () => deleteFind(store, id)],
  ];
  const totals = async (query: SearchQuery): Promise<number[]> => {
    const atOnce = await onDevice(ana)(query);
    await syncAll(ana, ben);
    return [atOnce, await onServer(ben)(query), await onDevice(ben)(query)].map(
      ({ total }) => total,
    );
  };
  for (const [query, before, change] of steps) {
    expect(await totals(query)).toEqual(Array(3).fill(before));
    await change();
    expect(await totals(query)).toEqual(Array(3).fill(1 - before));
  }
});

test("nothing in another group changes any part of an answer", async () => {
  await using world = await testGroup();
  const { ana, ben, server } = world;
  await world.save(ana, "Lamp");
  const { id: groupId } = await createGroup(ben.store, "Ana's present");
  const secret = await createCollection(ben.store, { groupId, parentId: null, name: "Ideas" });
  await syncAll(ana, ben);
  const queries: SearchQuery[] = [
    {},
    { text: "necklace" },
    { text: "necklase" },
    { text: "xamp" },
    { collectionIds: [secret.id] },
    { price: { currency: "GBP" } },
  ];
  const answers = (): Promise<SearchResult[]> =>
    Promise.all(
      queries.map((query) =>
        onServer(ana)({ ...query, facets: [...FACETS], insights: [...INSIGHTS] }),
      ),
    );
  const before = await answers();

  const fields = {
    type: "product",
    title: "Necklace camp",
    priceMinor: 1,
    currency: "GBP",
  } as const;
  await createFind(ben.store, { groupId, fields, collectionIds: [secret.id] });
  await ben.sync();
  expect((await onServer(ben)({ text: "necklase" })).total).toBe(1);
  expect(await answers()).toEqual(before);

  const person = await server.signIn("Ana");
  const refusals = [groupId, crypto.randomUUID()].map((id) =>
    person.refused("POST", "/search", { groupIds: [id] }),
  );
  const [foreign, unknown] = await Promise.all(refusals);
  expect(foreign).toMatchObject({ status: 403, code: "not_a_member" });
  expect(unknown).toEqual(foreign);
  expect((await server.visitor.refused("POST", "/search", {})).status).toBe(401);
});

test("a malformed query gets a 400 that names the field", async () => {
  await using world = await testGroup();
  const person = await world.server.signIn("Ana");
  const malformed: Record<string, unknown> = {
    text: "a".repeat(501),
    limit: 101,
    cursor: "nonsense",
    sort: "distance",
    tags: Array(101).fill("gift"),
    domains: ["not a site"],
    price: { currency: "euros" },
    reactions: [{ emoji: "like", min: 1 }],
    foundNear: { lat: 91, lng: 0, radiusKm: 1 },
    foundFrom: "yesterday",
    not: { types: ["sofa"] },
    colour: "green",
  };
  for (const [field, value] of Object.entries(malformed)) {
    const { status, message } = await person.refused("POST", "/search", { [field]: value });
    expect(status).toBe(400);
    expect(message).toContain(field);
  }
});
