export interface UploadRow {
  fileId: string;
  groupId: string;
  /** `done` waits for the server's `uploadedAt`; `failed` waits for the person. */
  state: "pending" | "done" | "failed";
  attempts: number;
  nextAttemptAt: number;
}

export interface LinkLookupRow {
  findId: string;
  groupId: string;
  url: string;
  /** What was filled in; null until the page has been looked up. */
  detailsJson: string | null;
  fills: number;
  queuedAt: number;
}

/** Work that waits for the network, besides the outbox. Rows go when their group is purged. */
export interface TransferTables {
  uploads: UploadRow;
  linkLookups: LinkLookupRow;
}

export const TRANSFER_TABLES = ["uploads", "linkLookups"] satisfies (keyof TransferTables)[];
