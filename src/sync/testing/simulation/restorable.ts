import { Database as Sqlite } from "bun:sqlite";
import { migrate } from "@finds/core/db/migrate";
import type { SharedTables } from "@finds/core/db/schema";
import { openSqlite, synchronousConnection } from "@finds/core/db/sqlite";
import type { Database } from "../../../db/database";
import { serverMigrations } from "../../../db/open";
import { inOneProcess } from "../../../db/servedSqlite";
import { servePostgres } from "../../../postgres/servedPostgres";
import { runSql, scratchPostgres, TEST_POSTGRES } from "../../../testing/postgres";

/** A server's data, which can go back to a copy of itself while it is closed. */
export interface Restorable extends AsyncDisposable {
  open(): Promise<Database>;
  backUp(): Promise<unknown>;
  restore(): Promise<unknown>;
}

function restorableSqlite(): Restorable {
  let sqlite = new Sqlite(":memory:");
  let copy: Uint8Array;
  return {
    async open() {
      const db = openSqlite<SharedTables>(synchronousConnection(sqlite), { isOnlyWriter: true });
      await migrate(db, serverMigrations);
      return inOneProcess(db);
    },
    backUp: async () => (copy = sqlite.serialize()),
    restore: async () => (sqlite = Sqlite.deserialize(copy)),
    [Symbol.asyncDispose]: async () => {},
  };
}

const forEachTable = (statements: string): string => `
  do $$ declare name text; begin
    for name in select tablename from pg_tables where schemaname = 'public' loop
      execute format('${statements}', name);
    end loop;
  end $$`;

const COPY = `begin isolation level repeatable read; create schema if not exists copy;
  ${forEachTable("drop table if exists copy.%1$I; create table copy.%1$I as table %1$I")}; commit`;
const COPY_BACK = forEachTable(
  "delete from %1$I; insert into %1$I overriding system value table copy.%1$I",
);

export async function restorableDatabase(): Promise<Restorable> {
  if (!TEST_POSTGRES) return restorableSqlite();
  const scratch = await scratchPostgres();
  return {
    ...scratch,
    open: () => servePostgres(scratch.url),
    backUp: () => runSql(scratch.url, COPY),
    restore: () => runSql(scratch.url, COPY_BACK),
  };
}
