import type { SqlValue } from "@finds/core/db/sqlite";

/** Built from `worker.ts` by scripts/web/sqliteWorker.ts, since Metro can't bundle SQLite. */
export const WORKER_PATH = "/vendor/sqlite/worker.js";

/** Where a database's files are, in the browser's private file system. */
export const folderOf = (name: string): string => `database-${name}`;

export type WorkerRequest =
  | { type: "open"; name: string | null }
  | { type: "query"; sql: string; parameters: readonly SqlValue[] }
  | { type: "close" };

/** One for each request, in the same order. */
export type WorkerReply = { rows: unknown[] } | { error: string };
