import type { CompiledQuery, Kysely } from "kysely";
import { dialectOf } from "./precompiled";

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

/** Times the widest table's columns, this stays under SQLite's 32,766 parameters. */
const MOST_ROWS = 256;

function compileUpsert(db: AnyDb, table: string, key: string[], rows: Row[]): CompiledQuery {
  const others = Object.keys(rows[0] ?? {}).filter((column) => !key.includes(column));
  return db
    .insertInto(table)
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(key)
        .doUpdateSet((eb) =>
          Object.fromEntries(others.map((column) => [column, eb.ref(`excluded.${column}`)])),
        ),
    )
    .compile();
}

const upsertsByDialect = new Map<unknown, Map<string, CompiledQuery>>();

/**
 * Inserts or overwrites rows that have the same columns. They go a power of two at a time, since
 * building and preparing a statement for each number of rows costs more than running it.
 */
export async function upsertRows<Tables, Table extends keyof Tables & string>(
  db: Kysely<Tables>,
  table: Table,
  key: (keyof Tables[Table] & string)[],
  rows: readonly Row[],
): Promise<void> {
  const upserts = upsertsByDialect.get(dialectOf(db)) ?? new Map<string, CompiledQuery>();
  upsertsByDialect.set(dialectOf(db), upserts);
  const columns = Object.keys(rows[0] ?? {});
  for (let done = 0, count = MOST_ROWS; done < rows.length; done += count) {
    while (count > rows.length - done) count /= 2;
    const shape = `${table} ${count} ${columns.join()}`;
    let query = upserts.get(shape);
    if (!query) {
      const blank = Object.fromEntries(columns.map((column) => [column, null]));
      query = compileUpsert(db as unknown as AnyDb, table, key, Array<Row>(count).fill(blank));
      upserts.set(shape, query);
    }
    const parameters: unknown[] = [];
    for (const row of rows.slice(done, done + count)) {
      for (const column of columns) parameters.push(row[column] ?? null);
    }
    await db.executeQuery({ ...query, parameters });
  }
}
