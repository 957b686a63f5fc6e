import type { DialectAdapter, Kysely } from "kysely";
import { fts5Reader } from "./fts5Reader";
import { fts5Schema } from "./fts5Schema";
import { fts5Writer } from "./fts5Writer";
import type { TextEngine } from "./textEngine";

const fts5: TextEngine = { ...fts5Reader, ...fts5Writer, ...fts5Schema };

/** A database and its transactions share one adapter. */
const others = new WeakMap<DialectAdapter, TextEngine>();

/** For a database that isn't SQLite, before it is migrated. */
export function setTextEngine<Tables>(db: Kysely<Tables>, engine: TextEngine): void {
  others.set(db.getExecutor().adapter, engine);
}

export function textEngineOf<Tables>(db: Kysely<Tables>): TextEngine {
  return others.get(db.getExecutor().adapter) ?? fts5;
}
