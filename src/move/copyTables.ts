import type { Db } from "@finds/core/db/schema";
import { groupBy } from "@finds/core/lists";
import { sql } from "kysely";
import type { Kysely } from "kysely";
import { IN_MEMORY, openDatabase } from "../db/open";
import { countOf, pagesOf } from "./pages";
import type { Progress } from "./progress";

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

/** Asked of a new database, so that a table added by a later migration can't be forgotten. */
async function keysByTable(): Promise<[string, string[]][]> {
  await using db = await openDatabase(IN_MEMORY);
  const { rows } = await sql<{ owner: string; name: string }>`
    select tables.name as owner, columns.name
    from sqlite_schema tables
    left join pragma_table_info(tables.name) columns on columns.pk > 0
    where tables.type = 'table' and tables.name <> 'migrations'
      and tables.name not glob 'search*' and tables.name not glob 'sqlite_*'
    order by tables.name, columns.pk
  `.execute(db);
  return [...groupBy(rows, ({ owner }) => owner)].map(([table, columns]) => [
    table,
    columns.map(({ name }) => name),
  ]);
}

/**
 * Makes every table but the search index the same as in `source`, whichever databases they are.
 * Both are migrated alike, `source` holds still, and `tx` is a transaction. Returns the row count.
 */
export async function copyTables(source: Db, tx: Db, progress: Progress): Promise<number> {
  const [from, to] = [source, tx] as unknown as [AnyDb, AnyDb];
  const tables = [];
  for (const [name, key] of await keysByTable()) {
    tables.push({ name, key, rows: await countOf(from.selectFrom(name)) });
  }
  const total = tables.reduce((sum, { rows }) => sum + rows, 0);

  let done = 0;
  for (const { name, key, rows } of tables) {
    // A new database has an epoch and a secret of its own.
    await to.deleteFrom(name).execute();
    for await (const page of pagesOf(from.selectFrom(name).selectAll(), key)) {
      await to.insertInto(name).values(page).execute();
      progress("Rows", (done += page.length), total);
    }
    const arrived = await countOf(to.selectFrom(name));
    if (arrived !== rows) throw new Error(`${arrived} of the ${rows} rows in ${name} arrived.`);
  }
  return total;
}
