import { Database } from "bun:sqlite";
import { describe, expect, test } from "bun:test";
import loadSqlite from "@sqlite.org/sqlite-wasm";
import { migrate, sharedMigrations } from "../db/migrate";
import type { SharedTables } from "../db/schema";
import { openSqlite } from "../db/sqlite";
import type { SqliteConnection } from "../db/sqlite";
import { FACETS, INSIGHTS } from "./query";
import { Shelf } from "./testing/shelf";

/** Keeps no statement: one that explains a write would block the commit until it is finalized. */
function nativeConnection(): SqliteConnection {
  const database = new Database(":memory:");
  return {
    query(sql, values) {
      using statement = database.prepare(sql);
      return statement.all(...values);
    },
    close: () => database.close(),
  };
}

async function webAssemblyConnection(): Promise<SqliteConnection> {
  const withoutFiles = { disable: { vfs: { opfs: true, "opfs-wl": true } } };
  Object.assign(globalThis, { sqlite3ApiConfig: withoutFiles });
  const database = new (await loadSqlite()).oo1.DB(":memory:");
  return {
    query: (sql, values) => database.selectObjects(sql, values.length ? [...values] : undefined),
    close: () => database.close(),
  };
}

/** Reading a whole table, or the text index without a match or a row id, grows with other people. */
function readsEverything(step: string): boolean {
  if (step.startsWith("SCAN searchText ")) return !/INDEX \d+:(M|=|><|<>)/.test(step);
  return /^SCAN (?!\d* ?CONSTANT ROW|\d+-ROW VALUES|(asked|mark|searched|start|json_each) VIRTUAL)/.test(
    step,
  );
}

// The two SQLite releases have planned the same statement differently.
describe.each([
  ["the server's SQLite", nativeConnection],
  ["the browser's SQLite", webAssemblyConnection],
])("on %s", (_name, connect) => {
  async function watchedShelf(): Promise<{ shelf: Shelf; plans: string[][] }> {
    const connection = await connect();
    const plans: string[][] = [];
    const watched: SqliteConnection = {
      close: () => connection.close(),
      async query(sql, values) {
        if (/^\s*(select|insert|delete)/.test(sql)) {
          const steps = await connection.query(`explain query plan ${sql}`, values);
          plans.push((steps as { detail: string }[]).map(({ detail }) => detail));
        }
        return connection.query(sql, values);
      },
    };
    const db = openSqlite<SharedTables>(watched, { isOnlyWriter: true });
    await migrate(db, sharedMigrations);
    const shelf = await Shelf.open(db);
    plans.length = 0;
    return { shelf, plans };
  }

  test("no search and no write reads a whole table", async () => {
    const { shelf, plans } = await watchedShelf();
    const find = await shelf.put("finds", { title: "Sofa" });
    const { id: collectionId } = await shelf.put("collections", {});
    await shelf.put("findCollections", { findId: find.id, collectionId });
    await shelf.put("reactions", { findId: find.id, emoji: "👍" });
    await shelf.put("messages", { findId: find.id, text: "Velvet" });
    const { total } = await shelf.search({
      text: "velvte -bed",
      collectionIds: [collectionId],
      facets: [...FACETS],
      insights: [...INSIGHTS],
    });
    await shelf.remove("finds", find);
    await shelf.transact((writer) => writer.forgetGroup(shelf.groupId));

    expect(total).toBe(1);
    expect(plans.flat().filter(readsEverything)).toEqual([]);
    for (const lookup of [
      /^SEARCH memberships .*\(userId=\?\)/,
      /^SEARCH searchColumns .*\(groupNumber=\? AND name=\?\)/,
      /^SEARCH searchWords .*\(groupNumber=\? AND spelling>\? AND spelling<\?\)/,
      /^SEARCH searchSlots .*\(groupNumber=\? AND findId=\?\)/,
      /^SEARCH messages .*\(findId=\?\)/,
      /^SEARCH finds .*\(id=\?\)/,
    ]) {
      expect(plans.flat()).toContainEqual(expect.stringMatching(lookup));
    }
  });

  test("until the next write, a repeated list takes no statement and a text search one", async () => {
    const { shelf, plans } = await watchedShelf();
    await shelf.putFinds([{ title: "Sofa" }, { title: "Lamp" }]);
    const query = { collectionIds: ["unsorted"], facets: [...FACETS] };
    await shelf.search(query);
    plans.length = 0;
    await shelf.search(query);
    expect(plans.splice(0)).toHaveLength(0);
    await shelf.search({ ...query, text: "sofa" });
    expect(plans).toHaveLength(1);
  });
});
