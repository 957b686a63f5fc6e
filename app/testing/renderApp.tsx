import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { systemClock } from "@finds/core/clock";
import { openDeviceStore } from "@finds/core/device/store";
import type { DeviceStore } from "@finds/core/device/store";
import type { User } from "@finds/core/records/types";
import { render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { accountKeyOf, sessionStorageOf } from "@/device/account";
import type { Account } from "@/device/account";
import { openDatabase } from "@/platform/database/openDatabase";

export const SERVER_URL = "https://finds.test";

export function newUser(displayName: string): User {
  const stamps = { createdAt: 1, updatedAt: 1, deleted: false } as const;
  return { id: randomUUID(), displayName, avatarUrl: null, ...stamps };
}

/**
 * Signs Ana in and returns her store, to fill before `renderApp` and to read afterwards.
 * The app opens the same database itself, so it doesn't hear of later writes made through this.
 */
export async function signedInStore(user: User = newUser("Ana")): Promise<DeviceStore> {
  const userId = user.id;
  const tokens = { sessionToken: "session", refreshToken: "refresh", refreshAt: 2 * Date.now() };
  const account: Account = {
    serverUrl: SERVER_URL,
    session: { userId, deviceId: randomUUID(), ...tokens },
  };
  await sessionStorageOf(account).write(account.session);
  const connection = await openDatabase(await accountKeyOf(account));
  const parts = { connection, userId, clock: systemClock, newId: randomUUID };
  const store = await openDeviceStore(parts);
  await store.write((draft) => draft.writer.put("users", [user]));
  return store;
}

/** Starts the whole app at a route, offline but for the calls given an `answer`. */
export async function renderApp(route: string = "/"): Promise<void> {
  // `renderRouter` would turn on fake timers, and sync runs on real ones.
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  const routes = getMockContext(join(__dirname, "../app"));
  await render(<ExpoRoot context={routes} location={route} />);
}
