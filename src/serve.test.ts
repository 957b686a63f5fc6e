import { expect, test } from "bun:test";
import { copyFileSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { databasePath } from "./db/open";
import { groupOf, pullAll } from "./testing/records";
import { startTestServer } from "./testing/testServer";

test("a sign-in and its data outlive a restart on another port", async () => {
  await using folder = await startTestServer();
  const options = { inMemory: false, env: { DATA_DIR: folder.parts.settings.DATA_DIR } };
  const before = await startTestServer(options);
  const ana = await before.signIn("Ana");
  const groupId = await groupOf(ana);
  await before.stop();

  await using after = await startTestServer(options);
  const { changes } = await pullAll(after.withToken(ana.session.sessionToken));
  expect(changes.groups).toMatchObject([{ id: groupId }]);
});

test("an account made after a copy of the database gets the same id on that copy", async () => {
  await using folder = await startTestServer();
  const [live, copy] = ["live", "copy"].map((name) =>
    join(folder.parts.settings.DATA_DIR, name),
  ) as [string, string];
  await (await startTestServer({ inMemory: false, env: { DATA_DIR: live } })).stop();
  mkdirSync(copy);
  copyFileSync(databasePath(live), databasePath(copy));

  await using first = await startTestServer({ inMemory: false, env: { DATA_DIR: live } });
  await using second = await startTestServer({ inMemory: false, env: { DATA_DIR: copy } });
  const { id } = await first.signIn("Ana");
  expect((await second.signIn("Ana")).id).toBe(id);
  expect((await folder.signIn("Ana")).id).not.toBe(id);
});

test("stopping lets an open request finish and takes no new one", async () => {
  const [arrived, released] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
  const server = await startTestServer({
    courier() {
      arrived.resolve();
      return released.promise;
    },
  });
  const open = server.visitor.call("POST", "/auth/email", { email: "ana@example.org" });
  await arrived.promise;
  const stopped = server.stop();
  await expect(server.visitor.call("GET", "/health")).rejects.toThrow();
  released.resolve();
  expect((await open).status).toBe(200);
  await stopped;
});

test("a port that is taken is an error, not a shared port", async () => {
  await using server = await startTestServer();
  const again = startTestServer({ env: { PORT: new URL(server.url).port } });
  await expect(again).rejects.toHaveProperty("code", "EADDRINUSE");
});

test("the demo signs anyone in as its user, and only in memory on loopback", async () => {
  const demoIdentity = { kind: "email", subject: "ana@example.org" } as const;
  await using demo = await startTestServer({ demoIdentity });
  const { id } = await demo.signIn("Ana");
  expect(await demo.visitor.ok("GET", "/auth/methods")).toMatchObject({ demo: true });
  expect(await demo.visitor.ok("POST", "/auth/demo", { platform: "web" })).toMatchObject({
    user: { id },
  });

  for (const options of [{ inMemory: false }, { env: { HOST: "0.0.0.0" } }]) {
    await expect(startTestServer({ demoIdentity, ...options })).rejects.toThrow("only in memory");
  }
});
