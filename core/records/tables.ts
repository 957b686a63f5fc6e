import { z } from "zod";
import { parseOrRefuse } from "../refusal";
import { id, instant } from "./fields";
import { recordSchemas } from "./schemas";
import type { Change, TableName, Tombstone, Version } from "./types";

/** Parents come before the records that refer to them. */
export const TABLE_NAMES = Object.keys(recordSchemas) as TableName[];

interface TableTraits {
  /** How messages name such a record. */
  noun: string;
  /** The field that says who made it. */
  author?: string;
  /** Records in the same group that it can't outlive, by field. */
  parents?: Record<string, TableName>;
  /** Fields that never change, besides the group, author and parents. */
  fixed?: string[];
}

export const TABLES: Record<TableName, TableTraits> = {
  users: { noun: "profile", author: "id" },
  groups: { noun: "group", author: "ownerId", fixed: ["createdAt"] },
  memberships: { noun: "membership", author: "userId", fixed: ["role", "joinedAt"] },
  collections: { noun: "collection" },
  finds: { noun: "find", author: "foundById", fixed: ["foundAt", "source"] },
  findCollections: { noun: "filing", parents: { findId: "finds", collectionId: "collections" } },
  files: { noun: "file", parents: { findId: "finds" }, fixed: ["sizeBytes"] },
  reactions: { noun: "reaction", author: "userId", parents: { findId: "finds" } },
  messages: {
    noun: "message",
    author: "authorId",
    parents: { findId: "finds" },
    fixed: ["sentAt"],
  },
  events: { noun: "event", author: "createdBy" },
  eventFinds: { noun: "attached find", parents: { eventId: "events", findId: "finds" } },
  rsvps: { noun: "answer", author: "userId", parents: { eventId: "events" } },
  readMarkers: { noun: "read marker", author: "userId" },
};

export function fieldOf(record: Version, field: string): unknown {
  return (record as Record<string, unknown>)[field];
}

/** Null for a user, who belongs to no one group. */
export function groupIdOf({ table, record }: Change): string | null {
  if (table === "groups") return record.id;
  return "groupId" in record ? (record.groupId ?? null) : null;
}

/** The ids that say who made a record and what it belongs to. */
export function identityFields(table: TableName): string[] {
  const { author, parents = {} } = TABLES[table];
  const group = table === "users" || table === "groups" ? [] : ["groupId"];
  return [...group, ...(author ? [author] : []), ...Object.keys(parents)];
}

/** A deleted collection keeps its parent, where collections made under it offline then go. */
function tombstoneFields(table: TableName): string[] {
  return [...identityFields(table), ...(table === "collections" ? ["parentId"] : [])];
}

export function tombstoneOf(table: TableName, record: Version, updatedAt: number): Tombstone {
  const ids = tombstoneFields(table).map((field) => [field, fieldOf(record, field) ?? null]);
  return { ...Object.fromEntries(ids), id: record.id, updatedAt, deleted: true };
}

/** A delete needs no content, so that a tombstone can be sent again as it is. */
function deletionSchema(table: TableName): z.ZodType<Tombstone> {
  const ids = tombstoneFields(table).map((field) => [
    field,
    field === "groupId" ? id : id.nullish(),
  ]);
  const schema = z.object({ ...Object.fromEntries(ids), id, updatedAt: instant });
  return (schema as unknown as z.ZodType<Tombstone>).transform((record) =>
    tombstoneOf(table, record, record.updatedAt),
  );
}

const deletionSchemas = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, deletionSchema(table)]),
) as Record<TableName, z.ZodType<Tombstone>>;

const envelope = z.object({
  table: z.enum(TABLE_NAMES),
  record: z.looseObject({ deleted: z.boolean().nullish() }),
});

/** Validates and tidies a change, or throws a refusal that names the field. */
export function parseChange(input: unknown): Change {
  const { table, record } = parseOrRefuse(envelope, input);
  const schema = record.deleted ? deletionSchemas[table] : recordSchemas[table];
  return { table, record: parseOrRefuse(schema, { ...record, deleted: false }) } as Change;
}
