import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { ReadableStream } from "node:stream/web";
import { id } from "@finds/core/records/fields";
import { LIMITS } from "@finds/core/records/limits";
import { parseOrRefuse, Refusal } from "@finds/core/refusal";
import busboy from "busboy";
import { z } from "zod";

export interface UploadForm extends Disposable {
  id: string;
  /** The file, as it arrives. */
  bytes: AsyncIterable<Uint8Array>;
}

/** Room for the form's boundaries, part headers and `id`. */
const FRAMING_BYTES = 64 * 1024;

const fields = z.object({ id: z.string("Send this field before the file").pipe(id) });

const brokenOff = (): Refusal =>
  new Refusal("invalid", "file: The upload ended before it was complete. Try again.");

function parserFor({ headers }: Request): busboy.Busboy {
  const type = headers.get("content-type") ?? "";
  if (!/^multipart\/form-data\s*;.*\bboundary=/i.test(type)) {
    throw new Refusal("invalid", "Send multipart/form-data with the fields id and file.");
  }
  if (Number(headers.get("content-length")) > LIMITS.fileBytes + FRAMING_BYTES) {
    throw new Refusal("too_large", "File too large. A file can have at most 100 MB.");
  }
  try {
    return busboy({ headers: { "content-type": type }, limits: { files: 1, fieldSize: 100 } });
  } catch {
    throw new Refusal("invalid", "Content-Type: The multipart boundary can't be read");
  }
}

async function* refusingIfBrokenOff(file: Readable): AsyncIterable<Uint8Array> {
  try {
    yield* file;
  } catch {
    throw brokenOff();
  }
}

/** Reads as far as the start of the file. Disposing the form stops reading the request. */
export async function openUploadForm(request: Request): Promise<UploadForm> {
  const parser = parserFor(request);
  using onFailure = new DisposableStack();
  onFailure.defer(() => parser.destroy());

  const sent: { id?: string } = {};
  const file = await new Promise<Readable>((resolve, reject) => {
    parser.on("field", (name, value) => {
      if (name === "id") sent.id ??= value;
    });
    parser.on("file", (_name, stream) => {
      parser.removeAllListeners("field");
      // An error before the file is read would otherwise be thrown at the whole process.
      resolve(stream.on("error", () => {}));
    });
    const body = request.body ? Readable.fromWeb(request.body as unknown as ReadableStream) : [];
    pipeline(body, parser).then(
      () => reject(new Refusal("invalid", "file: The form has no file")),
      () => reject(brokenOff()),
    );
  });
  const form = { ...parseOrRefuse(fields, sent), bytes: refusingIfBrokenOff(file) };
  const reading = onFailure.move();
  return { ...form, [Symbol.dispose]: () => reading.dispose() };
}
