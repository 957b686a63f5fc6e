import type { PullReply, PushReply, PushResult } from "@finds/core/api/shapes";
import type { TableName } from "@finds/core/records/types";
import type { Caller, Person } from "./caller";

export type Draft = { id: string; updatedAt: number } & Record<string, unknown>;

/** Earlier than any test's clock, so that the server never lowers it. */
export const LONG_AGO = Date.UTC(2020, 0, 1);

export function draft(fields: Record<string, unknown>): Draft {
  return { id: crypto.randomUUID(), updatedAt: LONG_AGO, deleted: false, ...fields };
}

export function findBy(foundById: string, groupId: string, fields: object = {}): Draft {
  const find = { type: "link", title: "Tram 28", foundAt: LONG_AGO, source: "app" };
  return draft({ ...find, groupId, foundById, ...fields });
}

export function messageBy(authorId: string, groupId: string, text = "Hello"): Draft {
  return draft({ groupId, authorId, text, sentAt: LONG_AGO });
}

export async function pushOne(
  caller: Caller,
  table: TableName,
  record: object,
): Promise<PushResult> {
  const changes = [{ table, record }];
  const [result] = (await caller.ok<PushReply>("POST", "/sync/push", { changes })).results;
  if (!result) throw new Error("A push gave no result");
  return result;
}

/** Throws unless the server accepts the record. */
export async function save(caller: Caller, table: TableName, record: Draft): Promise<Draft> {
  const result = await pushOne(caller, table, record);
  if (result.status !== "ok") throw new Error(`${table}: ${result.error.message}`);
  return { ...result.record };
}

export function pullAll(caller: Caller): Promise<PullReply> {
  return caller.ok("GET", "/sync/pull");
}

export async function inviteCode(owner: Caller, groupId: string): Promise<string> {
  return (await owner.ok<{ code: string }>("POST", `/groups/${groupId}/invites`)).code;
}

/** Makes "Lisbon trip" and returns its id. */
export async function groupOf(owner: Person, ...members: Person[]): Promise<string> {
  const group = draft({ name: "Lisbon trip", ownerId: owner.id, createdAt: LONG_AGO });
  await save(owner, "groups", group);
  for (const member of members) {
    await member.ok("POST", `/invites/${await inviteCode(owner, group.id)}/join`);
  }
  return group.id;
}

export async function membershipOf(member: Person, groupId: string): Promise<Draft> {
  const memberships = (await pullAll(member)).changes.memberships as Draft[];
  const own = memberships.find(
    (each) => !each.deleted && each.userId === member.id && each.groupId === groupId,
  );
  if (!own) throw new Error("Not a member");
  return own;
}

export async function removeMember(by: Person, member: Person, groupId: string): Promise<void> {
  await save(by, "memberships", { ...(await membershipOf(member, groupId)), deleted: true });
}
