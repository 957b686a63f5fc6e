import type { DeviceStore } from "@finds/core/device/store";
import { tidySearchIndex } from "@finds/core/search/indexer";
import type { LiveSync } from "@finds/core/sync/liveSync";
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

const IDLE_MS = 3000;
const BETWEEN_STEPS_MS = 50;

// NetInfo would otherwise poll a Google address. Whether the server answers is what counts.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Syncs when the app comes to the foreground and when the network changes. */
export function wakeOnSystemEvents(sync: LiveSync): () => void {
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") sync.wake();
  });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) sync.networkLost();
    else sync.wake();
  });
  return () => {
    foreground.remove();
    stopWatchingNetwork();
  };
}

/** Tidies the search index in small steps once writes have paused. */
export function tidyWhenIdle(store: DeviceStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function schedule(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void step(), delayMs);
  }

  async function step(): Promise<void> {
    // An untidy index is only slower, so a failure can wait for the next write.
    if (await tidySearchIndex(store.db).catch(() => false)) schedule(BETWEEN_STEPS_MS);
  }

  const unsubscribe = store.subscribe(() => schedule(IDLE_MS));
  schedule(IDLE_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
