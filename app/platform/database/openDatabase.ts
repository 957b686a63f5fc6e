import { statementCache } from "@finds/core/db/sqlite";
import { Refusal } from "@finds/core/refusal";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import type { SQLiteBindValue } from "expo-sqlite";
import type { DeviceDatabase } from "./deviceDatabase";

/** Without a name, the database is in memory. */
export async function openDatabase(name: string | null): Promise<DeviceDatabase> {
  const file = name === null ? ":memory:" : `${name}.db`;
  const database = await openDatabaseAsync(file, {
    useNewConnection: true,
    // It would also finalize FTS5's own statements, which SQLite then frees a second time.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  try {
    await database.execAsync("pragma journal_mode = wal; pragma secure_delete = fast");
  } catch (error) {
    await database.closeAsync();
    // With no room for the log's index, SQLite says only "disk I/O error".
    if (!/disk I\/O error|disk is full/.test(String(error))) throw error;
    throw new Refusal(
      "storage_full",
      "Finds can't open its storage. If this device is out of space, free some and try again.",
    );
  }
  const statements = statementCache(
    (sql) => database.prepareSync(sql),
    (statement) => statement.finalizeSync(),
  );
  let lastQuery: Promise<unknown> = Promise.resolve();

  return {
    query(sql, parameters) {
      const rows = statements
        .get(sql)
        .executeAsync(parameters as SQLiteBindValue[])
        .then((result) => result.getAllAsync());
      lastQuery = rows.catch(() => {});
      return rows;
    },
    async close() {
      await lastQuery;
      statements.clear();
      await database.closeAsync();
    },
    async erase() {
      if (name !== null) await deleteDatabaseAsync(file);
    },
  };
}
