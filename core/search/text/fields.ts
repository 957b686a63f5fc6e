import { sql } from "kysely";
import { precompiledForList } from "../../db/precompiled";
import type { Db } from "../../db/schema";
import { groupBy } from "../../lists";
import type { Find } from "../../records/types";
import { SEARCH_LIMITS } from "../query";
import type { Snippet } from "../result";

/** A piece of searchable text besides the title. Each tag and each comment is its own. */
export interface Field {
  name: Snippet["field"];
  text: string;
}

/** A browser copies `Belém` as `Bel%C3%A9m`, and people search for what they read. */
function readableUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, "").replace(/(%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

export function ownFields(find: Find): Field[] {
  const fields = find.tags.map((text): Field => ({ name: "tags", text }));
  if (find.brand) fields.push({ name: "brand", text: find.brand });
  if (find.placeName) fields.push({ name: "placeName", text: find.placeName });
  if (find.note) fields.push({ name: "note", text: find.note });
  if (find.url) fields.push({ name: "url", text: readableUrl(find.url) });
  return fields;
}

/** A comment, or a file's name, which has no `sentAt`. */
interface Attached {
  id: string;
  findId: string;
  text: string | null;
  sentAt: number | null;
}

const attachedRows = precompiledForList((db, findIds) => {
  const files = db
    .selectFrom("files")
    .select(["id", "findId", "name as text", sql<number | null>`null`.as("sentAt")])
    .where("findId", "in", findIds);
  const comments = db
    .selectFrom("messages")
    .select(["id", "findId", "text", "sentAt"])
    .where("findId", "in", findIds);
  return files.$castTo<Attached>().unionAll(comments.$castTo<Attached>());
});

/** File names, then comments from the newest, by find id. The order is the same on every side. */
export async function attachedFields(
  db: Db,
  findIds: readonly string[],
): Promise<Map<string, Field[]>> {
  const rows = await attachedRows(db, findIds);
  const newness = ({ sentAt }: Attached): number => sentAt ?? Number.MAX_SAFE_INTEGER;
  const fields = rows
    .sort((a, b) => newness(b) - newness(a) || (a.id < b.id ? -1 : 1))
    .map(({ findId, text, sentAt }): Field & { findId: string } => {
      return { findId, name: sentAt === null ? "fileName" : "comments", text: text ?? "" };
    });
  return groupBy(fields, (field) => field.findId);
}

/** The attached fields that are searched: as many whole ones as fit the limit, or `extra` more. */
export function withinLimit(attached: readonly Field[] = [], extra = 0): Field[] {
  let room = SEARCH_LIMITS.attachedText + extra;
  return attached.filter(({ text }) => (room -= text.length) >= 0);
}
