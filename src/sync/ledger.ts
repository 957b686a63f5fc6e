import type { Db } from "@finds/core/db/schema";
import { readEpoch } from "./epoch";
import { LedgerEntry } from "./ledgerEntry";
import type { Signals } from "./signals";

/** The one way the server writes records: stored, sequenced and indexed together, then signalled. */
export interface Ledger {
  readonly db: Db;
  now(): number;
  epoch(): Promise<string>;
  /** Inside `work`, query through `entry.tx`: the connection is taken. */
  write<Result>(work: (entry: LedgerEntry) => Promise<Result>): Promise<Result>;
}

export interface LedgerParts {
  db: Db;
  signals: Signals;
  now: () => number;
}

export function createLedger({ db, signals, now }: LedgerParts): Ledger {
  let epoch: string | undefined;
  return {
    db,
    now,
    epoch: async () => (epoch ??= await readEpoch(db)),
    async write(work) {
      const { result, news } = await db.transaction().execute(async (tx) => {
        const entry = new LedgerEntry(tx);
        return { result: await work(entry), news: await entry.close() };
      });
      for (const signal of news) signals.emit(signal);
      return result;
    },
  };
}
