import type { Db } from "@finds/core/db/schema";
import type { Database } from "../db/database";
import { readEpoch } from "./epoch";
import { LedgerEntry } from "./ledgerEntry";

/** The one way the server writes records: stored, sequenced and indexed together, then signalled. */
export interface Ledger {
  readonly db: Db;
  now(): number;
  epoch(): Promise<string>;
  /**
   * Inside `work`, query through `entry.tx`: the connection is taken. `keys` are the ids of all the
   * groups and records that it writes. It must then leave people and memberships as they are.
   */
  write<Result>(work: (entry: LedgerEntry) => Promise<Result>, keys?: string[]): Promise<Result>;
}

export function createLedger(database: Database, now: () => number): Ledger {
  const { db } = database;
  let epoch: string | undefined;
  return {
    db,
    now,
    epoch: async () => (epoch ??= await readEpoch(db)),
    write: (work, keys) =>
      database.write(async (tx) => {
        const entry = new LedgerEntry(tx);
        return { result: await work(entry), signals: await entry.close() };
      }, keys),
  };
}
