import { afterEach, beforeEach, expect, test } from "bun:test";
import { join } from "node:path";
import { createFind, deleteFind, editFind } from "@finds/core/device/actions/finds";
import { createGroup, removeMember } from "@finds/core/device/actions/groups";
import { listNotices } from "@finds/core/device/notices";
import { countPending } from "@finds/core/device/outbox";
import type { Find } from "@finds/core/records/types";
import { memoryConnection } from "@finds/core/testing/memoryDatabase";
import { scratchFolder } from "../cli/testing/findsProcess";
import { allRecords, titlesOn } from "../sync/testing/testGroup";
import { joinGroup, openTestDevice, syncAll } from "../sync/testing/testDevice";
import type { DeviceOptions, TestDevice } from "../sync/testing/testDevice";
import { startTestServer } from "../testing/testServer";
import type { TestServer } from "../testing/testServer";
import { backUp } from "./backUp";
import { restore } from "./restore";

let folder: ReturnType<typeof scratchFolder>;
let server: TestServer;
let ana: TestDevice;
let ben: TestDevice;
let groupId: string;

const dataDir = (): string => join(folder.path, "data");
const start = (): Promise<TestServer> =>
  startTestServer({ inMemory: false, env: { DATA_DIR: dataDir() } });
const takeBackup = (): Promise<unknown> =>
  backUp(server.parts.settings, join(folder.path, "backup"), () => {});

async function restoreServer(): Promise<void> {
  await server.stop();
  await restore(join(folder.path, "backup"), server.parts.settings, () => {});
  server = await start();
}

/** Follows the server to the port that it gets after a restore. */
async function deviceOf(name: string, options?: DeviceOptions): Promise<TestDevice> {
  const url = "http://finds.test";
  const send = (to: string, init?: RequestInit): Promise<Response> =>
    fetch(to.replace(url, server.url), init);
  return openTestDevice({ url, fetch: send }, await server.signIn(name), options);
}

const save = ({ store }: TestDevice, title: string, group = groupId): Promise<Find> =>
  createFind(store, { groupId: group, fields: { type: "link", title } });

async function titlesOnNewDevice(name: string): Promise<string[]> {
  const device = await deviceOf(name);
  await device.sync();
  return titlesOn(device);
}

beforeEach(async () => {
  folder = scratchFolder();
  server = await start();
  [ana, ben] = [await deviceOf("Ana"), await deviceOf("Ben")];
  groupId = (await createGroup(ana.store, "Lisbon trip")).id;
  await joinGroup(ana, groupId, ben);
  await ana.sync();
});
afterEach(async () => {
  await server.stop();
  folder[Symbol.dispose]();
});

test("devices send newer saves, edits, deletes and groups again, and miss nothing after", async () => {
  const [edited, deleted] = [await save(ben, "Draft"), await save(ben, "Deleted")];
  await syncAll(ana, ben);
  await takeBackup();
  await editFind(ben.store, edited.id, { title: "Edited" });
  await deleteFind(ben.store, deleted.id);
  await save(ben, "Ben's");
  await save(ana, "Private", (await createGroup(ana.store, "Gifts")).id);
  await syncAll(ana, ben);
  await save(ben, "Unsent");

  await restoreServer();
  expect(await titlesOnNewDevice("Ana")).toEqual(["Deleted", "Draft"]);
  await syncAll(ana, ben);
  await save(ana, "Later");
  await syncAll(ana, ben);

  const shared = ["Ben's", "Edited", "Later", "Unsent"];
  expect(await titlesOn(ben)).toEqual(shared);
  expect(await titlesOn(ana)).toEqual([...shared, "Private"].toSorted());
  expect(await titlesOnNewDevice("Ana")).toEqual(await titlesOn(ana));
  expect([await countPending(ana.store.db), await countPending(ben.store.db)]).toEqual([0, 0]);
  expect(await listNotices(ben.store)).toMatchObject([
    { message: expect.stringContaining("restored from a backup") },
  ]);
});

test("a newer account signs in again as itself, and its finds wait for a new invite", async () => {
  await takeBackup();
  const connection = memoryConnection();
  const before = await deviceOf("Cleo", { connection });
  await joinGroup(ana, groupId, before);
  await save(before, "Cleo's");
  await syncAll(before, ben);

  await restoreServer();
  expect(await before.syncer.sync()).toBe(false);
  expect(await before.sessions.read()).toBeNull();
  const cleo = await deviceOf("Cleo", { connection });
  expect(cleo.store.userId).toBe(before.store.userId);
  await syncAll(ana, ben, cleo);
  expect([await titlesOn(cleo), await titlesOn(ben)]).toEqual([["Cleo's"], ["Cleo's"]]);
  expect(await titlesOnNewDevice("Ben")).toEqual([]);

  await joinGroup(ana, groupId, cleo);
  await cleo.sync();
  expect(await titlesOnNewDevice("Ben")).toEqual(["Cleo's"]);
  expect(await countPending(cleo.store.db)).toBe(0);
});

test("a newer removal is undone only until the owner's device syncs", async () => {
  await save(ana, "Tram 28");
  await syncAll(ana, ben);
  await takeBackup();
  await removeMember(ana.store, groupId, ben.store.userId);
  await syncAll(ana, ben);

  await restoreServer();
  expect(await titlesOnNewDevice("Ben")).toEqual(["Tram 28"]);
  await syncAll(ana, ben);
  expect([await titlesOnNewDevice("Ben"), await titlesOn(ben)]).toEqual([[], []]);
});

test.each(["before", "after"])(
  "a member removed %s the backup who has joined again since keeps their finds",
  async (when) => {
    if (when === "after") await takeBackup();
    await removeMember(ana.store, groupId, ben.store.userId);
    await syncAll(ana, ben);
    expect(await allRecords(ben.store.db, "groups")).toEqual([]);
    if (when === "before") await takeBackup();
    await joinGroup(ana, groupId, ben);
    await save(ben, "Back again");
    await syncAll(ana, ben);

    await restoreServer();
    await syncAll(ana, ben);
    expect(await titlesOn(ben)).toEqual(["Back again"]);
    await joinGroup(ana, groupId, ben);
    await ben.sync();
    expect(await titlesOnNewDevice("Ben")).toEqual(["Back again"]);
  },
);
