import type { Db } from "@finds/core/db/schema";
import type { TableName } from "@finds/core/records/types";
import type { Kysely } from "kysely";

export interface InviteRow {
  code: string;
  groupId: string;
  createdBy: string;
  expiresAt: number;
  maxUses: number;
  uses: number;
}

/** The server's bookkeeping around the records. */
interface SyncTables {
  /** A numbered history: one for each group, and one for each person's own profile. */
  streams: { number: number; key: string; head: number };
  /** Where each record last changed in a stream. With an `audience`, only that person gets it. */
  streamEntries: {
    stream: number;
    seq: number;
    tableName: TableName;
    recordId: string;
    /** The record's length as JSON, by which pages are cut. */
    size: number;
    audience: string | null;
  };
  revocations: { userId: string; groupId: string; revokedAt: number };
  /** Stamps that were too far ahead, kept to know a retry of the same write. */
  loweredStamps: { recordId: string; claimedAt: number; groupId: string };
  /** Deleted files whose bytes are still to be removed from storage. */
  abandonedFiles: { id: string };
  invites: InviteRow;
  epoch: { value: string };
}

export function syncTables(db: Db): Kysely<SyncTables> {
  return db as unknown as Kysely<SyncTables>;
}
