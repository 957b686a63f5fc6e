import { beforeEach, expect, test } from "bun:test";
import type { Group, Message } from "../../records/types";
import { memoryConnection } from "../../testing/memoryDatabase";
import { createFind } from "../actions/finds";
import { createGroup, leaveGroup } from "../actions/groups";
import { markChatRead, sendMessage } from "../actions/messages";
import { openDeviceStore } from "../store";
import type { DeviceStore } from "../store";
import { readGroupOutlines } from "./collections";
import { countUnread, listGroups, readGroup, summariseGroups } from "./groups";
import { savedPlaces } from "./savedPlaces";
import { readVocabulary } from "./vocabulary";

const newId = (): string => crypto.randomUUID();
const [ana, ben] = [newId(), newId()];
const stamps = { updatedAt: 1, deleted: false } as const;

let store: DeviceStore;
let trip: Group;

beforeEach(async () => {
  let time = 1000;
  const clock = { now: () => time++, after: () => () => {} };
  store = await openDeviceStore({ connection: memoryConnection(), userId: ana, clock, newId });
  trip = await createGroup(store, "Trip");
});

function receive(...messages: Partial<Message>[]): Promise<void> {
  const usual = { groupId: trip.id, findId: null, authorId: ben, text: "Hi", sentAt: 5, seq: 1 };
  const records = messages.map((message) => ({ ...stamps, ...usual, id: newId(), ...message }));
  return store.write((draft) => draft.writer.put("messages", records));
}

test("unread counts others' chat messages past the marker, by sequence and not by time", async () => {
  await receive({ seq: 1, sentAt: 900 }, { seq: 2 }, { seq: 3, authorId: ana });
  await receive({ seq: 4, findId: newId() }, { seq: 5, sentAt: 1 });
  expect(await countUnread(store, trip.id)).toBe(3);
  await markChatRead(store, trip.id, 2);
  expect(await countUnread(store, trip.id)).toBe(1);
});

test("counting stops at 100", async () => {
  await receive(...Array.from({ length: 150 }, (_, index) => ({ seq: index + 1 })));
  expect(await countUnread(store, trip.id)).toBe(100);
});

test("the most recently active group is first, unsent messages included", async () => {
  await receive({ text: "Landed" });
  await createGroup(store, "Flat");
  expect(await summariseGroups(store)).toMatchObject([
    { name: "Flat", latest: null, unread: 0 },
    { name: "Trip", latest: { userId: ben, text: "Landed" }, unread: 1 },
  ]);
  await sendMessage(store, { groupId: trip.id, findId: null, text: "On my way" });
  expect((await summariseGroups(store))[0]).toMatchObject({ latest: { text: "On my way" } });
});

test("a group that was left is hidden before the server knows", async () => {
  const group = { ...trip, id: newId(), name: "Bees", ownerId: ben };
  const membership = { ...stamps, id: newId(), groupId: group.id, userId: ana, joinedAt: 1 };
  await store.write(async ({ writer }) => {
    await writer.put("groups", [group]);
    await writer.put("memberships", [{ ...membership, role: "member" }]);
  });
  const fields = { type: "place", title: "Hives", lat: 1, lng: 2, brand: "Acme" } as const;
  await createFind(store, { groupId: group.id, fields });
  expect(await listGroups(store)).toEqual([group, trip]);
  expect(await savedPlaces(store)).toMatchObject([{ name: "Hives", groupName: "Bees" }]);

  await leaveGroup(store, group.id);
  expect(await listGroups(store)).toEqual([trip]);
  expect(await readGroup(store, group.id)).toBeNull();
  expect(await readGroupOutlines(store)).toMatchObject([{ name: "Trip" }]);
  expect(await savedPlaces(store)).toEqual([]);
  expect(await readVocabulary(store)).toMatchObject({ groups: [{ name: "Trip" }], brands: [] });
});

test("typing knows every brand, tag and site, past the hundred that a facet lists", async () => {
  const names = Array.from({ length: 120 }, (_, index) => `n${100 + index}`);
  for (const name of names) {
    const fields = { title: name, brand: name, tags: [name], url: `https://${name}.example` };
    await createFind(store, { groupId: trip.id, fields: { type: "link", ...fields } });
  }
  expect(await readVocabulary(store)).toMatchObject({
    brands: names,
    tags: names,
    domains: names.map((name) => `${name}.example`),
  });
});
