import type { Session } from "@finds/core/api/client";
import type { SavingGroup } from "@finds/core/links/saving";
import { storage } from "wxt/utils/storage";

export interface Account {
  server: string;
  userId: string;
  displayName: string;
  /** The email address or phone number, for signing in again. */
  contact: string;
}

/** The chosen groups by id, each with its chosen collections. */
export type Choice = Record<string, string[]>;

/** It outlives an ended session, so that the queue stays its owner's. */
export const storedAccount = storage.defineItem<Account>("local:account");
export const storedSession = storage.defineItem<Session>("local:session");
export const storedGroups = storage.defineItem<SavingGroup[]>("local:groups");
export const lastChoice = storage.defineItem<Choice>("local:choice", { fallback: {} });

/** How far the server's clock is ahead of this computer's. */
export const clockOffset = storage.defineItem<number>("local:clockOffset", { fallback: 0 });
