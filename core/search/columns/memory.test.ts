import { expect, test } from "bun:test";
import { migrate, sharedMigrations } from "../../db/migrate";
import type { SharedTables } from "../../db/schema";
import { openSqlite } from "../../db/sqlite";
import type { Find } from "../../records/types";
import { memoryConnection } from "../../testing/memoryDatabase";
import { Shelf } from "../testing/shelf";
import { BLOCK_SIZE } from "./findSet";

test("a large group's ids and reactions are fetched only near the page, and stay current", async () => {
  const connection = memoryConnection();
  let idBlocksRead = 0;
  const db = openSqlite<SharedTables>({
    close: () => connection.close(),
    async query(sql, values) {
      const rows = await connection.query(sql, values);
      if (values.includes("id")) idBlocksRead += rows.length;
      return rows;
    },
  });
  await migrate(db, sharedMigrations);
  const shelf = await Shelf.open(db);
  const oldest = await shelf.put("finds", { title: "Oldest" });
  await shelf.putFinds(Array.from({ length: 9 * BLOCK_SIZE }, () => ({})));
  const newest = await shelf.put("finds", { title: "Newest" });
  const first = async (sort: "newest" | "oldest"): Promise<unknown[]> => {
    const [hit] = (await shelf.search({ sort, limit: 1 })).hits;
    return [hit?.find.id, hit?.reactions.length];
  };
  const react = ({ id }: Find, emoji: string): Promise<unknown> =>
    shelf.put("reactions", { findId: id, emoji });
  await react(oldest, "👍");

  idBlocksRead = 0;
  expect(await first("newest")).toEqual([newest.id, 0]);
  expect(idBlocksRead).toBe(2);

  await react(newest, "👍");
  expect(await first("newest")).toEqual([newest.id, 1]);
  expect(await first("oldest")).toEqual([oldest.id, 1]);
  await react(oldest, "🔥");
  expect(await first("oldest")).toEqual([oldest.id, 2]);
});
