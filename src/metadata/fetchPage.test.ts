import { afterAll, describe, expect, test } from "bun:test";
import { once } from "node:events";
import type { LookupFunction } from "node:net";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { fetchPage, MAX_PAGE_BYTES } from "./fetchPage";
import type { FetchedPage } from "./fetchPage";
import { html, redirect, startTestSite } from "./testing/testSite";
import type { Answer } from "./testing/testSite";

const site = await startTestSite();
const inner = await startTestSite();
afterAll(() => [site, inner].forEach((each) => each.stop()));

/** Every name leads to this machine, so no test can reach another. */
const lookup: LookupFunction = (_name, options, done) =>
  options.all ? done(null, [{ address: "127.0.0.1", family: 4 }]) : done(null, "127.0.0.1", 4);

const get = (url: string, signal = AbortSignal.timeout(30_000)): Promise<FetchedPage> =>
  fetchPage(url, { allowHosts: [site.host, `Shop.example:${site.port}`], lookup }, signal);

/** Writes for as long as anyone reads. `closed` settles when the reader hangs up. */
function endless(type: string): { answer: Answer; closed: Promise<unknown> } {
  const { promise: closed, resolve } = Promise.withResolvers();
  const answer: Answer = (response) => {
    const write = (): void => {
      while (response.write("x".repeat(65_536)));
    };
    response.writeHead(200, { "content-type": type }).on("drain", write).on("close", resolve);
    write();
  };
  return { answer, closed };
}

describe("private addresses", () => {
  inner.serve("/", html("<title>Router</title>"));

  test.each(["public.example", "127.0.0.1", "2130706433", "[::ffff:127.0.0.1]", "shop.example"])(
    "%s is not fetched, directly or after a redirect",
    async (host) => {
      const url = `http://${host}:${inner.port}/`;
      await expect(get(url)).rejects.toThrow("not allowed");
      await expect(get(url.replace("http", "https"))).rejects.toThrow("not allowed");
      await expect(get(site.serve("/away", redirect(url)))).rejects.toThrow("not allowed");
      expect(inner.requests).toEqual([]);
    },
  );

  test("an allowed name is fetched on its own port", async () => {
    site.serve("/open", html("hello"));
    expect((await get(`http://shop.example:${site.port}/open`)).bytes).toHaveLength(5);
  });

  test("a redirect to another scheme is not followed", async () => {
    await expect(get(site.serve("/data", redirect("data:text/html,hi")))).rejects.toThrow("no web");
  });
});

describe("bodies", () => {
  test.each([
    ["gzip", gzipSync],
    ["br", brotliCompressSync],
  ])("%s is unpacked", async (encoding, compress) => {
    const page = await get(
      site.serve("/z", html(compress("hello"), { "content-encoding": encoding })),
    );
    expect(page.bytes).toEqual(Buffer.from("hello"));
  });

  test("an endless body stops at the cap", async () => {
    const { answer, closed } = endless("text/html");
    expect((await get(site.serve("/endless", answer))).bytes).toHaveLength(MAX_PAGE_BYTES);
    await closed;
  });

  test("a gzip bomb stops at the cap", async () => {
    const tenMegabytes = gzipSync(Buffer.alloc(10_000_000));
    const bomb = Buffer.concat(Array.from({ length: 1000 }, () => tenMegabytes));
    const page = await get(site.serve("/bomb", html(bomb, { "content-encoding": "gzip" })));
    expect(page.bytes).toHaveLength(MAX_PAGE_BYTES);
  });

  test("a video is not downloaded", async () => {
    const { answer, closed } = endless("video/mp4");
    expect(await get(site.serve("/video", answer))).toMatchObject({ bytes: null });
    await closed;
  });

  test("a silent site is hung up on at the deadline", async () => {
    const deadline = new AbortController();
    let closed: Promise<unknown> | undefined;
    const url = site.serve("/silent", (response) => {
      closed = once(response, "close");
      deadline.abort();
    });
    await expect(get(url, deadline.signal)).rejects.toThrow("aborted");
    await closed;
  });
});
