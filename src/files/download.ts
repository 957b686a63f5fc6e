import type { FileRecord } from "@finds/core/records/types";
import { Refusal } from "@finds/core/refusal";
import { inertMime } from "@finds/core/uploads/fileTypes";
import { create as attachmentNamed } from "content-disposition";
import type { FileStore } from "./fileStore";

/** Bun streams the body from storage and answers `Range` itself. */
export async function downloadReply(files: FileStore, file: FileRecord): Promise<Response> {
  if (file.uploadedAt === null) {
    throw new Refusal("not_found", "This file hasn't been uploaded yet.");
  }
  const bytes = await files.open(file.id);
  if (!bytes) throw new Refusal("not_found", "This file is missing from the server's storage.");
  return new Response(await bytes.read(), {
    headers: {
      "Content-Type": inertMime(file.mime),
      "Content-Disposition": attachmentNamed(file.name ?? undefined),
      "Content-Security-Policy": "sandbox; default-src 'none'",
      "X-Content-Type-Options": "nosniff",
      "Accept-Ranges": "bytes",
      // Devices keep their own copy, which goes with the group; a browser's cache would not.
      "Cache-Control": "no-store",
    },
  });
}
