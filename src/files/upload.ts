import type { Db } from "@finds/core/db/schema";
import type { FileRecord } from "@finds/core/records/types";
import { Refusal } from "@finds/core/refusal";
import type { Ledger } from "../sync/ledger";
import { fileToUpload } from "./access";
import type { FileStore } from "./fileStore";
import type { UploadForm } from "./uploadForm";

interface UploadParts {
  ledger: Ledger;
  files: FileStore;
}

async function* ofExactSize(
  bytes: AsyncIterable<Uint8Array>,
  sizeBytes: number,
): AsyncIterable<Uint8Array> {
  let received = 0;
  for await (const chunk of bytes) {
    received += chunk.length;
    if (received > sizeBytes) {
      throw new Refusal("too_large", `File too large. Its record says ${sizeBytes} bytes.`);
    }
    yield chunk;
  }
  if (received < sizeBytes) {
    throw new Refusal("invalid", `file: Got ${received} bytes, but its record says ${sizeBytes}`);
  }
}

class UploadedAlready extends Error {
  readonly uploadedAt: number;

  constructor(uploadedAt: number) {
    super("The file has its bytes already");
    this.uploadedAt = uploadedAt;
  }
}

/** Asked again and again: the find may be deleted, its author removed, or a retry finish first. */
async function fileAwaitingBytes(db: Db, userId: string, id: string): Promise<FileRecord> {
  const file = await fileToUpload(db, userId, id);
  if (file.uploadedAt !== null) throw new UploadedAlready(file.uploadedAt);
  return file;
}

async function storeAndRecord(
  { ledger, files }: UploadParts,
  userId: string,
  { id, bytes }: UploadForm,
): Promise<number> {
  const announced = await fileAwaitingBytes(ledger.db, userId, id);
  async function* whileWanted(): AsyncIterable<Uint8Array> {
    yield* ofExactSize(bytes, announced.sizeBytes);
    // The last moment at which an object store can be made to keep nothing.
    await fileAwaitingBytes(ledger.db, userId, id);
  }

  await using staged = await files.stage(announced, whileWanted());
  try {
    return await ledger.write(
      async (entry) => {
        const file = await fileAwaitingBytes(entry.tx, userId, id);
        await staged.keep();
        const uploadedAt = ledger.now();
        // `updatedAt` stays, so that this can't beat an edit that the author has yet to send.
        await entry.record({ table: "files", record: { ...file, uploadedAt } });
        return uploadedAt;
      },
      [announced.groupId, id],
    );
  } catch (error) {
    // The sweeper may have come for a deleted file's bytes before they were there.
    if (error instanceof Refusal && error.code === "not_found") await files.remove(id);
    throw error;
  }
}

/** Stores a file's bytes unless it has them already, and returns its `uploadedAt`. */
export async function receiveUpload(
  parts: UploadParts,
  userId: string,
  form: UploadForm,
): Promise<number> {
  try {
    return await storeAndRecord(parts, userId, form);
  } catch (error) {
    if (error instanceof UploadedAlready) return error.uploadedAt;
    throw error;
  }
}
