import { Database } from "bun:sqlite";
import { mkdirSync } from "node:fs";
import { dirname, join } from "node:path";
import { migrate, sharedMigrations } from "@finds/core/db/migrate";
import type { Migrations } from "@finds/core/db/migrate";
import type { Db, SharedTables } from "@finds/core/db/schema";
import { onlyReads, openSqlite, synchronousConnection } from "@finds/core/db/sqlite";
import type { SqliteConnection } from "@finds/core/db/sqlite";
import { sql } from "kysely";
import { createSyncTables } from "./migrations/001-sync";
import { createAccountTables } from "./migrations/002-accounts";
import { createRateTable } from "./migrations/003-rates";

export const IN_MEMORY = ":memory:";

export const serverMigrations: Migrations = {
  ...sharedMigrations,
  "server/001-sync": createSyncTables,
  "server/002-accounts": createAccountTables,
  "server/003-rates": createRateTable,
};

const PRAGMAS = [
  // A backup may be reading from another process.
  "busy_timeout = 5000",
  "journal_mode = wal",
  "synchronous = full",
  // Deleted locations and messages are overwritten where that costs no extra write.
  "secure_delete = fast",
  "journal_size_limit = 67108864",
  "cache_size = -65536",
  "temp_store = memory",
];

export function databasePath(dataDir: string): string {
  return join(dataDir, "finds.sqlite");
}

type CommitListener = (rowsChangedSoFar: number) => void;

function connect(path: string, onCommit: CommitListener | undefined): SqliteConnection {
  const database = new Database(path);
  const connection = synchronousConnection(database);
  if (!onCommit) return connection;
  const changes = database.query<{ count: number }, []>("select total_changes() as count");
  return {
    close: () => connection.close(),
    query(text, parameters) {
      const rows = connection.query(text, parameters);
      if (!onlyReads(text) && !database.inTransaction) onCommit(changes.get()?.count ?? 0);
      return rows;
    },
  };
}

/** Creates the database if it is missing, and brings it up to date. */
export async function openDatabase(path: string, onCommit?: CommitListener): Promise<Db> {
  if (path !== IN_MEMORY) mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  // The data folder's lock keeps other servers out.
  const db = openSqlite<SharedTables>(connect(path, onCommit), { isOnlyWriter: true });
  try {
    for (const pragma of PRAGMAS) await sql.raw(`pragma ${pragma}`).execute(db);
    await migrate(db, serverMigrations);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
