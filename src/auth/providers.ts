import { hash } from "node:crypto";
import type { Db } from "@finds/core/db/schema";
import { Refusal } from "@finds/core/refusal";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import type { JWTVerifyGetKey } from "jose";
import { z } from "zod";
import { accountTables } from "../db/accountTables";
import type { Identity } from "../db/accountTables";
import type { Settings } from "../env";
import { hashToken } from "./tokens";

export const PROVIDERS = ["apple", "google"] as const;
export type Provider = (typeof PROVIDERS)[number];

export const PROVIDER_KEY_URLS: Record<Provider, string> = {
  apple: "https://appleid.apple.com/auth/keys",
  google: "https://www.googleapis.com/oauth2/v3/certs",
};

const NAMES = { apple: "Apple", google: "Google" };
const ISSUERS = {
  apple: ["https://appleid.apple.com"],
  google: ["https://accounts.google.com", "accounts.google.com"],
};
const CLOCK_TOLERANCE_SECONDS = 60;

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  email_verified: z.unknown().optional(),
  hd: z.string().optional(),
  name: z.string().optional(),
});
type Claims = z.output<typeof claimsSchema>;

export interface Vouched {
  identities: [Identity, ...Identity[]];
  name: string | undefined;
  /** The nonce inside the token, and the time until which a replay of it would pass. */
  nonce: string;
  expiresAt: number;
}

export type IdTokenChecker = (offer: {
  provider: Provider;
  idToken: string;
  nonce: string;
}) => Promise<Vouched>;

function identityRefused(provider: Provider): Refusal {
  return new Refusal(
    "identity_refused",
    `${NAMES[provider]} didn't confirm this sign-in. Try again.`,
  );
}

export function googleClientIds(
  settings: Settings,
): Record<"web" | "ios" | "android", string | null> {
  return {
    web: settings.GOOGLE_WEB_CLIENT_ID ?? null,
    ios: settings.GOOGLE_IOS_CLIENT_ID ?? null,
    android: settings.GOOGLE_ANDROID_CLIENT_ID ?? null,
  };
}

function clientIds(settings: Settings, provider: Provider): string[] {
  if (provider === "apple") return settings.APPLE_CLIENT_IDS;
  return Object.values(googleClientIds(settings)).filter((id) => id !== null);
}

/** Google vouches only for mailboxes that it hosts: any other may have changed hands since. */
function verifiedEmail(provider: Provider, claims: Claims): Identity[] {
  const { email, email_verified: verified, hd } = claims;
  if (!email || (verified !== true && verified !== "true")) return [];
  if (provider === "google" && !hd && !email.endsWith("@gmail.com")) return [];
  return [{ kind: "email", subject: email }];
}

/** Tells a provider that can't be reached from a token that none of its keys signed. */
function publishedKeys(provider: Provider, url: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const unmatched = [errors.JWKSNoMatchingKey, errors.JWKSMultipleMatchingKeys];
      if (unmatched.some((kind) => error instanceof kind)) throw error;
      throw new Refusal("unavailable", `${NAMES[provider]} can't be reached. Try again.`);
    });
}

export function createIdTokenChecker(
  settings: Settings,
  keyUrls: Record<Provider, string>,
  now: () => number,
): IdTokenChecker {
  const keys = {
    apple: publishedKeys("apple", keyUrls.apple),
    google: publishedKeys("google", keyUrls.google),
  };
  return async ({ provider, idToken, nonce }) => {
    const audience = clientIds(settings, provider);
    if (audience.length === 0) {
      throw new Refusal("not_configured", `This server doesn't offer ${NAMES[provider]} sign-in.`);
    }
    const { payload } = await jwtVerify(idToken, keys[provider], {
      algorithms: ["RS256", "ES256"],
      issuer: ISSUERS[provider],
      audience,
      currentDate: new Date(now()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? identityRefused(provider) : error;
    });
    const claims = claimsSchema.safeParse(payload).data;
    if (!claims || ![nonce, hash("sha256", nonce)].includes(claims.nonce)) {
      throw identityRefused(provider);
    }
    return {
      identities: [{ kind: provider, subject: claims.sub }, ...verifiedEmail(provider, claims)],
      name: claims.name,
      nonce: claims.nonce,
      expiresAt: Math.ceil(claims.exp + CLOCK_TOLERANCE_SECONDS) * 1000,
    };
  };
}

/** An identity token signs in once: a copy of it is refused. */
export async function spendNonce(db: Db, provider: Provider, vouched: Vouched): Promise<void> {
  const nonceHash = hashToken(`${provider} ${vouched.identities[0].subject} ${vouched.nonce}`);
  const first = await accountTables(db)
    .insertInto("usedNonces")
    .values({ nonceHash, expiresAt: vouched.expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning("nonceHash")
    .executeTakeFirst();
  if (!first) throw identityRefused(provider);
}
