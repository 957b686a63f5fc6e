import type { ColumnDataType, Kysely } from "kysely";

const COLUMN_TYPES = {
  text: "text",
  int: "bigint",
  real: "double precision",
} satisfies Record<string, ColumnDataType>;

type ColumnType = keyof typeof COLUMN_TYPES;

/** A trailing `?` allows null. */
export type Columns = Record<string, ColumnType | `${ColumnType}?`>;

export interface TableLayout {
  columns: Columns;
  key: string[];
  indexes?: string[][];
}

/** Shorthand for migrations, in types that SQLite and PostgreSQL share. */
export async function createTable(
  db: Kysely<unknown>,
  name: string,
  { columns, key, indexes = [] }: TableLayout,
): Promise<void> {
  let table = db.schema.createTable(name);
  for (const [columnName, type] of Object.entries(columns)) {
    table = table.addColumn(
      columnName,
      COLUMN_TYPES[type.replace("?", "") as ColumnType],
      (column) => (type.endsWith("?") ? column : column.notNull()),
    );
  }
  await table.addPrimaryKeyConstraint(`${name}_pkey`, key as never[]).execute();
  for (const index of indexes) {
    await db.schema
      .createIndex([name, ...index].join("_"))
      .on(name)
      .columns(index)
      .execute();
  }
}
