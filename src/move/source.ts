import { Database } from "bun:sqlite";
import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import type { Db, SharedTables } from "@finds/core/db/schema";
import { openSqlite, synchronousConnection } from "@finds/core/db/sqlite";
import type { Kysely } from "kysely";
import { databasePath, serverMigrations } from "../db/open";
import { flush } from "../files/flush";

/** The SQLite database in a data folder, if it has one. Nothing in it is changed, or migrated. */
export function readSqliteIn(dataDir: string): Db | null {
  if (!existsSync(databasePath(dataDir))) return null;
  const database = new Database(databasePath(dataDir), { readonly: true });
  return openSqlite<SharedTables>(synchronousConnection(database));
}

export async function assertOfThisRelease(db: Db): Promise<void> {
  const tables = db as unknown as Kysely<{ migrations: { name: string } }>;
  const done = await tables.selectFrom("migrations").select("name").execute();
  const steps = new Set(done.map(({ name }) => name));
  if (steps.symmetricDifference(new Set(Object.keys(serverMigrations))).size === 0) return;
  throw new Error(
    "DATA_DIR: Another release saved this data. Start this one on it once, without DATABASE_URL.",
  );
}

/** Keeps a server or a backup that lacks DATABASE_URL from using the outdated database. */
export const movedNote = (dataDir: string): string => join(dataDir, "moved-to-postgres.txt");

export async function noteMoved(dataDir: string): Promise<void> {
  const when = new Date().toISOString();
  const lines = [
    `Since ${when} the data is in PostgreSQL, and finds.sqlite is out of date.`,
    'To go back to SQLite, run "finds backup" with DATABASE_URL and "finds restore" without it.',
    "Delete this note only if no server has run on PostgreSQL since then.",
  ];
  await Bun.write(movedNote(dataDir), `${lines.join("\n")}\n`);
  await flush(dataDir);
}

export function assertNotMoved(dataDir: string): void {
  if (!existsSync(movedNote(dataDir))) return;
  throw new Error(
    `DATA_DIR: This data was moved to PostgreSQL. Set DATABASE_URL to that database, or see ${resolve(movedNote(dataDir))}.`,
  );
}
