import { Refusal } from "@finds/core/refusal";
import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import type { Identity } from "../db/accountTables";

/** Somewhere that a code can be sent. */
export type Destination = Identity & { kind: "email" | "phone" };

/** One mailbox in any script. Characters that would make it a list or a header are left out. */
const MAILBOX = /^[^\s@"<>(),;:\\[\]\p{C}]{1,64}@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

export function emailDestination(typed: string): Destination {
  const subject = typed.trim().normalize("NFC").toLowerCase();
  if (!MAILBOX.test(subject)) {
    throw new Refusal("invalid", "email: Enter an address such as ana@example.org");
  }
  return { kind: "email", subject };
}

/** `country` is where a number typed without its country code is dialled from. */
export function phoneDestination(typed: string, country?: string | null): Destination {
  // Numbers copied from a contacts app carry invisible direction marks.
  const text = typed
    .normalize("NFKC")
    .replace(/^tel:|\p{Cf}/giu, "")
    .trim();
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const international = text.replace(/^\(\+/, "+(").replace(/^(\(?)00/, "+$1");
  const number = [text, international]
    .map((spelling) => parsePhoneNumberFromString(spelling, { defaultCountry, extract: false }))
    .find((parsed) => parsed?.isPossible());
  if (!number) {
    throw new Refusal(
      "invalid",
      "phone: Enter the number with its country code, such as +351 912 345 678",
    );
  }
  return { kind: "phone", subject: number.number };
}
