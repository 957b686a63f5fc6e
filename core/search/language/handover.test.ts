import { expect, test } from "bun:test";
import { manualClock } from "../../testing/manualClock";
import type { SearchQuery } from "../query";
import type { SearchResult } from "../result";
import { Shelf } from "../testing/shelf";
import { ALONE_AFTER_MS, Handover, TYPING_PAUSE_MS } from "./handover";

const settle = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

/** One side's calls, which the test answers or fails when it chooses. */
function heldCalls(shelf: Shelf) {
  const calls: { query: SearchQuery; answer(): Promise<void>; fail(): Promise<void> }[] = [];
  const ask = (query: SearchQuery): Promise<SearchResult> =>
    new Promise((resolve, reject) => {
      calls.push({
        query,
        answer: () => shelf.search(query).then(resolve).then(settle),
        fail: () => (reject(new Error("dropped")), settle()),
      });
    });
  return { calls, ask };
}

async function scene(titles = ["sofa", "lamp"]) {
  const shelf = await Shelf.open();
  for (const title of titles) await shelf.put("finds", { title });
  const [device, server] = [heldCalls(shelf), heldCalls(shelf)];
  const clock = manualClock();
  const link = { isCurrent: true };
  const sides = {
    device: device.ask,
    server: server.ask,
    serverIsCurrent: async () => link.isCurrent,
  };
  const handover = new Handover(sides, clock);
  return {
    shelf,
    handover,
    link,
    device: device.calls,
    server: server.calls,
    wait: (ms: number) => (clock.advance(ms), settle()),
    shown: () => {
      const { from, result } = handover.current();
      return [from, ...(result?.hits.map((hit) => hit.find.title) ?? [])];
    },
  };
}

test("the device answers at once, and the server after a pause, with what only it has", async () => {
  const { shelf, handover, device, server, wait, shown } = await scene();
  handover.ask({ text: "sofa" });
  await device[0]?.answer();
  expect(shown()).toEqual(["device", "sofa"]);
  expect(server).toHaveLength(0);

  await wait(TYPING_PAUSE_MS);
  await shelf.put("finds", { title: "sofa bed" });
  await server[0]?.answer();
  expect(shown()).toEqual(["server", "sofa bed", "sofa"]);
  await wait(ALONE_AFTER_MS);
  expect(handover.current().alone).toBe(false);
});

test("keystrokes during a search are answered together, and the server hears only the last", async () => {
  const { handover, device, server, wait } = await scene();
  for (const text of ["s", "so", "sof"]) handover.ask({ text });
  await device[0]?.answer();
  await wait(TYPING_PAUSE_MS);
  expect(device.map(({ query }) => query.text)).toEqual(["s", "sof"]);
  expect(server.map(({ query }) => query.text)).toEqual(["sof"]);
});

test.each(["is slow", "drops the query"])(
  "the device stands alone when the server %s",
  async (fault) => {
    const { handover, device, server, wait, shown } = await scene();
    handover.ask({ text: "sofa" });
    await device[0]?.answer();
    await wait(TYPING_PAUSE_MS);
    if (fault !== "is slow") await server[0]?.fail();
    expect(handover.current().alone).toBe(false);
    await wait(ALONE_AFTER_MS);
    expect(handover.current()).toMatchObject({ alone: true, error: null });
    expect(shown()).toEqual(["device", "sofa"]);
    await server[0]?.answer();
    expect(handover.current().alone).toBe(fault !== "is slow");
  },
);

test("a late answer from either side never replaces a newer one", async () => {
  const { handover, device, server, wait, shown } = await scene();
  for (const text of ["sofa", "lamp"]) {
    handover.ask({ text });
    await wait(TYPING_PAUSE_MS);
  }
  await server[1]?.answer();
  await server[0]?.answer();
  await device[0]?.answer();
  await device[1]?.answer();
  expect(shown()).toEqual(["server", "lamp"]);
});

test("a write drops the server's answer, also one on its way, and asks nothing while it is unsent", async () => {
  const { shelf, handover, link, device, server, wait, shown } = await scene();
  handover.ask({ text: "sofa" });
  await device[0]?.answer();
  await wait(TYPING_PAUSE_MS);

  link.isCurrent = false;
  handover.refresh();
  await server[0]?.answer();
  await shelf.put("finds", { title: "my sofa" });
  await device[1]?.answer();
  await wait(ALONE_AFTER_MS);
  expect(shown()).toEqual(["device", "my sofa", "sofa"]);
  expect(server).toHaveLength(1);
});

test("scrolling goes on from the device when the server drops, and a refresh keeps the depth", async () => {
  const titles = Array.from({ length: 50 }, (_, index) => `find ${index}`);
  const { handover, device, server, wait, shown } = await scene(titles);
  handover.ask({});
  await device[0]?.answer();
  await wait(TYPING_PAUSE_MS);
  await server[0]?.answer();

  void handover.loadMore();
  void handover.loadMore();
  await server[1]?.fail();
  await device[1]?.answer();
  const newest = titles.toReversed().slice(0, 40);
  expect(shown()).toEqual(["server", ...newest]);
  expect(server).toHaveLength(2);

  handover.refresh();
  await device[2]?.answer();
  expect(shown()).toEqual(["device", ...newest]);
});

test("a device that fails says so, and recovers with the next query", async () => {
  const { handover, device, shown } = await scene();
  handover.ask({ text: "sofa" });
  await device[0]?.fail();
  expect(handover.current().error?.message).toBe("dropped");
  handover.ask({ text: "lamp" });
  await device[1]?.answer();
  expect([handover.current().error, ...shown()]).toEqual([null, "device", "lamp"]);
});
