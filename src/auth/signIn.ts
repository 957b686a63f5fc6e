import type { User } from "@finds/core/records/types";
import { userFor } from "../accounts/userFor";
import { accountTables } from "../db/accountTables";
import type { DeviceRow, Identity, Platform } from "../db/accountTables";
import type { Parts } from "../parts";
import { issueTokens } from "./sessions";
import type { Tokens } from "./sessions";

export interface SignedIn extends Tokens {
  user: User;
  device: DeviceRow;
  serverTime: number;
}

export interface SignInRequest {
  identities: [Identity, ...Identity[]];
  platform: Platform;
  displayName?: string | null;
}

export function signIn(
  { db, now }: Parts,
  { identities, platform, displayName }: SignInRequest,
): Promise<SignedIn> {
  return db.transaction().execute(async (tx) => {
    const user = await userFor(tx, identities[0], displayName ?? "New member", now());
    const device = {
      id: crypto.randomUUID(),
      userId: user.id,
      platform,
      createdAt: now(),
      lastSyncAt: null,
    };
    await accountTables(tx).insertInto("devices").values(device).execute();
    const tokens = await issueTokens(
      tx,
      { userId: user.id, deviceId: device.id, generation: 0 },
      now(),
    );
    return { ...tokens, user, device, serverTime: now() };
  });
}
