import { afterEach, beforeEach, expect, test } from "bun:test";
import { SESSION_LIFETIME } from "../auth/sessions";
import { BODY_BYTES } from "../middleware/bodySize";
import { fillServerDisk } from "../testing/fullDisk";
import type { Person } from "../testing/caller";
import { findBy, groupOf, messageBy, pullAll, removeMember, save } from "../testing/records";
import { startSignInDesk } from "../testing/signInDesk";
import type { SignInDesk } from "../testing/signInDesk";
import { openTestSocket } from "../testing/testSocket";
import type { TestSocket } from "../testing/testSocket";
import { SOCKETS_PER_DEVICE } from "./connections";
import { BACKLOG_BYTES, MESSAGES_PER_DEVICE } from "./sockets";

let server: SignInDesk;
let ana: Person;
let groupId: string;
let socket: TestSocket;
beforeEach(async () => {
  server = await startSignInDesk({ env: { LOG_LEVEL: "silent" } });
  ana = await server.signIn("Ana");
  groupId = await groupOf(ana);
  socket = await openTestSocket(server.url, ana);
});
afterEach(() => server.stop());

const send = (record: object): object => ({ type: "message.send", record });

test("a change is signalled to each of a person's devices", async () => {
  const second = await openTestSocket(server.url, await server.signIn("Ana"));
  await save(ana, "finds", findBy(ana.id, groupId));
  for (const each of [socket, second])
    expect(await each.next()).toEqual({ type: "changed", groupId });
});

test("an open socket hears of a group from joining until removal", async () => {
  const ben = await server.signIn("Ben");
  const bens = await openTestSocket(server.url, ben);
  const joined = await groupOf(ana, ben);
  expect(await bens.changedGroups()).toEqual([joined]);
  await removeMember(ana, ben, joined);
  expect(await bens.changedGroups()).toEqual([joined]);
  await save(ana, "finds", findBy(ana.id, joined));
  expect(await bens.changedGroups()).toEqual([]);
  expect(await bens.ask(send(messageBy(ben.id, joined)))).toMatchObject({
    result: { status: "rejected", error: { code: "not_a_member" } },
  });
});

test("messages sent without waiting keep their order, and a repeat isn't doubled", async () => {
  const eager = await openTestSocket(server.url);
  const messages = Array.from({ length: 20 }, (_, index) =>
    messageBy(ana.id, groupId, `#${index}`),
  );
  eager.say({ type: "hello", sessionToken: ana.session.sessionToken });
  for (const message of [...messages, ...messages]) eager.say(send(message));
  const acknowledged: unknown[] = [];
  while (acknowledged.length < 2 * messages.length) {
    const heard = await eager.next();
    if (heard.type === "message.ack") acknowledged.push(heard.id);
  }
  const ids = messages.map(({ id }) => id);
  expect(acknowledged).toEqual([...ids, ...ids]);
  expect((await pullAll(ana)).changes.messages.map(({ id }) => id)).toEqual(ids);
});

test("the longest message fits, and a longer one is rejected by name", async () => {
  const { epoch } = await pullAll(ana);
  const longest = messageBy(ana.id, groupId, "🚋".repeat(10_000));
  expect(await socket.ask(send(longest))).toMatchObject({
    id: longest.id,
    epoch,
    result: { status: "ok" },
  });
  expect(await socket.ask(send(messageBy(ana.id, groupId, "x".repeat(10_001))))).toMatchObject({
    result: { status: "rejected", error: { message: expect.stringMatching(/^text: /) } },
  });
});

test("a fault on the server is an error, never a rejection that would drop the message", async () => {
  const makeRoom = await fillServerDisk(server.parts);
  const message = messageBy(ana.id, groupId, "🚋".repeat(10_000));
  expect(await socket.ask(send(message))).toMatchObject({
    type: "error",
    id: message.id,
    error: { code: "disk_full" },
  });
  await makeRoom();
  expect(await socket.ask(send(message))).toMatchObject({ result: { status: "ok" } });
});

test.each([
  "{",
  "null",
  '{"type":"dance"}',
  '{"type":"message.send"}',
  '{"type":"hello","sessionToken":"x"}',
])("%s gets an error and leaves the socket open", async (text) => {
  expect(await socket.ask(text)).toMatchObject({ type: "error", error: { code: "invalid" } });
  expect(await socket.ask({ type: "ping" })).toEqual({ type: "pong" });
});

test("a socket that starts with nonsense or an expired token is closed", async () => {
  const garbled = await openTestSocket(server.url);
  garbled.say("nonsense");
  expect(await garbled.closeCode).toBe(1008);
  server.clock.advance(SESSION_LIFETIME);
  expect(await (await openTestSocket(server.url, ana)).closeCode).toBe(4401);
});

test("an oversized frame closes the socket", async () => {
  socket.say("x".repeat(BODY_BYTES + 1));
  expect(await socket.closeCode).toBeOneOf([1006, 1009]);
});

test("a flood closes the socket", async () => {
  for (let count = 0; count <= MESSAGES_PER_DEVICE.times; count++) socket.say({ type: "ping" });
  expect(await socket.closeCode).toBe(1013);
});

test("messages can't pile up behind a slow disk", async () => {
  const disk = Promise.withResolvers<void>();
  let isSlow = false;
  await using slow = await startSignInDesk({
    flushed: () => (isSlow ? disk.promise : Promise.resolve()),
  });
  const ben = await slow.signIn("Ben");
  const bens = await openTestSocket(slow.url, ben);
  isSlow = true;
  const message = send(messageBy(ben.id, groupId, "x".repeat(100_000)));
  for (let sent = 0; sent <= 2 * BACKLOG_BYTES; sent += 100_000) bens.say(message);
  expect(await bens.closeCode).toBeOneOf([1006, 1013]);
  disk.resolve();
});

test("a device's oldest socket gives way past the limit", async () => {
  for (let count = 0; count < SOCKETS_PER_DEVICE; count++) await openTestSocket(server.url, ana);
  expect(await socket.closeCode).toBe(1008);
});

test("stopping the server closes sockets with a code that asks for a reconnect", async () => {
  await server.stop();
  expect(await socket.closeCode).toBe(1012);
});
