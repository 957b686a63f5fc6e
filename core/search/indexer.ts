import { liveRecords } from "../db/records";
import type { Db } from "../db/schema";
import { groupBy } from "../lists";
import type { Find, Records, RowChange } from "../records/types";
import { changedFinds, changesText, formerTexts } from "./changedFinds";
import type { FindChange } from "./changedFinds";
import { countReactions, FILED_IN, FIND_COLUMNS, REACTION_COLUMNS } from "./columns/definitions";
import type { Column } from "./columns/definitions";
import { ColumnWriter } from "./columns/writer";
import { advanceGroup, releaseSlots, storedSlots, takeSlots } from "./slots";
import { indexTables } from "./tables";
import type { IndexedGroup } from "./tables";
import { textEngineOf } from "./text/engines";
import { attachedFields, ownFields, withinLimit } from "./text/fields";
import type { Field } from "./text/fields";
import { forgetUnusedWords, learnWords } from "./text/lexicon";
import { wordsOf } from "./text/words";

interface SlotChange extends FindChange {
  findId: string;
  slot: number;
}

const findColumns: Column<Find>[] = Object.values(FIND_COLUMNS);

const isNew = ({ row }: FindChange): boolean => row?.before === null && row.after !== null;
const isGone = ({ row }: FindChange): boolean => row?.after === null;
const words = (text: string): string[] => wordsOf(text).map((word) => word.text);
const idsOf = (changes: readonly SlotChange[]): string[] => changes.map(({ findId }) => findId);

function sameValue(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((item, at) => item === b[at]);
}

function setFindColumns(columns: ColumnWriter, { row, slot }: SlotChange): void {
  if (!row) return;
  for (const column of findColumns) {
    const before = row.before ? column.valueOf(row.before) : column.kind.blank;
    const after = row.after ? column.valueOf(row.after) : column.kind.blank;
    if (!sameValue(before, after)) columns.set(column, slot, after);
  }
}

/** A new find's records are read too, since on a device they can arrive before it. */
async function recordsBySlot<Table extends "reactions" | "findCollections">(
  tx: Db,
  table: Table,
  changes: readonly SlotChange[],
): Promise<[number, Records[Table][]][]> {
  const records = await liveRecords(tx, table, "findId", idsOf(changes));
  const byFind = groupBy(records, (record): string => record.findId);
  return changes
    .filter((change) => !isNew(change) || byFind.has(change.findId))
    .map(({ findId, slot }) => [slot, byFind.get(findId) ?? []]);
}

async function updateColumns(tx: Db, group: IndexedGroup, changes: SlotChange[]): Promise<void> {
  const columns = new ColumnWriter();
  for (const change of changes) setFindColumns(columns, change);

  const reacted = changes.filter((change) => change.reactions || isNew(change));
  for (const [slot, reactions] of await recordsBySlot(tx, "reactions", reacted)) {
    const counts = countReactions(reactions);
    for (const column of Object.values(REACTION_COLUMNS)) {
      columns.set(column, slot, column.valueOf(counts));
    }
  }
  const filed = changes.filter((change) => change.filings || isNew(change));
  for (const [slot, filings] of await recordsBySlot(tx, "findCollections", filed)) {
    columns.set(FILED_IN, slot, FILED_IN.valueOf(filings));
  }
  await columns.save(tx, group);
}

/** Attached text that stays stored but stops being searched: pushed past the limit, or orphaned. */
function droppedFields(change: FindChange, attached: Field[] | undefined): Field[] {
  if (isNew(change)) return [];
  const added = (change.attachments ?? []).reduce((length, { is }) => length + is.length, 0);
  return withinLimit(attached, added).slice(isGone(change) ? 0 : withinLimit(attached).length);
}

async function updateText(tx: Db, group: IndexedGroup, changes: SlotChange[]): Promise<void> {
  const outdated = changes.filter((change) => !isNew(change)).map(({ slot }) => slot);
  if (outdated.length > 0) await textEngineOf(tx).remove(tx, group.number, outdated);

  const live = changes.filter((change) => !isGone(change));
  const unwritten = await liveRecords(tx, "finds", "id", idsOf(live.filter(({ row }) => !row)));
  const stored = new Map(unwritten.map((find) => [find.id, find]));
  const attached = await attachedFields(tx, idsOf(changes));
  const entries = live.map(({ findId, slot, row }) => {
    const find = (row?.after ?? stored.get(findId)) as Find;
    const fields = [...ownFields(find), ...withinLimit(attached.get(findId))];
    return { slot, title: words(find.title), fields: fields.map(({ text }) => words(text)) };
  });
  if (entries.length > 0)
    await textEngineOf(tx).add(tx, group.number, entries, outdated.length > 0);
  await learnWords(tx, group.number, entries);

  const dropped = changes.flatMap((change) => droppedFields(change, attached.get(change.findId)));
  const lost = [...changes.flatMap(formerTexts), ...dropped.map(({ text }) => text)].flatMap(words);
  if (lost.length > 0) await forgetUnusedWords(tx, group.number, lost);
}

async function updateGroup(tx: Db, groupId: string, finds: Map<string, FindChange>): Promise<void> {
  const added: string[] = [];
  const others: string[] = [];
  for (const [findId, change] of finds) (isNew(change) ? added : others).push(findId);
  const group = await advanceGroup(tx, groupId, added.length);
  const slots = [...(await storedSlots(tx, group, others)), ...(await takeSlots(tx, group, added))];
  const changes = slots.map(([findId, slot]) => ({ ...finds.get(findId), findId, slot }));
  await updateColumns(tx, group, changes);
  await updateText(tx, group, changes.filter(changesText));
  await releaseSlots(tx, group, idsOf(changes.filter(isGone)));
}

/** Runs inside the write's transaction, after `rows` have been stored. */
export async function updateSearchIndex(tx: Db, rows: readonly RowChange[]): Promise<void> {
  for (const [groupId, finds] of changedFinds(rows)) await updateGroup(tx, groupId, finds);
}

/** Runs before the group's rows are removed. */
export async function dropGroupFromSearchIndex(tx: Db, groupId: string): Promise<void> {
  const tables = indexTables(tx);
  const group = await tables
    .deleteFrom("searchGroups")
    .where("groupId", "=", groupId)
    .returning("number")
    .executeTakeFirst();
  if (!group) return;
  for (const table of ["searchSlots", "searchColumns", "searchWords"] as const) {
    await tables.deleteFrom(table).where("groupNumber", "=", group.number).execute();
  }
  await textEngineOf(tx).removeGroup(tx, group.number);
}

/** One step of a few milliseconds, for idle moments after writes. True while more is left. */
export function tidySearchIndex(db: Db): Promise<boolean> {
  return db.transaction().execute((tx) => textEngineOf(tx).tidy(tx));
}
