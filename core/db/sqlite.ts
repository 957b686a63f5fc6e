import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "kysely";
import type { DatabaseConnection, DialectAdapter, Driver } from "kysely";

export type SqlValue = string | number | bigint | Uint8Array | null;

/** All that a platform supplies. No row count comes back: ask with `returning`. */
export interface SqliteConnection {
  query(sql: string, parameters: readonly SqlValue[]): unknown[] | Promise<unknown[]>;
  close(): void | Promise<void>;
}

/** The shape of `bun:sqlite` and `node:sqlite`. */
interface SynchronousSqlite {
  prepare(sql: string): { all(...parameters: SqlValue[]): unknown[]; finalize?(): void };
  close(): void;
}

const CACHED_STATEMENTS = 500;

/** Prepares each SQL text once, and releases the least recently used past a few hundred. */
export function statementCache<Statement>(
  prepare: (sql: string) => Statement,
  release: (statement: Statement) => void,
): { get(sql: string): Statement; clear(): void } {
  const statements = new Map<string, Statement>();
  return {
    get(sql) {
      const statement = statements.get(sql) ?? prepare(sql);
      statements.delete(sql);
      statements.set(sql, statement);
      for (const [oldestSql, oldest] of statements) {
        if (statements.size <= CACHED_STATEMENTS) break;
        statements.delete(oldestSql);
        release(oldest);
      }
      return statement;
    },
    clear() {
      for (const statement of statements.values()) release(statement);
      statements.clear();
    },
  };
}

export function synchronousConnection(database: SynchronousSqlite): SqliteConnection {
  const statements = statementCache(
    (sql) => database.prepare(sql),
    (statement) => statement.finalize?.(),
  );
  return {
    query: (sql, parameters) => statements.get(sql).all(...parameters),
    close() {
      statements.clear();
      database.close();
    },
  };
}

/** By adapter, which a database and its transactions share. */
const writeCounts = new WeakMap<DialectAdapter, () => number>();

/** Grows whenever the data may have changed. Unknown for a database that others write to. */
export function writesSoFar<Tables>(db: Kysely<Tables>): number | undefined {
  return writeCounts.get(db.getExecutor().adapter)?.();
}

export const onlyReads = (sql: string): boolean => /^\s*select\b/.test(sql);

function sqliteDriver(sqlite: SqliteConnection, onWrite: () => void): Driver {
  const connection: DatabaseConnection = {
    async executeQuery({ sql, parameters }) {
      if (!onlyReads(sql)) onWrite();
      return { rows: (await sqlite.query(sql, parameters as SqlValue[])) as never[] };
    },
    streamQuery() {
      throw new Error("This driver doesn't stream rows");
    },
  };
  // A reader has the only connection that writes, so it needs no transaction for a steady view.
  let isWriting = false;
  const mark = async (boundary: string): Promise<void> => {
    if (isWriting) await sqlite.query(boundary, []);
  };
  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    async beginTransaction(_connection, { accessMode }) {
      isWriting = accessMode !== "read only";
      await mark("begin");
    },
    commitTransaction: () => mark("commit"),
    // On a full disk SQLite has rolled back already, and this error would hide that one.
    rollbackTransaction: () => mark("rollback").catch(() => {}),
    destroy: async () => sqlite.close(),
  };
}

/** Kysely lends the one connection to one query or transaction at a time. */
export function openSqlite<Tables>(
  sqlite: SqliteConnection,
  { isOnlyWriter = false } = {},
): Kysely<Tables> {
  const adapter = new SqliteAdapter();
  let writes = 0;
  if (isOnlyWriter) writeCounts.set(adapter, () => writes);
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => adapter,
      createDriver: () => sqliteDriver(sqlite, () => writes++),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
