import { ROWS_PER_STATEMENT } from "../db/records";
import { inChunks } from "../lists";
import type { Change, TableName } from "../records/types";
import type { DeviceDb, OutboxRow } from "./schema";

/** Rows in these states are queued again when their group changes on the server. */
export const WAITING_STATES = ["parked", "dormant"] as const;

export function changeOf(row: OutboxRow): Change {
  return { table: row.tableName, record: JSON.parse(row.json) } as Change;
}

/** How many actions are still to be sent: in these groups, or in all. */
export async function countPending(db: DeviceDb, groupIds?: readonly string[]): Promise<number> {
  const { count } = await db
    .selectFrom("outbox")
    .select((eb) => eb.fn.count<number>("actionId").distinct().as("count"))
    .$if(groupIds !== undefined, (query) => query.where("groupId", "in", groupIds ?? []))
    .executeTakeFirstOrThrow();
  return count;
}

/** All unsent actions, and the `pending` ones among them: those that the person can expect to go. */
export function countUnsent(db: DeviceDb): Promise<{ unsent: number; pending: number }> {
  return db
    .selectFrom("outbox")
    .select(({ fn }) => {
      const actions = fn.count<number>("actionId").distinct();
      return [actions.as("unsent"), actions.filterWhere("state", "!=", "dormant").as("pending")];
    })
    .executeTakeFirstOrThrow();
}

/** Which of these records have a version that the server hasn't acknowledged. */
export async function unsentStates(
  db: DeviceDb,
  table: TableName,
  ids: readonly string[],
): Promise<Map<string, OutboxRow["state"]>> {
  const states = new Map<string, OutboxRow["state"]>();
  for (const chunk of inChunks(ids, ROWS_PER_STATEMENT)) {
    const rows = await db
      .selectFrom("outbox")
      .select(["recordId", "state"])
      .where("recordId", "in", chunk)
      .where("tableName", "=", table)
      .execute();
    for (const { recordId, state } of rows) states.set(recordId, state);
  }
  return states;
}
