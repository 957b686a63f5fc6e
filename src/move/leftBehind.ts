import { resolve } from "node:path";
import type { Db } from "@finds/core/db/schema";
import type { Settings } from "../env";
import { fileStoreFor } from "../files/fileStoreFor";
import { filesFolder } from "../files/folderStore";
import { openPostgres } from "../postgres/openPostgres";
import { hasUnfinishedRestore } from "../backup/restore";
import { newestFileIn } from "./copyFiles";
import { assertNotMoved, readSqliteIn } from "./source";
import { holdsData } from "./target";

async function assertNoDatabaseLeft(dataDir: string): Promise<void> {
  await using sqlite = readSqliteIn(dataDir);
  if (!sqlite || !(await holdsData(sqlite))) return;
  throw new Error(
    `DATABASE_URL: This database is empty, and the data is in ${resolve(dataDir)}. Run "finds move".`,
  );
}

async function assertNoFilesLeft(db: Db, settings: Settings): Promise<void> {
  const newest = await newestFileIn(db, settings.DATA_DIR);
  if (!newest || (await fileStoreFor(settings).open(newest))) return;
  const folder = resolve(filesFolder(settings.DATA_DIR));
  throw new Error(`S3_BUCKET: The bucket lacks files that are in ${folder}. Run "finds move".`);
}

/** Refuses settings that point away from the data, which would look as if it were lost. */
export async function assertNothingLeftBehind(settings: Settings): Promise<void> {
  const { DATA_DIR, DATABASE_URL, S3_BUCKET } = settings;
  await using postgres = DATABASE_URL ? await openPostgres(DATABASE_URL) : null;
  if (postgres && (await holdsData(postgres))) {
    if (S3_BUCKET) await assertNoFilesLeft(postgres, settings);
    return;
  }
  if (hasUnfinishedRestore(DATA_DIR)) {
    throw new Error('DATA_DIR: A restore was interrupted. Run "finds restore" again.');
  }
  assertNotMoved(DATA_DIR);
  if (postgres) return assertNoDatabaseLeft(DATA_DIR);
  await using sqlite = S3_BUCKET ? readSqliteIn(DATA_DIR) : null;
  if (sqlite) await assertNoFilesLeft(sqlite, settings);
}
