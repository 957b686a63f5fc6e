import type { Kysely } from "kysely";
import { createRecordTables } from "./migrations/001-records";
import { createSearchIndex } from "./migrations/002-search";

/** Steps by name, run in the order given. A released step is never edited or renamed. */
export type Migrations = Record<string, (db: Kysely<unknown>) => Promise<void>>;

export const sharedMigrations: Migrations = {
  "shared/001-records": createRecordTables,
  "shared/002-search": createSearchIndex,
};

/** Kysely's own migrator doesn't bundle for Hermes. All steps land together or not at all. */
export async function migrate<Tables>(db: Kysely<Tables>, migrations: Migrations): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const tx = transaction as unknown as Kysely<{ migrations: { name: string } }>;
    await tx.schema
      .createTable("migrations")
      .ifNotExists()
      .addColumn("name", "text", (column) => column.primaryKey())
      .execute();
    const done = (await tx.selectFrom("migrations").select("name").execute()).map(
      (row) => row.name,
    );
    if (done.some((name) => !(name in migrations))) {
      throw new Error("This data was saved by a newer release of Finds. Upgrade to open it.");
    }
    for (const [name, step] of Object.entries(migrations)) {
      if (done.includes(name)) continue;
      await step(transaction as unknown as Kysely<unknown>);
      await tx.insertInto("migrations").values({ name }).execute();
    }
  });
}
