import { sql } from "kysely";
import type { Kysely } from "kysely";
import type { IndexSchema } from "./textEngine";

const TEXT_SETTINGS = {
  // A write merges a set number of pages, so smaller pages make its pause shorter.
  pgsz: 2000,
  // The writer merges in small steps, and only falling far behind forces a whole merge.
  automerge: 0,
  usermerge: 2,
  crisismerge: 64,
  // Each term of a search reads a segment's list of deleted rows. This caps it, in per cent.
  deletemerge: 1,
};

async function createTextTable(db: Kysely<unknown>): Promise<void> {
  // A term is five characters of group and then a word, so these prefixes are one to three letters.
  await sql`
    create virtual table searchText using fts5(
      terms, content='', contentless_delete=1, tokenize='ascii', prefix='6 7 8')
  `.execute(db);
  for (const [name, value] of Object.entries(TEXT_SETTINGS)) {
    await sql`
      insert into searchText(searchText, rank) values (${name}, ${sql.lit(value)})
    `.execute(db);
  }
}

/** Part of a migration, so it is never edited once released. */
export const fts5Schema: IndexSchema = {
  counting: (column) => column.autoIncrement(),
  readByKey: sql`without rowid`,
  plainText: sql`text`,
  createTextTable,
};
