import { existsSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import type { Db } from "@finds/core/db/schema";
import { lockDataFolder } from "../cli/dataLock";
import { databasePath, openDatabase } from "../db/open";
import type { Settings } from "../env";
import { fileStoreFor } from "../files/fileStoreFor";
import { flush } from "../files/flush";
import { filesFolder } from "../files/folderStore";
import { copyFiles } from "../move/copyFiles";
import type { Progress } from "../move/progress";
import { movedNote, noteMoved } from "../move/source";
import { assertEmpty, assertUnserved, fillPostgres } from "../move/target";
import { openPostgres } from "../postgres/openPostgres";
import { renewEpoch } from "../sync/epoch";
import { copyWithChecksum, folderStamp } from "./copy";
import { readManifest } from "./manifest";
import type { Manifest } from "./manifest";

export interface RestoreReport {
  madeAt: string;
  files: number;
  /** Where the data that was replaced is now, if there was any. */
  setAside: string | null;
}

/** A path within whichever folder holds the data. */
type Place = (folder: string) => string;

/** The database leaves first and arrives last: without it, a swap is known to be unfinished. */
const LEAVING: Place[] = [
  databasePath,
  (folder) => `${databasePath(folder)}-wal`,
  (folder) => `${databasePath(folder)}-shm`,
  filesFolder,
  movedNote,
];
const ARRIVING: Place[] = [filesFolder, databasePath];

const stagingFolder = (dataDir: string): string => join(dataDir, "restoring");

/** A server would otherwise start afresh on the gap that a killed restore left. */
export function hasUnfinishedRestore(dataDir: string): boolean {
  return existsSync(stagingFolder(dataDir)) && !existsSync(databasePath(dataDir));
}

async function stage(backup: string, manifest: Manifest, staging: string): Promise<void> {
  async function copyChecked(place: Place, expected: string): Promise<void> {
    const sum = await copyWithChecksum(place(backup), place(staging));
    if (sum === expected) return;
    const fault = sum === null ? "is missing" : "doesn't match its checksum";
    throw new Error(`The backup is damaged, so nothing was restored: ${place(backup)} ${fault}.`);
  }

  await mkdir(filesFolder(staging), { mode: 0o700 });
  await copyChecked(databasePath, manifest.database);
  for (const [id, sum] of Object.entries(manifest.files)) {
    await copyChecked((folder) => join(filesFolder(folder), id), sum);
  }
  await flush(filesFolder(staging));

  await using db = await openDatabase(databasePath(staging));
  await renewEpoch(db);
}

async function swapIn(staging: string, dataDir: string): Promise<string | null> {
  await using onFailure = new AsyncDisposableStack();
  async function move(places: Place[], from: string, to: string): Promise<void> {
    for (const place of places) {
      await rename(place(from), place(to));
      onFailure.defer(() => rename(place(to), place(from)));
    }
    await flush(to);
  }

  const present = LEAVING.filter((place) => existsSync(place(dataDir)));
  const prefix = resolve(dataDir, `before-restore-${folderStamp(new Date())}-`);
  const setAside = present.length > 0 ? await mkdtemp(prefix) : null;
  if (setAside) await move(present, dataDir, setAside);
  await move(ARRIVING, staging, dataDir);
  onFailure.move();
  return setAside;
}

async function intoSqlite(
  staging: string,
  settings: Settings,
  progress: Progress,
): Promise<string | null> {
  if (settings.S3_BUCKET) {
    await using staged = await openDatabase(databasePath(staging));
    await copyFiles(staged, staging, fileStoreFor(settings), progress);
    await rm(filesFolder(staging), { recursive: true });
    await mkdir(filesFolder(staging), { mode: 0o700 });
  }
  return swapIn(staging, settings.DATA_DIR);
}

async function intoPostgres(
  staging: string,
  target: Db,
  settings: Settings,
  progress: Progress,
): Promise<null> {
  await using staged = await openDatabase(databasePath(staging));
  await copyFiles(staged, staging, fileStoreFor(settings), progress);
  await fillPostgres(staged, target, progress);
  if (existsSync(databasePath(settings.DATA_DIR))) await noteMoved(settings.DATA_DIR);
  return null;
}

/**
 * Checks a full copy of the backup first. SQLite's present data is then set aside for it, while
 * PostgreSQL must be empty.
 */
export async function restore(
  backup: string,
  settings: Settings,
  progress: Progress,
): Promise<RestoreReport> {
  const { DATA_DIR: dataDir, DATABASE_URL } = settings;
  const manifest = await readManifest(backup);
  if (resolve(backup) === resolve(dataDir)) {
    throw new Error("DATA_DIR: This is the backup itself. Restore into another folder.");
  }
  using _lock = lockDataFolder(dataDir);
  await using postgres = DATABASE_URL ? await openPostgres(DATABASE_URL) : null;
  if (postgres) {
    await assertUnserved(postgres);
    await assertEmpty(postgres);
  }
  const staging = stagingFolder(dataDir);
  const wasInterrupted = hasUnfinishedRestore(dataDir);
  const dropStaging = (): Promise<void> => rm(staging, { recursive: true, force: true });
  await dropStaging();
  await mkdir(staging, { mode: 0o700 });
  try {
    await stage(backup, manifest, staging);
    const setAside = await (postgres
      ? intoPostgres(staging, postgres, settings, progress)
      : intoSqlite(staging, settings, progress));
    await dropStaging();
    return { madeAt: manifest.madeAt, files: Object.keys(manifest.files).length, setAside };
  } catch (error) {
    if (!wasInterrupted) await dropStaging();
    throw error;
  }
}
