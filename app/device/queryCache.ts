import type { Topic } from "@finds/core/device/schema";
import type { DeviceStore } from "@finds/core/device/store";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { Query } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Marks a read of the local database, and names the writes that make it stale. */
      topics?: readonly Topic[];
      /** Keeps a server's answer across restarts. */
      persist?: boolean;
    };
  }
}

const KEPT_MS = 7 * 86_400_000;

/** Spread it into a server-only query that should still show something offline. */
export const PERSISTED = { meta: { persist: true }, gcTime: KEPT_MS };

const isUnwatched = (query: Query): boolean => query.getObserversCount() === 0;

/** Nothing waits for the system to say "online": the server may be on this very machine. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

function refresh(client: QueryClient, predicate: (query: Query) => boolean): void {
  // Invalidating alone would keep a first read that began before the write.
  void client.cancelQueries({ predicate });
  void client.invalidateQueries({ predicate });
  // A form that opens later must never start from an old copy.
  client.removeQueries({ predicate: (query) => predicate(query) && isUnwatched(query) });
}

/** Refreshes local reads after each commit, and drops the server's answers when a group goes. */
export async function followCommits(client: QueryClient, store: DeviceStore): Promise<() => void> {
  const readGroupIds = async (): Promise<string[]> =>
    (await store.db.selectFrom("groups").select("id").execute()).map((group) => group.id);
  let known = await readGroupIds();

  async function noticePurge(): Promise<void> {
    const current = await readGroupIds();
    if (known.some((id) => !current.includes(id))) refresh(client, (query) => !query.meta?.topics);
    known = current;
  }

  return store.subscribe(({ topics }) => {
    refresh(client, (query) => query.meta?.topics?.some((topic) => topics.has(topic)) ?? false);
    // It fails only on a database that has just been closed.
    if (topics.has("groups")) noticePurge().catch(() => {});
  });
}

const cacheKey = (accountKey: string): string => `queries:${accountKey}`;

/** Restores the kept answers and goes on saving them, until the returned function is called. */
export async function persistServerReads(
  queryClient: QueryClient,
  accountKey: string,
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: cacheKey(accountKey),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Saves are throttled, so one can come after sign-out has erased the cache.
      setItem: async (key, value) => isStopped || AsyncStorage.setItem(key, value),
    },
  });
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: KEPT_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_MS } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist && state.data),
    },
  });
  // A cache that can't be read is discarded.
  await restored.catch(() => {});
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export function eraseServerReads(accountKey: string): Promise<void> {
  return AsyncStorage.removeItem(cacheKey(accountKey));
}
