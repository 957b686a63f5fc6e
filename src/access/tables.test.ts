import { afterAll, expect, test } from "bun:test";
import type { PushReply } from "@finds/core/api/shapes";
import { TABLE_NAMES } from "@finds/core/records/tables";
import type { TableName } from "@finds/core/records/types";
import { pullAll } from "../testing/records";
import type { Draft } from "../testing/records";
import { createTestApp } from "../testing/testServer";
import { isInGroup, ROLES, sceneFor } from "./testing/scene";
import type { ByRole, Scene } from "./testing/scene";

const server = await createTestApp();
afterAll(() => server.stop());

const OK = "ok";
const NO = "forbidden";
const OUT = "not_a_member";
const VISITOR = "unauthorized";
type Who = ByRole<string>;

const members: Who = [OK, OK, OK, OUT, OUT, VISITOR];
const authorOrOwner: Who = [OK, OK, NO, OUT, OUT, VISITOR];
const author: Who = [NO, OK, NO, OUT, OUT, VISITOR];
const owner: Who = [OK, NO, NO, OUT, OUT, VISITOR];
const noMember: Who = [NO, NO, NO, OUT, OUT, VISITOR];
const nobody: Who = [NO, NO, NO, NO, NO, VISITOR];

const shared = { create: members, edit: members, delete: members };
const personal = { create: members, edit: author, delete: author };
const moderated = { create: members, edit: authorOrOwner, delete: authorOrOwner };

const WRITES: Record<TableName, Record<"create" | "edit" | "delete", Who>> = {
  users: { create: nobody, edit: [NO, OK, NO, OK, NO, VISITOR], delete: nobody },
  groups: { create: [OK, OK, OK, OK, OK, VISITOR], edit: owner, delete: owner },
  // Deleting an ended membership again is a retry, and changes nothing.
  memberships: { create: noMember, edit: noMember, delete: [OK, OK, NO, OK, OUT, VISITOR] },
  collections: shared,
  finds: moderated,
  findCollections: shared,
  files: { create: author, edit: author, delete: authorOrOwner },
  reactions: personal,
  messages: { ...personal, delete: authorOrOwner },
  events: moderated,
  eventFinds: shared,
  rsvps: personal,
  readMarkers: personal,
};

function recordToPush(scene: Scene, table: TableName, intent: string): Draft {
  if (intent === "create") return scene.newRecord(table);
  return { ...scene.records[table], updatedAt: Date.now() + 1000, deleted: intent === "delete" };
}

for (const table of TABLE_NAMES) {
  for (const [intent, who] of Object.entries(WRITES[table])) {
    test.each(ROLES.map((role, index) => [role, who[index]] as const))(
      `${intent} in ${table} as %s: %s`,
      async (role, expected) => {
        const scene = await sceneFor(server, role);
        const changes = [{ table, record: recordToPush(scene, table, intent) }];
        const response = await scene.caller.call("POST", "/sync/push", { changes });
        const reply = (await response.json()) as Partial<PushReply> & { error?: { code: string } };
        const [result] = reply.results ?? [];
        const outcome =
          result?.status === "rejected" ? result.error.code : (result?.status ?? reply.error?.code);
        expect(outcome).toBe(expected);

        if (outcome !== OK) await scene.expectUnchanged();
        if (outcome === OUT) expect(result?.record).toBeNull();
      },
    );
  }
}

test.each(ROLES.filter((role) => role !== "visitor"))(
  "what %s pulls of each table",
  async (role) => {
    const { caller, person, author, records } = await sceneFor(server, role);
    const { changes } = await pullAll(caller);
    const pulled = TABLE_NAMES.filter((table) =>
      changes[table].some(({ id }) => id === records[table].id),
    );
    const mayPull = (table: TableName): boolean =>
      table === "readMarkers"
        ? role === "author"
        : isInGroup(role) || (table === "users" && person === author);
    expect(pulled).toEqual(TABLE_NAMES.filter(mayPull));
  },
);
