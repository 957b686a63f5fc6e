import type { Db } from "@finds/core/db/schema";
import { createListeners } from "@finds/core/listeners";
import type { Database, Written } from "../db/database";
import type { Signal } from "../sync/signals";
import { inKeyedTransaction } from "./locks";
import { listen, notify } from "./notifications";
import { openPostgres } from "./openPostgres";

/** A database that any number of server processes share. */
export async function servePostgres(url: string): Promise<Database> {
  const db = await openPostgres(url);
  const signals = createListeners<Signal>();
  const stopListening = await listen(url, signals.emit).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  return {
    db,
    signals,
    write<Result>(work: (tx: Db) => Promise<Written<Result>>, keys?: string[]) {
      async function workAndNotify(tx: Db): Promise<Result> {
        const written = await work(tx);
        await notify(tx, written.signals);
        return written.result;
      }
      return keys
        ? inKeyedTransaction(db, keys, workAndNotify)
        : db.transaction().execute(workAndNotify);
    },
    // A commit has waited for the disk already.
    flushed: async () => {},
    close: () => stopListening().finally(() => db.destroy()),
  };
}
