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

/** An object store takes a connection for each. */
const FILES_PER_STEP = 32;
const AGAIN_MS = 5 * 60_000;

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

/**
 * Removes the bytes of deleted files: now, after each delete, and every few minutes for what an
 * outage or a crashed process left. Returns its stop function.
 */
export function startFileSweeper(parts: SweeperParts): () => Promise<void> {
  let isStopped = false;
  let work = Promise.resolve();
  const then = (task: () => Promise<void>): void => {
    work = work.then(task).catch((err: unknown) => parts.log.error({ err }, "file sweep failed"));
  };
  async function sweep(): Promise<void> {
    while (!isStopped && (await removeSomeAbandoned(parts)));
  }

  function tidy(): void {
    then(() => parts.files.dropLeftovers());
    then(sweep);
  }

  // Tells the operator at once about a wrong setting, and serves all the same.
  then(() => parts.files.check().catch((error: Error) => parts.log.error(error.message)));
  tidy();
  const timer = setInterval(tidy, AGAIN_MS);
  const unsubscribe = parts.signals.subscribe((signal) => {
    if (signal.type === "filesAbandoned") then(sweep);
  });
  return () => {
    isStopped = true;
    clearInterval(timer);
    unsubscribe();
    return work;
  };
}
