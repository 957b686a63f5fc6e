import { describe, expect, test } from "bun:test";
import { deleteFind } from "@finds/core/device/actions/finds";
import { deleteMessage, sendMessage } from "@finds/core/device/actions/messages";
import { listNotices } from "@finds/core/device/notices";
import { countPending, unsentStates } from "@finds/core/device/outbox";
import { MESSAGE_ATTEMPTS, pushQueued } from "@finds/core/sync/push";
import { allRecords, testGroup } from "./testing/testGroup";
import { online, syncAll } from "./testing/testDevice";
import type { TestDevice } from "./testing/testDevice";

async function failToSend(device: TestDevice, id: string, arrives: boolean): Promise<void> {
  device.link = async (_url, deliver) => {
    if (arrives) await deliver();
    return Response.json({ error: { code: "internal", message: "A fault" } }, { status: 500 });
  };
  for (let attempt = 0; attempt < MESSAGE_ATTEMPTS; attempt++) {
    await pushQueued(device.store, device.api).catch(() => {});
  }
  device.link = online;
  expect((await unsentStates(device.store.db, "messages", [id])).get(id)).toBe("failed");
}

describe("a failed message doesn't stay pending for good", () => {
  test("when its find is deleted, its text is handed back", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const find = await group.save(ana, "Tram 28");
    await syncAll(ana, ben);
    const comment = await sendMessage(ben.store, { groupId, findId: find.id, text: "Go early" });
    await failToSend(ben, comment.id, false);
    await deleteFind(ana.store, find.id);
    await syncAll(ana, ben);

    expect(await countPending(ben.store.db)).toBe(0);
    expect(await listNotices(ben.store)).toMatchObject([{ lostText: "Go early" }]);
  });

  test.each(["kept", "deleted"])("when it did arrive, and was %s", async (fate) => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const message = await sendMessage(ben.store, { groupId, findId: null, text: "Hello" });
    await failToSend(ben, message.id, true);
    await ana.sync();
    if (fate === "deleted") await deleteMessage(ana.store, message.id);
    await syncAll(ana, ben);

    expect(await countPending(ben.store.db)).toBe(0);
    const held = await allRecords(ben.store.db, "messages");
    expect(held).toEqual(await allRecords(ana.store.db, "messages"));
    expect(held).toHaveLength(fate === "kept" ? 1 : 0);
  });
});

test.each([
  [429, "rate_limited"],
  [503, "unavailable"],
  [507, "disk_full"],
])("a message outlasts any number of %d replies, and then goes by itself", async (status, code) => {
  await using group = await testGroup();
  const { ana, ben, groupId } = group;
  await sendMessage(ben.store, { groupId, findId: null, text: "Hello" });
  ben.link = async () => Response.json({ error: { code, message: "Not now" } }, { status });
  for (let attempt = 0; attempt <= MESSAGE_ATTEMPTS; attempt++) {
    expect(await ben.syncer.sync()).toBe(false);
  }
  ben.link = online;
  await syncAll(ben, ana);

  expect(await allRecords(ana.store.db, "messages")).toMatchObject([{ text: "Hello" }]);
});
