/** Work that waits for the network, besides the outbox. Rows go when their group is purged. */
export interface TransferTables {
  uploads: {
    fileId: string;
    groupId: string;
    state: "pending" | "uploading" | "done" | "failed";
    attempts: number;
    nextAttemptAt: number;
  };
  linkLookups: { findId: string; groupId: string; detailsJson: string | null };
}

export const TRANSFER_TABLES = ["uploads", "linkLookups"] satisfies (keyof TransferTables)[];
