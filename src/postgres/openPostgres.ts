import { migrate } from "@finds/core/db/migrate";
import type { Db, SharedTables } from "@finds/core/db/schema";
import { setTextEngine } from "@finds/core/search/text/engines";
import {
  HandleEmptyInListsPlugin,
  replaceWithNoncontingentExpression,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
} from "kysely";
import { serverMigrations } from "../db/open";
import { postgresDriver } from "./driver";
import { postgresText } from "./text";

async function assertUtf8(db: Db): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  if (encoding === "UTF8") return;
  throw new Error(`DATABASE_URL: The database's encoding is ${encoding}, and must be UTF8.`);
}

/** Brings the database up to date. Processes that start together take turns at that. */
export async function openPostgres(url: string): Promise<Db> {
  const db = new Kysely<SharedTables>({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => postgresDriver(url),
      createIntrospector: (opened) => new PostgresIntrospector(opened),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
    // SQLite takes `in ()`, and PostgreSQL doesn't.
    plugins: [new HandleEmptyInListsPlugin({ strategy: replaceWithNoncontingentExpression })],
  });
  setTextEngine(db, postgresText);
  try {
    await assertUtf8(db);
    await migrate(db, serverMigrations);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
