import { Database } from "bun:sqlite";
import { mkdirSync } from "node:fs";
import { join, resolve } from "node:path";
import { describeFailure, errorCode } from "./failure";

/**
 * Keeps other servers, restores and moves out of a data folder, unless all of them ask to share
 * it. It is SQLite's file lock, which the system releases when its process dies.
 */
export function lockDataFolder(dataDir: string, { shared = false } = {}): Disposable {
  using onFailure = new DisposableStack();
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const lock = onFailure.use(new Database(join(dataDir, "lock")));
    lock.run("pragma journal_mode = off");
    lock.run(shared ? "begin; select * from sqlite_schema" : "begin exclusive");
    return onFailure.move();
  } catch (error) {
    const fault =
      errorCode(error) === "SQLITE_BUSY"
        ? "is in use by a running Finds server, restore or move. Stop that first."
        : `can't be used: ${describeFailure(error)}`;
    throw new Error(`DATA_DIR: ${resolve(dataDir)} ${fault}`, { cause: error });
  }
}
