import { connectionFault } from "./bucket";
import type { Bucket } from "./bucket";
import type { ByteRange } from "./fileStore";

const ALREADY_THERE = 412;

/** Aborts a transfer when the store keeps it waiting. Time spent on a slow device doesn't count. */
class StallWatch {
  private readonly transfer = new AbortController();
  private timer: Timer | undefined;
  readonly signal = this.transfer.signal;

  wait(ms: number): void {
    this.pause();
    if (!this.signal.aborted) this.timer = setTimeout(() => this.end(), ms);
  }

  pause(): void {
    clearTimeout(this.timer);
  }

  end(): void {
    this.pause();
    this.transfer.abort();
  }
}

/** A store keeps an object once it has every byte, so the last wait until the source ends well. */
async function* withLastHeldBack(bytes: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let held: Uint8Array | undefined;
  for await (const chunk of bytes) {
    if (chunk.length === 0) continue;
    if (held) yield held;
    held = chunk;
  }
  if (held) yield held;
}

/** One request, so that an interrupted upload leaves no parts. An existing object stays as it is. */
export async function putOnce(
  bucket: Bucket,
  { key, size, bytes }: { key: string; size: number; bytes: AsyncIterable<Uint8Array> },
  stallMs: number,
): Promise<void> {
  const chunks = withLastHeldBack(bytes);
  // An empty object would be complete with the request's headers.
  let next = await chunks.next();
  const watch = new StallWatch();
  let sourceFault: unknown;
  const body = new ReadableStream<Uint8Array>({
    async pull(stream) {
      if (next.done) return stream.close();
      stream.enqueue(next.value);
      watch.pause();
      try {
        next = await chunks.next();
        watch.wait(stallMs);
      } catch (error) {
        sourceFault = error;
        watch.end();
      }
    },
  });
  try {
    watch.wait(stallMs);
    await bucket({
      method: "PUT",
      key,
      headers: { "Content-Length": String(size), "If-None-Match": "*" },
      body: size > 0 ? body : undefined,
      signal: watch.signal,
      expected: [200, ALREADY_THERE],
    });
  } catch (error) {
    throw sourceFault ?? error;
  } finally {
    watch.end();
  }
}

/** Resolves once the store has begun to answer. The stream takes bytes only as they are read. */
export async function getStream(
  bucket: Bucket,
  { key, range }: { key: string; range?: ByteRange },
  stallMs: number,
): Promise<ReadableStream<Uint8Array>> {
  const watch = new StallWatch();
  watch.wait(stallMs);
  const reply = await bucket({
    method: "GET",
    key,
    headers: range && { Range: `bytes=${range.start}-${range.end - 1}` },
    signal: watch.signal,
    expected: [range ? 206 : 200],
  }).finally(() => watch.pause());
  const reader = (reply.body ?? new Blob().stream()).getReader();
  return new ReadableStream({
    async pull(stream) {
      watch.wait(stallMs);
      const next = await reader
        .read()
        .catch((error: unknown) => Promise.reject(connectionFault(error, watch.signal)))
        .finally(() => watch.pause());
      if (next.done) stream.close();
      else stream.enqueue(next.value);
    },
    cancel: () => watch.end(),
  });
}
