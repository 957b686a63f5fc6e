import type { Db } from "@finds/core/db/schema";
import type { Signal, Signals } from "../sync/signals";

export interface Written<Result> {
  result: Result;
  /** Every server process hears these once the write has committed. */
  signals: Signal[];
}

/** What the server needs of its database besides queries. */
export interface Database {
  /** A transaction that isn't read only waits for every other write, in any process. */
  db: Db;
  signals: Signals;
  /** With `keys`, it may run beside writes that name none of the same. */
  write<Result>(work: (tx: Db) => Promise<Written<Result>>, keys?: string[]): Promise<Result>;
  /** Resolves once every commit so far would outlive a power cut. Wait for it before replying. */
  flushed: () => Promise<void>;
  close: () => Promise<void>;
}

/** The database can't be reached just now. No `Refusal`, which a push would blame on the record. */
export class DatabaseDown extends Error {
  constructor(cause: unknown) {
    super(`DATABASE_URL: The database can't be reached: ${(cause as Error).message}`, { cause });
  }
}
