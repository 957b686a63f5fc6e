import type { Db } from "@finds/core/db/schema";
import { sql } from "kysely";
import { syncTables } from "../sync/tables";
import { buildSearchIndex } from "./buildSearchIndex";
import { copyTables } from "./copyTables";
import type { Progress } from "./progress";

/** True once anyone has had an account. */
export async function holdsData(db: Db): Promise<boolean> {
  const user = await db.selectFrom("users").select("id").limit(1).executeTakeFirst();
  const stream = await syncTables(db).selectFrom("streams").selectAll().limit(1).executeTakeFirst();
  return Boolean(user ?? stream);
}

export async function assertEmpty(target: Db): Promise<void> {
  if (!(await holdsData(target))) return;
  throw new Error("DATABASE_URL: This database holds Finds data already. Name a new, empty one.");
}

/** A server on another machine is beyond the reach of the data folder's lock. */
export async function assertUnserved(target: Db): Promise<void> {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()
      and application_name = current_setting('application_name')
  `.execute(target);
  if (rows.length === 0) return;
  throw new Error("DATABASE_URL: This database is in use by a Finds server. Stop that first.");
}

/** One transaction, so that the database is either empty or whole. Returns the row count. */
export function fillPostgres(source: Db, target: Db, progress: Progress): Promise<number> {
  return target.transaction().execute(async (tx) => {
    await assertEmpty(tx);
    const rows = await copyTables(source, tx, progress);
    await buildSearchIndex(tx, progress);
    return rows;
  });
}
