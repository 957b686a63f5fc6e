import { liveRecord, liveRecords } from "@finds/core/db/records";
import { leaveGroup } from "@finds/core/device/actions/groups";
import { Refusal } from "@finds/core/refusal";
import { roleOf } from "@finds/core/rules/permissions";
import * as fc from "fast-check";
import { allRecords } from "../testGroup";
import { offline, online } from "../testDevice";
import { chooser, CONTENT_ACTIONS, MEMBERSHIP_ACTIONS } from "./actions";
import { DEVICES } from "./world";
import type { SimulatedDevice, World } from "./world";

const ACTIONS = { ...CONTENT_ACTIONS, ...MEMBERSHIP_ACTIONS };
const FAULTS = ["loseRequest", "loseReply", "duplicate", "delayRequest", "delayReply"] as const;
const DAY = 24 * 3600 * 1000;

type ActionName = keyof typeof ACTIONS;
type Fault = (typeof FAULTS)[number];

export type Step = { device: number } & (
  | { act: ActionName; numbers: number[] }
  | { sync: Fault | "clean"; afterRequests: number }
  | { skewMs: number }
  | { event: "restart" | "release" | "echo" | "backup" | "restore" }
);

export function histories(...upheavals: ("memberships" | "restores")[]): fc.Arbitrary<Step[]> {
  const device = fc.nat(DEVICES - 1);
  const acting = (names: string[]): fc.Arbitrary<Step> =>
    fc.record({
      device,
      act: fc.constantFrom(...(names as ActionName[])),
      numbers: fc.array(fc.nat(59), { minLength: 4, maxLength: 4 }),
    });
  const syncing = (...faults: (Fault | "clean")[]): fc.Arbitrary<Step> =>
    fc.record({ device, sync: fc.constantFrom(...faults), afterRequests: fc.nat(1) });
  const events = (...names: Extract<Step, { event: string }>["event"][]): fc.Arbitrary<Step> =>
    fc.record({ device, event: fc.constantFrom(...names) });

  const step = fc.oneof(
    { weight: 14, arbitrary: acting(Object.keys(CONTENT_ACTIONS)) },
    {
      weight: 6,
      arbitrary: acting(["createFind", "createDeepCollections", "moveCollection", "editFind"]),
    },
    { weight: 9, arbitrary: syncing("clean") },
    { weight: 5, arbitrary: syncing(...FAULTS) },
    { weight: 3, arbitrary: events("restart", "release", "echo") },
    {
      weight: 1,
      arbitrary: fc.record({ device, skewMs: fc.constantFrom(0, 30_000, 400 * DAY, -400 * DAY) }),
    },
    ...upheavals.map((kind) => ({
      weight: 2,
      arbitrary:
        kind === "restores"
          ? events("backup", "restore")
          : acting([...Object.keys(MEMBERSHIP_ACTIONS), "invite", "invite", "remove"]),
    })),
  );
  return fc.array(step, { maxLength: 120, size: "max" });
}

async function act(
  world: World,
  { store }: SimulatedDevice,
  name: ActionName,
  numbers: number[],
): Promise<void> {
  const choose = chooser(numbers);
  const groups = await allRecords(store.db, "groups");
  // Mostly the first group, where all three people meet.
  const groupId = (
    choose([true, true, false]) ? groups.find(({ id }) => id === world.firstGroupId) : null
  )?.id;
  try {
    await ACTIONS[name]({
      world,
      store,
      choose,
      groupId: groupId ?? groups[choose([0, 1, 2]) % groups.length]?.id ?? "",
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** Starts a sync, and returns when it has ended or the fault is holding it up. */
async function sync(
  world: World,
  device: SimulatedDevice,
  fault: Fault | "clean",
  skip: number,
): Promise<void> {
  await device.release?.();
  if (!(await device.sessions.read())) await world.signInAgain(device);
  const [held, released] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
  const hold = (): Promise<void> => (held.resolve(), released.promise);
  device.link = async (url, deliver) => {
    if (skip-- > 0) return deliver();
    device.link = online;
    if (fault === "loseRequest") return offline(url, deliver);
    if (fault === "duplicate") world.echoes.push(deliver);
    if (fault === "delayRequest") await hold();
    const response = await deliver();
    if (fault === "delayReply") await hold();
    return fault === "loseReply" ? offline(url, deliver) : response;
  };
  const { syncer } = device;
  const ended = syncer.sync().then(() => {
    if (syncer.status.problem && syncer === device.syncer)
      throw new Error(`Sync failed: ${syncer.status.problem}`);
  });
  device.release = () => (released.resolve(), ended);
  await Promise.race([ended, held.promise]);
  device.link = online;
}

export async function play(world: World, steps: readonly Step[]): Promise<void> {
  for (const step of steps) {
    const device = world.devices[step.device]!;
    // Some steps share a millisecond, so that stamps tie.
    world.clock.advance(step.device % 3 === 0 ? 0 : 700);
    if ("act" in step) await act(world, device, step.act, step.numbers);
    else if ("sync" in step) await sync(world, device, step.sync, step.afterRequests);
    else if ("skewMs" in step) device.skewMs = step.skewMs;
    else if (step.event === "restart") await device.restart();
    else if (step.event === "release") await device.release?.();
    else if (step.event === "echo") await world.echoes.shift()?.();
    else if (step.event === "backup") await world.takeBackup();
    else await world.restoreBackup();
  }
}

/** The network mends. A restore can need a round for each link in a chain of references. */
export async function settleDown(world: World): Promise<void> {
  for (const device of world.devices) await device.release?.();
  for (let pushed = -1, rounds = 0; pushed !== world.acknowledged.length && rounds < 10; rounds++) {
    pushed = world.acknowledged.length;
    for (const device of world.devices) {
      if (await device.syncer.sync()) continue;
      if (!(await device.sessions.read())) await world.signInAgain(device);
      await device.sync();
    }
  }
}

/** What the notice of a restore asks for: whoever lost a membership takes a new invite, or leaves. */
export async function mendMemberships(world: World): Promise<void> {
  for (const device of world.devices) {
    const { db, userId } = device.store;
    for (const { groupId } of await liveRecords(db, "memberships", "userId", [userId])) {
      if (await roleOf(world.db, userId, groupId)) continue;
      const group = await liveRecord(world.db, "groups", groupId);
      await (group ? world.join(group, device) : leaveGroup(device.store, groupId));
    }
  }
}
