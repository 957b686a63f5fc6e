import type { Db } from "@finds/core/db/schema";
import { createListeners } from "@finds/core/listeners";
import type { Database, Written } from "../db/database";
import type { Signal } from "../sync/signals";
import { inKeyedTransaction } from "./locks";
import { listen, notify } from "./notifications";
import { openPostgres } from "./openPostgres";

const AFTER_A_GAP: Signal[] = [{ type: "missed" }, { type: "filesAbandoned" }];

/** A database that any number of server processes share. */
export async function servePostgres(url: string): Promise<Database> {
  const db = await openPostgres(url);
  const signals = createListeners<Signal>();
  const self = crypto.randomUUID();
  const stopListening = await listen(
    url,
    ({ sender, signal }) => sender !== self && signals.emit(signal),
    () => AFTER_A_GAP.forEach(signals.emit),
  ).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  return {
    db,
    signals,
    async write<Result>(work: (tx: Db) => Promise<Written<Result>>, keys?: string[]) {
      let news: Signal[] = [];
      async function workAndNotify(tx: Db): Promise<Result> {
        const written = await work(tx);
        await notify(tx, self, written.signals);
        news = written.signals;
        return written.result;
      }
      try {
        return await (keys
          ? inKeyedTransaction(db, keys, workAndNotify)
          : db.transaction().execute(workAndNotify));
      } finally {
        // A commit whose reply was lost may have happened, and a needless signal does no harm.
        news.forEach(signals.emit);
      }
    },
    // A commit has waited for the disk already.
    flushed: async () => {},
    close: () => stopListening().finally(() => db.destroy()),
  };
}
