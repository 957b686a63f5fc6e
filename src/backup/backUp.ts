import { Database } from "bun:sqlite";
import { existsSync } from "node:fs";
import { chmod, mkdir, readdir, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import type { SharedTables } from "@finds/core/db/schema";
import { openSqlite, synchronousConnection } from "@finds/core/db/sqlite";
import { version } from "../../package.json";
import { databasePath } from "../db/open";
import { flush } from "../files/flush";
import { filesFolder } from "../files/folderStore";
import { copyWithChecksum } from "./copy";
import { checksum, writeManifest } from "./manifest";
import type { Manifest } from "./manifest";

export interface BackupReport {
  files: number;
  /** Files that were deleted while the backup ran, or had vanished from storage. */
  missingFileIds: string[];
}

/** One read transaction, so the copy is of one moment and the server isn't held up. */
function snapshotDatabase(dataDir: string, folder: string): void {
  using source = new Database(databasePath(dataDir), { readonly: true });
  source.run("pragma busy_timeout = 5000");
  source.run("vacuum into ?", [databasePath(folder)]);
}

/** Bytes never change once uploaded, so copying them after the snapshot is safe. */
async function copyFiles(
  dataDir: string,
  folder: string,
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
  for (const { id } of uploaded) {
    const sum = await copyWithChecksum(
      join(filesFolder(dataDir), id),
      join(filesFolder(folder), id),
    );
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
export async function backUp(dataDir: string, folder: string): Promise<BackupReport> {
  if (!existsSync(databasePath(dataDir))) {
    throw new Error(`DATA_DIR: There is no Finds data in ${resolve(dataDir)} to back up.`);
  }
  const isNew = !existsSync(folder);
  if (!isNew && (await readdir(folder)).length > 0) {
    throw new Error(`${folder} isn't empty. Name a new folder for each backup.`);
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await using onFailure = new AsyncDisposableStack();
  onFailure.defer(() => (isNew ? rm(folder, { recursive: true }) : emptyOut(folder)));

  const madeAt = new Date().toISOString();
  snapshotDatabase(dataDir, folder);
  const { checksums, missing } = await copyFiles(dataDir, folder);
  await chmod(databasePath(folder), 0o600);
  await flush(databasePath(folder));
  const database = await checksum(databasePath(folder));
  await writeManifest(folder, { release: version, madeAt, database, files: checksums });
  onFailure.move();
  return { files: Object.keys(checksums).length, missingFileIds: missing };
}
