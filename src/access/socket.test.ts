import { afterAll, expect, test } from "bun:test";
import { deviceMessageShape } from "@finds/core/api/socket";
import type { DeviceMessage } from "@finds/core/api/socket";
import { noRateLimits } from "../middleware/rateLimiter";
import { save } from "../testing/records";
import { startTestServer } from "../testing/testServer";
import { openTestSocket } from "../testing/testSocket";
import { isInGroup, ROLES, sceneFor } from "./testing/scene";
import type { ByRole, Scene } from "./testing/scene";

const server = await startTestServer({ limiter: noRateLimits });
afterAll(() => server.stop());

const OUT = "not_a_member";
const CLOSED = "closed 4401";

interface Row {
  type: DeviceMessage["type"];
  what: string;
  fields?: (scene: Scene) => object;
  expected: ByRole<string>;
}

const MESSAGES: Row[] = [
  {
    type: "hello",
    what: "with their token",
    fields: ({ person }) => ({ sessionToken: person?.session.sessionToken ?? "unknown" }),
    expected: ["ready", "ready", "ready", "ready", "ready", CLOSED],
  },
  { type: "ping", what: "alone", expected: ["pong", "pong", "pong", "pong", "pong", CLOSED] },
  {
    type: "message.send",
    what: "of their own",
    fields: (scene) => ({ record: scene.newRecord("messages") }),
    expected: ["ok", "ok", "ok", OUT, OUT, CLOSED],
  },
  {
    type: "message.send",
    what: "in the author's name",
    fields: (scene) => ({ record: { ...scene.newRecord("messages"), authorId: scene.author.id } }),
    expected: ["forbidden", "ok", "forbidden", OUT, OUT, CLOSED],
  },
];

test("every message has a row", () => {
  const types = deviceMessageShape.options.map((option) => option.shape.type.value);
  expect(new Set(MESSAGES.map(({ type }) => type))).toEqual(new Set(types));
});

for (const { type, what, fields, expected } of MESSAGES) {
  test.each(ROLES.map((role, index) => [role, expected[index]] as const))(
    `${type} ${what} as %s: %s`,
    async (role, wanted) => {
      const scene = await sceneFor(server, role);
      const socket = await openTestSocket(server.url, type === "hello" ? undefined : scene.person);
      const heard = await socket.ask({ type, ...fields?.(scene) });
      const result = heard.result as { status: string; error?: { code: string } } | undefined;
      const outcome =
        heard.type === "error"
          ? `closed ${await socket.closeCode}`
          : (result?.error?.code ?? result?.status ?? heard.type);
      expect<unknown>(outcome).toBe(wanted);
      if (outcome !== "ok") await scene.expectUnchanged();
      socket.close();
    },
  );
}

test.each([...ROLES])("changed reaches %s only while in the group", async (role) => {
  const { person, owner, groupId, records } = await sceneFor(server, role);
  const socket = await openTestSocket(server.url, person);
  await save(owner, "groups", { ...records.groups, updatedAt: Date.now() });
  expect(await socket.changedGroups()).toEqual(isInGroup(role) ? [groupId] : []);
  socket.close();
});
