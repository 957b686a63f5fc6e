// The part of expo-sqlite that the app uses, on Node's own SQLite.
import { DatabaseSync } from "node:sqlite";
import type { SQLInputValue } from "node:sqlite";

/** A closed database keeps its rows, as a file would. */
export const databaseFiles = new Map<string, DatabaseSync>();

export async function openDatabaseAsync(name: string): Promise<object> {
  const database = databaseFiles.get(name) ?? new DatabaseSync(":memory:");
  if (name !== ":memory:") databaseFiles.set(name, database);
  return {
    execAsync: async (sql: string) => database.exec(sql),
    prepareSync(sql: string) {
      const statement = database.prepare(sql);
      return {
        async executeAsync(parameters: SQLInputValue[]) {
          const rows = statement.all(...parameters).map((row) => ({ ...row }));
          return { getAllAsync: async () => rows };
        },
        finalizeSync() {},
      };
    },
    async closeAsync() {},
  };
}

export async function deleteDatabaseAsync(name: string): Promise<void> {
  if (!databaseFiles.delete(name)) throw new Error(`Database '${name}' not found`);
}
