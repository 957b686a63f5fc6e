import { sessionFrom } from "@finds/core/api/client";
import type { Fetch } from "@finds/core/api/http";
import type { PushReply, PushResult } from "@finds/core/api/shapes";
import type { Db } from "@finds/core/db/schema";
import { createGroup } from "@finds/core/device/actions/groups";
import type { Change, Group } from "@finds/core/records/types";
import { manualClock } from "@finds/core/testing/manualClock";
import { createApp } from "../../../app";
import type { Database } from "../../../db/database";
import { readSettings } from "../../../env";
import { noRateLimits } from "../../../middleware/rateLimiter";
import { assembleParts } from "../../../parts";
import type { Parts } from "../../../parts";
import { callers } from "../../../testing/caller";
import type { Person } from "../../../testing/caller";
import { renewEpoch } from "../../epoch";
import { joinGroup, openTestDevice, withoutTimers } from "../testDevice";
import type { TestDevice } from "../testDevice";
import { restorableDatabase } from "./restorable";
import type { Restorable } from "./restorable";

export const PEOPLE = ["Ana", "Ben", "Cleo"];
export const DEVICES = 2 * PEOPLE.length;

export interface SimulatedDevice extends TestDevice {
  skewMs: number;
  /** Lets a delayed request or reply go on, and waits for that sync to end. */
  release?: () => Promise<void>;
}

/** Breaks a rule on purpose, to show that the simulation notices. */
export type Sabotage = (serve: Fetch) => Fetch;

/** The real server and six real devices, with a log of what was promised to whom. */
export class World {
  readonly clock = manualClock();
  readonly devices: SimulatedDevice[] = [];
  readonly acknowledged: { sent: Change; result: PushResult; at: number }[] = [];
  /** Finds, chat messages and events that a person saw saved. */
  readonly created: { change: Change; userId: string }[] = [];
  readonly deletedIds = new Set<string>();
  /** As "userId groupId": their unsent work there may rightly be lost. */
  readonly ousted = new Set<string>();
  /** Requests that the network may deliver a second time. */
  readonly echoes: (() => Promise<Response>)[] = [];
  firstGroupId = "";
  private data!: Restorable;
  private database!: Database;
  private parts!: Parts;
  private serve!: Fetch;
  private ids = 0;

  get db(): Db {
    return this.parts.db;
  }

  async start(sabotage: Sabotage = (serve) => serve): Promise<void> {
    this.data = await restorableDatabase();
    await this.openServer();
    const fetch = this.witnessing(sabotage((url, init) => this.serve(url, init)));
    const server = { url: this.parts.publicUrl, fetch };
    for (const name of [...PEOPLE, ...PEOPLE]) {
      const index = this.devices.length;
      const clock = withoutTimers(() => this.clock.now() + (this.devices[index]?.skewMs ?? 0));
      const device = await openTestDevice(server, await this.signIn(name), {
        clock,
        newId: () => this.newId(),
      });
      this.devices.push(Object.assign(device, { skewMs: 0 }));
    }
    const [ana, ben, cleo] = this.devices as TestDevice[] as [TestDevice, TestDevice, TestDevice];
    this.firstGroupId = (await createGroup(ana.store, "Trip")).id;
    await joinGroup(ana, this.firstGroupId, ben);
    await joinGroup(ana, this.firstGroupId, cleo);
    for (const device of this.devices) await device.sync();
    await this.takeBackup();
  }

  /** Through sessions of their own, since a device may be waiting on a delayed refresh. */
  async join(group: Group, joiner: TestDevice): Promise<void> {
    const owner = await this.signIn(this.nameOf(group.ownerId));
    const { code } = await owner.ok<{ code: string }>("POST", `/groups/${group.id}/invites`);
    await (await this.signIn(this.nameOf(joiner.store.userId))).ok("POST", `/invites/${code}/join`);
  }

  /** A restore forgets tokens that are newer than the backup. The device keeps its data. */
  async signInAgain(device: TestDevice): Promise<void> {
    const { session } = await this.signIn(this.nameOf(device.store.userId));
    await device.sessions.write(sessionFrom(session, device.api.server.clock.now()));
    await device.restart();
  }

  async takeBackup(): Promise<void> {
    await this.data.backUp();
  }

  async restoreBackup(): Promise<void> {
    await this.database.close();
    await this.data.restore();
    await this.openServer();
    await renewEpoch(this.db);
  }

  async stop(): Promise<void> {
    for (const { store } of this.devices) await store.close();
    await this.database.close();
    await this.data[Symbol.asyncDispose]();
  }

  private nameOf(userId: string): string {
    return PEOPLE[this.devices.findIndex(({ store }) => store.userId === userId)]!;
  }

  private signIn(name: string): Promise<Person> {
    return callers(this.parts, this.serve).signIn(name);
  }

  /** Scattered but repeatable, so that a history can be shrunk. */
  private newId(): string {
    const scattered = (Math.imul(++this.ids, 0x9e3779b1) >>> 0).toString(16).padStart(8, "0");
    return `${scattered}-0000-4000-8000-000000000000`;
  }

  private async openServer(): Promise<void> {
    this.database = await this.data.open();
    this.parts = assembleParts({
      database: this.database,
      settings: readSettings({ LOG_LEVEL: "error" }),
      publicUrl: "http://finds.test",
      now: () => this.clock.now(),
      limiter: noRateLimits,
    });
    const app = createApp(this.parts);
    this.serve = async (url, init) => app.request(url, init, {});
  }

  private witnessing(serve: Fetch): Fetch {
    return async (url, init) => {
      const response = await serve(url, init);
      if (response.status >= 500) throw new Error(`The server failed on ${url}`);
      if (!url.endsWith("/sync/push") || !response.ok) return response;
      const { changes } = JSON.parse(init?.body as string) as { changes: Change[] };
      const { results, serverTime: at } = (await response.clone().json()) as PushReply;
      changes.forEach((sent, index) =>
        this.acknowledged.push({ sent, result: results[index]!, at }),
      );
      return response;
    };
  }
}
