import { expect, test } from "bun:test";
import { rmSync } from "node:fs";
import { listNotices } from "@finds/core/device/notices";
import { checksum } from "../../src/backup/manifest";
import { databasePath } from "../../src/db/open";
import { installation } from "../../src/move/testing/installation";
import { openPostgres } from "../../src/postgres/openPostgres";
import { runSql, scratchPostgres } from "../../src/testing/postgres";

const SERVE = "serve --api-only";

test("after a move a device syncs from where it was, searches and downloads", async () => {
  using site = await installation();
  await using postgres = await scratchPostgres();
  const env = { DATABASE_URL: postgres.url };
  const before = await checksum(databasePath(site.dataDir));
  await site.save("Saved during the move");

  const { exitCode, stdout } = await site.finds("move", env);
  expect([exitCode, stdout]).toEqual([0, expect.stringContaining("Search index: 3 of 3")]);
  expect(await checksum(databasePath(site.dataDir))).toBe(before);

  await using _server = await site.serve(env);
  const replies: string[] = [];
  site.device.link = async (_url, deliver) => {
    const response = await deliver();
    replies.push(await response.clone().text());
    return response;
  };
  await site.device.sync();
  expect(replies.join()).toContain("Saved during the move");
  expect(replies.join()).not.toContain("Casa");
  expect(await listNotices(site.device.store)).toEqual([]);
  expect([await site.found("belem"), await site.found("during")]).toEqual([1, 1]);
  await site.expectFiles();
});

test("settings that point away from the data are refused, before a move and after it", async () => {
  using site = await installation();
  await using postgres = await scratchPostgres();
  const env = { DATABASE_URL: postgres.url };
  for (const line of [SERVE, "backup kept"]) await site.expectRefusal(line, env, "finds move");
  await site.expectRefusal("move", {}, "Set DATABASE_URL");
  await site.finds("move", env);
  for (const line of [SERVE, "backup kept"]) {
    await site.expectRefusal(line, {}, "was moved to PostgreSQL");
  }
  await site.expectRefusal("move", env, "in this database already");
  await using other = await scratchPostgres();
  await site.expectRefusal("move", { DATABASE_URL: other.url }, "was moved to PostgreSQL");
});

test("a move refuses a running server at either end, and another installation's data", async () => {
  using site = await installation();
  await using postgres = await scratchPostgres();
  const env = { DATABASE_URL: postgres.url };
  await using onSqlite = await site.serve();
  await site.expectRefusal("move", env, "is in use by a running Finds server");
  await onSqlite.stop();

  await using elsewhere = await site.serve({ ...env, DATA_DIR: "elsewhere" });
  await site.expectRefusal("move", env, "This database is in use");
  await elsewhere.signIn("Ben");
  await elsewhere.stop();
  await site.expectRefusal("move", env, "holds Finds data already");
});

test("processes share a data folder, keep a restore out of it, and print no password", async () => {
  using site = await installation();
  await using postgres = await scratchPostgres();
  const url = new URL(postgres.url);
  url.password ||= "unneeded";
  const env = { DATABASE_URL: url.href };
  await site.finds("backup kept");
  await site.finds("move", env);
  await using first = await site.serve(env);
  await using _second = await site.serve(env);
  await site.expectFiles();
  await site.expectRefusal("restore kept", env, "is in use by a running Finds server");
  const { stdout } = await first.stop();
  expect(stdout).toContain(`kept in PostgreSQL at ${url.host}${url.pathname}, and files in`);
  expect(stdout).not.toContain(url.password);
});

test("a backup of PostgreSQL restores to an empty one, and devices send the rest", async () => {
  using site = await installation();
  await using postgres = await scratchPostgres();
  await using empty = await scratchPostgres();
  const env = { DATABASE_URL: postgres.url };
  await site.finds("move", env);
  rmSync(databasePath(site.dataDir));
  await using server = await site.serve(env);
  expect((await site.finds("backup kept", env)).stdout).toContain("the database and 2 files");
  await site.save("Newer than the backup");
  await site.device.sync();
  await server.stop();
  await site.expectRefusal("restore kept", env, "holds Finds data already");

  const anew = { DATABASE_URL: empty.url, DATA_DIR: "anew" };
  await site.expectRefusal("backup second", anew, "no Finds data");
  for (const place of [anew, {}] as Record<string, string>[]) {
    expect((await site.finds("restore kept", place)).exitCode).toBe(0);
    await using _restored = await site.serve(place);
    expect([await site.found("belem"), await site.found("newer")]).toEqual([1, 0]);
    await site.device.sync();
    expect(await site.found("newer")).toBe(1);
    await site.expectFiles();
  }
});

test("a move that is cut off leaves the database empty, and can be run again", async () => {
  using site = await installation();
  await using postgres = await scratchPostgres();
  const env = { DATABASE_URL: postgres.url };
  await (await openPostgres(postgres.url)).destroy();
  // Ends the connection once every row is in, and the index is being built.
  await runSql(
    postgres.url,
    `create function cut() returns trigger language plpgsql as
       'begin perform pg_terminate_backend(pg_backend_pid()); return new; end';
     create trigger cut before insert on "searchSlots" for each row execute function cut()`,
  );
  await site.expectRefusal("move", env, "can't be reached");
  await site.expectRefusal(SERVE, env, "finds move");

  await runSql(postgres.url, "drop function cut cascade");
  expect((await site.finds("move", env)).exitCode).toBe(0);
  await using _server = await site.serve(env);
  expect(await site.found("belem")).toBe(1);
});
