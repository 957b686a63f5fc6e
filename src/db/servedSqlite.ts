import { open } from "node:fs/promises";
import type { Db } from "@finds/core/db/schema";
import { createListeners } from "@finds/core/listeners";
import { sql } from "kysely";
import type { Signal } from "../sync/signals";
import type { Database } from "./database";
import { IN_MEMORY, openDatabase } from "./open";
import { sharedFlush } from "./sharedFlush";

/** One process with one connection: writes take turns already, and signals stay in memory. */
export function inOneProcess(db: Db): Database {
  const signals = createListeners<Signal>();
  return {
    db,
    signals,
    async write(work) {
      const written = await db.transaction().execute(work);
      for (const signal of written.signals) signals.emit(signal);
      return written.result;
    },
    flushed: async () => {},
    close: () => db.destroy(),
  };
}

/**
 * SQLite's own flush at each commit would stall every request for milliseconds. Here a commit only
 * appends to the write-ahead log, which is flushed off the main thread, for many commits at once.
 */
export async function serveSqlite(path: string): Promise<Database> {
  if (path === IN_MEMORY) return inOneProcess(await openDatabase(path));
  let committed = 0;
  const db = await openDatabase(path, (changes) => (committed = changes));
  // SQLite keeps no locks on this file, so a second handle can't release any.
  const log = await open(`${path}-wal`, "r+");
  await sql`pragma synchronous = normal`.execute(db);
  return {
    ...inOneProcess(db),
    flushed: sharedFlush(
      () => committed,
      () => log.datasync(),
    ),
    close: () => log.close().finally(() => db.destroy()),
  };
}
