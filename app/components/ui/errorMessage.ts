import { SignedOut } from "@finds/core/api/client";
import { Unreachable } from "@finds/core/api/http";
import { Refusal } from "@finds/core/refusal";

/** What to tell a person about anything thrown. */
export function errorMessage(error: unknown): string {
  const detail = error instanceof Error ? error.message : String(error);
  // "email: Enter an address" starts with the field's path, which is for programs.
  if (error instanceof Refusal) return detail.replace(/^[a-z][\w.]*: /, "");
  if (error instanceof Unreachable || error instanceof SignedOut) return detail;
  return `Something went wrong. Please try again. (${detail})`;
}
