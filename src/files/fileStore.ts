/** Bytes that are safely stored but have no name yet. Disposing drops them unless they were kept. */
export interface StagedFile extends AsyncDisposable {
  /** Quick, all or nothing, and durable once it resolves. */
  keepAs(id: string): Promise<void>;
}

/** Where the bytes of `files` records are kept, by the record's id. */
export interface FileStore {
  /** Leaves nothing behind if reading or writing fails. */
  stage(bytes: AsyncIterable<Uint8Array>): Promise<StagedFile>;
  /** A handle that reads lazily, or null if there are no such bytes. */
  open(id: string): Promise<Blob | null>;
  /** Succeeds if they are gone already. */
  remove(id: string): Promise<void>;
  /** Drops what an earlier run had staged when it crashed. */
  dropLeftovers(): Promise<void>;
}
