/** From `start` up to, and without, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Bytes that are safely stored, for a record that doesn't say so yet. */
export interface StagedFile extends AsyncDisposable {
  /** Quick, all or nothing, and durable once it resolves. Call it before disposing. */
  keep(): Promise<void>;
}

export interface StoredFile {
  size: number;
  /** Read lazily. A Blob is the better reply, since Bun sends it without copying. */
  read(range?: ByteRange): Promise<Blob | ReadableStream<Uint8Array>>;
}

/** Where the bytes of `files` records are kept, by the record's id. Processes may share it. */
export interface FileStore {
  /** `bytes` must throw unless it has exactly `sizeBytes`. A failure leaves nothing behind. */
  stage(
    file: { id: string; sizeBytes: number },
    bytes: AsyncIterable<Uint8Array>,
  ): Promise<StagedFile>;
  /** Null if there are no such bytes. */
  open(id: string): Promise<StoredFile | null>;
  /** Succeeds if they are gone already. */
  remove(id: string): Promise<void>;
  /** Drops what a process had staged when it crashed. */
  dropLeftovers(): Promise<void>;
  /** Refuses as `unavailable`, with the reason, while the store can't be used. */
  check(): Promise<void>;
}

export async function streamOf(file: StoredFile): Promise<ReadableStream<Uint8Array>> {
  const bytes = await file.read();
  return bytes instanceof Blob ? bytes.stream() : bytes;
}
