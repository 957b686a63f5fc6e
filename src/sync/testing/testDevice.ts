import { Api, sessionFrom } from "@finds/core/api/client";
import type { Session, SessionStorage } from "@finds/core/api/client";
import type { Fetch } from "@finds/core/api/http";
import type { SessionReply } from "@finds/core/api/shapes";
import type { Clock } from "@finds/core/clock";
import type { SqliteConnection } from "@finds/core/db/sqlite";
import { openDeviceStore } from "@finds/core/device/store";
import type { DeviceStore } from "@finds/core/device/store";
import { Syncer } from "@finds/core/sync/syncer";
import { memoryConnection } from "@finds/core/testing/memoryDatabase";

/** Stands between a device and the server, to lose, delay or answer a request. */
export type Link = (url: string, deliver: () => Promise<Response>) => Promise<Response>;

export const online: Link = (_url, deliver) => deliver();
export const offline: Link = () => Promise.reject(new TypeError("Network request failed"));

export interface DeviceOptions {
  /** By default real time, with no timers: the device syncs only when told to. */
  clock?: Clock;
  newId?: () => string;
  connection?: SqliteConnection;
}

/** Core's real store, API client and syncer, on a real SQLite. */
export interface TestDevice {
  store: DeviceStore;
  api: Api;
  syncer: Syncer;
  sessions: SessionStorage;
  link: Link;
  /** Throws unless the device catches up. */
  sync(): Promise<void>;
  /** Starts the app again on the same storage. */
  restart(): Promise<void>;
}

export const withoutTimers = (now: () => number): Clock => ({ now, after: () => () => {} });

export async function openTestDevice(
  server: { url: string; fetch?: Fetch },
  { session: signedIn }: { session: Omit<SessionReply, "device"> & { device: { id: string } } },
  options: DeviceOptions = {},
): Promise<TestDevice> {
  const {
    clock = withoutTimers(Date.now),
    newId = () => crypto.randomUUID(),
    connection = memoryConnection(),
  } = options;
  const first = sessionFrom(signedIn, clock.now());
  let session: Session | null = first;
  const sessions: SessionStorage = {
    read: async () => session,
    write: async (next) => void (session = next),
  };
  const send: Fetch = server.fetch ?? fetch;
  let launches = 0;

  async function launch(): Promise<Pick<TestDevice, "store" | "api" | "syncer">> {
    const own = ++launches;
    const fetch: Fetch = async (url, init) => {
      const response = await device.link(url, () => send(url, init));
      if (own !== launches) throw new Error("The app that asked is gone");
      return response;
    };
    const store = await openDeviceStore({ connection, userId: first.userId, clock, newId });
    const api = new Api({ baseUrl: server.url, fetch, clock }, sessions, session ?? first);
    return { store, api, syncer: new Syncer(store, api) };
  }

  const device: TestDevice = {
    ...(await launch()),
    sessions,
    link: online,
    async sync() {
      if (await device.syncer.sync()) return;
      throw new Error(`Sync failed: ${device.syncer.status.problem ?? "offline or signed out"}`);
    },
    async restart() {
      device.syncer.stop();
      Object.assign(device, await launch());
    },
  };
  await device.store.write((draft) => draft.writer.put("users", [signedIn.user]));
  return device;
}

/** Twice round, so that each device has what every other one wrote. */
export async function syncAll(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.sync();
}

/** The owner pushes and invites, and the other device joins and pulls. */
export async function joinGroup(
  owner: TestDevice,
  groupId: string,
  joiner: TestDevice,
): Promise<void> {
  await owner.sync();
  const post = { method: "POST" } as const;
  const { code } = await owner.api.call<{ code: string }>(`/groups/${groupId}/invites`, post);
  await joiner.api.call(`/invites/${code}/join`, post);
  await joiner.sync();
}
