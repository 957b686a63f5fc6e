import { Database } from "bun:sqlite";
import { expect, test } from "bun:test";
import { dirname, join } from "node:path";
import type { SessionReply } from "@finds/core/api/shapes";
import { synchronousConnection } from "@finds/core/db/sqlite";
import type { Records, TableName } from "@finds/core/records/types";
import type { SearchQuery } from "@finds/core/search/query";
import { search } from "@finds/core/search/search";
import { version } from "../../package.json";
import { scratchFolder } from "../cli/testing/findsProcess";
import { databasePath } from "../db/open";
import { allRecords } from "../sync/testing/testGroup";
import { openTestDevice, withoutTimers } from "../sync/testing/testDevice";
import { startTestServer } from "../testing/testServer";

interface Contents {
  session: SessionReply;
  records: { [Table in TableName]: Records[Table][] };
}

const releases = [...new Bun.Glob("*/server.sqlite.gz").scanSync(import.meta.dir)].map(dirname);

test("this release has its fixture", () => {
  expect(releases).toContain(version);
});

test.each(releases)("what release %s stored opens whole, searches and syncs", async (release) => {
  const saved = (name: string): Bun.BunFile => Bun.file(join(import.meta.dir, release, name));
  const unpacked = async (name: string): Promise<Uint8Array> =>
    Bun.gunzipSync(await saved(name).bytes());
  const { session, records } = (await saved("contents.generated.json").json()) as Contents;
  const now = (): number => session.serverTime + 60_000;

  using folder = scratchFolder();
  await Bun.write(databasePath(folder.path), await unpacked("server.sqlite.gz"));
  await using server = await startTestServer({
    inMemory: false,
    now,
    env: { DATA_DIR: folder.path },
  });
  const connection = synchronousConnection(
    Database.deserialize(await unpacked("device.sqlite.gz")),
  );
  const device = await openTestDevice(
    server,
    { session },
    { connection, clock: withoutTimers(now) },
  );

  const everyFilter: SearchQuery = {
    text: "belem 友達 terrace booking",
    collectionIds: records.collections.filter(({ depth }) => depth === 0).map(({ id }) => id),
    reactions: [{ emoji: "👍", min: 2 }],
    price: { currency: "EUR", minMinor: 12_900 },
    domains: ["casa.example"],
    brands: ["acme"],
    tags: ["roof"],
    locatedNear: { lat: 38.7, lng: -9.2, radiusKm: 1 },
    foundNear: { lat: 41.1, lng: -8.6, radiusKm: 1 },
  };
  for (const db of [server.parts.db, device.store.db]) {
    for (const [table, expected] of Object.entries(records)) {
      const held = await allRecords(db, table as TableName);
      expect(
        held.filter((record) => !("title" in record && record.title === "Still unsent")),
      ).toMatchObject(expected);
    }
    expect((await search(db, session.user.id, everyFilter)).total).toBe(1);
  }

  await device.sync();
  expect(await device.api.call("/search", { body: { text: "unsent" } })).toMatchObject({
    total: 1,
  });
});
