import type { Platform } from "@finds/core/api/shapes";
import type { Db } from "@finds/core/db/schema";
import type { Kysely } from "kysely";

export const PLATFORMS = ["ios", "android", "web", "extension"] as const satisfies Platform[];

/** Something a person has proved to be theirs: an address, a number or a provider's user id. */
export interface Identity {
  kind: "email" | "phone" | "apple" | "google";
  subject: string;
}

export type DeviceRow = {
  id: string;
  userId: string;
  platform: Platform;
  createdAt: number;
  lastSyncAt: number | null;
};

/** None of these is ever synced to a device. */
interface AccountTables {
  identities: Identity & { userId: string };
  signInCodes: Identity & {
    codeHash: string;
    linkHash: string;
    attempts: number;
    expiresAt: number;
  };
  usedNonces: { nonceHash: string; expiresAt: number };
  devices: DeviceRow;
  sessions: {
    sessionHash: string;
    refreshHash: string;
    deviceId: string;
    userId: string;
    /** How many refreshes lie between the sign-in and this pair of tokens. */
    generation: number;
    expiresAt: number;
    refreshExpiresAt: number;
  };
  secrets: { name: "accounts"; value: string };
  /** Uses of a shared rate as of `at`. By `expiresAt` they have all been earned back. */
  rateCounts: { keyHash: string; used: number; at: number; expiresAt: number };
}

export function accountTables(db: Db): Kysely<AccountTables> {
  return db as unknown as Kysely<AccountTables>;
}
