import type { FileRecord } from "../records/types";

/** A file that a picker, the recorder or another app handed over. Its `uri` may not last. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export type ShelvedFile = Pick<FileRecord, "id" | "name" | "mime" | "sizeBytes">;

/** A copy on its way in. It keeps its size, and only what is read is held in memory. */
export interface EditableBytes {
  size: number;
  read(at: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  write(at: number, bytes: Uint8Array<ArrayBuffer>): void;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

export interface TransferReply {
  status: number;
  body: string;
}

/** One account's copies of files on this device, by file id. No absolute path is ever stored. */
export interface FileShelf {
  ids(): Promise<string[]>;
  /** Copies the bytes in. `edit` changes them in place on the way. */
  put(id: string, file: PickedFile, edit?: (copy: EditableBytes) => Promise<void>): Promise<void>;
  remove(id: string): Promise<void>;
  /** Posts the multipart fields `id` and `file`. Throws when no reply comes. */
  upload(file: ShelvedFile, transfer: Transfer): Promise<TransferReply>;
  /** Keeps the bytes only if they all came, with status 200. Throws when no reply comes. */
  download(file: ShelvedFile, transfer: Transfer): Promise<TransferReply>;
}
