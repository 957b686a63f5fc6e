import { describe, expect, test } from "bun:test";
import { keepUnsentText, readUnsentText } from "@finds/core/chat/unsentText";
import { answerEvent, changeAttachments, createEvent } from "@finds/core/device/actions/events";
import { deleteFind } from "@finds/core/device/actions/finds";
import { removeMember } from "@finds/core/device/actions/groups";
import { markChatRead, sendMessage } from "@finds/core/device/actions/messages";
import { listEvents, readEvent } from "@finds/core/device/reads/events";
import { firstUnreadSeq, readThread } from "@finds/core/device/reads/messages";
import { testGroup } from "./testing/testGroup";
import type { TestGroup } from "./testing/testGroup";
import { syncAll } from "./testing/testDevice";
import type { TestDevice } from "./testing/testDevice";

const HOUR = 3_600_000;

describe("reading a chat", () => {
  async function say(
    { groupId }: TestGroup,
    { store }: TestDevice,
    ...texts: string[]
  ): Promise<void> {
    for (const text of texts) await sendMessage(store, { groupId, findId: null, text });
  }

  async function shown(
    { groupId }: TestGroup,
    { store }: TestDevice,
    count = 50,
  ): Promise<string[]> {
    const { messages } = await readThread(store, { groupId, findId: null }, count);
    return messages.map(({ text, state }) => (state === "sent" ? text : `${text} (${state})`));
  }

  test("unsent messages come last as typed, then every device has the server's order", async () => {
    await using group = await testGroup();
    const { ana, ben, clock } = group;
    await say(group, ben, "1", "2", "3", "4");
    clock.advance(HOUR);
    await say(group, ana, "later");
    await ana.sync();
    await say(group, ana, "latest");
    expect(await shown(group, ben)).toEqual(["1", "2", "3", "4"].map((text) => `${text} (queued)`));
    expect(await shown(group, ana)).toEqual(["later", "latest (queued)"]);

    await syncAll(ben, ana);
    for (const device of [ana, ben]) {
      expect(await shown(group, device)).toEqual(["later", "1", "2", "3", "4", "latest"]);
    }
  });

  test("a page holds the newest messages and no comments", async () => {
    await using group = await testGroup();
    const { ana, groupId } = group;
    const { id: findId } = await group.save(ana, "Hotel");
    await say(group, ana, "a", "b", "c");
    await sendMessage(ana.store, { groupId, findId, text: "a comment" });
    await ana.sync();

    expect(await shown(group, ana, 2)).toEqual(["b", "c"]);
    expect((await readThread(ana.store, { groupId, findId: null }, 2)).hasOlder).toBe(true);
    expect((await readThread(ana.store, { groupId, findId: null }, 3)).hasOlder).toBe(false);
    expect((await readThread(ana.store, { groupId, findId }, 3)).messages).toMatchObject([
      { text: "a comment" },
    ]);
  });

  test("a member may delete their own messages, and the owner anyone's", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    await say(group, ana, "from Ana");
    await say(group, ben, "from Ben");
    await syncAll(ana, ben);
    const deletable = async ({ store }: TestDevice): Promise<boolean[]> =>
      (await readThread(store, { groupId, findId: null }, 5)).messages.map((row) => row.mayDelete);
    expect(await deletable(ana)).toEqual([true, true]);
    expect(await deletable(ben)).toEqual([false, true]);
  });

  test("what one device has shown is read on the person's others", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const laptop = await group.deviceOf("Ben");
    await say(group, ana, "Hello");
    await syncAll(ana, ben, laptop);
    expect(await firstUnreadSeq(ana.store, groupId)).toBeNull();
    const seq = await firstUnreadSeq(laptop.store, groupId);
    expect(seq).toBeNumber();

    await markChatRead(ben.store, groupId, seq ?? 0);
    await syncAll(ben, laptop);
    expect(await firstUnreadSeq(laptop.store, groupId)).toBeNull();
  });

  test("half-typed text outlives a restart, but not the group", async () => {
    await using group = await testGroup();
    const { ana, ben, groupId } = group;
    const chat = { groupId, findId: null };
    await keepUnsentText(ben.store, chat, "What about");
    await ben.restart();
    expect(await readUnsentText(ben.store, chat)).toBe("What about");

    await removeMember(ana.store, groupId, ben.store.userId);
    await syncAll(ana, ben);
    expect(await readUnsentText(ben.store, chat)).toBe("");
  });
});

describe("reading events", () => {
  function plan(
    { ana, groupId, clock }: TestGroup,
    title: string,
    inHours: number,
  ): Promise<{ id: string }> {
    const startAt = clock.now() + inHours * HOUR;
    return createEvent(ana.store, groupId, { title, startAt, endAt: startAt + 2 * HOUR });
  }

  test("upcoming ones come soonest first, then past ones latest first", async () => {
    await using group = await testGroup();
    for (const hours of [48, -72, -1, 24, -24]) await plan(group, `${hours}`, hours);
    const listed = async (count: number): Promise<unknown> => {
      const { upcoming, past, hasMore } = await listEvents(group.ana.store, group.groupId, count);
      return [
        ...[upcoming, past].map((rows) => rows.map(({ event }) => event.title).join()),
        hasMore,
      ];
    };
    expect(await listed(5)).toEqual(["-1,24,48", "-24,-72", false]);
    expect(await listed(4)).toEqual(["-1,24,48", "-24", true]);
    expect(await listed(2)).toEqual(["-1,24", "", true]);
  });

  test("a member counts once, by their latest answer, and only while a member", async () => {
    await using group = await testGroup();
    const { ana, ben, clock, groupId } = group;
    const laptop = await group.deviceOf("Ben");
    const { id } = await plan(group, "Fado", 24);
    await syncAll(ana, ben, laptop);
    await answerEvent(ben.store, id, "going");
    clock.advance(1000);
    await answerEvent(laptop.store, id, "maybe");
    await syncAll(laptop, ben, ana);
    expect((await readEvent(ana.store, id))?.answers).toMatchObject({
      going: [],
      maybe: [{ displayName: "Ben" }],
    });
    expect(await readEvent(ben.store, id)).toMatchObject({ ownAnswer: "maybe", mayEdit: false });

    await removeMember(ana.store, groupId, ben.store.userId);
    expect((await readEvent(ana.store, id))?.answers.maybe).toEqual([]);
  });

  test("a find attached by two people shows once, and goes when it is deleted", async () => {
    await using group = await testGroup();
    const { ana, ben } = group;
    const { id } = await plan(group, "Fado", 24);
    const find = await group.save(ana, "Tavern");
    await syncAll(ana, ben);
    for (const { store } of [ana, ben]) await changeAttachments(store, id, { attach: [find.id] });
    await syncAll(ana, ben);
    expect((await readEvent(ana.store, id))?.hits).toMatchObject([{ find: { title: "Tavern" } }]);

    await deleteFind(ana.store, find.id);
    expect((await readEvent(ana.store, id))?.findIds).toEqual([]);
  });
});
