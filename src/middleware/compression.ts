import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

const WORTHWHILE_LENGTH = 4096;

/** Runs off the main thread. */
export const gzipped = promisify(gzip);

export function acceptsGzip(c: Context): boolean {
  return accepts(c, { header: "Accept-Encoding", supports: ["gzip"], default: "" }) === "gzip";
}

/** Hono's `compress` can't see a JSON reply's size, and would stream each idle pull through gzip. */
export async function compressedJson(c: Context, value: unknown): Promise<Response> {
  const json = JSON.stringify(value);
  const headers = { "Content-Type": "application/json" };
  if (json.length < WORTHWHILE_LENGTH || !acceptsGzip(c)) return c.body(json, 200, headers);
  return c.body(await gzipped(json, { level: 3 }), 200, { ...headers, "Content-Encoding": "gzip" });
}
