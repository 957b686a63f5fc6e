import type { SelectQueryBuilder } from "kysely";
import { liveRecords, recordFromRow } from "../../db/records";
import { groupBy } from "../../lists";
import type { Group, Membership, User } from "../../records/types";
import type { DeviceTables } from "../schema";
import type { DeviceStore } from "../store";

export type Member = Pick<Membership, "userId" | "role"> & Pick<User, "displayName" | "avatarUrl">;

export interface Activity {
  kind: "message" | "find";
  userId: string;
  text: string;
  at: number;
}

export interface GroupSummary extends Group {
  members: Member[];
  unread: number;
  latest: Activity | null;
  activeAt: number;
}

/** Counting stops here, so a long unread history costs no more than a short one. */
const MOST_UNREAD = 100;

const byName = new Intl.Collator(undefined, { numeric: true }).compare;

/** A group that the person has left stays stored until the server knows, but is not theirs. */
export function ownGroups({
  db,
  userId,
}: DeviceStore): SelectQueryBuilder<DeviceTables, "groups", {}> {
  const own = db.selectFrom("memberships").select("groupId").where("userId", "=", userId);
  return db.selectFrom("groups").where("groups.id", "in", own);
}

export async function listGroups(store: DeviceStore): Promise<Group[]> {
  const rows = await ownGroups(store).selectAll().execute();
  return rows.map((row) => recordFromRow("groups", row)).sort((a, b) => byName(a.name, b.name));
}

export async function readGroup(store: DeviceStore, groupId: string): Promise<Group | null> {
  const row = await ownGroups(store).selectAll().where("id", "=", groupId).executeTakeFirst();
  return row ? recordFromRow("groups", row) : null;
}

/** The owner first, then in the order of joining. */
function members({ db }: DeviceStore) {
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(["groupId", "userId", "role", "displayName", "avatarUrl"])
    .orderBy("role", "desc")
    .orderBy("joinedAt");
}

export function listMembers(store: DeviceStore, groupId: string): Promise<Member[]> {
  return members(store).where("groupId", "=", groupId).execute();
}

function chatOfEachGroup(store: DeviceStore) {
  return ownGroups(store).select((eb) => {
    const chat = eb
      .selectFrom("messages")
      .whereRef("messages.groupId", "=", "groups.id")
      .where("messages.findId", "is", null);
    const readUpTo = eb
      .selectFrom("readMarkers")
      .select((marker) => marker.fn.max("readMarkers.seq").as("seq"))
      .whereRef("readMarkers.groupId", "=", "groups.id")
      .where("readMarkers.userId", "=", store.userId);
    const unread = chat
      .select("messages.id")
      .where("messages.seq", ">", eb.fn.coalesce(readUpTo, eb.val(0)))
      .where("messages.authorId", "!=", store.userId)
      .limit(MOST_UNREAD);
    const last = chat.select("messages.id").limit(1);
    const lastUnsent = last.where("messages.seq", "is", null).orderBy("messages.sentAt", "desc");
    return [
      eb.selectFrom(unread.as("unread")).select(eb.fn.countAll<number>().as("count")).as("unread"),
      eb.fn.coalesce(lastUnsent, last.orderBy("messages.seq", "desc")).as("lastMessageId"),
    ];
  });
}

export async function countUnread(store: DeviceStore, groupId: string): Promise<number> {
  const row = await chatOfEachGroup(store).where("groups.id", "=", groupId).executeTakeFirst();
  return row?.unread ?? 0;
}

/** Most recently active first. */
export async function summariseGroups(store: DeviceStore): Promise<GroupSummary[]> {
  const rows = await chatOfEachGroup(store)
    .selectAll("groups")
    .select((eb) =>
      eb
        .selectFrom("finds")
        .select("finds.id")
        .whereRef("finds.groupId", "=", "groups.id")
        .orderBy("finds.foundAt", "desc")
        .limit(1)
        .as("lastFindId"),
    )
    .execute();
  const ids = (column: "lastMessageId" | "lastFindId"): string[] =>
    rows.flatMap((row) => row[column] ?? []);
  const messages = await liveRecords(store.db, "messages", "id", ids("lastMessageId"));
  const finds = await liveRecords(store.db, "finds", "id", ids("lastFindId"));
  const membersByGroup = groupBy(await members(store).execute(), (member) => member.groupId);

  const latestByGroup = new Map<string, Activity>();
  for (const { groupId, authorId, text, sentAt } of messages) {
    latestByGroup.set(groupId, { kind: "message", userId: authorId, text, at: sentAt });
  }
  for (const { groupId, foundById, title, foundAt } of finds) {
    if (foundAt < (latestByGroup.get(groupId)?.at ?? 0)) continue;
    latestByGroup.set(groupId, { kind: "find", userId: foundById, text: title, at: foundAt });
  }

  return rows
    .map(({ unread, lastMessageId: _message, lastFindId: _find, ...row }) => {
      const latest = latestByGroup.get(row.id) ?? null;
      return {
        ...recordFromRow("groups", row),
        members: membersByGroup.get(row.id) ?? [],
        unread: unread ?? 0,
        latest,
        activeAt: latest?.at ?? row.createdAt,
      };
    })
    .sort((a, b) => b.activeAt - a.activeAt);
}
