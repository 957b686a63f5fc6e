import type { FileRecord } from "../records/types";

/** A file that a picker, the recorder or another app handed over. Its `uri` may not last. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export type ShelvedFile = Pick<FileRecord, "id" | "name" | "mime" | "sizeBytes">;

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
  put(id: string, file: PickedFile, edit?: (bytes: Uint8Array) => void): Promise<void>;
  remove(id: string): Promise<void>;
  /** Posts the multipart fields `id` and `file`. Throws when no reply comes. */
  upload(file: ShelvedFile, transfer: Transfer): Promise<TransferReply>;
  /** Keeps the bytes only if they all came, with status 200. Throws when no reply comes. */
  download(file: ShelvedFile, transfer: Transfer): Promise<TransferReply>;
}
