import type { PushResult } from "../api/shapes";
import { liveRecords, ROWS_PER_STATEMENT } from "../db/records";
import type { Draft } from "../device/draft";
import { changeOf, unsentStates, WAITING_STATES } from "../device/outbox";
import { purgeGroup } from "../device/purge";
import type { OutboxRow } from "../device/schema";
import { groupBy, inChunks } from "../lists";
import type { TableName, Version } from "../records/types";
import { explainRefusal, verdictOn } from "./refusals";

/**
 * A failed message waits for its author, who can't retry one that is no longer shown and needn't
 * retry one that did arrive. Sending it again gets the server's verdict.
 */
async function resendFailed(draft: Draft, messageIds: string[]): Promise<void> {
  for (const chunk of inChunks(messageIds, ROWS_PER_STATEMENT)) {
    const requeued = await draft.tx
      .updateTable("outbox")
      .set({ state: "queued", attempts: 0 })
      .where("recordId", "in", chunk)
      .where("state", "=", "failed")
      .returning("position")
      .execute();
    if (requeued.length === 0) continue;
    draft.topics.add("outbox");
    draft.hasQueued = true;
  }
}

/** The server deletes a find's comments with it, but a restored one may never have had them. */
async function forgetOrphanedComments(draft: Draft, deletedFinds: Version[]): Promise<void> {
  const findIds = deletedFinds.map((find) => find.id);
  const comments = await liveRecords(draft.tx, "messages", "findId", findIds);
  const commentIds = comments.map((comment) => comment.id);
  await draft.writer.forget("messages", commentIds);
  await resendFailed(draft, commentIds);
}

/** Takes the server's versions, except of records that were edited again meanwhile. */
export async function takeServerVersions(
  draft: Draft,
  table: TableName,
  versions: readonly Version[],
): Promise<void> {
  const ids = versions.map((version) => version.id);
  const unsent = await unsentStates(draft.tx, table, ids);
  const taken = versions.filter((version) => version.deleted || !unsent.has(version.id));
  await draft.writer.put(table, taken);
  if (table === "messages") await resendFailed(draft, [...unsent.keys()]);
  if (table === "finds")
    await forgetOrphanedComments(
      draft,
      taken.filter((find) => find.deleted),
    );
}

/** Clears exactly the versions that were sent, and goes back on the refused ones. */
export async function acknowledge(
  draft: Draft,
  sent: readonly OutboxRow[],
  results: readonly PushResult[],
): Promise<void> {
  const { tx } = draft;
  const positions = sent.map((row) => row.position);
  // A row is gone if its group was deleted while the push was under way.
  const rows = await tx
    .selectFrom("outbox")
    .select("position")
    .where("position", "in", positions)
    .execute();
  const stillQueued = new Set(rows.map((row) => row.position));
  const waiting: Record<(typeof WAITING_STATES)[number], number[]> = { parked: [], dormant: [] };
  const undoneIds = new Set<string>();
  const leftGroupIds: string[] = [];
  const answered = new Map<string, { row: OutboxRow; record: Version | null }>();

  for (const [index, row] of sent.entries()) {
    const result = results[index];
    if (!result || !stillQueued.has(row.position)) continue;
    if (result.status === "rejected") {
      const verdict = await verdictOn(draft, changeOf(row), result, undoneIds);
      if (verdict === "leave") leftGroupIds.push(row.groupId ?? "");
      else if (verdict !== "undo") waiting[verdict].push(row.position);
      if (verdict !== "undo") continue;
      if (!result.record) undoneIds.add(row.recordId);
      await explainRefusal(draft, row, result);
    }
    answered.set(`${row.tableName} ${row.recordId}`, { row, record: result.record });
  }

  for (const state of WAITING_STATES.filter((state) => waiting[state].length > 0)) {
    await tx.updateTable("outbox").set({ state }).where("position", "in", waiting[state]).execute();
  }
  await tx
    .deleteFrom("outbox")
    .where("position", "in", positions)
    .where("state", "not in", WAITING_STATES)
    .execute();
  draft.topics.add("outbox");

  for (const [table, answers] of groupBy(answered.values(), ({ row }) => row.tableName)) {
    await takeServerVersions(
      draft,
      table,
      answers.flatMap(({ record }) => record ?? []),
    );
    const unknown = answers.filter(({ record }) => !record).map(({ row }) => row.recordId);
    const unsent = await unsentStates(tx, table, unknown);
    await draft.writer.forget(
      table,
      unknown.filter((id) => !unsent.has(id)),
    );
  }
  for (const { row, record } of answered.values()) {
    if (row.tableName === "groups" && !record) await purgeGroup(draft, row.recordId);
  }
  for (const groupId of leftGroupIds) await purgeGroup(draft, groupId);
}
