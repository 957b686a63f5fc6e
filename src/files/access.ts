import { liveRecord } from "@finds/core/db/records";
import type { Db } from "@finds/core/db/schema";
import type { FileRecord } from "@finds/core/records/types";
import { Refusal } from "@finds/core/refusal";
import { authorOf, notAMember, roleOf } from "@finds/core/rules/permissions";

export async function fileToRead(db: Db, userId: string, id: string): Promise<FileRecord> {
  const file = await liveRecord(db, "files", id);
  if (!file) throw new Refusal("not_found", "This file was deleted, or hasn't been synced yet.");
  if (!(await roleOf(db, userId, file.groupId))) throw notAMember();
  return file;
}

export async function fileToUpload(db: Db, userId: string, id: string): Promise<FileRecord> {
  const file = await fileToRead(db, userId, id);
  if ((await authorOf(db, "files", file)) !== userId) {
    throw new Refusal("forbidden", "Only the person who saved this find can upload its file.");
  }
  return file;
}
