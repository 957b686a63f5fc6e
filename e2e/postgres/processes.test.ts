import { expect, test } from "bun:test";
import type { PullReply } from "@finds/core/api/shapes";
import { SESSION_ENDED } from "@finds/core/api/socket";
import type { SearchResult } from "@finds/core/search/result";
import { Dice } from "@finds/core/search/testing/dice";
import { checkWrites, pullEverything } from "../../src/cli/testing/crashDrill";
import { Traffic } from "../../src/cli/testing/traffic";
import type { Person } from "../../src/testing/caller";
import { draft, findBy, groupOf, pushOne, save } from "../../src/testing/records";
import { openTestSocket } from "../../src/testing/testSocket";
import { serverPair } from "./testing/serverPair";

const times = <Result>(count: number, work: (at: number) => Promise<Result>): Promise<Result[]> =>
  Promise.all(Array.from({ length: count }, (_, at) => work(at)));
const search = (person: Person, text?: string): Promise<SearchResult> =>
  person.ok("POST", "/search", { text });

test("a change and a sign-out on one process reach a device on the other", async () => {
  await using pair = await serverPair();
  const [ana, ben] = [await pair.first.signIn("Ana"), await pair.second.signIn("Ben")];
  const groupId = await groupOf(ana, ben);
  const socket = await openTestSocket(pair.second.url, ben);
  const find = await save(ana, "finds", findBy(ana.id, groupId));
  expect(await socket.next()).toEqual({ type: "changed", groupId });
  expect((await search(ben, "tram")).total).toBe(1);

  await save(ana, "finds", { ...find, title: "Ferry", updatedAt: find.updatedAt + 1 });
  expect((await search(ben)).hits.map((hit) => hit.find.title)).toEqual(["Ferry"]);

  await pair.first.resume(ben).ok("DELETE", `/devices/${ben.session.device.id}`);
  expect(await socket.closeCode).toBe(SESSION_ENDED);
});

test("amid writes on both, a cursor skips nothing and a search sees whole writes", async () => {
  await using pair = await serverPair();
  const ana = await pair.first.signIn("Ana");
  const either = (at: number): Person => (at % 2 ? ana : pair.second.resume(ana));
  const groupIds = [await groupOf(ana), await groupOf(ana)];
  const [saved, pulled] = [new Set<string>(), new Set<string>()];
  let isWriting = true;
  const writing = times(8, async (writer) => {
    for (let count = 0; count < 25; count++) {
      const groupId = groupIds[count % 2] as string;
      // In twos, so that an odd total would show half a write.
      const records = [findBy(ana.id, groupId), findBy(ana.id, groupId)];
      const changes = records.map((record) => ({ table: "finds", record }));
      await either(writer).ok("POST", "/sync/push", { changes });
      for (const { id } of records) saved.add(id);
    }
  }).finally(() => (isWriting = false));

  async function keepPulling(): Promise<void> {
    for (let since = "", turn = 0, isLast = false; !isLast; turn++) {
      isLast = !isWriting;
      const page = await either(turn).ok<PullReply>("GET", `/sync/pull?since=${since}`);
      for (const { id } of page.changes.finds) pulled.add(id);
      since = page.cursor;
    }
  }
  const searching = times(3, async () => {
    while (isWriting) {
      const query = { text: "tram", facets: ["types"] };
      const { total, hits, facets } = await ana.ok<SearchResult>("POST", "/search", query);
      const counted = facets.types?.[0]?.count ?? 0;
      expect([total % 2, counted, hits.length]).toEqual([0, total, Math.min(total, 20)]);
    }
  });
  await Promise.all([writing, keepPulling(), searching]);
  expect(saved.size).toBe(400);
  expect(pulled).toEqual(saved);
  expect((await search(either(0), "tram")).total).toBe(400);
});

test("rules hold when both processes are asked at once", async () => {
  await using pair = await serverPair();
  const ana = await pair.first.signIn("Ana");
  const there = pair.second.resume(ana);
  const [groupId, otherGroupId] = [await groupOf(ana), await groupOf(ana)];
  const accepted = async (...pushes: ReturnType<typeof pushOne>[]): Promise<number> =>
    (await Promise.all(pushes)).filter(({ status }) => status === "ok").length;

  for (let round = 0; round < 10; round++) {
    const [a, b] = (await times(2, () =>
      save(ana, "collections", draft({ groupId, name: "Stay", sortIndex: 0 })),
    )) as [Awaited<ReturnType<typeof save>>, Awaited<ReturnType<typeof save>>];
    const updatedAt = a.updatedAt + 1;
    const closingALoop = await accepted(
      pushOne(ana, "collections", { ...a, parentId: b.id, updatedAt }),
      pushOne(there, "collections", { ...b, parentId: a.id, updatedAt }),
    );
    const find = findBy(ana.id, groupId);
    const takingOneId = await accepted(
      pushOne(ana, "finds", find),
      pushOne(there, "finds", { ...find, groupId: otherGroupId }),
    );
    expect([closingALoop, takingOneId]).toEqual([1, 1]);
  }
});

test("killing one process amid writes loses nothing, and the other carries on", async () => {
  await using pair = await serverPair();
  const ana = await pair.first.signIn("Ana");
  const dice = new Dice(1);
  const traffic = new Traffic(dice, await groupOf(ana));
  let victim = pair.second;
  for (let round = 0; round < 3; round++) {
    await traffic.runUntil(victim.resume(ana), dice.between(10, 25), async () => {
      await Bun.sleep(dice.between(0, 20));
      await victim.stop("SIGKILL");
    });
    // This write waits for any that the killed process had asked to commit.
    await groupOf(ana);
    const held = await pullEverything(ana);
    checkWrites(traffic, held);
    const finds = [...held.values()].filter((record) => "title" in record);
    expect((await search(ana)).total).toBe(finds.length);
    traffic.goOnFrom(held);
    victim = await pair.spawn();
  }
  expect(traffic.counts.acknowledgedWrites).toBeGreaterThan(20);
});
