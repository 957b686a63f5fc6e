import type { Db } from "./schema";
import type { Compilable, CompiledQuery } from "kysely";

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
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    if (!query) {
      const blanks = Object.keys(values).map((name) => [name, new Blank(name)]);
      query = build(db, Object.fromEntries(blanks) as Values).compile();
    }
    const parameters = query.parameters.map((each) =>
      each instanceof Blank ? values[each.name] : each,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
