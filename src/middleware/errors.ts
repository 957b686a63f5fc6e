import { Refusal } from "@finds/core/refusal";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { isFullDisk } from "../cli/failure";
import { DatabaseDown } from "../db/database";
import { RateLimited } from "./rate";

/** Any other refusal is a 400. */
const STATUSES: Record<string, ContentfulStatusCode> = {
  unauthorized: 401,
  identity_refused: 401,
  forbidden: 403,
  not_a_member: 403,
  not_found: 404,
  conflict: 409,
  invite_expired: 410,
  invite_used_up: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  delivery_failed: 502,
  unavailable: 503,
  disk_full: 507,
};

/** What the caller is told about an error. The details of a fault stay in the log. */
export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException && error.status === 400) {
    return new Refusal("invalid", error.message);
  }
  if (error instanceof DatabaseDown) {
    return new Refusal("unavailable", "The server can't reach its database. Try again shortly.");
  }
  if (isFullDisk(error)) {
    return new Refusal(
      "disk_full",
      "The server's disk is full, so this wasn't saved. Tell whoever runs the server.",
    );
  }
  return new Refusal("internal", "Something went wrong on the server. Try again.");
}

export function statusOf(refusal: Refusal): ContentfulStatusCode {
  return STATUSES[refusal.code] ?? 400;
}

export function replyWithError(error: unknown, c: Context): Response {
  const refusal = refusalFor(error);
  const status = statusOf(refusal);
  if (refusal instanceof RateLimited) c.header("Retry-After", String(refusal.retryAfterSeconds));
  if (status === 401) c.header("WWW-Authenticate", "Bearer");
  return c.json({ error: { code: refusal.code, message: refusal.message } }, status);
}
