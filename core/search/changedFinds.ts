import type { Find, RowChange } from "../records/types";
import { ownFields } from "./text/fields";

/** What a batch of writes did to one find. */
export interface FindChange {
  /** Its own row before and after the batch, if that was written. */
  row?: { before: Find | null; after: Find | null };
  /** Each changed comment or file name. Blank where there was or is none. */
  attachments?: { was: string; is: string }[];
  reactions?: true;
  filings?: true;
}

type GroupChanges = Map<string, FindChange>;

function attachedText({ table, before, after }: RowChange): (string | null | undefined)[] {
  if (table === "files") return [before?.name, after?.name];
  return table === "messages" ? [before?.text, after?.text] : [];
}

/** By group id, then by find id. A group whose collections alone changed has an empty entry. */
export function changedFinds(rows: readonly RowChange[]): Map<string, GroupChanges> {
  const groups = new Map<string, GroupChanges>();
  const inGroup = (groupId: string): GroupChanges => {
    if (!groups.has(groupId)) groups.set(groupId, new Map());
    return groups.get(groupId) as GroupChanges;
  };
  const of = (groupId: string, findId: string): FindChange => {
    const finds = inGroup(groupId);
    if (!finds.has(findId)) finds.set(findId, {});
    return finds.get(findId) as FindChange;
  };

  for (const row of rows) {
    const { table, before, after } = row;
    if (table === "finds") {
      if (before) (of(before.groupId, before.id).row ??= { before, after: null }).after = null;
      if (after) (of(after.groupId, after.id).row ??= { before: null, after }).after = after;
    } else if (table === "collections") {
      for (const record of [before, after]) if (record) inGroup(record.groupId);
    } else if (table === "reactions" || table === "findCollections") {
      const part = table === "reactions" ? "reactions" : "filings";
      for (const record of [before, after]) {
        if (record) of(record.groupId, record.findId)[part] = true;
      }
    } else if (table === "files" || table === "messages") {
      const [was, is] = attachedText(row);
      const moved = before?.findId !== after?.findId || before?.groupId !== after?.groupId;
      for (const record of was !== is || moved ? [before, after] : []) {
        if (!record?.findId) continue;
        (of(record.groupId, record.findId).attachments ??= []).push({
          was: was ?? "",
          is: is ?? "",
        });
      }
    }
  }
  return groups;
}

const textsOf = (find: Find): string[] => [find.title, ...ownFields(find).map(({ text }) => text)];

export function changesText({ row, attachments }: FindChange): boolean {
  if (attachments) return true;
  if (!row) return false;
  if (!row.before || !row.after) return true;
  return JSON.stringify(textsOf(row.before)) !== JSON.stringify(textsOf(row.after));
}

/** Text that the change may have removed. */
export function formerTexts({ row, attachments = [] }: FindChange): string[] {
  const kept = row?.before && row.after ? textsOf(row.after) : [];
  const own = row?.before ? textsOf(row.before).filter((text) => !kept.includes(text)) : [];
  return own.concat(attachments.map(({ was }) => was));
}
