import { expect, test } from "bun:test";
import { readdirSync, utimesSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "../cli/testing/findsProcess";
import { readSettings } from "../env";
import type { FileStore } from "./fileStore";
import { fileStoreFor } from "./fileStoreFor";
import { filesFolder } from "./folderStore";
import { storedBytes } from "./testing/uploads";

test("in a shared folder, another process's upload is dropped only once it is stale", async () => {
  using folder = scratchFolder();
  const env = { DATA_DIR: folder.path, DATABASE_URL: "postgres://127.0.0.1/never-opened" };
  const newProcess = (): FileStore => fileStoreFor(readSettings(env));
  const stage = (id: string) => newProcess().stage({ id, sizeBytes: 1 }, new Blob(["x"]).stream());

  await stage("crashed");
  const incoming = join(filesFolder(folder.path), "incoming");
  const twoHoursAgo = new Date(Date.now() - 2 * 60 * 60_000);
  for (const name of readdirSync(incoming))
    utimesSync(join(incoming, name), twoHoursAgo, twoHoursAgo);
  await using live = await stage("live");

  await newProcess().dropLeftovers();
  await live.keep();
  expect(storedBytes(folder.path)).toEqual(["live"]);
});
