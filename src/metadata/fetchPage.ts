import { once } from "node:events";
import http from "node:http";
import type { IncomingMessage } from "node:http";
import https from "node:https";
import type { LookupFunction } from "node:net";
import { pipeline } from "node:stream";
import type { Readable, Transform } from "node:stream";
import zlib from "node:zlib";
import { parseWebUrl } from "@finds/core/links/address";
import { useAgent as filteringAgent } from "request-filtering-agent";

export const MAX_PAGE_BYTES = 4 * 1024 * 1024;
const MAX_REDIRECTS = 8;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);

const HEADERS = {
  "user-agent": "Mozilla/5.0 (compatible; Finds link preview)",
  accept: "text/html,application/xhtml+xml,*/*;q=0.5",
  "accept-encoding": "gzip, br",
};

const DECOMPRESSORS = new Map<string | undefined, () => Transform>([
  ["gzip", zlib.createUnzip],
  ["deflate", zlib.createUnzip],
  ["br", zlib.createBrotliDecompress],
]);

export interface FetchRules {
  /** The `host:port` pairs that may be fetched although they are private. */
  allowHosts: readonly string[];
  lookup?: LookupFunction;
}

export interface FetchedPage {
  /** The address after redirects. */
  url: string;
  mediaType: string;
  charset: string | undefined;
  /** The start of the body when it is HTML, and otherwise null. */
  bytes: Uint8Array | null;
}

/** Bun's `fetch` ignores agents, and only an agent sees the address that is really dialled. */
async function request(url: URL, rules: FetchRules, signal: AbortSignal): Promise<IncomingMessage> {
  const isSecure = url.protocol === "https:";
  const hostAndPort = `${url.hostname}:${url.port || (isSecure ? 443 : 80)}`;
  const allowPrivateIPAddress = rules.allowHosts.some((host) => host.toLowerCase() === hostAndPort);
  const agent = filteringAgent(url.href, { allowPrivateIPAddress });
  const options = { agent, headers: HEADERS, lookup: rules.lookup, signal };
  const outgoing = (isSecure ? https : http).get(url, options);
  // Once the reply has begun, its body reports any failure.
  outgoing.on("error", () => {});
  const [response] = await once(outgoing, "response", { signal });
  return response as IncomingMessage;
}

/** The cap counts bytes after decompression, so a small bomb stops there too. */
async function readStart(response: IncomingMessage): Promise<Uint8Array> {
  const decompressor = DECOMPRESSORS.get(response.headers["content-encoding"]?.toLowerCase());
  const body: Readable = decompressor ? pipeline(response, decompressor(), () => {}) : response;
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of body as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    size += chunk.length;
    if (size >= MAX_PAGE_BYTES) break;
  }
  return Buffer.concat(chunks, Math.min(size, MAX_PAGE_BYTES));
}

async function readResponse(url: URL, response: IncomingMessage): Promise<FetchedPage> {
  if (response.statusCode !== 200) throw new Error(`The page answered ${response.statusCode}`);
  const contentType = (response.headers["content-type"] ?? "text/html").toLowerCase();
  const mediaType = contentType.replace(/\s*;.*/, "");
  return {
    url: url.href,
    mediaType,
    charset: /charset=["']?([\w.:-]+)/.exec(contentType)?.[1],
    bytes: mediaType.includes("html") ? await readStart(response) : null,
  };
}

/** Follows redirects, checking each address. Throws when the page can't or mustn't be fetched. */
export async function fetchPage(
  link: string,
  rules: FetchRules,
  signal: AbortSignal,
): Promise<FetchedPage> {
  let url = parseWebUrl(link);
  for (let redirects = 0; url && redirects <= MAX_REDIRECTS; redirects++) {
    const response = await request(url, rules, signal);
    try {
      const { location } = response.headers;
      if (!location || !REDIRECTS.has(response.statusCode ?? 0)) {
        return await readResponse(url, response);
      }
      // Headers arrive as Latin-1, while servers write addresses in UTF-8.
      url = parseWebUrl(new URL(Buffer.from(location, "latin1").toString(), url).href);
    } finally {
      response.destroy();
    }
  }
  throw new Error("The redirects lead to no web page");
}
