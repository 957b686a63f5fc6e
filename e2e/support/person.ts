import { randomInt, randomUUID } from "node:crypto";
import { callServer } from "@finds/core/api/http";
import type { Call } from "@finds/core/api/http";
import type { PullReply, PushReply, SessionReply } from "@finds/core/api/shapes";
import { systemClock } from "@finds/core/clock";
import type { Records, TableName } from "@finds/core/records/types";
import type { Server } from "./server";

/** An account, and the means to put data in place through the API. */
export interface Person {
  id: string;
  name: string;
  phone: string;
  /** Signs in once more, as another device. */
  signIn(): Promise<SessionReply>;
  call<Reply>(path: string, call?: Call<Reply>): Promise<Reply>;
  /** Fills in the id and stamp where they are left out, and throws if the record is refused. */
  push<Table extends TableName>(
    table: Table,
    fields: Partial<Records[Table]>,
  ): Promise<Records[Table]>;
  /** The live records of a table, as the server has them for this person. */
  pull<Table extends TableName>(table: Table): Promise<Records[Table][]>;
  createGroup(name: string, ...members: Person[]): Promise<Records["groups"]>;
  invite(groupId: string): Promise<{ code: string; url: string }>;
  addFind(groupId: string, fields: Partial<Records["finds"]>): Promise<Records["finds"]>;
}

export const unusedPhone = (): string => `+35191${randomInt(1_000_000, 10_000_000)}`;

export async function signUp(server: Server, name: string): Promise<Person> {
  const address = { baseUrl: server.url, fetch, clock: systemClock };
  const phone = unusedPhone();

  async function signIn(): Promise<SessionReply> {
    await callServer(address, "/auth/phone", { body: { phone } });
    const body = { phone, code: server.textedCode(phone), platform: "web", displayName: name };
    return callServer(address, "/auth/verify", { body });
  }

  const { user, sessionToken } = await signIn();
  const person: Person = {
    id: user.id,
    name,
    phone,
    signIn,
    call: (path, call) => callServer(address, path, call, sessionToken),
    async push(table, fields) {
      const record = { id: randomUUID(), updatedAt: Date.now(), deleted: false, ...fields };
      const body = { changes: [{ table, record }] };
      const [result] = (await person.call<PushReply>("/sync/push", { body })).results;
      if (result?.status !== "ok") throw new Error(`${table}: ${result?.error.message}`);
      return result.record as never;
    },
    async pull(table) {
      const versions = [];
      let page: PullReply | undefined;
      do {
        page = await person.call<PullReply>("/sync/pull", { query: { since: page?.cursor } });
        versions.push(...(page.changes[table] ?? []));
      } while (page.hasMore);
      return versions.filter((version) => !version.deleted) as never;
    },
    async createGroup(name, ...members) {
      const group = await person.push("groups", { name, ownerId: user.id, createdAt: Date.now() });
      for (const member of members) {
        const { code } = await person.invite(group.id);
        await member.call(`/invites/${code}/join`, { method: "POST" });
      }
      return group;
    },
    invite: (groupId) => person.call(`/groups/${groupId}/invites`, { method: "POST" }),
    addFind: (groupId, fields) =>
      person.push("finds", {
        groupId,
        type: "link",
        foundById: user.id,
        foundAt: Date.now(),
        source: "app",
        ...fields,
      }),
  };
  return person;
}
