import { existsSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { lockDataFolder } from "../cli/dataLock";
import { databasePath, openDatabase } from "../db/open";
import { flush } from "../files/flush";
import { filesFolder } from "../files/folderStore";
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

/** Checks a full copy of the backup first, and then sets the present data aside for it. */
export async function restore(backup: string, dataDir: string): Promise<RestoreReport> {
  const manifest = await readManifest(backup);
  if (resolve(backup) === resolve(dataDir)) {
    throw new Error("DATA_DIR: This is the backup itself. Restore into another folder.");
  }
  using _lock = lockDataFolder(dataDir);
  const staging = stagingFolder(dataDir);
  const wasInterrupted = hasUnfinishedRestore(dataDir);
  const dropStaging = (): Promise<void> => rm(staging, { recursive: true, force: true });
  await dropStaging();
  await mkdir(staging, { mode: 0o700 });
  try {
    await stage(backup, manifest, staging);
    const setAside = await swapIn(staging, dataDir);
    await dropStaging();
    return { madeAt: manifest.madeAt, files: Object.keys(manifest.files).length, setAside };
  } catch (error) {
    if (!wasInterrupted) await dropStaging();
    throw error;
  }
}
