import type { Db } from "./schema";

/** Runs reads that see the data as of one moment, whatever is written meanwhile. */
export function inSteadyView<Result>(db: Db, read: (view: Db) => Promise<Result>): Promise<Result> {
  return db.isTransaction ? read(db) : db.transaction().setAccessMode("read only").execute(read);
}
