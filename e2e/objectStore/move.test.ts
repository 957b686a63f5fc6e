import { afterAll, beforeEach, expect, test } from "bun:test";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { startPostgres } from "../../scripts/localPostgres";
import { filesFolder } from "../../src/files/folderStore";
import { storedBytes } from "../../src/files/testing/uploads";
import { installation } from "../../src/move/testing/installation";
import { scratchPostgres } from "../../src/testing/postgres";
import { startSeaweed } from "./testing/seaweed";

const SERVE = "serve --api-only";

const seaweed = await startSeaweed();
const { env, client } = seaweed;
afterAll(() => seaweed[Symbol.asyncDispose]());
beforeEach(() => seaweed.empty());

test("nothing is served from a bucket until every file has moved there", async () => {
  using site = await installation();
  await site.expectRefusal("move", { ...env, S3_SECRET_ACCESS_KEY: "wrong" }, "is wrong");
  // What a killed move leaves.
  await client.write(`files/${site.fileIds[0]}`, "boarding pass");
  for (const line of [SERVE, "backup kept"]) await site.expectRefusal(line, env, "finds move");

  expect((await site.finds("move", env)).stdout).toContain("Moved 2 files to the bucket");
  expect(await seaweed.storedIds()).toEqual(site.fileIds.toSorted());
  expect(storedBytes(site.dataDir)).toHaveLength(2);
  await using _server = await site.serve(env);
  rmSync(filesFolder(site.dataDir), { recursive: true });
  await site.expectFiles();
});

test("a file that has vanished from the folder is named, and the rest move", async () => {
  using site = await installation();
  const [kept = "", vanished = ""] = site.fileIds;
  rmSync(join(filesFolder(site.dataDir), vanished));
  const { exitCode, stderr } = await site.finds("move", env);
  expect([exitCode, stderr]).toEqual([0, expect.stringContaining(`Left out file ${vanished}`)]);
  expect(await seaweed.storedIds()).toEqual([kept]);
});

test("a backup of a bucket restores to an empty bucket, or to a folder", async () => {
  using site = await installation();
  await site.finds("move", env);
  rmSync(filesFolder(site.dataDir), { recursive: true });
  expect((await site.finds("backup kept", env)).stdout).toContain("and 2 files");
  await seaweed.empty();
  for (const place of [env, {}]) {
    expect((await site.finds("restore kept", place)).exitCode).toBe(0);
    await using _server = await site.serve(place);
    await site.expectFiles();
  }
  expect(await seaweed.storedIds()).toEqual(site.fileIds.toSorted());
});

test.each(["at once", "database first"])(
  "moved to PostgreSQL and a bucket %s, a server needs nothing from its folder",
  async (order) => {
    using site = await installation();
    await using cluster = await startPostgres();
    await using postgres = await scratchPostgres(cluster.url);
    const both = { ...env, DATABASE_URL: postgres.url };
    if (order === "database first") await site.finds("move", { DATABASE_URL: postgres.url });
    await site.expectRefusal(SERVE, both, "finds move");
    expect((await site.finds("move", both)).stdout).toContain("Moved 2 files");
    rmSync(site.dataDir, { recursive: true });
    await using server = await site.serve(both);
    await site.expectFiles();
    await site.finds("backup kept", both);
    await server.stop();

    await seaweed.empty();
    await using empty = await scratchPostgres(cluster.url);
    const anew = { ...env, DATABASE_URL: empty.url };
    expect((await site.finds("restore kept", anew)).exitCode).toBe(0);
    await using _restored = await site.serve(anew);
    await site.device.sync();
    expect(await site.found("belem")).toBe(1);
    await site.expectFiles();
  },
);
