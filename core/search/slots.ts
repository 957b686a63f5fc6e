import { precompiled } from "../db/precompiled";
import { ROWS_PER_STATEMENT } from "../db/records";
import type { Db } from "../db/schema";
import { upsertRows } from "../db/upsertRows";
import { inChunks } from "../lists";
import { indexTables } from "./tables";
import type { IndexedGroup } from "./tables";

const advanceKnownGroup = precompiled(
  (tx, { groupId, added }: { groupId: string; added: number }) =>
    indexTables(tx)
      .updateTable("searchGroups")
      .set((eb) => ({ slots: eb("slots", "+", added), version: eb("version", "+", 1) }))
      .where("groupId", "=", groupId)
      .returningAll(),
);

/** Moves the group to its next version, and adds this many slots at its end. */
export async function advanceGroup(tx: Db, groupId: string, added: number): Promise<IndexedGroup> {
  // Not an upsert, which in PostgreSQL would use up a group number each time.
  const [known] = await advanceKnownGroup(tx, { groupId, added });
  if (known) return known;
  return indexTables(tx)
    .insertInto("searchGroups")
    .values({ groupId, slots: added, version: 1 })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Gives these finds the group's last slots, in order. */
export async function takeSlots(
  tx: Db,
  { number: groupNumber, slots }: IndexedGroup,
  findIds: readonly string[],
): Promise<Map<string, number>> {
  const first = slots - findIds.length;
  const rows = findIds.map((findId, at) => ({ groupNumber, findId, slot: first + at }));
  await upsertRows(indexTables(tx), "searchSlots", ["groupNumber", "findId"], rows);
  return new Map(rows.map(({ findId, slot }) => [findId, slot]));
}

/** Finds that haven't arrived have no slot. */
export async function storedSlots(
  tx: Db,
  group: IndexedGroup,
  findIds: readonly string[],
): Promise<Map<string, number>> {
  const slots = new Map<string, number>();
  for (const chunk of inChunks(findIds, ROWS_PER_STATEMENT)) {
    const rows = await indexTables(tx)
      .selectFrom("searchSlots")
      .select(["findId", "slot"])
      .where("groupNumber", "=", group.number)
      .where("findId", "in", chunk)
      .execute();
    for (const { findId, slot } of rows) slots.set(findId, slot);
  }
  return slots;
}

export async function releaseSlots(
  tx: Db,
  group: IndexedGroup,
  findIds: readonly string[],
): Promise<void> {
  for (const chunk of inChunks(findIds, ROWS_PER_STATEMENT)) {
    await indexTables(tx)
      .deleteFrom("searchSlots")
      .where("groupNumber", "=", group.number)
      .where("findId", "in", chunk)
      .execute();
  }
}
