import { Database } from "bun:sqlite";
import { existsSync } from "node:fs";
import { chmod, mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import type { SharedTables } from "@finds/core/db/schema";
import { openSqlite, synchronousConnection } from "@finds/core/db/sqlite";
import { sql } from "kysely";
import { version } from "../../package.json";
import { databasePath, openDatabase } from "../db/open";
import type { Settings } from "../env";
import { streamOf } from "../files/fileStore";
import type { FileStore } from "../files/fileStore";
import { fileStoreFor } from "../files/fileStoreFor";
import { flush } from "../files/flush";
import { filesFolder } from "../files/folderStore";
import { buildSearchIndex } from "../move/buildSearchIndex";
import { copyTables } from "../move/copyTables";
import { assertNothingLeftBehind } from "../move/leftBehind";
import type { Progress } from "../move/progress";
import { holdsData } from "../move/target";
import { openPostgres } from "../postgres/openPostgres";
import { checksum, writeManifest } from "./manifest";
import type { Manifest } from "./manifest";

export interface BackupReport {
  files: number;
  /** Files that were deleted while the backup ran, or had vanished from storage. */
  missingFileIds: string[];
}

/** One read transaction, so the copy is of one moment and the server isn't held up. */
function snapshotSqlite(dataDir: string, folder: string): void {
  if (!existsSync(databasePath(dataDir))) {
    throw new Error(`DATA_DIR: There is no Finds data in ${resolve(dataDir)} to back up.`);
  }
  using source = new Database(databasePath(dataDir), { readonly: true });
  source.run("pragma busy_timeout = 5000");
  source.run("vacuum into ?", [databasePath(folder)]);
}

/** A backup is a SQLite database either way, so it can be restored to either. */
async function snapshotPostgres(url: string, folder: string, progress: Progress): Promise<void> {
  await using source = await openPostgres(url);
  if (!(await holdsData(source))) {
    throw new Error("DATABASE_URL: There is no Finds data in this database to back up.");
  }
  await using copy = await openDatabase(databasePath(folder));
  await copy.transaction().execute(async (tx) => {
    const snapshot = source.transaction().setAccessMode("read only");
    await snapshot.execute((steady) => copyTables(steady, tx, progress));
    await buildSearchIndex(tx, progress);
  });
  // Like the copy of a SQLite database, it is one file, with no log beside it.
  await sql`pragma journal_mode = delete`.execute(copy);
}

/** Returns the copy's checksum, or null if there is no such file. */
async function saveFile(store: FileStore, id: string, path: string): Promise<string | null> {
  const file = await store.open(id);
  if (!file) return null;
  try {
    await writeFile(path, await streamOf(file), { mode: 0o600 });
  } catch (error) {
    if (await store.open(id)) throw error;
    await rm(path, { force: true });
    return null;
  }
  if (Bun.file(path).size !== file.size) throw new Error(`File ${id} was cut short. Try again.`);
  await flush(path);
  return checksum(path);
}

/** Bytes never change once uploaded, so copying them after the snapshot is safe. */
async function copyFiles(
  store: FileStore,
  folder: string,
  progress: Progress,
): Promise<{ checksums: Manifest["files"]; missing: string[] }> {
  await mkdir(filesFolder(folder), { mode: 0o700 });
  await using db = openSqlite<SharedTables>(
    synchronousConnection(new Database(databasePath(folder))),
  );
  const uploaded = await db
    .selectFrom("files")
    .select("id")
    .where("uploadedAt", "is not", null)
    .execute();

  const checksums: Manifest["files"] = {};
  const missing: string[] = [];
  for (const [done, { id }] of uploaded.entries()) {
    const sum = await saveFile(store, id, join(filesFolder(folder), id));
    progress("Files", done + 1, uploaded.length);
    if (sum) {
      checksums[id] = sum;
      continue;
    }
    // After a restore its author's device then sends the delete, or the bytes, again.
    await db.updateTable("files").set({ uploadedAt: null }).where("id", "=", id).execute();
    missing.push(id);
  }
  await flush(filesFolder(folder));
  return { checksums, missing };
}

async function emptyOut(folder: string): Promise<void> {
  for (const name of await readdir(folder)) await rm(join(folder, name), { recursive: true });
}

/** Copies the database and files into a new or empty folder. A server may be running. */
export async function backUp(
  settings: Settings,
  folder: string,
  progress: Progress,
): Promise<BackupReport> {
  await assertNothingLeftBehind(settings);
  const isNew = !existsSync(folder);
  if (!isNew && (await readdir(folder)).length > 0) {
    throw new Error(`${folder} isn't empty. Name a new folder for each backup.`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await using onFailure = new AsyncDisposableStack();
  onFailure.defer(() => (isNew ? rm(folder, { recursive: true }) : emptyOut(folder)));

  const madeAt = new Date().toISOString();
  if (settings.DATABASE_URL) await snapshotPostgres(settings.DATABASE_URL, folder, progress);
  else snapshotSqlite(settings.DATA_DIR, folder);
  const { checksums, missing } = await copyFiles(fileStoreFor(settings), folder, progress);
  await chmod(databasePath(folder), 0o600);
  await flush(databasePath(folder));
  const database = await checksum(databasePath(folder));
  await writeManifest(folder, { release: version, madeAt, database, files: checksums });
  onFailure.move();
  return { files: Object.keys(checksums).length, missingFileIds: missing };
}
