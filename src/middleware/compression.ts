import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Context, MiddlewareHandler } from "hono";
import { accepts } from "hono/accepts";

const WORTHWHILE_BYTES = 4096;

/** Runs off the main thread. */
export const gzipped = promisify(gzip);

export function acceptsGzip(c: Context): boolean {
  return accepts(c, { header: "Accept-Encoding", supports: ["gzip"], default: "" }) === "gzip";
}

/** Hono's `compress` can't see a JSON reply's size, and would stream each idle pull through gzip. */
export function compressLargeReplies(): MiddlewareHandler {
  return async (c, next) => {
    await next();
    const reply = c.res;
    const body = await reply.bytes();
    const compress = body.length >= WORTHWHILE_BYTES && acceptsGzip(c);
    if (compress) reply.headers.set("Content-Encoding", "gzip");
    // Cleared first, or Hono would copy the new response and every header once more.
    c.res = undefined;
    c.res = new Response(compress ? await gzipped(body, { level: 3 }) : body, reply);
  };
}
