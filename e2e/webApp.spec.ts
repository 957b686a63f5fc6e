import { cp, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { buildServiceWorker } from "../scripts/web/serviceWorker";
import { button, createGroup, groupCard } from "./support/screens";
import { ROOT, startServer } from "./support/server";
import { expect, expectAccessible, expectSyncBadge, test as base } from "./support/test";

const test = base.extend<{ webFolder: string }>({
  webFolder: async ({ serverEnv: _settings }, provide, { outputDir }) => {
    const folder = join(outputDir, "web");
    await cp(join(ROOT, "app/dist"), folder, { recursive: true });
    await provide(folder);
    await rm(folder, { recursive: true });
  },
  server: async ({ webFolder }, provide) => {
    const server = await startServer({ WEB_FOLDER: webFolder }, ["e2e/support/serveFolder.ts"]);
    await provide(server);
    await server.stop();
  },
});

async function expectCached(page: Page): Promise<void> {
  const isCached = (): boolean => navigator.serviceWorker.controller?.state === "activated";
  await expect.poll(() => page.evaluate(isCached), { timeout: 60_000 }).toBe(true);
}

const ENTRY = /[^"]*\/entry-\w+\.js/;
const NEXT_ENTRY = "/entry-next.js";

/** A build names its script after its content, so a new release has another name. */
async function publishRelease(webFolder: string): Promise<void> {
  const index = join(webFolder, "index.html");
  const html = await readFile(index, "utf8");
  await rename(join(webFolder, ENTRY.exec(html)?.[0] ?? ""), join(webFolder, NEXT_ENTRY));
  await writeFile(index, html.replace(ENTRY, NEXT_ENTRY));
  await buildServiceWorker(webFolder);
}

test("it opens offline after one visit, and a new release keeps the queue", async ({
  newPerson,
  openDevice,
  webFolder,
}) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("Lisbon trip");
  const device = await openDevice(ana, { serviceWorkers: "allow" });
  const { page, context } = device;
  await expectSyncBadge(page, "Synced");
  await expectCached(page);

  await device.goOffline();
  await createGroup(page, "New flat");
  await page.goto(`/groups/${id}`);
  await expect(page.getByRole("heading", { name: "Lisbon trip" })).toBeVisible();
  await page.goto("/");
  await expectSyncBadge(page, "Offline · 1 pending");

  await publishRelease(webFolder);
  await context.route("/sync/push", (route) => route.abort());
  await device.goOnline();
  await button(page, "Reload").click();
  await expect(page.locator(`script[src$="${NEXT_ENTRY}"]`)).toBeAttached();
  await expectSyncBadge(page, "1 pending");
  await expect(button(page, "Reload")).toBeHidden();

  await context.unrouteAll();
  await page.getByTestId("sync-badge").click();
  await expectSyncBadge(page, "Synced");
  expect(await ana.pull("groups")).toHaveLength(2);
});

test("the newest tab takes over, with what is unsent", async ({ newPerson, openDevice }) => {
  const { page, context } = await openDevice(await newPerson("Ana"));
  await context.route("/sync/push", (route) => route.abort());
  await createGroup(page, "Lisbon trip");

  const newer = await context.newPage();
  await newer.goto("/");
  await expect(groupCard(newer, "Lisbon trip")).toBeVisible();
  await expect(page.getByText("Finds is open in another tab")).toBeVisible();
  await expectAccessible(page);
  await createGroup(newer, "New flat");

  await button(page, "Use it here").click();
  await expect(groupCard(page, "New flat")).toBeVisible();
  await expectSyncBadge(page, "2 pending");
  await expect(newer.getByText("Finds is open in another tab")).toBeVisible();
});
