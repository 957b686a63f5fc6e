import { Refusal } from "@finds/core/refusal";
import type { SharedRate } from "../middleware/sharedLimiter";
import type { Parts } from "../parts";
import type { Destination } from "./addresses";
import { issueCode, redeemCode } from "./codes";
import { isPrinted } from "./courier";

export const CODES_PER_DESTINATION: SharedRate = {
  name: "codes per destination",
  times: 10,
  seconds: 600,
};
/** A school or a mobile carrier puts many people behind one address. */
export const CODES_PER_NETWORK: SharedRate = {
  name: "codes per network",
  times: 600,
  seconds: 300,
};
/** Asking for new codes doesn't reset this, which keeps a day of guessing under 1 in 10,000. */
export const WRONG_CODES_PER_DESTINATION: SharedRate = {
  name: "wrong codes per destination",
  times: 48,
  seconds: 86_400,
};

export interface CodeSent {
  sentTo: string;
  printed: boolean;
  expiresAt: number;
}

/** Answers alike whether or not the address has an account. */
export async function sendCode(
  { db, now, limiter, courier, settings, publicUrl }: Parts,
  to: Destination,
  clientAddress: string,
): Promise<CodeSent> {
  await limiter.shared.take(CODES_PER_NETWORK, clientAddress);
  await limiter.shared.take(CODES_PER_DESTINATION, to.subject);
  const { code, linkToken, expiresAt } = await issueCode(db, to, now());
  // No request carries a fragment, so a mail scanner that fetches the link can't use it up.
  const link = `${publicUrl}/sign-in#token=${linkToken}`;
  await courier({ to, code, link }).catch(async (error: unknown) => {
    await limiter.shared.giveBack(CODES_PER_DESTINATION, to.subject);
    throw error;
  });
  return { sentTo: to.subject, printed: isPrinted(settings, to.kind), expiresAt };
}

export async function proveWithCode(
  { db, now, limiter }: Parts,
  to: Destination,
  typedCode: string | null,
): Promise<Destination> {
  const code = typedCode?.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}.]/gu, "") ?? "";
  if (!/^\d{6}$/.test(code)) throw new Refusal("invalid", "code: Enter the six digits");

  await limiter.shared.take(WRONG_CODES_PER_DESTINATION, to.subject);
  const outcome = await redeemCode(db, to, code, now());
  if (outcome === "wrong") {
    throw new Refusal("code_invalid", "That code isn't right. Check the newest one and try again.");
  }
  await limiter.shared.giveBack(WRONG_CODES_PER_DESTINATION, to.subject);
  if (outcome === "gone") {
    throw new Refusal("code_expired", "That code no longer works. Ask for a new one.");
  }
  return to;
}
