import type { Db } from "../db/schema";
import type { RowChange } from "../records/types";

/** Runs inside the write's transaction, after `rows` have been stored. */
export async function updateSearchIndex(_tx: Db, _rows: readonly RowChange[]): Promise<void> {}

/** Runs before the group's rows are removed. */
export async function dropGroupFromSearchIndex(_tx: Db, _groupId: string): Promise<void> {}
