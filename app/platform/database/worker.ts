import { statementCache } from "@finds/core/db/sqlite";
import type { SqlValue } from "@finds/core/db/sqlite";
import loadSqlite from "@sqlite.org/sqlite-wasm";
import type { Database, PreparedStatement, SAHPoolUtil } from "@sqlite.org/sqlite-wasm";
import { folderOf } from "./workerMessages";
import type { WorkerReply, WorkerRequest } from "./workerMessages";

const OPEN_ATTEMPTS = 50;
const PAUSE_MS = 100;

// These need cross-origin isolation, and would each start a worker to find that out.
Object.assign(globalThis, {
  sqlite3ApiConfig: { disable: { vfs: { opfs: true, "opfs-wl": true } } },
});
const sqlite = loadSqlite();

let database: Database;
let files: SAHPoolUtil | undefined;
const statements = statementCache(
  (sql) => database.prepare(sql),
  (statement) => statement.finalize(),
);

/** Waits for the worker of an older tab to end, and for the browser to free that worker's files. */
async function claimFiles(name: string): Promise<SAHPoolUtil> {
  await new Promise<void>((granted) => {
    void navigator.locks.request(`files:${name}`, () => new Promise(() => granted()));
  });
  const options = {
    directory: folderOf(name),
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  for (let attempt = 1; ; attempt++) {
    try {
      return await (await sqlite).installOpfsSAHPoolVfs(options);
    } catch (error) {
      if (attempt === OPEN_ATTEMPTS) throw error;
      await new Promise((resume) => setTimeout(resume, PAUSE_MS));
    }
  }
}

async function open(name: string | null): Promise<void> {
  if (name !== null) files = await claimFiles(name);
  database = files ? new files.OpfsSAHPoolDb("/finds.db") : new (await sqlite).oo1.DB(":memory:");
  // This file system has no shared memory, so WAL needs the exclusive mode.
  database.exec(`pragma locking_mode = exclusive; pragma journal_mode = wal;
    pragma cache_size = -32000; pragma temp_store = memory; pragma secure_delete = fast`);
}

function close(): void {
  statements.clear();
  database.close();
  files?.pauseVfs();
}

function rowsOf(statement: PreparedStatement, parameters: readonly SqlValue[]): unknown[] {
  const rows: unknown[] = [];
  try {
    if (parameters.length > 0) statement.bind([...parameters]);
    // `get({})` would read every column's name again for each row.
    let names: string[] | undefined;
    while (statement.step()) {
      names ??= statement.getColumnNames();
      rows.push(Object.fromEntries(names.map((name, index) => [name, statement.get(index)])));
    }
  } finally {
    statement.reset(true);
  }
  return rows;
}

async function answer(request: WorkerRequest): Promise<unknown[]> {
  if (request.type === "query") return rowsOf(statements.get(request.sql), request.parameters);
  if (request.type === "open") await open(request.name);
  else close();
  return [];
}

let answered = Promise.resolve();
addEventListener("message", ({ data }: MessageEvent<WorkerRequest>) => {
  answered = answered
    .then(() => answer(data))
    .then(
      (rows): WorkerReply => ({ rows }),
      (error: unknown): WorkerReply => ({ error: String(error) }),
    )
    .then((reply) => postMessage(reply));
});
