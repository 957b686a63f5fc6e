import type { Generated, Kysely } from "kysely";
import type { SharedTables } from "../db/schema";
import type { TableName } from "../records/types";
import type { TransferTables } from "./transferTables";

export interface OutboxRow {
  position: number;
  /** Shared by the changes of one action, which the sync badge counts as one. */
  actionId: string;
  tableName: TableName;
  recordId: string;
  groupId: string | null;
  json: string;
  /**
   * `parked` waits for a new invite, `dormant` for a record that only another member can bring
   * back, and `failed` for the person.
   */
  state: "queued" | "parked" | "dormant" | "failed";
  attempts: number;
}

/** Something that sync undid, kept until the person has seen it. */
export interface Notice {
  id: string;
  groupId: string | null;
  message: string;
  /** What the person had written, for them to copy. */
  lostText: string | null;
  createdAt: number;
}

export interface DeviceTables extends SharedTables, TransferTables {
  outbox: Omit<OutboxRow, "position"> & { position: Generated<number> };
  notices: Notice;
  settings: { key: string; groupId: string | null; json: string };
}

export type DeviceDb = Kysely<DeviceTables>;

/** What a committed write tells its listeners has changed. */
export type Topic = Exclude<keyof DeviceTables, "tombstones">;
