import type { FileRecord } from "@finds/core/records/types";
import { Refusal } from "@finds/core/refusal";
import { inertMime } from "@finds/core/uploads/fileTypes";
import { create as attachmentNamed } from "content-disposition";
import { rangeAsked } from "./byteRange";
import type { FileStore } from "./fileStore";

function headersOf(file: FileRecord): Headers {
  return new Headers({
    "Content-Type": inertMime(file.mime),
    "Content-Disposition": attachmentNamed(file.name ?? undefined),
    "Content-Security-Policy": "sandbox; default-src 'none'",
    "X-Content-Type-Options": "nosniff",
    "Accept-Ranges": "bytes",
    // Devices keep their own copy, which goes with the group; a browser's cache would not.
    "Cache-Control": "no-store",
  });
}

/** The bytes pass through the server wherever they are kept, so that only members get them. */
export async function downloadReply(
  files: FileStore,
  file: FileRecord,
  request: Request,
): Promise<Response> {
  if (file.uploadedAt === null) {
    throw new Refusal("not_found", "This file hasn't been uploaded yet.");
  }
  const stored = await files.open(file.id);
  if (!stored) throw new Refusal("not_found", "This file is missing from the server's storage.");

  const headers = headersOf(file);
  const range = rangeAsked(request.headers.get("range"), stored.size);
  if (range === "unsatisfiable") {
    headers.set("Content-Range", `bytes */${stored.size}`);
    return new Response(null, { status: 416, headers });
  }
  if (range) headers.set("Content-Range", `bytes ${range.start}-${range.end - 1}/${stored.size}`);
  headers.set("Content-Length", String(range ? range.end - range.start : stored.size));
  const body = request.method === "HEAD" ? null : await stored.read(range);
  return new Response(body, { status: range ? 206 : 200, headers });
}
