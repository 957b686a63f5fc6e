import { existsSync } from "node:fs";
import { resolve } from "node:path";
import type { Db } from "@finds/core/db/schema";
import { lockDataFolder } from "../cli/dataLock";
import type { Settings } from "../env";
import { fileStoreFor } from "../files/fileStoreFor";
import { openPostgres } from "../postgres/openPostgres";
import { readEpoch } from "../sync/epoch";
import { copyFiles } from "./copyFiles";
import type { FilesCopied } from "./copyFiles";
import type { Progress } from "./progress";
import { assertNotMoved, assertOfThisRelease, movedNote, noteMoved, readSqliteIn } from "./source";
import { assertEmpty, assertUnserved, fillPostgres, holdsData } from "./target";

/** Null for a part that stayed where it was. */
export interface MoveReport {
  rows: number | null;
  files: FilesCopied | null;
}

/** The database can go first, and the files on another day. */
async function isInPostgres(source: Db | null, target: Db, dataDir: string): Promise<boolean> {
  if (!(await holdsData(target))) return false;
  if (!source || existsSync(movedNote(dataDir))) return true;
  return (await readEpoch(source)) === (await readEpoch(target));
}

/** Files go first and the database commits last, so a killed move can simply be run again. */
export async function move(settings: Settings, progress: Progress): Promise<MoveReport> {
  const { DATA_DIR, DATABASE_URL, S3_BUCKET } = settings;
  if (!DATABASE_URL && !S3_BUCKET) {
    throw new Error("Set DATABASE_URL, the S3_ settings or both, to say where the data goes.");
  }
  const nothingHere = `DATA_DIR: There is no Finds data in ${resolve(DATA_DIR)} to move.`;
  if (!existsSync(DATA_DIR)) throw new Error(nothingHere);
  using _lock = lockDataFolder(DATA_DIR);
  await using source = readSqliteIn(DATA_DIR);
  await using target = DATABASE_URL ? await openPostgres(DATABASE_URL) : null;
  const moveFiles = async (db: Db): Promise<FilesCopied | null> =>
    S3_BUCKET ? copyFiles(db, DATA_DIR, fileStoreFor(settings), progress) : null;

  if (target) await assertUnserved(target);
  if (target && (await isInPostgres(source, target, DATA_DIR))) {
    if (S3_BUCKET) return { rows: null, files: await moveFiles(target) };
    throw new Error("DATABASE_URL: The data is in this database already, so nothing was copied.");
  }
  if (!source) throw new Error(nothingHere);
  assertNotMoved(DATA_DIR);
  if (!target) return { rows: null, files: await moveFiles(source) };

  await assertOfThisRelease(source);
  await assertEmpty(target);
  const files = await moveFiles(source);
  const rows = await fillPostgres(source, target, progress);
  await noteMoved(DATA_DIR);
  return { rows, files };
}
