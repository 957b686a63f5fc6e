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

/** The cache can change before this script listens, so an event alone could be missed. */
async function compareWithCachedRelease(): Promise<void> {
  if (!navigator.serviceWorker.controller) return;
  const cachedPage = await (await fetch("/index.html")).text();
  const ownScripts = Array.from(document.querySelectorAll('script[src*="/entry-"]'));
  hasNewRelease = ownScripts.some(
    (script) => !cachedPage.includes(`${script.getAttribute("src")}`),
  );
  releases.emit();
}

async function lookForRelease(): Promise<void> {
  await compareWithCachedRelease();
  const registration = await navigator.serviceWorker.register("/serviceWorker.js");
  await registration.update();
}

/** Caches the app itself, and asks the browser not to evict unsent changes when space is short. */
export function keepAppOffline(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  // Offline a look fails, and the next one tries again.
  const look = (): void => void lookForRelease().catch(() => {});
  navigator.serviceWorker.oncontrollerchange = look;
  window.ononline = look;
  window.onfocus = look;
  look();
  void navigator.storage.persist();
}

export function useReloadForNewRelease(): (() => void) | undefined {
  const isReady = useSyncExternalStore(releases.subscribe, () => hasNewRelease);
  return isReady ? () => location.reload() : undefined;
}
