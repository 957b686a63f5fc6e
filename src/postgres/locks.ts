import type { Db } from "@finds/core/db/schema";
import { sql } from "kysely";
import type { TransactionSettings } from "kysely";

// The rules read and then write, which is safe only while nobody changes what they read. So a
// write holds the lock on everything, or shares that one and holds those of its keys. Sequence
// numbers are given under these locks, which last until the commit, so they commit in order.

const FINDS_LOCKS = 0x46696e64;
const EVERYTHING = -1;
/** Keys share this many locks, since PostgreSQL has room for a few thousand in all. */
const KEY_LOCKS = 256;

/** Naming the isolation level is how `inKeyedTransaction` asks to share. */
export function beginning({ accessMode, isolationLevel }: TransactionSettings): string {
  if (accessMode === "read only") return "begin isolation level repeatable read read only";
  const lock = isolationLevel ? "pg_advisory_xact_lock_shared" : "pg_advisory_xact_lock";
  return `begin isolation level read committed; select ${lock}(${FINDS_LOCKS}, ${EVERYTHING})`;
}

export function inKeyedTransaction<Result>(
  db: Db,
  keys: readonly string[],
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  // Always in the same order, so that two writes can't wait for each other.
  const locks = [...new Set(keys.map((key) => Bun.hash.crc32(key) % KEY_LOCKS))];
  locks.sort((a, b) => a - b);
  return db
    .transaction()
    .setIsolationLevel("read committed")
    .execute(async (tx) => {
      await sql`
        select pg_advisory_xact_lock(${sql.lit(FINDS_LOCKS)}, lock) from unnest(${locks}::int[]) lock
      `.execute(tx);
      return work(tx);
    });
}
