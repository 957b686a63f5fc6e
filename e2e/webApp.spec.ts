import { cp, readFile, rm, writeFile } from "node:fs/promises";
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

  const index = join(webFolder, "index.html");
  await writeFile(index, (await readFile(index, "utf8")).replace("<body", '<body id="next"'));
  await buildServiceWorker(webFolder);
  await context.route("/sync/push", (route) => route.abort());
  await device.goOnline();
  await page.reload();
  await button(page, "Reload").click();
  await expect(page.locator("body#next")).toBeAttached();
  await expectSyncBadge(page, "1 pending");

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
