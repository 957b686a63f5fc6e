import { statementCache } from "@finds/core/db/sqlite";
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
  await database.execAsync("pragma journal_mode = wal; pragma secure_delete = fast");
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
