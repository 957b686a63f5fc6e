import type { Draft } from "../device/draft";
import type { DeviceDb } from "../device/schema";
import type { DeviceStore } from "../device/store";
import type { UploadRow } from "../device/transferTables";
import type { FileRecord } from "../records/types";
import type { ShelvedFile } from "./fileShelf";

const MINUTE = 60_000;
const RETRY_DELAYS_MS = [MINUTE, 4 * MINUTE, 16 * MINUTE];

export type QueuedUpload = ShelvedFile & Pick<UploadRow, "attempts" | "nextAttemptAt">;
type FileInGroup = Pick<FileRecord, "id" | "groupId">;

export async function queueUpload(draft: Draft, { id, groupId }: FileInGroup): Promise<void> {
  await draft.tx
    .insertInto("uploads")
    .values({ fileId: id, groupId, state: "pending", attempts: 0, nextAttemptAt: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  draft.topics.add("uploads");
}

function update(store: DeviceStore, fileId: string, change: Partial<UploadRow>): Promise<void> {
  return store.write(async (draft) => {
    await draft.tx.updateTable("uploads").set(change).where("fileId", "=", fileId).execute();
    draft.topics.add("uploads");
  });
}

export function markFailure(store: DeviceStore, { id, attempts }: QueuedUpload): Promise<void> {
  const delay = RETRY_DELAYS_MS[attempts];
  return update(store, id, {
    state: delay === undefined ? "failed" : "pending",
    attempts: attempts + 1,
    nextAttemptAt: store.now() + (delay ?? 0),
  });
}

/** An outage of the server's storage is no failure of the upload, however long it lasts. */
export function postponeUpload(store: DeviceStore, { id }: QueuedUpload): Promise<void> {
  return update(store, id, { state: "pending", nextAttemptAt: store.now() + MINUTE });
}

/** It is sent again unless a pull confirms it, since a restore can fall in between. */
export function markSent(store: DeviceStore, { id }: QueuedUpload): Promise<void> {
  return update(store, id, { state: "done", nextAttemptAt: store.now() + 4 * MINUTE });
}

export function restartUpload(store: DeviceStore, fileId: string): Promise<void> {
  return update(store, fileId, { state: "pending", attempts: 0, nextAttemptAt: 0 });
}

/** The person's own files whose bytes the server lacks. */
export function filesAwaitingBytes({ db, userId }: DeviceStore): Promise<FileInGroup[]> {
  return db
    .selectFrom("files")
    .innerJoin("finds", "finds.id", "files.findId")
    .select(["files.id", "files.groupId"])
    .where("files.uploadedAt", "is", null)
    .where("finds.foundById", "=", userId)
    .execute();
}

/** Drops the uploads that the server has confirmed, and those of deleted finds. */
export async function dropFinishedUploads(draft: Draft): Promise<void> {
  const dropped = await draft.tx
    .deleteFrom("uploads")
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom("files")
            .innerJoin("finds", "finds.id", "files.findId")
            .select("files.id")
            .whereRef("files.id", "=", "uploads.fileId")
            .where("files.uploadedAt", "is", null),
        ),
      ),
    )
    .returning("fileId")
    .execute();
  if (dropped.length > 0) draft.topics.add("uploads");
}

/** The server takes bytes only for a record that it has, so unsent records wait. */
export function nextUpload(db: DeviceDb): Promise<QueuedUpload | undefined> {
  return db
    .selectFrom("uploads")
    .innerJoin("files", "files.id", "uploads.fileId")
    .select(["files.id", "name", "mime", "sizeBytes", "uploads.attempts", "nextAttemptAt"])
    .where("uploads.state", "!=", "failed")
    .where((eb) =>
      eb.not(
        eb.exists(eb.selectFrom("outbox").select("position").whereRef("recordId", "=", "files.id")),
      ),
    )
    .orderBy("nextAttemptAt")
    .orderBy("sizeBytes")
    .limit(1)
    .executeTakeFirst();
}
