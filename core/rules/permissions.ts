import { storedVersion } from "../db/records";
import type { Db } from "../db/schema";
import { LIMITS } from "../records/limits";
import { fieldOf, groupIdOf, identityFields, TABLES } from "../records/tables";
import type { Change, Membership, TableName, Version } from "../records/types";
import { Refusal } from "../refusal";

export type Role = Membership["role"];
type Intent = "create" | "edit" | "delete";
type Who = "member" | "author" | "authorOrOwner" | "nobody";

/** The person who writes, and the data that the rules look at. */
export interface Actor {
  id: string;
  db: Db;
  roleIn(groupId: string): Promise<Role | null>;
}

const anyMember = { create: "member", edit: "member", delete: "member" } as const;
const personal = { create: "author", edit: "author", delete: "author" } as const;
const moderated = { create: "author", edit: "authorOrOwner", delete: "authorOrOwner" } as const;

const WHO_MAY: Record<TableName, Record<Intent, Who>> = {
  users: { create: "nobody", edit: "author", delete: "nobody" },
  groups: personal,
  memberships: { create: "nobody", edit: "nobody", delete: "authorOrOwner" },
  collections: anyMember,
  finds: moderated,
  findCollections: anyMember,
  files: { ...personal, delete: "authorOrOwner" },
  reactions: personal,
  messages: { ...personal, delete: "authorOrOwner" },
  events: moderated,
  eventFinds: anyMember,
  rsvps: personal,
  readMarkers: personal,
};

export interface Standing {
  isAuthor: boolean;
  role: Role | null;
}

export function mayWrite(table: TableName, intent: Intent, { isAuthor, role }: Standing): boolean {
  const who = WHO_MAY[table][intent];
  if (who === "authorOrOwner") return isAuthor || role === "owner";
  return who === "member" || (who === "author" && isAuthor);
}

export function notAMember(): Refusal {
  return new Refusal("not_a_member", "You aren't a member of this group.");
}

export function missingReference(field: string): Refusal {
  return new Refusal("missing_reference", `${field}: There is no such record in this group`);
}

export async function roleOf(db: Db, userId: string, groupId: string): Promise<Role | null> {
  const membership = await db
    .selectFrom("memberships")
    .select("role")
    .where("userId", "=", userId)
    .where("groupId", "=", groupId)
    .executeTakeFirst();
  return membership?.role ?? null;
}

export async function assertRoomForGroup(db: Db, userId: string): Promise<void> {
  const groups = await db
    .selectFrom("memberships")
    .select("id")
    .where("userId", "=", userId)
    .execute();
  if (groups.length >= LIMITS.groupsPerPerson) {
    throw new Refusal("too_many_groups", `You can be in at most ${LIMITS.groupsPerPerson} groups.`);
  }
}

/** A file belongs to whoever found its find. */
export async function authorOf(db: Db, table: TableName, record: Version): Promise<unknown> {
  const { author } = TABLES[table];
  if (table !== "files") return author && fieldOf(record, author);
  const find = await storedVersion(db, "finds", String(fieldOf(record, "findId")));
  return find && fieldOf(find, "foundById");
}

function forbidden(table: TableName, intent: Intent): Refusal {
  const { noun } = TABLES[table];
  const who = WHO_MAY[table][intent];
  const allowed =
    table === "groups" || table === "memberships"
      ? "the group's owner"
      : `its author${who === "authorOrOwner" ? " or the group's owner" : ""}`;
  return new Refusal(
    "forbidden",
    who === "nobody"
      ? `You can't ${intent} a ${noun} this way.`
      : `Only ${allowed} can ${intent} this ${noun}.`,
  );
}

function assertFixedFieldsKept(table: TableName, record: Version, stored: Version): void {
  const fixed = [...identityFields(table), ...(TABLES[table].fixed ?? [])];
  const changed = fixed.find((field) => fieldOf(record, field) !== fieldOf(stored, field));
  if (changed) throw new Refusal("forbidden", `${changed}: This can't be changed`);
}

/** Throws unless the actor may write this version over the stored one. */
export async function authorise(
  actor: Actor,
  change: Change,
  stored: Version | null,
): Promise<void> {
  const { table, record } = change;
  // What is stored says who owns a record; a claim counts only for a new one.
  const subject = stored ?? record;
  const intent = record.deleted ? "delete" : stored ? "edit" : "create";
  const groupId = groupIdOf({ table, record: subject } as Change);
  const role = groupId === null ? null : await actor.roleIn(groupId);

  // Deleting a group or leaving it ends the membership, and the retry must still succeed.
  const endedOwnAccess =
    (table === "groups" || table === "memberships") &&
    stored?.deleted &&
    record.deleted &&
    (await authorOf(actor.db, table, stored)) === actor.id;
  if (endedOwnAccess) return;

  const isNewGroup = table === "groups" && !stored;
  if (groupId !== null && role === null && !isNewGroup) throw notAMember();

  const author = await authorOf(actor.db, table, subject);
  if (table === "files" && author === null) throw missingReference("findId");
  const isAuthor = author === actor.id;
  if (!mayWrite(table, intent, { isAuthor, role })) throw forbidden(table, intent);
  if (table === "memberships" && isAuthor && role === "owner") {
    throw new Refusal("forbidden", "An owner can't leave a group. Delete the group instead.");
  }
  if (stored && !stored.deleted && !record.deleted) assertFixedFieldsKept(table, record, stored);
}
