import { bucketAt, errorCodeOf, faultNamed } from "./bucket";
import type { BucketSettings } from "./bucket";
import type { FileStore, StagedFile } from "./fileStore";
import { getStream, putOnce } from "./objectTransfers";

export interface Patience {
  /** For a request that moves no file. */
  answerMs: number;
  /** For a pause in a transfer, and for the store to finish writing. */
  stallMs: number;
}

const PATIENCE: Patience = { answerMs: 4000, stallMs: 20_000 };

/** Bun states no Content-Length for a stream, so what is this small is sent in one piece. */
const ONE_PIECE_BYTES = 2 ** 20;

const keyOf = (id: string): string => `files/${id}`;

/**
 * An object can't be renamed, so it gets its name at once and only its record keeps it from being
 * read. It is never dropped here: another process may have just accepted a retry because of it.
 */
const IN_PLACE: StagedFile = { keep: async () => {}, [Symbol.asyncDispose]: async () => {} };

export function objectStore(settings: BucketSettings, patience = PATIENCE): FileStore {
  const bucket = bucketAt(settings);
  const ask = (method: "GET" | "HEAD" | "DELETE", id: string, expected: number[]) =>
    bucket({ method, key: keyOf(id), expected, signal: AbortSignal.timeout(patience.answerMs) });

  /** "No such key" proves the address, the credentials and the bucket in one request. */
  async function askForNothing(): Promise<void> {
    const code = await errorCodeOf(await ask("GET", "never-written", [404]));
    if (code !== "NoSuchKey") throw faultNamed(404, code);
  }
  let checking: Promise<void> | undefined;
  const check = (): Promise<void> =>
    (checking ??= askForNothing().finally(() => (checking = undefined)));

  async function sizeOf(id: string): Promise<number | null> {
    const { ok, status, headers } = await ask("HEAD", id, [200, 301, 400, 403, 404]);
    if (ok) return Number(headers.get("content-length"));
    // A reply to HEAD has no body to tell a missing object from a missing bucket.
    await check();
    if (status !== 404) throw faultNamed(status);
    return null;
  }

  async function remove(id: string): Promise<void> {
    const reply = await ask("DELETE", id, [200, 204, 404]);
    if (!reply.ok) await check();
  }

  return {
    async stage({ id, sizeBytes: size }, bytes) {
      // Objects are whole, so this is the file, from a try that ended before its record was marked.
      const sizeThere = await sizeOf(id);
      if (sizeThere === size) return IN_PLACE;
      if (sizeThere !== null) await remove(id);
      await putOnce(bucket, { key: keyOf(id), size, bytes }, patience.stallMs);
      return IN_PLACE;
    },
    async open(id) {
      const size = await sizeOf(id);
      if (size === null) return null;
      return {
        size,
        async read(range) {
          const stream = await getStream(bucket, { key: keyOf(id), range }, patience.stallMs);
          const length = range ? range.end - range.start : size;
          return length <= ONE_PIECE_BYTES ? new Response(stream).blob() : stream;
        },
      };
    },
    remove,
    dropLeftovers: async () => {},
    check,
  };
}
