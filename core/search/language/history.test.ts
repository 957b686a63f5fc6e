import { expect, test } from "bun:test";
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
