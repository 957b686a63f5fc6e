import { liveRecord, liveRecords } from "../../db/records";
import { groupBy } from "../../lists";
import { canonicalEmoji } from "../../records/emoji";
import type { FileRecord, Find, Reaction } from "../../records/types";
import { mayWrite, roleOf } from "../../rules/permissions";
import type { DeviceStore } from "../store";
import type { UploadRow } from "../transferTables";

export interface FindDetail {
  find: Find;
  groupName: string;
  file: FileRecord | null;
  collectionIds: string[];
  mayEdit: boolean;
}

export async function collectionIdsOf({ db }: DeviceStore, findId: string): Promise<string[]> {
  const rows = await db
    .selectFrom("findCollections")
    .innerJoin("collections", "collections.id", "findCollections.collectionId")
    .select("collections.id")
    .distinct()
    .where("findId", "=", findId)
    .execute();
  return rows.map((row) => row.id);
}

export async function readFind(store: DeviceStore, id: string): Promise<FindDetail | null> {
  const { db, userId } = store;
  const find = await liveRecord(db, "finds", id);
  if (!find) return null;
  const role = await roleOf(db, userId, find.groupId);
  return {
    find,
    groupName: (await liveRecord(db, "groups", find.groupId))?.name ?? "",
    file: find.fileId === null ? null : await liveRecord(db, "files", find.fileId),
    collectionIds: await collectionIdsOf(store, id),
    mayEdit: mayWrite("finds", "edit", { isAuthor: find.foundById === userId, role }),
  };
}

export interface Reactors {
  emoji: string;
  userIds: string[];
}

/** Distinct members per emoji, the earliest emoji first so that a tap moves no chip. */
export async function readReactions({ db }: DeviceStore, findId: string): Promise<Reactors[]> {
  const reactions: Reaction[] = await liveRecords(db, "reactions", "findId", [findId]);
  reactions.sort((a, b) => a.updatedAt - b.updatedAt);
  return [...groupBy(reactions, ({ emoji }) => canonicalEmoji(emoji))].map(([emoji, rows]) => ({
    emoji,
    userIds: [...new Set(rows.map((row) => row.userId))],
  }));
}

export async function readThumbnail({ db }: DeviceStore, fileId: string): Promise<string | null> {
  const file = await db.selectFrom("files").select("thumbnail").where("id", "=", fileId).execute();
  return file[0]?.thumbnail ?? null;
}

export async function readUserNames({ db }: DeviceStore): Promise<Record<string, string>> {
  const users = await db.selectFrom("users").select(["id", "displayName"]).execute();
  return Object.fromEntries(users.map((user) => [user.id, user.displayName]));
}

export interface UnsentFinds {
  findIds: Record<string, true>;
  /** By file id. */
  uploads: Record<string, UploadRow["state"]>;
}

/** Everything that badges show, read once for all cards. */
export async function readUnsentFinds({ db }: DeviceStore): Promise<UnsentFinds> {
  const outbox = db.selectFrom("outbox").select("recordId").where("tableName", "=", "finds");
  const finds = await outbox.execute();
  const uploads = await db.selectFrom("uploads").select(["fileId", "state"]).execute();
  return {
    findIds: Object.fromEntries(finds.map((row) => [row.recordId, true])),
    uploads: Object.fromEntries(uploads.map((row) => [row.fileId, row.state])),
  };
}
