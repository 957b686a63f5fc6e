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
    if (!acceptsGzip(c)) return;
    const body = await c.res.bytes();
    const isLarge = body.length >= WORTHWHILE_BYTES;
    c.res = new Response(isLarge ? await gzipped(body, { level: 3 }) : body, c.res);
    if (isLarge) c.res.headers.set("Content-Encoding", "gzip");
  };
}
