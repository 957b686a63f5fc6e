import { expect, test } from "bun:test";
import { sql } from "kysely";
import { RecordWriter } from "../db/recordWriter";
import type { SharedTables } from "../db/schema";
import { openSqlite } from "../db/sqlite";
import { migrate, sharedMigrations } from "../db/migrate";
import { LIMITS } from "../records/limits";
import { memoryConnection } from "../testing/memoryDatabase";
import { FIND_COLUMNS } from "./columns/definitions";
import { ColumnMemory } from "./columns/memory";
import { tidySearchIndex } from "./indexer";
import { SEARCH_LIMITS } from "./query";
import { search } from "./search";
import { indexTables } from "./tables";
import { Shelf } from "./testing/shelf";

async function rowsOf(shelf: Shelf, ...tables: string[]): Promise<unknown[]> {
  const results = await Promise.all(
    tables.map((table) => sql`select * from ${sql.table(table)}`.execute(shelf.db)),
  );
  return results.flatMap(({ rows }) => rows);
}

test("records that arrive before their find count once it is there", async () => {
  const shelf = await Shelf.open();
  const [findId, parentId, collectionId] = [shelf.newId(), shelf.newId(), shelf.newId()];
  await shelf.put("reactions", { findId, emoji: "👍" });
  await shelf.put("messages", { findId, text: "Lovely" });
  await shelf.put("findCollections", { findId, collectionId });
  const query = { text: "lovely", reactions: [{ emoji: "👍", min: 1 }], collectionIds: [parentId] };

  await shelf.put("finds", { id: findId, title: "Sofa" });
  await shelf.put("collections", { id: collectionId, parentId });
  expect(await shelf.titles(query)).toEqual([]);
  await shelf.put("collections", { id: parentId });
  expect(await shelf.titles(query)).toEqual(["Sofa"]);
});

test("a write that is rolled back leaves no trace, even if it was searched", async () => {
  const shelf = await Shelf.open();
  await shelf.put("finds", { title: "Sofa" });
  const failing = shelf.db.transaction().execute(async (tx) => {
    const writer = new RecordWriter(tx);
    await writer.put("finds", [shelf.make("finds", { title: "Lamp" })]);
    await writer.flush();
    throw new Error(`Saw ${(await search(tx, shelf.ana, {})).total}`);
  });
  await expect(failing).rejects.toThrow("Saw 2");
  await shelf.put("finds", { title: "Bed" });
  expect(await shelf.titles({})).toEqual(["Bed", "Sofa"]);
});

test("a search sees no half of a write that is asked for meanwhile", async () => {
  const shelf = await Shelf.open();
  const finds = await shelf.putFinds(Array.from({ length: 20 }, () => ({ title: "Sofa" })));
  const pages = await Promise.all(
    finds.map(async (find) => {
      const [page] = await Promise.all([
        shelf.search({ text: "sofa" }),
        shelf.remove("finds", find),
      ]);
      return page;
    }),
  );
  for (const { hits, total } of pages) {
    expect(hits.map((hit) => hit.find.title)).toEqual(Array(total).fill("Sofa"));
  }
});

test("a write by another process is seen at once", async () => {
  const connection = memoryConnection();
  const [reader, writer] = [
    openSqlite<SharedTables>(connection),
    openSqlite<SharedTables>(connection),
  ];
  await migrate(writer, sharedMigrations);
  const shelf = await Shelf.open(writer);
  const find = await shelf.put("finds", { brand: "Acme" });
  expect((await search(reader, shelf.ana, { brands: ["Acme"] })).total).toBe(1);
  await shelf.put("finds", { ...find, brand: "Muji" });
  expect((await search(reader, shelf.ana, { brands: ["Acme"] })).total).toBe(0);
});

test("deleted text leaves the word list and the columns, and a purged group leaves nothing", async () => {
  const shelf = await Shelf.open();
  const find = await shelf.put("finds", {
    title: "Surprise party",
    brand: "Secret",
    tags: ["hush"],
  });
  const comment = await shelf.put("messages", { findId: find.id, text: "Whisper" });
  await shelf.put("finds", { title: "Party" });
  await shelf.remove("finds", find);
  await shelf.remove("messages", comment);
  const left = JSON.stringify(await rowsOf(shelf, "searchWords", "searchColumns"));
  expect(left).toMatch(/party/);
  expect(left).not.toMatch(/surprise|secret|hush|whisper/i);

  await shelf.transact((writer) => writer.forgetGroup(shelf.groupId));
  const tables = ["searchGroups", "searchSlots", "searchColumns", "searchWords", "searchText"];
  expect(await rowsOf(shelf, ...tables)).toEqual([]);
});

