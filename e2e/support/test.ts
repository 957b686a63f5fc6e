import AxeBuilder from "@axe-core/playwright";
import { sessionFrom } from "@finds/core/api/client";
import { test as base, expect } from "@playwright/test";
import type { BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { layCable } from "./cable";
import { signUp } from "./person";
import type { Person } from "./person";
import { startServer } from "./server";
import type { Server } from "./server";

export { expect };

/** A browser profile with its own storage and its own connection to the server. */
export interface Device {
  page: Page;
  context: BrowserContext;
  /** Airplane mode: HTTP and the socket are cut, and the browser knows it. */
  goOffline: () => Promise<void>;
  goOnline: () => Promise<void>;
  /** Cuts the connection although the browser still believes that it is online. */
  loseServer(): void;
}

interface DeviceOptions extends BrowserContextOptions {
  path?: string;
}

interface Fixtures {
  /** Settings for the server: `test.use({ serverEnv: {…} })`. */
  serverEnv: Record<string, string>;
  server: Server;
  newPerson: (name: string) => Promise<Person>;
  /** Opens the app at `path`, signed in as that person, or signed out for null. */
  openDevice: (person: Person | null, options?: DeviceOptions) => Promise<Device>;
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, provide) => {
    const server = await startServer(serverEnv);
    await provide(server);
    await server.stop();
  },

  newPerson: ({ server }, provide) => provide((name) => signUp(server, name)),

  openDevice: async ({ browser, server }, provide) => {
    const closers: (() => Promise<void>)[] = [];
    const pageErrors: string[] = [];

    await provide(async (person, { path = "/", ...options } = {}) => {
      const cable = await layCable(server.url);
      const session = person && sessionFrom(await person.signIn(), Date.now());
      const account = JSON.stringify({ serverUrl: cable.url, session });
      const localStorage = session ? [{ name: "account", value: account }] : [];
      const context = await browser.newContext({
        baseURL: cable.url,
        storageState: { cookies: [], origins: [{ origin: cable.url, localStorage }] },
        ...options,
      });
      closers.push(() => context.close().finally(() => cable.remove()));
      context.on("weberror", (failure) => pageErrors.push(String(failure.error().stack)));

      const page = await context.newPage();
      await page.goto(path);
      return {
        page,
        context,
        loseServer: () => cable.cut(),
        async goOffline() {
          cable.cut();
          await context.setOffline(true);
        },
        async goOnline() {
          cable.mend();
          await context.setOffline(false);
        },
      };
    });

    for (const close of closers) await close();
    expect(pageErrors, "errors that a page didn't catch").toEqual([]);
  },
});

/** Fails on anything that axe rates serious or critical, under all its rules or only these. */
export async function expectAccessible(page: Page, rules?: string[]): Promise<void> {
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  const faults = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
  expect(faults).toEqual([]);
}

/** The badge is on the Groups tab, which stays mounted under the screens opened from it. */
export async function expectSyncBadge(page: Page, text: string): Promise<void> {
  await expect(page.getByTestId("sync-badge").last()).toContainText(text);
}
