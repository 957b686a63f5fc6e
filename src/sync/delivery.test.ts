import { describe, expect, test } from "bun:test";
import { addFind, deleteFind, editFind, toggleReaction } from "@finds/core/device/actions/finds";
import { createGroup, renameGroup, renameSelf } from "@finds/core/device/actions/groups";
import { markChatRead, sendMessage } from "@finds/core/device/actions/messages";
import { countPending } from "@finds/core/device/outbox";
import { pullPage } from "@finds/core/sync/pull";
import { allRecords, testGroup, titlesOn } from "./testing/testGroup";
import { joinGroup, offline, online, syncAll } from "./testing/testDevice";
import type { Link, TestDevice } from "./testing/testDevice";

const MINUTE = 60_000;

function saveMany({ store }: TestDevice, groupId: string, count: number): Promise<void> {
  return store.write(async (draft) => {
    for (let n = 0; n < count; n++) {
      await addFind(draft, { groupId, fields: { type: "link", title: `Find ${n}` } });
    }
  });
}

const losingReplyTo =
  (path: string): Link =>
  async (url, deliver) => {
    const response = await deliver();
    return url.includes(path) ? offline(url, deliver) : response;
  };

describe("everything arrives", () => {
  test("a find saved before another device's pull and pushed after it", async () => {
    await using group = await testGroup();
    await group.save(group.ana, "Saved at 10:00");
    group.clock.advance(5 * MINUTE);
    await group.ben.sync();
    group.clock.advance(5 * MINUTE);
    await syncAll(group.ana, group.ben);
    expect(await titlesOn(group.ben)).toEqual(["Saved at 10:00"]);
  });

  test("5,000 records with one timestamp, across pages, with progress", async () => {
    await using group = await testGroup();
    const progress: (number | null)[] = [];
    group.ben.syncer.statusChanged.subscribe((status) => progress.push(status.progress));
    await saveMany(group.ana, group.groupId, 5000);
    await syncAll(group.ana, group.ben);
    const finds = await allRecords(group.ben.store.db, "finds");
    expect(finds).toHaveLength(5000);
    expect(new Set(finds.map((find) => find.updatedAt)).size).toBe(1);
    expect(progress.filter((share) => share !== null)).toEqual([0.2, 0.4, 0.6, 0.8]);
  });

  test("large records, in pages of about a megabyte", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    await ana.store.write(async (draft) => {
      const fields = { type: "link", title: "Essay", note: "x".repeat(10_000) } as const;
      for (let n = 0; n < 250; n++) await addFind(draft, { groupId, fields });
    });
    await ana.sync();
    const pageSizes: number[] = [];
    ben.link = async (_url, deliver) => {
      const response = await deliver();
      pageSizes.push((await response.clone().text()).length);
      return response;
    };
    await ben.sync();
    expect(await titlesOn(ben)).toHaveLength(250);
    expect(pageSizes).toHaveLength(3);
    expect(Math.max(...pageSizes)).toBeLessThan(1_020_000);
  });

  test("a group's old finds and people, on joining after a sync", async () => {
    await using group = await testGroup();
    await group.save(group.ben, "Old find");
    await group.ben.sync();
    const cleo = await group.deviceOf("Cleo");
    await cleo.sync();
    await joinGroup(group.ana, group.groupId, cleo);
    expect(await titlesOn(cleo)).toEqual(["Old find"]);
    const people = await allRecords(cleo.store.db, "users");
    expect(people.map((user) => user.displayName).toSorted()).toEqual(["Ana", "Ben", "Cleo"]);
  });

  test("the group itself on the first page, even if it was renamed last", async () => {
    await using group = await testGroup();
    await saveMany(group.ana, group.groupId, 1100);
    await renameGroup(group.ana.store, group.groupId, "Porto trip");
    await group.ana.sync();
    const tablet = await group.deviceOf("Ben");
    expect(await pullPage(tablet.store, tablet.api)).toMatchObject({ hasMore: true });
    expect(await allRecords(tablet.store.db, "groups")).toMatchObject([{ name: "Porto trip" }]);
  });

  test("a new name, in every group and on a device with no group", async () => {
    await using group = await testGroup();
    const [phone, tablet] = [await group.deviceOf("Cleo"), await group.deviceOf("Cleo")];
    await renameSelf(phone.store, "Cléo");
    await renameSelf(group.ben.store, "Benjamin");
    await syncAll(phone, tablet, group.ben, group.ana);
    expect(await allRecords(tablet.store.db, "users")).toMatchObject([{ displayName: "Cléo" }]);
    const names = (await allRecords(group.ana.store.db, "users")).map((user) => user.displayName);
    expect(names.toSorted()).toEqual(["Ana", "Benjamin"]);
  });

  test("a read marker, on its owner's devices only", async () => {
    await using group = await testGroup();
    const tablet = await group.deviceOf("Ben");
    await markChatRead(group.ben.store, group.groupId, 2);
    await syncAll(group.ben, tablet, group.ana);
    expect(await allRecords(tablet.store.db, "readMarkers")).toMatchObject([{ seq: 2 }]);
    expect(await allRecords(group.ana.store.db, "readMarkers")).toEqual([]);
  });
});

