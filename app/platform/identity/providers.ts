import { Refusal } from "@finds/core/refusal";
import type { AuthSessionResult } from "expo-auth-session";

export type Provider = "apple" | "google";

export interface IdentityToken {
  idToken: string;
  /** Apple gives the name beside the token, and only the first time. */
  displayName?: string;
}

/** Resolves to null if the person backs out. */
export type AskProvider = (clientId: string, hashedNonce: string) => Promise<IdentityToken | null>;

export const GOOGLE = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};
export const GOOGLE_SCOPES = ["openid", "email", "profile"];

const BACKED_OUT = ["access_denied", "user_cancelled_authorize"];

export const noToken = (): Refusal =>
  new Refusal("provider_failed", "That sign-in didn't finish. Try again, or use a code.");

/** The named value from a provider's redirect, or null if the person backed out. */
export function redirectValue(result: AuthSessionResult, name: string): string | null {
  if (!("params" in result) || BACKED_OUT.includes(result.params.error ?? "")) return null;
  const value = result.params[name];
  if (result.type !== "success" || !value) throw noToken();
  return value;
}
