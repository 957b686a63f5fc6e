import type { Platform, SessionReply } from "@finds/core/api/shapes";
import { cut } from "@finds/core/records/fields";
import { LIMITS } from "@finds/core/records/limits";
import { userFields } from "@finds/core/records/schemas";
import type { User } from "@finds/core/records/types";
import { DEVICES_PER_PERSON, devicesOf } from "../accounts/devices";
import { attachIdentities, newUserId, userWith } from "../accounts/identities";
import { accountTables } from "../db/accountTables";
import type { DeviceRow, Identity } from "../db/accountTables";
import type { Parts } from "../parts";
import type { LedgerEntry } from "../sync/ledgerEntry";
import { issueTokens } from "./sessions";

/** Nothing is taken from the address or number, which other members never see. */
const UNNAMED = "New member";

export interface SignedIn extends SessionReply {
  device: DeviceRow;
  isNewAccount: boolean;
}

export interface SignInRequest {
  /** All proved already. The first that has an account chooses it. */
  identities: [Identity, ...Identity[]];
  platform: Platform;
  /** Names a new account. An existing one keeps its name. */
  displayName?: string | null;
}

async function createUser(entry: LedgerEntry, request: SignInRequest, now: number): Promise<User> {
  const name = userFields.shape.displayName.safeParse(
    cut(request.displayName ?? "", LIMITS.personName),
  );
  const user: User = {
    id: await newUserId(entry.tx, request.identities),
    displayName: name.data ?? UNNAMED,
    avatarUrl: null,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
  await entry.record({ table: "users", record: user });
  return user;
}

/** Signs a new device in, and makes the account if there is none. */
export function signIn({ ledger, now }: Parts, request: SignInRequest): Promise<SignedIn> {
  return ledger.write(async (entry) => {
    const { tx } = entry;
    const time = now();
    const known = await userWith(tx, request.identities);
    const user = known ?? (await createUser(entry, request, time));
    // An account keeps the address that it began with, and gains none from a provider later.
    await attachIdentities(tx, user.id, request.identities.slice(0, known ? 1 : undefined));

    const displaced = (await devicesOf(tx, user.id))
      .slice(DEVICES_PER_PERSON - 1)
      .map(({ id }) => id);
    await entry.signOut(displaced);
    const device: DeviceRow = {
      id: crypto.randomUUID(),
      userId: user.id,
      platform: request.platform,
      createdAt: time,
      lastSyncAt: null,
    };
    await accountTables(tx).insertInto("devices").values(device).execute();
    const tokens = await issueTokens(
      tx,
      { userId: user.id, deviceId: device.id, generation: 0 },
      time,
    );
    return { ...tokens, user, device, isNewAccount: !known, serverTime: time };
  });
}
