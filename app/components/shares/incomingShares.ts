import { shareKeyOf } from "@finds/core/finds/shares";
import type { Share } from "@finds/core/finds/shares";
import { createListeners } from "@finds/core/listeners";
import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "incomingShares";

export const incomingSharesChanged = createListeners();

/**
 * Shares wait here, through a sign-in or the app's death, until each is saved or left. They never
 * travel in a route, where any link could name a private file to attach.
 */
export async function readIncomingShares(): Promise<Share[]> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? "[]") as Share[];
}

async function rewrite(dropped: Share[], added: Share[]): Promise<void> {
  const keys = dropped.map(shareKeyOf);
  const kept = (await readIncomingShares()).filter((share) => !keys.includes(shareKeyOf(share)));
  await AsyncStorage.setItem(KEY, JSON.stringify([...added, ...kept]));
  incomingSharesChanged.emit();
}

export const addIncomingShares = (shares: Share[]): Promise<void> => rewrite(shares, shares);
export const dropIncomingShares = (shares: Share[]): Promise<void> => rewrite(shares, []);
