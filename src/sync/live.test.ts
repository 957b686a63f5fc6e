import { expect, test } from "bun:test";
import type { Fetch } from "@finds/core/api/http";
import { systemClock } from "@finds/core/clock";
import { createFind } from "@finds/core/device/actions/finds";
import { createGroup } from "@finds/core/device/actions/groups";
import { retryMessage, sendMessage } from "@finds/core/device/actions/messages";
import { unsentStates } from "@finds/core/device/outbox";
import { LiveSocket } from "@finds/core/sync/liveSocket";
import type { OpenSocket } from "@finds/core/sync/liveSocket";
import { startLiveSync } from "@finds/core/sync/liveSync";
import { Syncer } from "@finds/core/sync/syncer";
import { manualClock } from "@finds/core/testing/manualClock";
import { startTestServer } from "../testing/testServer";
import { allRecords, testGroup, titlesOn } from "./testing/testGroup";
import { offline, online, openTestDevice } from "./testing/testDevice";
import type { TestDevice } from "./testing/testDevice";

const realSocket: OpenSocket = (url) => new WebSocket(url);

async function until(holds: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await holds())) await Bun.sleep(5);
}

async function chatOn({ store }: TestDevice): Promise<string[]> {
  const messages = await allRecords(store.db, "messages");
  return messages.toSorted((a, b) => (a.seq ?? 0) - (b.seq ?? 0)).map(({ text }) => text);
}

test("a change on one device reaches another by the socket's signal alone", async () => {
  await using server = await startTestServer();
  // These devices have no timers, so polling can't be what brings it.
  const phone = await openTestDevice(server, await server.signIn("Ana"));
  const tablet = await openTestDevice(server, await server.signIn("Ana"));
  using running = new DisposableStack();
  for (const { store, api } of [phone, tablet]) {
    const live = running.adopt(startLiveSync(store, api, realSocket), (each) => each.stop());
    await live.syncer.sync();
  }
  const { id: groupId } = await createGroup(phone.store, "Trip");
  for (const title of ["First", "Second"]) {
    await createFind(phone.store, { groupId, fields: { type: "link", title } });
    await until(async () => (await titlesOn(tablet)).includes(title));
  }
  expect(await titlesOn(tablet)).toEqual(["First", "Second"]);
});

test.each([
  ["/sync/push", "arrives", ["/sync/push", "/sync/pull"]],
  ["/sync/push", "is lost", ["/sync/push", "/sync/push", "/sync/pull"]],
  ["/sync/pull", "arrives", ["/sync/push", "/sync/pull", "/sync/pull"]],
])("news heard before the reply to %s %s is pulled, and once", async (during, fate, expected) => {
  await using server = await startTestServer();
  const ana = await openTestDevice(server, await server.signIn("Ana"));
  await createGroup(ana.store, "Trip");
  const paths: string[] = [];
  ana.link = async (url, deliver) => {
    const { pathname } = new URL(url);
    const isTheOne = pathname === during && !paths.includes(during);
    paths.push(pathname);
    const reply = await deliver();
    if (isTheOne) ana.syncer.hearNews();
    return isTheOne && fate === "is lost" ? offline(url, deliver) : reply;
  };
  await ana.sync();
  expect(paths).toEqual([...expected]);
});

test("queued messages go over the socket in order, once, though an acknowledgement is lost", async () => {
  await using server = await startTestServer();
  const ana = await openTestDevice(server, await server.signIn("Ana"), { clock: systemClock });
  const { id: groupId } = await createGroup(ana.store, "Trip");
  for (const text of ["One", "Two", "Three"])
    await sendMessage(ana.store, { groupId, findId: null, text });

  const sent: string[] = [];
  const socket = new LiveSocket(ana.api, (url) => {
    const real = new WebSocket(url);
    const send = real.send.bind(real);
    real.send = (data: string) => {
      send(data);
      const { record } = JSON.parse(data) as { record?: { text: string } };
      if (record && sent.push(record.text) === 2) real.close();
    };
    return real;
  });
  socket.wake();
  await until(() => socket.isOpen());
  expect(await new Syncer(ana.store, ana.api, socket).sync()).toBe(true);
  expect(sent.slice(0, 2)).toEqual(["One", "Two"]);
  expect(await chatOn(ana)).toEqual(["One", "Two", "Three"]);
  await until(() => socket.isOpen());
  socket.stop();
});

test("a socket that stops answering is dropped and opened again", async () => {
  await using server = await startTestServer();
  const clock = manualClock(Date.now());
  const ana = await openTestDevice(server, await server.signIn("Ana"), { clock });
  const opened: WebSocket[] = [];
  const socket = new LiveSocket(ana.api, (url) => opened[opened.push(new WebSocket(url)) - 1]!);
  socket.wake();
  await until(() => socket.isOpen());
  opened[0]!.send = () => {};
  clock.advance(25_000);
  expect(socket.isOpen()).toBe(true);
  clock.advance(8000);
  expect(socket.isOpen()).toBe(false);
  clock.advance(500);
  await until(() => socket.isOpen());
  expect(opened).toHaveLength(2);
  socket.stop();
});

test("a request that hangs on a lost network doesn't hold up the next sync", async () => {
  const asked = Promise.withResolvers<void>();
  await using silent = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    fetch: () => (asked.resolve(), new Promise<Response>(() => {})),
  });
  await using server = await startTestServer();
  let origin = silent.url.origin;
  const routed: Fetch = (url, init) => fetch(url.replace(server.url, origin), init);
  const ana = await openTestDevice({ url: server.url, fetch: routed }, await server.signIn("Ana"));
  const hung = ana.syncer.sync();
  await asked.promise;
  ana.syncer.markOffline();
  expect(await hung).toBe(false);
  origin = server.url;
  expect(await ana.syncer.sync()).toBe(true);
});

test("a message fails after three attempts while connected, not offline, and can be retried", async () => {
  await using group = await testGroup();
  const { ana, ben, groupId } = group;
  const { id } = await sendMessage(ana.store, { groupId, findId: null, text: "Hello" });
  const stateAfter = async (attempts: number): Promise<string | undefined> => {
    for (let n = 0; n < attempts; n++) await ana.syncer.sync();
    return (await unsentStates(ana.store.db, "messages", [id])).get(id);
  };
  ana.link = offline;
  expect(await stateAfter(5)).toBe("queued");
  const fault = { error: { code: "internal", message: "Something went wrong." } };
  ana.link = async (url, deliver) =>
    url.endsWith("/push") ? Response.json(fault, { status: 500 }) : deliver();
  expect(await stateAfter(2)).toBe("queued");
  expect(ana.syncer.status).toMatchObject({ online: true, problem: "Something went wrong." });
  expect(await stateAfter(1)).toBe("failed");
  ana.link = online;
  expect(await stateAfter(1)).toBe("failed");
  await retryMessage(ana.store, id);
  expect(await stateAfter(1)).toBeUndefined();
  await ben.sync();
  expect(await chatOn(ben)).toEqual(["Hello"]);
});
