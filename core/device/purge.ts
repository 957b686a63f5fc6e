import { forgetSearchesNaming } from "../search/language/history";
import type { Draft } from "./draft";
import { readSetting, writeSetting } from "./settings";
import { TRANSFER_TABLES } from "./transferTables";

/** Removes a group's rows, index, queues and settings from the device. */
export async function purgeGroup(draft: Draft, groupId: string): Promise<void> {
  await draft.writer.forgetGroup(groupId);
  await forgetSearchesNaming(draft.tx, groupId);
  for (const table of ["outbox", "settings", ...TRANSFER_TABLES] as const) {
    await draft.tx.deleteFrom(table).where("groupId", "=", groupId).execute();
    draft.topics.add(table);
  }
  await writeSetting(draft.tx, "mayHoldStrangers", true);
}

/**
 * Forgets the people known only through purged groups. It waits for a finished pull, because a
 * person can arrive a page before the membership that explains them.
 */
export async function forgetStrangers(draft: Draft): Promise<void> {
  const { tx } = draft;
  if (!(await readSetting<boolean>(tx, "mayHoldStrangers"))) return;
  const members = await tx.selectFrom("memberships").select("userId").execute();
  const former = await tx
    .selectFrom("tombstones")
    .select("json")
    .where("tableName", "=", "memberships")
    .execute();
  const known = new Set([
    draft.userId,
    ...members.map((member) => member.userId),
    ...former.map(({ json }) => (JSON.parse(json) as { userId: string }).userId),
  ]);
  const users = await tx.selectFrom("users").select("id").execute();
  const strangers = users.map((user) => user.id).filter((id) => !known.has(id));
  await draft.writer.forget("users", strangers);
  await writeSetting(tx, "mayHoldStrangers", false);
}
