// The native half of expo-share-intent, with the payloads that its Swift and Kotlin send.
import { Platform } from "react-native";

type Listener = (event: { value: unknown }) => void;
const listeners = new Map<string, Listener>();
const linkListeners = new Set<(event: { url: string }) => void>();
let waiting: unknown;
let link: string | null = null;
let nonce = 0;

export const ShareIntentModule = {
  addListener(event: string, listener: Listener): { remove(): void } {
    listeners.set(event, listener);
    return { remove: () => listeners.delete(event) };
  },
  async getShareIntent(): Promise<void> {
    const value = waiting;
    // iOS keeps a share until it is cleared.
    if (Platform.OS === "android") waiting = undefined;
    await Promise.resolve();
    if (value) listeners.get("onChange")?.({ value });
  },
  clearShareIntent(): void {
    waiting = undefined;
  },
};

/** The native half of expo-linking, through which iOS announces a share. */
export const linking = {
  getLinkingURL: (): string | null => link,
  addListener(_event: string, listener: (event: { url: string }) => void): { remove(): void } {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  },
};

/** Shares to the app, whether it is running or closed. */
export function deliver(payload: { type: string; [field: string]: unknown }): void {
  if (Platform.OS === "ios") {
    waiting = JSON.stringify(payload);
    const url = `finds://dataUrl=findsShareKey?nonce=${nonce++}#${payload.type}`;
    link = url;
    for (const listener of linkListeners) listener({ url });
  } else if (listeners.has("onChange")) listeners.get("onChange")?.({ value: payload });
  else waiting = payload;
}