test("past the limit, a find's oldest comments stop being searched until there is room", async () => {
  const shelf = await Shelf.open();
  const { id: findId } = await shelf.put("finds", { title: "Sofa" });
  await shelf.put("messages", { findId, text: "Velvet" });
  const filler = { findId, text: "x".repeat(LIMITS.message), sentAt: 2 };
  const comments = [];
  while (comments.length < SEARCH_LIMITS.attachedText / LIMITS.message) {
    expect(await shelf.titles("velvet")).toEqual(["Sofa"]);
    comments.push(await shelf.put("messages", filler));
  }
  expect(await shelf.search({ text: "velvex" })).toMatchObject({ total: 0, correctedText: null });
  for (const comment of comments.slice(-1)) await shelf.remove("messages", comment);
  expect(await shelf.titles("velvex")).toEqual(["Sofa"]);
});

async function segmentCount(shelf: Shelf): Promise<number> {
  const { rows } = await sql`select distinct segid from searchText_idx`.execute(shelf.db);
  return rows.length;
}

test("writes keep the text index merged, with no idle moment", async () => {
  const shelf = await Shelf.open();
  for (let count = 0; count < 63; count++) await shelf.put("finds", { title: `Sofa ${count}` });
  expect(await segmentCount(shelf)).toBeLessThanOrEqual(6);
  expect((await shelf.search({ text: "sofa" })).total).toBe(63);
});

test("upkeep merges everything after many writes, and not after few", async () => {
  const shelf = await Shelf.open();
  for (let count = 0; count < 63; count++) await shelf.put("finds", { title: `Sofa ${count}` });
  while (await tidySearchIndex(shelf.db));
  expect(await segmentCount(shelf)).toBe(1);
  await shelf.put("finds", { title: "Lamp" });
  while (await tidySearchIndex(shelf.db));
  expect(await segmentCount(shelf)).toBe(2);
});

test("upkeep clears deleted finds out of the text index and then says that it is done", async () => {
  const shelf = await Shelf.open();
  await shelf.putFinds([{ title: "Sofa" }]);
  const lamp = await shelf.put("finds", { title: "Lamp" });
  const holdsLamp = async (): Promise<boolean> => {
    const pages = sql`select 1 from searchText_data where instr(block, cast('lamp' as blob))`;
    return (await pages.execute(shelf.db)).rows.length > 0;
  };
  await shelf.remove("finds", lamp);
  expect(await holdsLamp()).toBe(true);
  while (await tidySearchIndex(shelf.db));
  expect(await holdsLamp()).toBe(false);
  expect(await shelf.titles("sofa")).toEqual(["Sofa"]);
});

test("memory keeps the groups in use and forgets the least recent past its capacity", async () => {
  const shelf = await Shelf.open();
  await shelf.putFinds([{}, { groupId: shelf.newId() }]);
  const groups = await indexTables(shelf.db).selectFrom("searchGroups").selectAll().execute();
  const memory = new ColumnMemory(1);
  const firstBlock = async (used: typeof groups): Promise<unknown> => {
    return (await memory.use(used).read(shelf.db, used, FIND_COLUMNS.foundAt))[0];
  };
  const block = await firstBlock(groups);
  expect(await firstBlock(groups)).toBe(block);
  await firstBlock(groups.slice(1));
  expect(await firstBlock(groups)).not.toBe(block);
});

test("a search that began before a write doesn't get the columns from after it", async () => {
  const [older, newer] = [await Shelf.open(), await Shelf.open()];
  for (const shelf of [older, newer, newer]) await shelf.put("finds", {});
  const memory = new ColumnMemory();
  const findsSeenBy = async ({ db }: Shelf): Promise<number | undefined> => {
    const groups = await indexTables(db).selectFrom("searchGroups").selectAll().execute();
    const [blocks] = await memory.use(groups).read(db, groups, FIND_COLUMNS.foundAt);
    return blocks?.[0]?.present.count();
  };
  const seen = [];
  for (const shelf of [newer, older, newer]) seen.push(await findsSeenBy(shelf));
  expect(seen).toEqual([2, 1, 2]);
});

test("a find that was shown is shown afresh after an edit of a field that isn't searched", async () => {
  const shelf = await Shelf.open();
  const find = await shelf.put("finds", { title: "Sofa" });
  await shelf.search({});
  const edited = await shelf.put("finds", { ...find, imageUrl: "https://shop.example/sofa.png" });
  expect((await shelf.search({})).hits.map((hit) => hit.find)).toEqual([edited]);
});
