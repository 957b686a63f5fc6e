import { storedVersion } from "../db/records";
import type { Db } from "../db/schema";
import { fieldOf, groupIdOf, TABLES, tombstoneOf } from "../records/tables";
import type { Change, Group, LiveChange, Membership, Version } from "../records/types";
import { Refusal } from "../refusal";
import { assertRoomForGroup, missingReference } from "./permissions";
import type { Actor } from "./permissions";
import { placeCollection } from "./placement";

/** It shares the group's id, so that a device offline and the server make the same record. */
export function ownerMembership(group: Group): Membership {
  return {
    id: group.id,
    groupId: group.id,
    userId: group.ownerId,
    role: "owner",
    joinedAt: group.createdAt,
    updatedAt: group.createdAt,
    deleted: false,
  };
}

/** Throws if a record that the change belongs to is unknown or in another group. */
async function hasDeletedParent(db: Db, change: Change): Promise<boolean> {
  let deleted = false;
  for (const [field, table] of Object.entries(TABLES[change.table].parents ?? {})) {
    const id = fieldOf(change.record, field);
    if (typeof id !== "string") continue;
    const parent = await storedVersion(db, table, id);
    if (!parent || fieldOf(parent, "groupId") !== groupIdOf(change)) throw missingReference(field);
    deleted ||= parent.deleted;
  }
  return deleted;
}

async function withDerivedFields(
  { db, id: actorId }: Actor,
  { table, record }: LiveChange,
  stored: Version | null,
): Promise<Version> {
  const kept = (field: string): number | null =>
    stored && (fieldOf(stored, field) as number | null);
  switch (table) {
    case "users":
      return { ...record, createdAt: kept("createdAt") ?? record.createdAt };
    case "groups":
      if (stored) return record;
      await assertRoomForGroup(db, record.ownerId);
      if (await storedVersion(db, "memberships", ownerMembership(record).id)) {
        throw new Refusal("invalid", "id: This id is taken");
      }
      return record;
    case "collections":
      return placeCollection(db, record);
    case "finds": {
      const file = record.fileId && (await storedVersion(db, "files", record.fileId));
      const isNewFile = record.fileId !== (stored && fieldOf(stored, "fileId"));
      if (file && isNewFile && file.groupId !== record.groupId) throw missingReference("fileId");
      if (actorId === record.foundById) return record;
      // Only the finder says where they stood; an owner's stale edit mustn't bring it back.
      return { ...record, foundLat: kept("foundLat"), foundLng: kept("foundLng") };
    }
    case "files":
      return { ...record, uploadedAt: kept("uploadedAt") };
    case "messages":
      return { ...record, seq: kept("seq") };
    default:
      return record;
  }
}

/** The version to store for an authorised change, with its references checked. */
export async function settle(
  actor: Actor,
  change: Change,
  stored: Version | null,
): Promise<Change> {
  const { table, record } = change;
  if (!record.deleted && !(await hasDeletedParent(actor.db, change))) {
    return {
      table,
      record: await withDerivedFields(actor, change as LiveChange, stored),
    } as Change;
  }
  // A reaction or filing can go quietly with its find. What someone wrote is handed back.
  if (!record.deleted && table === "messages") {
    throw new Refusal("deleted", "The find that this comment is about has been deleted.");
  }
  const updatedAt = Math.max(record.updatedAt, stored?.updatedAt ?? 0);
  return { table, record: tombstoneOf(table, stored ?? record, updatedAt) };
}
