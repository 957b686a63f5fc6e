import { Refusal } from "@finds/core/refusal";

/** What to tell a person about anything thrown. */
export function errorMessage(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const detail = error instanceof Error ? error.message : String(error);
  return `Something went wrong. Please try again. (${detail})`;
}