describe("a bad network", () => {
  test("an edit made during a slow pull stays, and is still pending", async () => {
    await using group = await testGroup();
    const { ana } = group;
    const find = await group.save(ana, "First");
    await ana.sync();
    const tablet = await group.deviceOf("Ana");
    await tablet.sync();
    await editFind(tablet.store, find.id, { title: "From the tablet" });
    await tablet.sync();
    ana.link = async (_url, deliver) => {
      const response = await deliver();
      group.clock.advance(MINUTE);
      await editFind(ana.store, find.id, { title: "During the pull" });
      return response;
    };
    await pullPage(ana.store, ana.api);
    expect(await titlesOn(ana)).toEqual(["During the pull"]);
    expect(await countPending(ana.store.db)).toBe(1);
  });

  test("an acknowledgement clears only the version that was sent", async () => {
    await using group = await testGroup();
    const { ana } = group;
    const find = await group.save(ana, "First");
    ana.link = async (_url, deliver) => {
      ana.link = offline;
      await editFind(ana.store, find.id, { title: "Second" });
      return deliver();
    };
    await ana.syncer.sync();
    expect(await titlesOn(ana)).toEqual(["Second"]);
    expect(await countPending(ana.store.db)).toBe(1);
  });

  test("the echo of a create doesn't bring back a deleted find", async () => {
    await using group = await testGroup();
    const { ana } = group;
    const find = await group.save(ana, "Short-lived");
    ana.link = losingReplyTo("/sync/pull");
    await ana.syncer.sync();
    ana.link = online;
    await deleteFind(ana.store, find.id);
    await pullPage(ana.store, ana.api);
    expect(await titlesOn(ana)).toEqual([]);
    await syncAll(ana, group.ben);
    expect([await titlesOn(ana), await titlesOn(group.ben)]).toEqual([[], []]);
  });

  test("a lost reply to a push makes no duplicate", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const find = await group.save(ana, "Once");
    await toggleReaction(ana.store, find.id, "👍");
    await sendMessage(ana.store, { groupId, findId: null, text: "Hello" });
    ana.link = losingReplyTo("/sync/push");
    expect(await ana.syncer.sync()).toBe(false);
    await ben.sync();
    ana.link = online;
    await ana.sync();
    expect(await pullPage(ben.store, ben.api)).toMatchObject({ records: 0 });
    for (const table of ["finds", "reactions", "messages"] as const) {
      expect(await allRecords(ben.store.db, table)).toHaveLength(1);
    }
    expect(ana.syncer.status).toMatchObject({ online: true, pending: 0 });
  });

  test("a lost reply to a refresh signs no one out", async () => {
    await using group = await testGroup();
    const { ana } = group;
    const before = await ana.sessions.read();
    group.clock.advance((before?.refreshAt ?? 0) - group.clock.now());
    ana.link = losingReplyTo("/auth/refresh");
    expect(await ana.syncer.sync()).toBe(false);
    expect(await ana.sessions.read()).toEqual(before);
    ana.link = online;
    await ana.sync();
    expect((await ana.sessions.read())?.sessionToken).not.toBe(before?.sessionToken);
  });

  test.each([
    [200, "<html>Log in to the Wi-Fi</html>", "text/html"],
    [401, "<html>Log in to the Wi-Fi</html>", "text/html"],
    [403, "<html>Log in to the Wi-Fi</html>", "text/html"],
    [200, '{"portal":true}', "application/json"],
    [502, "", "text/plain"],
  ])("a portal's %d %s counts as offline and clears nothing", async (status, body, type) => {
    await using group = await testGroup();
    const { ana } = group;
    await group.save(ana, "Kept");
    ana.link = async () => new Response(body, { status, headers: { "content-type": type } });
    expect(await ana.syncer.sync()).toBe(false);
    expect(ana.syncer.status).toMatchObject({ online: false, pending: 1, problem: null });
    expect(await ana.sessions.read()).not.toBeNull();
    ana.link = online;
    await syncAll(ana, group.ben);
    expect(await titlesOn(group.ben)).toEqual(["Kept"]);
  });

  test("10,000 finds and 200 pending writes survive a restart offline", async () => {
    await using group = await testGroup();
    const { ana } = group;
    await saveMany(ana, group.groupId, 10_000);
    await ana.sync();
    ana.link = offline;
    for (let n = 0; n < 200; n++) await group.save(ana, `Offline ${n}`);
    await ana.restart();
    await ana.syncer.sync();
    expect(await titlesOn(ana)).toHaveLength(10_200);
    expect(ana.syncer.status).toMatchObject({ online: false, pending: 200 });
    expect(await ana.sessions.read()).not.toBeNull();
  });

  test("a dead session signs out and keeps the queue", async () => {
    await using group = await testGroup();
    const { ana } = group;
    let signOuts = 0;
    ana.api.signedOut.subscribe(() => signOuts++);
    await ana.api.call(`/devices/${(await ana.sessions.read())?.deviceId}`, { method: "DELETE" });
    await createGroup(ana.store, "Unsent");
    expect(await ana.syncer.sync()).toBe(false);
    expect([signOuts, await ana.sessions.read(), await countPending(ana.store.db)]).toEqual([
      1,
      null,
      1,
    ]);
  });

  test("a queue is never sent with another account's session", async () => {
    await using group = await testGroup();
    const { ana, ben } = group;
    await ana.api.call(`/devices/${(await ana.sessions.read())?.deviceId}`, { method: "DELETE" });
    await ana.sessions.write(await ben.sessions.read());
    await group.save(ana, "Ana's");
    expect(await ana.syncer.sync()).toBe(false);
    expect(await ana.sessions.read()).toEqual(await ben.sessions.read());
    expect(await allRecords(group.server.parts.db, "finds")).toEqual([]);
  });
});
