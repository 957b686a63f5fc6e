import { afterAll, beforeAll, describe, expect, test } from "bun:test";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { FIND_TYPES } from "@finds/core/records/schemas";
import type { Find } from "@finds/core/records/types";
import { FACETS } from "@finds/core/search/query";
import type { SearchQuery } from "@finds/core/search/query";
import type { SearchResult } from "@finds/core/search/result";
import type { SignedIn } from "../auth/signIn";
import { startTestServer } from "../testing/testServer";
import { DAY } from "./groupAuthor";
import { SAMPLE_GROUPS } from "./seed";
import { positionOf } from "./seedFinds";
import { startDemo } from "./startDemo";
import type { Demo } from "./startDemo";

const SLOW_START_MS = 120_000;

describe("the sample groups", () => {
  let demo: Demo;
  let token = "";

  const call = (path: string, body?: object): Promise<Response> =>
    fetch(demo.url + path, {
      method: body ? "POST" : "GET",
      headers: { "content-type": "application/json", authorization: `Bearer ${token}` },
      body: body && JSON.stringify(body),
    });
  const search = async (query: SearchQuery): Promise<SearchResult> =>
    (await (await call("/search", query)).json()) as SearchResult;
  const first = async (query: SearchQuery): Promise<Find | undefined> =>
    (await search(query)).hits[0]?.find;

  beforeAll(async () => {
    demo = await startDemo("0", null);
    const reply = await call("/auth/demo", { platform: "web" });
    token = ((await reply.json()) as SignedIn).sessionToken;
  }, SLOW_START_MS);
  afterAll(() => demo[Symbol.asyncDispose]());

  test("every list filter has several values to offer", async () => {
    const { total, facets } = await search({ facets: [...FACETS] });
    expect(total).toBeGreaterThan(200);
    for (const name of FACETS) expect(facets[name]?.length).toBeGreaterThanOrEqual(3);
    expect(facets.types).toHaveLength(FIND_TYPES.length);
  });

  test.each<SearchQuery>([
    { foundFrom: Date.now() - 7 * DAY },
    { foundNear: { ...positionOf("Porto"), radiusKm: 5 } },
    { locatedNear: { ...positionOf("Sintra"), radiusKm: 5 } },
    { reactions: [{ emoji: "👍", min: 2 }] },
    { price: { currency: "GBP", minMinor: 10_000, maxMinor: 80_000 } },
    { collectionIds: ["unsorted"] },
    { text: "ホテル" },
    { text: "unheated" },
  ])("%j narrows the finds without emptying them", async (query) => {
    const { total } = await search(query);
    expect(total).toBeGreaterThan(0);
    expect(total).toBeLessThan(150);
  });

  test("a hotel, a sofa and last week's document can be chosen", async () => {
    const favourite = (text: string, euros: number): Promise<Find | undefined> =>
      first({ text, price: { currency: "EUR", maxMinor: euros * 100 }, sort: "reactions" });
    expect((await favourite("hotel", 150))?.title).toBe("Casa do Miradouro");
    expect((await favourite("sofa", 900))?.title).toBe("Halden three-seat sofa, moss velvet");
    const recent = await first({ types: ["document"], foundFrom: Date.now() - 7 * DAY });
    expect(recent?.title).toBe("Report, second draft");
  });

  test.each([
    ["photo", "PNG"],
    ["video", "ftyp"],
    ["audio", "WAVE"],
    ["document", "%PDF"],
    ["file", "Name,Amount"],
  ] as const)("%s finds download as real files", async (type, signature) => {
    const download = await call(`/files/${(await first({ types: [type] }))?.fileId}`);
    expect((await download.text()).slice(0, 16)).toContain(signature);
  });

  test("pictures are served", async () => {
    const reply = await fetch(
      (await first({ text: "halden", types: ["product"] }))?.imageUrl ?? "",
    );
    expect(await reply.text()).toStartWith("<svg");
  });

  test("every story is about a find on a shelf", () => {
    for (const { shelves, stories } of SAMPLE_GROUPS) {
      const rows = shelves.map((shelf) => shelf.rows).join("\n");
      for (const { title } of stories) expect(rows).toContain(`${title} |`);
    }
  });
});

test(
  "the command ignores HOST and DATA_DIR, and leaves nothing behind",
  async () => {
    const folder = mkdtempSync(join(tmpdir(), "finds-test-"));
    const env = { PORT: "0", HOST: "0.0.0.0", DATA_DIR: join(folder, "data"), TMPDIR: folder };
    await using child = Bun.spawn([process.execPath, join(import.meta.dir, "main.ts")], { env });
    const { value: greeting } = await child.stdout.getReader().read();
    expect(new TextDecoder().decode(greeting)).toContain("http://127.0.0.1:");

    child.kill("SIGINT");
    expect(await child.exited).toBe(0);
    expect(existsSync(env.DATA_DIR)).toBe(false);
    expect([...new Bun.Glob("finds-demo-*").scanSync({ cwd: folder, onlyFiles: false })]).toEqual(
      [],
    );
    rmSync(folder, { recursive: true });
  },
  SLOW_START_MS,
);

test("the ordinary server has no demo sign-in", async () => {
  await using server = await startTestServer();
  expect(await server.visitor.ok("GET", "/auth/methods")).toMatchObject({ demo: false });
  const { status } = await server.visitor.refused("POST", "/auth/demo", { platform: "web" });
  expect(status).toBe(404);
});
