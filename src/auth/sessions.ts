import type { Db } from "@finds/core/db/schema";
import { Refusal } from "@finds/core/refusal";
import { accountTables } from "../db/accountTables";
import { precompiled } from "@finds/core/db/precompiled";
import { hashToken, newToken } from "./tokens";

const DAY = 86_400_000;
export const SESSION_LIFETIME = 7 * DAY;
export const REFRESH_LIFETIME = 180 * DAY;

/** Who is calling. */
export interface Session {
  userId: string;
  deviceId: string;
}

export interface Tokens {
  sessionToken: string;
  refreshToken: string;
  expiresAt: number;
}

export function signedOut(): Refusal {
  return new Refusal("unauthorized", "Sign in to continue.");
}

const liveSessions = precompiled((db, { hash, now }: { hash: string; now: number }) =>
  accountTables(db)
    .selectFrom("sessions")
    .select(["userId", "deviceId"])
    .where("sessionHash", "=", hash)
    .where("expiresAt", ">", now),
);

export async function sessionFor(db: Db, sessionToken: string, now: number): Promise<Session> {
  const [session] = await liveSessions(db, { hash: hashToken(sessionToken), now });
  if (!session) throw signedOut();
  return session;
}

export async function issueTokens(
  tx: Db,
  holder: Session & { generation: number },
  now: number,
): Promise<Tokens> {
  const [sessionToken, refreshToken] = [newToken(), newToken()];
  const expiresAt = now + SESSION_LIFETIME;
  await accountTables(tx)
    .insertInto("sessions")
    .values({
      ...holder,
      sessionHash: hashToken(sessionToken),
      refreshHash: hashToken(refreshToken),
      expiresAt,
      refreshExpiresAt: now + REFRESH_LIFETIME,
    })
    .execute();
  return { sessionToken, refreshToken, expiresAt };
}
