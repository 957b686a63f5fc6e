import { Refusal } from "@finds/core/refusal";
import { create as attachmentNamed } from "content-disposition";
import type { FileRecord } from "./access";
import type { FileStore } from "./fileStore";

/** Types that can't script. The web app shows files from blob: URLs, which keep only the type. */
const INERT_TYPE = /^((image|audio|video)\/[\w.-]+|application\/pdf|text\/(plain|csv|vcard))$/;

function inertType(mime: string): string {
  const essence = mime.replace(/\s*;.*/s, "").toLowerCase();
  return INERT_TYPE.test(essence) ? essence : "application/octet-stream";
}

/** Bun streams the body from storage and answers `Range` itself. */
export async function downloadReply(files: FileStore, file: FileRecord): Promise<Response> {
  if (file.uploadedAt === null) {
    throw new Refusal("not_found", "This file hasn't been uploaded yet.");
  }
  const bytes = await files.open(file.id);
  if (!bytes) throw new Refusal("not_found", "This file is missing from the server's storage.");
  return new Response(bytes, {
    headers: {
      "Content-Type": inertType(file.mime),
      "Content-Disposition": attachmentNamed(file.name ?? undefined),
      "Content-Security-Policy": "sandbox; default-src 'none'",
      "X-Content-Type-Options": "nosniff",
      "Accept-Ranges": "bytes",
      // Devices keep their own copy, which goes with the group; a browser's cache would not.
      "Cache-Control": "no-store",
    },
  });
}
