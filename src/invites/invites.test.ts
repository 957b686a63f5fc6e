import { afterEach, beforeEach, expect, test } from "bun:test";
import { LIMITS } from "@finds/core/records/limits";
import { WRONG_INVITES_PER_NETWORK, WRONG_INVITES_PER_PERSON } from "../routes/invites";
import { pushChanges } from "../sync/push";
import type { Person } from "../testing/caller";
import {
  draft,
  findBy,
  groupOf,
  inviteCode,
  LONG_AGO,
  pullAll,
  removeMember,
  save,
} from "../testing/records";
import { startSignInDesk } from "../testing/signInDesk";
import type { SignInDesk } from "../testing/signInDesk";
import { INVITE_LIFETIME, MEMBERS_PER_GROUP, USES_PER_INVITE } from "./invites";

let server: SignInDesk;
let ana: Person;
let ben: Person;
let groupId: string;
let code: string;
beforeEach(async () => {
  server = await startSignInDesk({ env: { PUBLIC_URL: "https://finds.example.org" } });
  [ana, ben] = [await server.signIn("Ana"), await server.signIn("Ben")];
  groupId = await groupOf(ana);
  code = await inviteCode(ana, groupId);
});
afterEach(() => server.stop());

const join = (person: Person, typed = code): Promise<Response> =>
  person.call("POST", `/invites/${encodeURIComponent(typed)}/join`);
/** The preview and the join refuse alike. */
async function expectRefused(person: Person, status: number, error: string): Promise<void> {
  const refusal = { status, code: error };
  expect(await person.refused("GET", `/invites/${code}`)).toMatchObject(refusal);
  expect(await person.refused("POST", `/invites/${code}/join`)).toMatchObject(refusal);
}

test("an invite has eight readable characters, a link, seven days and fifty uses", async () => {
  const invite = await ana.ok<{ code: string }>("POST", `/groups/${groupId}/invites`);
  expect(invite.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect<unknown>(invite).toEqual({
    code: invite.code,
    url: `https://finds.example.org/join/${invite.code}`,
    expiresAt: server.clock.now() + 7 * 86_400_000,
    maxUses: 50,
  });
});

test("a code typed in any case and with stray spaces previews, joins and brings the history", async () => {
  const find = await save(ana, "finds", findBy(ana.id, groupId));
  const typed = ` ${code.slice(0, 4).toLowerCase()} -\u00A0${code.slice(4)} `;
  expect(await ben.ok("GET", `/invites/${encodeURIComponent(typed)}`)).toEqual({
    groupName: "Lisbon trip",
  });
  expect(await (await join(ben, typed)).json()).toEqual({ groupId });
  expect((await pullAll(ben)).changes.finds).toMatchObject([{ id: find.id }]);
});

test("sixty people joining at once, each twice, make exactly fifty members", async () => {
  const people = await Promise.all(
    Array.from({ length: 60 }, (_, index) => server.signIn(`Guest ${index}`)),
  );
  const replies = await Promise.all([...people, ...people].map((person) => join(person)));
  expect(replies.filter((reply) => reply.ok)).toHaveLength(2 * USES_PER_INVITE);
  expect((await pullAll(ana)).changes.memberships).toHaveLength(USES_PER_INVITE + 1);
  await expectRefused(ben, 410, "invite_used_up");
});

test("an expired invite refuses newcomers, and still answers a member's retry", async () => {
  server.clock.advance(INVITE_LIFETIME - 1);
  await join(ben);
  server.clock.advance(1);
  await expectRefused(await server.signIn("Carla"), 410, "invite_expired");
  expect(await (await join(await server.signIn("Ben"))).json()).toEqual({ groupId });
});

test("a removed member can't come back on an old invite, but can on a new one", async () => {
  await join(ben);
  await removeMember(ana, ben, groupId);
  await expectRefused(ben, 410, "invite_expired");
  expect((await join(ben, await inviteCode(ana, groupId))).status).toBe(200);
  expect((await pullAll(ben)).revokedGroupIds).toEqual([]);
});

test("a deleted group's invite is unknown", async () => {
  await save(ana, "groups", draft({ id: groupId, deleted: true }));
  await expectRefused(ben, 404, "not_found");
});

test("wrong codes are limited for each person, and right ones are not", async () => {
  for (let tries = 0; tries < 50; tries++) await ben.ok("GET", `/invites/${code}`);
  const guesses = await Promise.all(Array.from({ length: 30 }, () => join(ben, "00000000")));
  expect(guesses.filter(({ status }) => status === 404)).toHaveLength(
    WRONG_INVITES_PER_PERSON.times,
  );
  const blocked = await join(ben);
  expect(blocked.status).toBe(429);
  expect((await join(await server.signIn("Carla"))).status).toBe(200);
  server.clock.advance(Number(blocked.headers.get("retry-after")) * 1000);
  expect((await join(ben)).status).toBe(200);
});

test("wrong codes are limited for each network, across accounts", async () => {
  for (let index = 0; index < WRONG_INVITES_PER_NETWORK.times; index++) {
    expect((await join(await server.signIn(`Guest ${index % 20}`), "00000000")).status).toBe(404);
  }
  expect((await join(ben, "00000000")).status).toBe(429);
});

test("a person in too many groups is told so", async () => {
  const groups = Array.from({ length: LIMITS.groupsPerPerson }, () => ({
    table: "groups",
    record: draft({ name: "Another", ownerId: ben.id, createdAt: LONG_AGO }),
  }));
  await pushChanges(server.parts.ledger, ben.id, groups);
  expect((await ben.refused("POST", `/invites/${code}/join`)).code).toBe("too_many_groups");
});

test("a full group takes no one more", async () => {
  const crowd = Array.from({ length: MEMBERS_PER_GROUP - 1 }, () => {
    const id = crypto.randomUUID();
    return { id, groupId, userId: id, role: "member" as const, joinedAt: 0, updatedAt: 0 };
  });
  await server.parts.db.insertInto("memberships").values(crowd).execute();
  expect((await ben.refused("POST", `/invites/${code}/join`)).code).toBe("group_full");
});
