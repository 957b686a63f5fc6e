import type { Db } from "@finds/core/db/schema";
import type { Logger } from "pino";
import type { Signals } from "../sync/signals";
import { syncTables } from "../sync/tables";
import type { FileStore } from "./fileStore";

interface SweeperParts {
  db: Db;
  files: FileStore;
  signals: Signals;
  log: Logger;
}

const FILES_PER_STEP = 200;

/** Returns whether more may be left. The bytes go before their note, so a crash forgets none. */
async function removeSomeAbandoned({ db, files }: SweeperParts): Promise<boolean> {
  const abandoned = await syncTables(db)
    .selectFrom("abandonedFiles")
    .select("id")
    .limit(FILES_PER_STEP)
    .execute();
  const ids = abandoned.map((file) => file.id);
  if (ids.length === 0) return false;
  await Promise.all(ids.map((id) => files.remove(id)));
  await syncTables(db).deleteFrom("abandonedFiles").where("id", "in", ids).execute();
  return true;
}

/** Removes the bytes of deleted files, now and after each delete. Returns its stop function. */
export function startFileSweeper(parts: SweeperParts): () => Promise<void> {
  let isStopped = false;
  let work = Promise.resolve();
  const then = (task: () => Promise<void>): void => {
    work = work.then(task).catch((err: unknown) => parts.log.error({ err }, "file sweep failed"));
  };
  async function sweep(): Promise<void> {
    while (!isStopped && (await removeSomeAbandoned(parts)));
  }

  then(() => parts.files.dropLeftovers());
  then(sweep);
  const unsubscribe = parts.signals.subscribe((signal) => {
    if (signal.type === "filesAbandoned") then(sweep);
  });
  return () => {
    isStopped = true;
    unsubscribe();
    return work;
  };
}
