import type { SyncStatus } from "@finds/core/sync/syncer";
import { useSyncExternalStore } from "react";
import { useDevice } from "@/context/device";

export function useSyncStatus(): SyncStatus {
  const { syncer } = useDevice().sync;
  return useSyncExternalStore(syncer.statusChanged.subscribe, () => syncer.status);
}
