import { randomInt } from "node:crypto";
import { Refusal } from "@finds/core/refusal";
import { accountTables } from "../db/accountTables";
import type { Identity } from "../db/accountTables";
import { hashToken, newToken } from "./tokens";
import type { Db } from "@finds/core/db/schema";

export const CODE_MINUTES = 15;
export const ATTEMPTS_PER_CODE = 5;

export interface IssuedCode {
  code: string;
  linkToken: string;
  expiresAt: number;
}

/** Salted, so that no two rows share a hash. Its short life is what protects a six-digit code. */
const hashCode = (code: string, linkHash: string): string => hashToken(`${linkHash} ${code}`);

/** Takes the place of any earlier code and link for this address. */
export async function issueCode(db: Db, to: Identity, now: number): Promise<IssuedCode> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const linkToken = newToken();
  const linkHash = hashToken(linkToken);
  const expiresAt = now + CODE_MINUTES * 60_000;
  const fresh = { codeHash: hashCode(code, linkHash), linkHash, attempts: 0, expiresAt };
  await accountTables(db)
    .insertInto("signInCodes")
    .values({ ...to, ...fresh })
    .onConflict((conflict) => conflict.columns(["kind", "subject"]).doUpdateSet(fresh))
    .execute();
  return { code, linkToken, expiresAt };
}

/** Uses the code up if it is right. It is gone once used, expired or out of attempts. */
export async function redeemCode(
  db: Db,
  to: Identity,
  code: string,
  now: number,
): Promise<"right" | "wrong" | "gone"> {
  // Counted before it is compared, so that guesses sent at once can't share an attempt.
  const open = await accountTables(db)
    .updateTable("signInCodes")
    .set((eb) => ({ attempts: eb("attempts", "+", 1) }))
    .where("kind", "=", to.kind)
    .where("subject", "=", to.subject)
    .where("attempts", "<", ATTEMPTS_PER_CODE)
    .where("expiresAt", ">", now)
    .returning(["codeHash", "linkHash"])
    .executeTakeFirst();
  if (!open) return "gone";
  if (open.codeHash !== hashCode(code, open.linkHash)) return "wrong";
  return (await spend(db, open.linkHash, now)) ? "right" : "gone";
}

export async function redeemLink(db: Db, linkToken: string, now: number): Promise<Identity> {
  const identity = await spend(db, hashToken(linkToken), now);
  if (identity) return identity;
  throw new Refusal("code_expired", "That link has expired or was used. Ask for a new one.");
}

function spend(db: Db, linkHash: string, now: number): Promise<Identity | undefined> {
  return accountTables(db)
    .deleteFrom("signInCodes")
    .where("linkHash", "=", linkHash)
    .where("expiresAt", ">", now)
    .returning(["kind", "subject"])
    .executeTakeFirst();
}
