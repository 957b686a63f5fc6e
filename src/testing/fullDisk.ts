import type { Db } from "@finds/core/db/schema";
import { sql } from "kysely";
import type { Parts } from "../parts";

type MakeRoom = () => Promise<unknown>;

/** SQLite raises a limit that is too low to the present size. */
export async function fillSqlite(db: Db): Promise<MakeRoom> {
  await sql`pragma max_page_count = 1`.execute(db);
  return () => sql`pragma max_page_count = 1000000`.execute(db);
}

/** PostgreSQL has no such limit, so a trigger gives its error late in each write of records. */
async function fillPostgres(db: Db): Promise<MakeRoom> {
  await sql`
    create function fill() returns trigger as $$ begin raise disk_full; end $$ language plpgsql
  `.execute(db);
  await sql`create trigger fill before insert on "streamEntries" execute function fill()`.execute(
    db,
  );
  return () => sql`drop function fill cascade`.execute(db);
}

export function fillServerDisk({ db, settings }: Parts): Promise<MakeRoom> {
  return settings.DATABASE_URL ? fillPostgres(db) : fillSqlite(db);
}
