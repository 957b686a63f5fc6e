import { expect } from "bun:test";
import type { PullReply } from "@finds/core/api/shapes";
import type { TableName } from "@finds/core/records/types";
import type { Caller, Person } from "../../testing/caller";
import {
  draft,
  findBy,
  groupOf,
  inviteCode,
  LONG_AGO,
  membershipOf,
  messageBy,
  pullAll,
  removeMember,
  save,
} from "../../testing/records";
import type { Draft } from "../../testing/records";
import type { TestServer } from "../../testing/testServer";

/** The author is the member who made every record; `removed` is the author, once removed. */
export const ROLES = ["owner", "author", "member", "removed", "outsider", "visitor"] as const;
export type Role = (typeof ROLES)[number];

/** One outcome for each role, in that order. */
export type ByRole<Outcome> = [Outcome, Outcome, Outcome, Outcome, Outcome, Outcome];

/** In every title, text, name and file of the group. */
export const SECRET = "belem";
export const PAGE = `https://${SECRET}.example/`;

export interface Scene {
  caller: Caller;
  /** None for a visitor. */
  person: Person | undefined;
  owner: Person;
  author: Person;
  groupId: string;
  inviteCode: string;
  records: Record<TableName, Draft>;
  /** A valid new record in the caller's name. */
  newRecord(table: TableName): Draft;
  /** Fails if anything has been written to the group or to the author's profile. */
  expectUnchanged(): Promise<void>;
}

type Ids = Partial<Record<TableName, Draft>>;

function recordMakers(by: string, groupId: string, made: Ids): Record<TableName, () => Draft> {
  const inGroup = (fields: object): Draft => draft({ groupId, ...fields });
  const onFind = (fields: object): Draft => inGroup({ findId: made.finds?.id, ...fields });
  return {
    users: () => draft({ displayName: "Nobody", createdAt: LONG_AGO }),
    groups: () => draft({ name: "Another group", ownerId: by, createdAt: LONG_AGO }),
    memberships: () => inGroup({ userId: by, role: "member", joinedAt: LONG_AGO }),
    collections: () => inGroup({ name: SECRET }),
    finds: () => findBy(by, groupId, { title: SECRET, url: PAGE }),
    findCollections: () => onFind({ collectionId: made.collections?.id }),
    files: () => onFind({ name: SECRET, mime: "text/plain", sizeBytes: SECRET.length }),
    reactions: () => onFind({ userId: by, emoji: "👍" }),
    messages: () => messageBy(by, groupId, SECRET),
    events: () => inGroup({ title: SECRET, startAt: LONG_AGO, endAt: LONG_AGO, createdBy: by }),
    eventFinds: () => onFind({ eventId: made.events?.id }),
    rsvps: () => inGroup({ eventId: made.events?.id, userId: by, answer: "going" }),
    readMarkers: () => inGroup({ userId: by, seq: 0 }),
  };
}

export function uploadForm(file: Draft): FormData {
  const form = new FormData();
  form.set("id", file.id);
  form.set("file", new File([SECRET], "note.txt"));
  return form;
}

/** New people in a new group that holds one record of each table, seen by one of them. */
export async function sceneFor(server: TestServer, role: Role): Promise<Scene> {
  const newPerson = (): Promise<Person> => server.signIn(crypto.randomUUID());
  const [owner, author, member, outsider] = [
    await newPerson(),
    await newPerson(),
    await newPerson(),
    await newPerson(),
  ];
  const groupId = await groupOf(owner, author, member);
  const [group] = (await pullAll(owner)).changes.groups;
  const records = {
    users: author.session.user,
    groups: await save(owner, "groups", {
      ...group,
      id: groupId,
      name: SECRET,
      updatedAt: LONG_AGO + 1,
    }),
    memberships: await membershipOf(author, groupId),
  } as Ids;
  for (const [name, make] of Object.entries(recordMakers(author.id, groupId, records))) {
    const table = name as TableName;
    records[table] ??= await save(author, table, make());
  }
  await author.ok("POST", "/files", uploadForm(records.files as Draft));
  if (role === "removed") await removeMember(owner, author, groupId);

  const watchers = await Promise.all(
    [owner, author].map(async (watcher) => ({ watcher, ...(await pullAll(watcher)) })),
  );
  const person = { owner, author, member, removed: author, outsider, visitor: undefined }[role];
  return {
    caller: person ?? server.visitor,
    person,
    owner,
    author,
    groupId,
    inviteCode: await inviteCode(owner, groupId),
    records: records as Record<TableName, Draft>,
    newRecord: (table) => recordMakers((person ?? author).id, groupId, records)[table](),
    async expectUnchanged() {
      for (const { watcher, cursor, revokedGroupIds } of watchers) {
        const news = await watcher.ok<PullReply>("GET", `/sync/pull?since=${cursor}`);
        expect(Object.values(news.changes).flat()).toEqual([]);
        expect(news.revokedGroupIds).toEqual(revokedGroupIds);
      }
    },
  };
}

export function isInGroup(role: Role): boolean {
  return role === "owner" || role === "author" || role === "member";
}
