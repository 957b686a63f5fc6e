import { ROWS_PER_STATEMENT } from "@finds/core/db/records";
import { sql } from "kysely";
import type { SelectQueryBuilder } from "kysely";

/** Reads all rows a page at a time. `key` is unique, and an index should start like it. */
export async function* pagesOf<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  key: (keyof Row & string)[],
): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const first = query.orderBy(columns).limit(ROWS_PER_STATEMENT);
  let page = (await first.execute()) as Row[];
  while (page.length > 0) {
    yield page;
    const last = page.at(-1) as Row;
    const after = sql<boolean>`(${columns}) > (${sql.join(key.map((column) => last[column]))})`;
    page = (await first.where(after).execute()) as Row[];
  }
}

export async function countOf<Tables, Table extends keyof Tables>(
  query: SelectQueryBuilder<Tables, Table, unknown>,
): Promise<number> {
  const row = await query.select(sql<number>`count(*)`.as("count")).executeTakeFirstOrThrow();
  return (row as { count: number }).count;
}
