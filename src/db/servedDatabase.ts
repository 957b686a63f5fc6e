import { open } from "node:fs/promises";
import type { Db } from "@finds/core/db/schema";
import { sql } from "kysely";
import { IN_MEMORY, openDatabase } from "./open";
import { sharedFlush } from "./sharedFlush";

export interface ServedDatabase {
  db: Db;
  /** Resolves once every commit so far would outlive a power cut. Wait for it before replying. */
  flushed: () => Promise<void>;
  close: () => Promise<void>;
}

/**
 * SQLite's own flush at each commit would stall every request for milliseconds. Here a commit only
 * appends to the write-ahead log, which is flushed off the main thread, for many commits at once.
 */
export async function openServedDatabase(path: string): Promise<ServedDatabase> {
  if (path === IN_MEMORY) {
    const db = await openDatabase(path);
    return { db, flushed: async () => {}, close: () => db.destroy() };
  }
  let committed = 0;
  const db = await openDatabase(path, (changes) => (committed = changes));
  // SQLite keeps no locks on this file, so a second handle can't release any.
  const log = await open(`${path}-wal`, "r+");
  await sql`pragma synchronous = normal`.execute(db);
  return {
    db,
    flushed: sharedFlush(
      () => committed,
      () => log.datasync(),
    ),
    close: () => log.close().finally(() => db.destroy()),
  };
}
