import type { Session, SessionStorage } from "@finds/core/api/client";
import type { ServerAddress } from "@finds/core/api/http";
import { systemClock } from "@finds/core/clock";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { readSecret, writeSecret } from "@/platform/secrets";

export interface Account {
  serverUrl: string;
  session: Session;
  /** The demo keeps its session and data in memory. */
  isDemo?: boolean;
}

const SECRET_KEY = "account";

export function serverAt(baseUrl: string): ServerAddress {
  return { baseUrl, fetch: (url, init) => fetch(url, init), clock: systemClock };
}

export async function readAccount(): Promise<Account | null> {
  return JSON.parse((await readSecret(SECRET_KEY)) ?? "null") as Account | null;
}

export function sessionStorageOf({ serverUrl, session, isDemo }: Account): SessionStorage {
  let inMemory: Session | null = session;
  if (isDemo) return { read: async () => inMemory, write: async (next) => void (inMemory = next) };
  return {
    async read() {
      const stored = await readAccount();
      return stored?.serverUrl === serverUrl ? stored.session : null;
    },
    write: (next) => writeSecret(SECRET_KEY, next && JSON.stringify({ serverUrl, session: next })),
  };
}

/** Names an account's storage, so that a queue never passes to another person or server. */
export async function accountKeyOf({ serverUrl, session }: Account): Promise<string> {
  const owner = `${serverUrl} ${session.userId}`;
  return (await digestStringAsync(CryptoDigestAlgorithm.SHA256, owner)).slice(0, 32);
}
