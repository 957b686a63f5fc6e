import type { Settings } from "../env";
import { servePostgres } from "../postgres/servedPostgres";
import type { Database } from "./database";
import { databasePath } from "./open";
import { serveSqlite } from "./servedSqlite";

export function openServedDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  return DATABASE_URL ? servePostgres(DATABASE_URL) : serveSqlite(databasePath(DATA_DIR));
}
