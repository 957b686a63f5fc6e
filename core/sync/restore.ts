import { anyTable, recordFromRow } from "../db/records";
import type { Draft } from "../device/draft";
import { addNotice } from "../device/notices";
import { readSetting, writeSetting } from "../device/settings";
import { groupIdOf, TABLE_NAMES } from "../records/tables";
import type { Change, TableName, Tombstone } from "../records/types";
import { authorOf, mayWrite } from "../rules/permissions";

/** Every version on the device, in an order that the server can take. */
async function heldChanges({ tx }: Draft): Promise<Change[]> {
  const live: Change[][] = [];
  for (const table of TABLE_NAMES) {
    const rows = await anyTable(tx)
      .selectFrom(table)
      .selectAll()
      .$if(table === "collections", (query) => query.orderBy("depth"))
      .$if(table === "messages", (query) => query.orderBy("sentAt"))
      .execute();
    live.push(rows.map((row) => ({ table, record: recordFromRow(table, row) }) as Change));
  }
  // Leaving comes last, since nothing can be written after it.
  const rank = (table: TableName): number =>
    table === "memberships" ? TABLE_NAMES.length : TABLE_NAMES.indexOf(table);
  const deletes = (await tx.selectFrom("tombstones").selectAll().execute())
    .sort((a, b) => rank(a.tableName) - rank(b.tableName))
    .map(({ tableName, json }) => ({ table: tableName, record: JSON.parse(json) as Tombstone }));
  return [...live.flat(), ...deletes];
}

async function queueEverythingAgain(draft: Draft): Promise<void> {
  const { tx, userId } = draft;
  const memberships = await tx.selectFrom("memberships").selectAll().execute();
  const own = memberships.filter((membership) => membership.userId === userId);
  const roles = new Map<string | null, (typeof own)[number]["role"]>(
    own.map(({ groupId, role }) => [groupId, role]),
  );

  const writable: Change[] = [];
  for (const change of await heldChanges(draft)) {
    const { table, record } = change;
    const isAuthor = (await authorOf(tx, table, record)) === userId;
    const standing = { isAuthor, role: roles.get(groupIdOf(change)) ?? null };
    if (mayWrite(table, record.deleted ? "delete" : "edit", standing)) writable.push(change);
  }
  // The rows already show every unsent edit.
  await tx.deleteFrom("outbox").execute();
  await draft.queue(writable);

  // Only the server knows who is a member now, and the pull brings them all again.
  const others = memberships.filter((membership) => membership.userId !== userId);
  await draft.writer.forget(
    "memberships",
    others.map((membership) => membership.id),
  );
}

/** If the server has gone back in time, prepares to send everything again and returns true. */
export async function noticeRestore(draft: Draft, epoch: string): Promise<boolean> {
  const known = await readSetting<string>(draft.tx, "epoch");
  if (known === epoch) return false;
  await writeSetting(draft.tx, "epoch", epoch);
  if (known === undefined) return false;

  await queueEverythingAgain(draft);
  await addNotice(draft, {
    groupId: null,
    message:
      "The server was restored from a backup, so this device is sending its changes again. If a group stays pending, ask its owner for a new invite.",
    lostText: null,
  });
  return true;
}
