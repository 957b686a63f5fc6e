import { resolve } from "node:path";
import { backUp } from "../backup/backUp";
import { folderStamp } from "../backup/copy";
import { restore } from "../backup/restore";
import type { Settings } from "../env";
import { printedProgress } from "../move/progress";

export const countFiles = (count: number): string => `${count} ${count === 1 ? "file" : "files"}`;

export async function backupCommand(settings: Settings, folder?: string): Promise<void> {
  const target = resolve(folder || `finds-backup-${folderStamp(new Date())}`);
  const { files, missingFileIds } = await backUp(settings, target, printedProgress());
  for (const id of missingFileIds) {
    console.error(`Left out file ${id}: it was just deleted, or is missing from storage.`);
  }
  console.log(`Backed up the database and ${countFiles(files)} to ${target}`);
}

export async function restoreCommand(settings: Settings, folder?: string): Promise<void> {
  if (!folder) throw new Error("Name the backup's folder: finds restore <folder>");
  const { madeAt, files, setAside } = await restore(resolve(folder), settings, printedProgress());
  console.log(`Restored the database and ${countFiles(files)} as of ${madeAt}`);
  if (setAside) console.log(`The data that it replaces is now in ${setAside}`);
  console.log("Start the server. Devices will send their newer changes again.");
}
