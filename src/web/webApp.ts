import { stat } from "node:fs/promises";
import { join, posix } from "node:path";
import { unescape } from "node:querystring";
import { Refusal } from "@finds/core/refusal";
import type { Context } from "hono";
import { acceptsGzip, gzipped } from "../middleware/compression";
import { contentPolicy, inlineScriptHashes } from "./contentPolicy";

/** Metro names a file after its content: `entry-<md5>.js`, `icon.<md5>@2x.png`. */
const CONTENT_NAMED = /[.-][\da-f]{32}(@[\d.]+x)?\.\w+$/;
const COMPRESSIBLE = /^text\/|javascript|json|xml|wasm|font\/(ttf|otf)/;

interface Asset {
  bytes: Uint8Array<ArrayBuffer>;
  compressed: Uint8Array<ArrayBuffer> | null;
  headers: Record<string, string> & { ETag: string };
}

async function readAsset(path: string): Promise<Asset> {
  const file = Bun.file(path);
  const bytes = await file.bytes();
  const html = file.type.startsWith("text/html") ? new TextDecoder().decode(bytes) : "";
  return {
    bytes,
    compressed: COMPRESSIBLE.test(file.type) ? await gzipped(bytes) : null,
    headers: {
      "Content-Type": file.type,
      "Cache-Control": CONTENT_NAMED.test(path)
        ? "public, max-age=31536000, immutable"
        : "no-cache",
      // A worker runs under the policy of its own script, so every file carries it.
      "Content-Security-Policy": contentPolicy(inlineScriptHashes(html)),
      ETag: `W/"${Bun.hash(bytes).toString(36)}"`,
      Vary: "Accept-Encoding",
    },
  };
}

/** Reads and compresses each file once, and again when a new build replaces it. */
function assetsIn(folder: string): (urlPath: string) => Promise<Asset | null> {
  const known = new Map<string, { version: string; asset: Asset }>();
  return async (urlPath) => {
    if (/[\\\0]/.test(urlPath)) return null;
    // Normalising from the root drops every `..` that would leave the folder.
    const path = join(folder, posix.normalize(`/${urlPath}`));
    const found = await stat(path).catch(() => null);
    if (!found?.isFile()) return null;
    const version = `${found.mtimeMs} ${found.size}`;
    const cached = known.get(path);
    if (cached?.version === version) return cached.asset;
    const asset = await readAsset(path);
    known.set(path, { version, asset });
    return asset;
  };
}

/** A missing script must be a 404, or a stale tab would run and cache the page in its place. */
function isNavigation(c: Context): boolean {
  return c.req.path === "/" || (c.req.header("Accept")?.includes("text/html") ?? false);
}

/** Answers what no API route does: a file of the built app, its one page, or a 404. */
export function serveWebApp(folder: string | null): (c: Context) => Promise<Response> {
  const assetAt = folder === null ? async () => null : assetsIn(folder);
  return async (c) => {
    const asset =
      (c.req.method === "GET" || c.req.method === "HEAD") &&
      ((await assetAt(unescape(new URL(c.req.url).pathname))) ??
        (isNavigation(c) && (await assetAt("index.html"))));
    if (!asset) throw new Refusal("not_found", "There is nothing at this address.");

    const { bytes, compressed, headers } = asset;
    if (c.req.header("If-None-Match")?.includes(headers.ETag)) return c.body(null, 304, headers);
    if (!compressed || !acceptsGzip(c)) return c.body(bytes, 200, headers);
    return c.body(compressed, 200, { ...headers, "Content-Encoding": "gzip" });
  };
}
