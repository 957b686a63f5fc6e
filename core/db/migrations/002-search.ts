import { sql } from "kysely";
import type { Kysely } from "kysely";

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

/** docs/search-engine.md explains these tables. */
export async function createSearchIndex(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("searchGroups")
    .addColumn("number", "integer", (column) => column.primaryKey().autoIncrement())
    .addColumn("groupId", "text", (column) => column.notNull().unique())
    .addColumn("slots", "integer", (column) => column.notNull())
    .addColumn("version", "bigint", (column) => column.notNull())
    .execute();

  await db.schema
    .createTable("searchSlots")
    .addColumn("groupNumber", "integer", (column) => column.notNull())
    .addColumn("findId", "text", (column) => column.notNull())
    .addColumn("slot", "integer", (column) => column.notNull())
    .addPrimaryKeyConstraint("searchSlots_key", ["groupNumber", "findId"])
    .modifyEnd(sql`without rowid`)
    .execute();

  await db.schema
    .createTable("searchColumns")
    .addColumn("groupNumber", "integer", (column) => column.notNull())
    .addColumn("name", "text", (column) => column.notNull())
    .addColumn("block", "integer", (column) => column.notNull())
    .addColumn("version", "bigint", (column) => column.notNull())
    .addColumn("json", "text", (column) => column.notNull())
    .addPrimaryKeyConstraint("searchColumns_key", ["groupNumber", "name", "block"])
    .execute();

  await db.schema
    .createTable("searchWords")
    .addColumn("groupNumber", "integer", (column) => column.notNull())
    .addColumn("spelling", "text", (column) => column.notNull())
    .addPrimaryKeyConstraint("searchWords_key", ["groupNumber", "spelling"])
    .modifyEnd(sql`without rowid`)
    .execute();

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
