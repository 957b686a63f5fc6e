import { expect, test } from "bun:test";
import { createCollection, deleteCollection } from "../../device/actions/collections";
import { createGroup } from "../../device/actions/groups";
import { purgeGroup } from "../../device/purge";
import { openDeviceStore } from "../../device/store";
import type { DeviceStore } from "../../device/store";
import { manualClock } from "../../testing/manualClock";
import { memoryConnection } from "../../testing/memoryDatabase";
import { including } from "./filters";
import { HISTORY_LIMITS, keepSearch, keptSearches } from "./history";

const clock = manualClock();
const newId = (): string => crypto.randomUUID();
const openStore = (): Promise<DeviceStore> =>
  openDeviceStore({ connection: memoryConnection(), userId: newId(), clock, newId });
const texts = async ({ db }: DeviceStore): Promise<string[]> =>
  (await keptSearches(db)).map(({ state }) => state.text);

test("recent searches push out older ones, but never a saved one", async () => {
  const store = await openStore();
  await keepSearch(store, { text: "saved", filters: [] }, true);
  for (const text of ["saved", "a", "b", "c", "d", "e", "f", "c"]) {
    clock.advance(1);
    await keepSearch(store, { text, filters: [] });
  }
  expect(await texts(store)).toEqual(["c", "f", "e", "d", "b", "saved"]);
});

test("saving one too many is refused and changes nothing", async () => {
  const store = await openStore();
  const save = (n: number) => keepSearch(store, { text: `${n}`, filters: [] }, true);
  for (let n = 0; n < HISTORY_LIMITS.saved; n++) await save(n);
  await expect(save(-1)).rejects.toThrow("You can save 100 searches");
  expect(await texts(store)).toHaveLength(HISTORY_LIMITS.saved);
});

test("a search that names a group is purged with it", async () => {
  const store = await openStore();
  const { id } = await createGroup(store, "Trip");
  await keepSearch(store, { text: "scoped", filters: [including("groupIds", id)] }, true);
  await keepSearch(store, { text: "free", filters: [] });
  await store.write((draft) => purgeGroup(draft, id));
  expect(await texts(store)).toEqual(["free"]);
});

test.each([0, 1, 2])("a search that names three groups is purged with number %d", async (lost) => {
  const store = await openStore();
  const groups = [];
  for (const name of ["Trip", "Flat", "Class"]) groups.push((await createGroup(store, name)).id);
  const [trip = "", flat = "", lessons = ""] = groups;
  const notes = await createCollection(store, { groupId: lessons, parentId: null, name: "Notes" });
  const filters = [
    including("groupIds", trip),
    including("groupIds", flat),
    including("collectionIds", notes.id),
  ];
  await keepSearch(store, { text: "all three", filters }, true);
  await deleteCollection(store, notes.id);
  await keepSearch(store, { text: "all three", filters });
  const other = await createGroup(store, "Other");
  await keepSearch(store, { text: "other", filters: [including("groupIds", other.id)] });

  await store.write((draft) => purgeGroup(draft, [trip, flat, lessons][lost] ?? ""));
  expect(await texts(store)).toEqual(["other"]);
});
