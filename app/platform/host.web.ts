import { createListeners } from "@finds/core/listeners";
import { Refusal } from "@finds/core/refusal";
import { useSyncExternalStore } from "react";

export const FIXED_SERVER_URL: string | null = location.origin;

const releases = createListeners();
let hasNewRelease = false;
let releaseClaim: (() => void) | undefined;

/** Only one tab can have the database open. The newest takes it, and the one before is told. */
export async function claimStorage(onTakenOver: () => void): Promise<void> {
  if (!isSecureContext) {
    throw new Refusal(
      "insecure",
      "Browsers let Finds store data only over HTTPS or on localhost. Open it at an https:// address.",
    );
  }
  releaseClaim?.();
  await new Promise<void>((granted) => {
    const hold = (): Promise<void> =>
      new Promise((release) => {
        releaseClaim = release;
        granted();
      });
    navigator.locks.request("newest-tab", { steal: true }, hold).catch(onTakenOver);
  });
}

/** Caches the app itself, and asks the browser not to evict unsent changes when space is short. */
export function keepAppOffline(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const { serviceWorker, storage } = navigator;
  let isCached = serviceWorker.controller !== null;
  serviceWorker.oncontrollerchange = () => {
    hasNewRelease = isCached;
    isCached = true;
    releases.emit();
  };
  // Registering again checks for no new release, and the browser's own check can be skipped.
  // Offline either fails, and the next start tries again.
  serviceWorker
    .register("/serviceWorker.js")
    .then((registration) => registration.update())
    .catch(() => {});
  void storage.persist();
}

export function useReloadForNewRelease(): (() => void) | undefined {
  const isReady = useSyncExternalStore(releases.subscribe, () => hasNewRelease);
  return isReady ? () => location.reload() : undefined;
}
