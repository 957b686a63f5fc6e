import { expect, test } from "bun:test";
import type { PullReply } from "@finds/core/api/shapes";
import type { Change } from "@finds/core/records/types";
import * as fc from "fast-check";
import { histories, mendMemberships, play, settleDown } from "./testing/simulation/history";
import type { Step } from "./testing/simulation/history";
import { expectConsistent, expectRecovered } from "./testing/simulation/invariants";
import { World } from "./testing/simulation/world";
import type { Sabotage } from "./testing/simulation/world";

const HISTORIES = Number(process.env.HISTORIES ?? 60);
const seed = Number(process.env.SEED ?? 1);
const NO_TIME_LIMIT = 0;

const ends =
  (check: (world: World) => Promise<void>, sabotage?: Sabotage) => async (steps: Step[]) => {
    const world = new World();
    try {
      await world.start(sabotage);
      await play(world, steps);
      await settleDown(world);
      await check(world);
    } finally {
      await world.stop();
    }
  };

test.each(["memberships", "restores"] as const)(
  "six devices end up agreeing with the server, through faults and %s",
  (kind) =>
    fc.assert(fc.property(histories(kind), ends(expectConsistent)), {
      seed,
      numRuns: Math.ceil(HISTORIES / 3),
    }),
  NO_TIME_LIMIT,
);

async function expectMendable(world: World): Promise<void> {
  await mendMemberships(world);
  await settleDown(world);
  await expectRecovered(world);
}

test(
  "with both, new invites bring back what the remaining members saved",
  () =>
    fc.assert(fc.property(histories("memberships", "restores"), ends(expectMendable)), {
      seed,
      numRuns: Math.ceil(HISTORIES / 3),
    }),
  NO_TIME_LIMIT,
);

test("a comment that a restore lost doesn't outlive its find on another device", async () => {
  const numbers = [0, 0, 0, 0];
  await ends(expectConsistent)([
    { device: 0, act: "createFind", numbers },
    { device: 0, act: "comment", numbers },
    { device: 0, sync: "clean", afterRequests: 0 },
    { device: 0, act: "deleteFind", numbers },
    { device: 1, sync: "clean", afterRequests: 0 },
    { device: 0, event: "restore" },
  ]);
});

test("a deleted group that a restore lost leaves its owner's other device too", async () => {
  await ends(expectConsistent)([
    { device: 0, event: "restore" },
    { device: 0, sync: "clean", afterRequests: 0 },
    { device: 2, act: "createGroup", numbers: [0, 0, 0, 0] },
    { device: 2, sync: "clean", afterRequests: 0 },
    { device: 5, sync: "clean", afterRequests: 0 },
    { device: 2, act: "deleteGroup", numbers: [53, 0, 0, 0] },
    { device: 0, event: "restore" },
  ]);
});

const rewritingPulls =
  (rewrite: (page: PullReply) => void): Sabotage =>
  (serve) =>
  async (url, init) => {
    const response = await serve(url, init);
    if (!url.includes("/sync/pull")) return response;
    const page = (await response.json()) as PullReply;
    rewrite(page);
    return Response.json(page);
  };

const acknowledgingUnstoredFinds: Sabotage = (serve) => async (url, init) => {
  if (!url.endsWith("/sync/push")) return serve(url, init);
  const { changes } = JSON.parse(init?.body as string) as { changes: Change[] };
  if (!changes.every(({ table }) => table === "finds")) return serve(url, init);
  const reply = await serve(url, { ...init, body: JSON.stringify({ changes: [] }) });
  const results = changes.map(({ record }) => ({ status: "ok", record }));
  return Response.json({ ...((await reply.json()) as object), results });
};

test.each<[string, Sabotage, RegExp]>([
  [
    "revoked groups go unmentioned",
    rewritingPulls((page) => (page.revokedGroupIds = [])),
    /a device's/,
  ],
  [
    "deletes aren't pulled",
    rewritingPulls(
      ({ changes }) => (changes.finds = changes.finds.filter((find) => !find.deleted)),
    ),
    /a device's rows/,
  ],
  ["a write is acknowledged but not stored", acknowledgingUnstoredFinds, /an acknowledged write/],
])("the simulation fails when %s", async (_rule, sabotage, complaint) => {
  const property = fc.property(histories("memberships"), ends(expectConsistent, sabotage));
  const failure = await fc
    .assert(property, { seed: 1, numRuns: 200, endOnFailure: true })
    .catch((error: Error) => error.cause);
  expect(String(failure)).toMatch(complaint);
});
