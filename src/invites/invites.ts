import { randomInt } from "node:crypto";
import type { Db } from "@finds/core/db/schema";
import { Refusal } from "@finds/core/refusal";
import { assertRoomForGroup, notAMember, roleOf } from "@finds/core/rules/permissions";
import type { Ledger } from "../sync/ledger";
import { syncTables } from "../sync/tables";
import type { InviteRow } from "../sync/tables";

export const INVITE_LIFETIME = 7 * 86_400_000;
export const USES_PER_INVITE = 50;
export const MEMBERS_PER_GROUP = 1000;

/** Without 0, O, 1, I and L, which are misread. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;

export interface OpenInvite extends InviteRow {
  groupName: string;
  isMember: boolean;
}

function randomCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}

export function createInvite(
  db: Db,
  userId: string,
  groupId: string,
  now: number,
): Promise<InviteRow> {
  return db.transaction().execute(async (tx) => {
    const role = await roleOf(tx, userId, groupId);
    if (role === null) throw notAMember();
    if (role !== "owner")
      throw new Refusal("forbidden", "Only the group's owner can invite people.");

    const terms = {
      groupId,
      createdBy: userId,
      expiresAt: now + INVITE_LIFETIME,
      maxUses: USES_PER_INVITE,
      uses: 0,
    };
    for (;;) {
      const invite = await syncTables(tx)
        .insertInto("invites")
        .values({ ...terms, code: randomCode() })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (invite) return invite;
    }
  });
}

/** Expires the group's invites: all of them, or those made up to `madeBy`. */
export async function endInvites(
  db: Db,
  groupId: string,
  now: number,
  madeBy: number | null,
): Promise<void> {
  await syncTables(db)
    .updateTable("invites")
    .set({ expiresAt: now - 1 })
    .where("groupId", "=", groupId)
    .$if(madeBy !== null, (query) =>
      query.where("expiresAt", "<=", Number(madeBy) + INVITE_LIFETIME),
    )
    .execute();
}

function usedUp(): Refusal {
  return new Refusal("invite_used_up", "This invite has been used up. Ask for a new one.");
}

/** A member's own invite always opens, so that a join whose reply was lost can be repeated. */
export async function openInvite(
  db: Db,
  userId: string,
  typedCode: string,
  now: number,
): Promise<OpenInvite> {
  const code = typedCode
    .normalize("NFKC")
    .replace(/[\s\p{Pd}\p{Cf}]/gu, "")
    .toUpperCase();
  const invite = await syncTables(db)
    .selectFrom("invites")
    .selectAll()
    .where("code", "=", code)
    .executeTakeFirst();
  const group =
    invite &&
    (await db
      .selectFrom("groups")
      .select("name")
      .where("id", "=", invite.groupId)
      .executeTakeFirst());
  if (!invite || !group) {
    throw new Refusal("not_found", "There is no invite with this code. Check it and try again.");
  }

  const isMember = (await roleOf(db, userId, invite.groupId)) !== null;
  if (!isMember && invite.expiresAt <= now) {
    throw new Refusal("invite_expired", "This invite has expired. Ask for a new one.");
  }
  if (!isMember && invite.uses >= invite.maxUses) throw usedUp();
  return { ...invite, groupName: group.name, isMember };
}

async function assertRoomForMember(db: Db, groupId: string): Promise<void> {
  const members = await db
    .selectFrom("memberships")
    .select("id")
    .where("groupId", "=", groupId)
    .execute();
  if (members.length >= MEMBERS_PER_GROUP) {
    throw new Refusal("group_full", `A group can have at most ${MEMBERS_PER_GROUP} members.`);
  }
}

/** Returns the group's id. */
export function joinGroup(ledger: Ledger, userId: string, typedCode: string): Promise<string> {
  return ledger.write(async (entry) => {
    const { tx } = entry;
    const now = ledger.now();
    const { code, groupId, isMember } = await openInvite(tx, userId, typedCode, now);
    if (isMember) return groupId;

    await assertRoomForGroup(tx, userId);
    await assertRoomForMember(tx, groupId);
    const counted = await syncTables(tx)
      .updateTable("invites")
      .set((eb) => ({ uses: eb("uses", "+", 1) }))
      .where("code", "=", code)
      .whereRef("uses", "<", "maxUses")
      .returning("code")
      .executeTakeFirst();
    if (!counted) throw usedUp();

    const id = crypto.randomUUID();
    await entry.record({
      table: "memberships",
      record: {
        id,
        groupId,
        userId,
        role: "member",
        joinedAt: now,
        updatedAt: now,
        deleted: false,
      },
    });
    return groupId;
  });
}
