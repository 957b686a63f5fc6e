import type { Kysely } from "kysely";
import { textEngineOf } from "../../search/text/engines";

/** docs/search-engine.md explains these tables. */
export async function createSearchIndex(db: Kysely<unknown>): Promise<void> {
  const engine = textEngineOf(db);
  await db.schema
    .createTable("searchGroups")
    .addColumn("number", "integer", (column) => engine.counting(column.primaryKey()))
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
    .modifyEnd(engine.readByKey)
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
    .addColumn("spelling", engine.plainText, (column) => column.notNull())
    .addPrimaryKeyConstraint("searchWords_key", ["groupNumber", "spelling"])
    .modifyEnd(engine.readByKey)
    .execute();

  await engine.createTextTable(db);
}
