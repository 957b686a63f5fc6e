import type { PushResult } from "../api/shapes";
import { liveRecords, storedVersion } from "../db/records";
import type { Draft } from "../device/draft";
import { addNotice } from "../device/notices";
import { changeOf } from "../device/outbox";
import type { OutboxRow } from "../device/schema";
import { fieldOf, TABLES } from "../records/tables";
import type { Change } from "../records/types";

type Rejection = Extract<PushResult, { status: "rejected" }>;

/** `parked` and `dormant` keep the change. `leave` removes its group from the device. */
type Verdict = "undo" | "leave" | "parked" | "dormant";

const WRITTEN_FIELDS = ["displayName", "name", "title", "url", "note", "description", "text"];

async function holdsParents(
  { tx }: Draft,
  { table, record }: Change,
  undoneIds: ReadonlySet<string>,
): Promise<boolean> {
  const parents = table === "collections" ? { parentId: table } : (TABLES[table].parents ?? {});
  for (const [field, parentTable] of Object.entries(parents)) {
    const id = fieldOf(record, field);
    if (typeof id !== "string") continue;
    if (undoneIds.has(id) || !(await storedVersion(tx, parentTable, id))) return false;
  }
  return true;
}

async function hasLeft({ tx, userId }: Draft, { table, record }: Change): Promise<boolean> {
  if (table !== "memberships" || fieldOf(record, "userId") !== userId) return false;
  const own = await liveRecords(tx, "memberships", "userId", [userId]);
  return !own.some(({ groupId }) => groupId === fieldOf(record, "groupId"));
}

/**
 * Nothing is undone where the server lacks something that this device has seen there, as after a
 * restore: another member may bring it back, or the pull may say that access has ended.
 * `undoneIds` are the new records that the same reply has refused so far.
 */
export async function verdictOn(
  draft: Draft,
  change: Change,
  { error, record }: Rejection,
  undoneIds: ReadonlySet<string>,
): Promise<Verdict> {
  if (error.code === "not_a_member") return (await hasLeft(draft, change)) ? "leave" : "parked";
  const isLacking =
    error.code === "missing_reference"
      ? await holdsParents(draft, change, undoneIds)
      : error.code === "forbidden" && record === null;
  return isLacking ? "dormant" : "undo";
}

function writtenIn(row: OutboxRow): string {
  const { record } = changeOf(row);
  const written = WRITTEN_FIELDS.map((field) => fieldOf(record, field));
  return written.filter(Boolean).join("\n");
}

/** Tells the person why, and hands back what they wrote. */
export async function explainRefusal(
  draft: Draft,
  row: OutboxRow,
  { error, record }: Rejection,
): Promise<void> {
  // A refused new group takes along everything that was saved in it.
  const lost =
    row.tableName === "groups" && !record
      ? await draft.tx
          .selectFrom("outbox")
          .selectAll()
          .where("groupId", "=", row.recordId)
          .orderBy("position")
          .execute()
      : [row];
  const lostText = [...new Set(lost.map(writtenIn))].filter(Boolean).join("\n\n") || null;
  const isOrphan = error.code === "missing_reference";
  // The parent's own notice covers a reaction or a filing.
  if (isOrphan && !lostText) return;
  const reason = isOrphan ? "What it belongs to isn't on the server." : error.message;
  await addNotice(draft, {
    groupId: row.groupId,
    message: `Your change to a ${TABLES[row.tableName].noun} wasn't saved. ${reason}`,
    lostText,
  });
}
