import { afterAll, expect, test } from "bun:test";
import { hash } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startTestServer } from "../testing/testServer";

const root = mkdtempSync(join(tmpdir(), "finds-web-"));
const webFolder = join(root, "dist");
const BUNDLE = `/_expo/static/js/web/entry-${"0123abcd".repeat(4)}.js`;
const PAGE = `<script>start()</script><script src="${BUNDLE}" defer></script>`;
const files = {
  "/index.html": PAGE,
  [BUNDLE]: "let a;".repeat(1000),
  "/sw.js": "",
  "/vendor/sqlite3.wasm": "\0asm",
  "/vendor/worker.mjs": "export {};",
  "/assets/@expo/icon font.ttf": "font",
  "/../beside.txt": "private",
};
for (const [path, content] of Object.entries(files))
  await Bun.write(join(webFolder, path), content);

const server = await startTestServer({ webFolder });
afterAll(async () => {
  await server.stop();
  rmSync(root, { recursive: true });
});

const get = (path: string, headers: Record<string, string> = {}): Promise<Response> =>
  server.visitor.call("GET", path, undefined, headers);
const navigate = (path: string): Promise<Response> => get(path, { accept: "text/html,*/*;q=0.8" });

test.each(["/", "/search", "/sign-in", "/join/ABCD2345", "/groups/1/invites", "/vendor"])(
  "opening %s gives the app",
  async (path) => expect(await (await navigate(path)).text()).toBe(PAGE),
);

test("the page never takes the place of an API route or a missing file", async () => {
  expect(await (await navigate("/health")).json()).toMatchObject({ status: "ok" });
  expect((await navigate("/devices")).status).toBe(401);
  expect((await get("/_expo/static/js/web/entry-old.js")).status).toBe(404);
  expect((await server.visitor.call("POST", "/index.html")).status).toBe(404);
});

test.each([
  "/..%2Fbeside.txt",
  "/%2e%2e/beside.txt",
  "/..%5Cbeside.txt",
  "/index.html%00",
  "/%E0%A4%A",
])("%s reaches no file", async (path) => expect((await get(path)).status).toBe(404));

test.each([
  ["/vendor/sqlite3.wasm", "application/wasm", "no-cache"],
  ["/vendor/worker.mjs", "text/javascript", "no-cache"],
  ["/sw.js", "text/javascript", "no-cache"],
  ["/", "text/html", "no-cache"],
  ["/assets/@expo/icon%20font.ttf", "font/ttf", "no-cache"],
  ["/assets/%40expo/icon%20font.ttf", "font/ttf", "no-cache"],
  [BUNDLE, "text/javascript", "public, max-age=31536000, immutable"],
])("%s is %s, cached as %s", async (path, type, caching) => {
  const { headers } = await get(path);
  expect(headers.get("content-type")).toStartWith(type);
  expect(headers.get("cache-control")).toBe(caching);
});

test("a file is compressed only for those who ask", async () => {
  for (const [accepted, encoding] of [
    ["br, gzip", "gzip"],
    ["identity", null],
    ["gzip;q=0", null],
  ] as const) {
    const response = await get(BUNDLE, { "accept-encoding": accepted });
    expect(response.headers.get("content-encoding")).toBe(encoding);
    expect(await response.text()).toHaveLength(6000);
  }
});

test("an unchanged file is a 304, and a new build is served at once", async () => {
  const held = { "if-none-match": (await get("/sw.js")).headers.get("etag") ?? "" };
  expect((await get("/sw.js", held)).status).toBe(304);
  await Bun.write(join(webFolder, "sw.js"), "next()");
  expect(await (await get("/sw.js", held)).text()).toBe("next()");
});

test("the page may run its own inline script and no other", async () => {
  const policy = (await navigate("/search")).headers.get("content-security-policy");
  expect(policy?.split("; ")).toContain(
    `script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash("sha256", "start()", "base64")}'`,
  );
});
