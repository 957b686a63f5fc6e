import { existsSync } from "node:fs";
import { opendir } from "node:fs/promises";
import type { Db } from "@finds/core/db/schema";
import { inChunks } from "@finds/core/lists";
import { streamOf } from "../files/fileStore";
import type { FileStore } from "../files/fileStore";
import { filesFolder, folderStore } from "../files/folderStore";
import { countOf, pagesOf } from "./pages";
import type { Progress } from "./progress";

const AT_ONCE = 4;

export interface FilesCopied {
  files: number;
  /** Recorded as uploaded, but in neither place. */
  missingFileIds: string[];
}

/** Moved last, so that a store which has this file has all the others. */
export async function newestFileIn(db: Db, dataDir: string): Promise<string | null> {
  if (!existsSync(filesFolder(dataDir))) return null;
  let newest = { id: "", uploadedAt: -Infinity };
  for await (const { name: id } of await opendir(filesFolder(dataDir))) {
    const query = db.selectFrom("files").select("uploadedAt").where("id", "=", id);
    const uploadedAt = (await query.executeTakeFirst())?.uploadedAt ?? null;
    if (uploadedAt === null || uploadedAt < newest.uploadedAt) continue;
    if (uploadedAt > newest.uploadedAt || id > newest.id) newest = { id, uploadedAt };
  }
  return newest.id || null;
}

/** Returns whether `to` has the file now. Bytes never change, so one of the same size is skipped. */
async function copyFile(from: FileStore, to: FileStore, id: string): Promise<boolean> {
  const [source, present] = await Promise.all([from.open(id), to.open(id)]);
  if (!source || present?.size === source.size) return present !== null;
  await using staged = await to.stage({ id, sizeBytes: source.size }, await streamOf(source));
  await staged.keep();
  const arrived = (await to.open(id))?.size ?? 0;
  if (arrived === source.size) return true;
  throw new Error(`${arrived} of the ${source.size} bytes of file ${id} arrived. Try again.`);
}

/** Copies the uploads that `db` names from a data folder to a store. */
export async function copyFiles(
  db: Db,
  dataDir: string,
  to: FileStore,
  progress: Progress,
): Promise<FilesCopied> {
  await to.check();
  const from = folderStore(dataDir);
  const uploaded = db.selectFrom("files").where("uploadedAt", "is not", null);
  const total = await countOf(uploaded);
  const missingFileIds: string[] = [];
  let done = 0;
  async function copy(id: string): Promise<void> {
    if (!(await copyFile(from, to, id))) missingFileIds.push(id);
    progress("Files", ++done, total);
  }

  const last = await newestFileIn(db, dataDir);
  for await (const page of pagesOf(uploaded.select("id"), ["id"])) {
    const ids = page.map(({ id }) => id).filter((id) => id !== last);
    for (const chunk of inChunks(ids, AT_ONCE)) await Promise.all(chunk.map(copy));
  }
  if (last) await copy(last);
  return { files: total - missingFileIds.length, missingFileIds };
}
