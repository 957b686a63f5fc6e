import { Refusal } from "@finds/core/refusal";
import type { Ledger } from "../sync/ledger";
import { fileToUpload } from "./access";
import type { FileStore } from "./fileStore";
import type { UploadForm } from "./uploadForm";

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

/** Stores a file's bytes unless it has them already, and returns its `uploadedAt`. */
export async function receiveUpload(
  { ledger, files }: { ledger: Ledger; files: FileStore },
  userId: string,
  { id, bytes }: UploadForm,
): Promise<number> {
  const announced = await fileToUpload(ledger.db, userId, id);
  if (announced.uploadedAt !== null) return announced.uploadedAt;

  await using staged = await files.stage(announced, ofExactSize(bytes, announced.sizeBytes));
  return await ledger.write(async (entry) => {
    // Meanwhile the find may have been deleted, its author removed, or a retry finished first.
    const file = await fileToUpload(entry.tx, userId, id);
    if (file.uploadedAt !== null) return file.uploadedAt;
    await staged.keep();
    const uploadedAt = ledger.now();
    // `updatedAt` stays, so that this can't beat an edit that the author has yet to send.
    await entry.record({ table: "files", record: { ...file, uploadedAt } });
    return uploadedAt;
  });
}
