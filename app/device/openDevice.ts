import { Api } from "@finds/core/api/client";
import { systemClock } from "@finds/core/clock";
import { openDeviceStore } from "@finds/core/device/store";
import type { DeviceStore } from "@finds/core/device/store";
import { timeOrderedId } from "@finds/core/records/ids";
import { startLiveSync } from "@finds/core/sync/liveSync";
import type { LiveSync } from "@finds/core/sync/liveSync";
import type { QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { openDatabase } from "@/platform/database/openDatabase";
import { keepAppOffline } from "@/platform/host";
import { removeAccountFiles } from "@/platform/files";
import { accountKeyOf, serverAt, sessionStorageOf } from "./account";
import type { Account } from "./account";
import {
  createQueryClient,
  eraseServerReads,
  followCommits,
  persistServerReads,
} from "./queryCache";
import { tidyWhenIdle, wakeOnSystemEvents } from "./upkeep";

/** One signed-in account, running on this device. */
export interface Device {
  store: DeviceStore;
  api: Api;
  sync: LiveSync;
  queryClient: QueryClient;
  userId: string;
  deviceId: string;
  serverUrl: string;
  /** Names this account's storage, and is safe as a file name. */
  accountKey: string;
  isDemo: boolean;
  /** Keeps the data and the queue for the next sign-in. */
  close(): Promise<void>;
  /** Forgets the session, closes, and removes the data. */
  erase(): Promise<void>;
}

/** `prepare` runs before the first sync. */
export async function openDevice(
  account: Account,
  prepare?: (store: DeviceStore) => Promise<void>,
): Promise<Device> {
  const { serverUrl, session, isDemo = false } = account;
  const { userId, deviceId } = session;
  const accountKey = await accountKeyOf(account);
  const connection = await openDatabase(isDemo ? null : accountKey);
  let store: DeviceStore;
  try {
    const newId = (): string => timeOrderedId(systemClock.now(), randomUUID());
    store = await openDeviceStore({ connection, userId, clock: systemClock, newId });
    await prepare?.(store);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const queryClient = createQueryClient();
  const stops = [await followCommits(queryClient, store), tidyWhenIdle(store)];
  if (!isDemo) {
    stops.push(await persistServerReads(queryClient, accountKey));
    keepAppOffline();
  }

  const sessions = sessionStorageOf(account);
  const api = new Api(serverAt(serverUrl), sessions, session);
  const sync = startLiveSync(store, api, (url) => new WebSocket(url));
  stops.push(wakeOnSystemEvents(sync), () => sync.stop());

  let closing: Promise<void> | undefined;
  function close(): Promise<void> {
    for (const stop of stops.splice(0)) stop();
    queryClient.clear();
    return (closing ??= store.close());
  }

  async function erase(): Promise<void> {
    await sessions.write(null);
    await close();
    await Promise.all([
      connection.erase(),
      eraseServerReads(accountKey),
      removeAccountFiles(accountKey),
    ]);
  }

  const names = { userId, deviceId, serverUrl, accountKey, isDemo };
  return { store, api, sync, queryClient, ...names, close, erase };
}
