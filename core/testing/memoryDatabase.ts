import { Database } from "bun:sqlite";
import { migrate, sharedMigrations } from "../db/migrate";
import type { Db, SharedTables } from "../db/schema";
import { openSqlite, synchronousConnection } from "../db/sqlite";
import type { SqliteConnection } from "../db/sqlite";

export function memoryConnection(): SqliteConnection {
  return synchronousConnection(new Database(":memory:"));
}

/** A real SQLite with the tables that the device and the server share. */
export async function memoryDatabase(): Promise<Db> {
  const db = openSqlite<SharedTables>(memoryConnection(), { isOnlyWriter: true });
  await migrate(db, sharedMigrations);
  return db;
}
