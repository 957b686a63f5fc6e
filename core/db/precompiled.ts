import type { Compilable, CompiledQuery, Kysely } from "kysely";
import { inChunks } from "../lists";
import type { Db } from "./schema";

/** Keeps a statement well under SQLite's 32,766 parameters, even if it names the list twice. */
const LONGEST_LIST = 512;

/** SQL that was compiled for one database serves any other of the same dialect. */
export function dialectOf<Tables>(db: Kysely<Tables>): unknown {
  return db.getExecutor().adapter.constructor;
}

class Blank {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/**
 * For queries that run on every request, where building one costs more than running it. `build`
 * runs once, on stand-ins, so it may only pass its values to the query, never look at them.
 */
export function precompiled<Values extends Record<string, string | number>, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const queries = new Map<unknown, CompiledQuery<Row>>();
  return async (db, values) => {
    let query = queries.get(dialectOf(db));
    if (!query) {
      const blanks = Object.keys(values).map((name) => [name, new Blank(name)]);
      query = build(db, Object.fromEntries(blanks) as Values).compile();
      queries.set(dialectOf(db), query);
    }
    const parameters = query.parameters.map((each) =>
      each instanceof Blank ? values[each.name] : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** The same for `in (list)`. A list is padded to a power of two, so few statements are needed. */
export function precompiledForList<Row>(
  build: (db: Db, list: string[]) => Compilable<Row>,
): (db: Db, list: readonly string[]) => Promise<Row[]> {
  type Padded = Record<number, string>;
  const byLength: ((db: Db, values: Padded) => Promise<Row[]>)[] = [];
  return async (db, list) => {
    const rows: Row[] = [];
    for (const chunk of inChunks(list, LONGEST_LIST)) {
      const power = Math.ceil(Math.log2(chunk.length));
      while (chunk.length < 2 ** power) chunk.push(chunk[0] as string);
      byLength[power] ??= precompiled((from, blanks: Padded) => build(from, Object.values(blanks)));
      for (const row of await byLength[power](db, chunk)) rows.push(row);
    }
    return rows;
  };
}
