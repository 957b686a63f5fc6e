import type { SqlValue } from "@finds/core/db/sqlite";

/** Built from `worker.ts` by scripts/web/sqliteWorker.ts, since Metro can't bundle SQLite. */
export const WORKER_PATH = "/vendor/sqlite/worker.js";

export type WorkerRequest =
  | { type: "open"; name: string | null }
  | { type: "query"; sql: string; parameters: readonly SqlValue[] }
  | { type: "erase"; name: string };

/** One for each request, in the same order. */
export type WorkerReply = { rows: unknown[] } | { error: string };
