import { cpSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { launch } from "puppeteer-core";
import type { Browser, LaunchOptions, Page } from "puppeteer-core";
import { programPath } from "../../../scripts/programs";
import { version } from "../../package.json";
import { eventually } from "./eventually";

const OUTPUT = join(import.meta.dir, "../../.output");

/** A browser with the extension in it. Launching it again on the same profile is a restart. */
export interface ExtensionBrowser {
  /** Goes to the address and presses the toolbar button. */
  openPopup(url: string): Promise<Page>;
  badge(): Promise<string>;
  close(): Promise<void>;
}

export function launchChromium(options: LaunchOptions = {}): Promise<Browser> {
  return launch({
    executablePath: programPath("chromium"),
    pipe: true,
    defaultViewport: null,
    args: [
      "--window-size=1280,900",
      "--screen-info={1280x900}",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ...(process.getuid?.() === 0 ? ["--no-sandbox"] : []),
    ],
    ...options,
  });
}

export interface Chromium extends ExtensionBrowser {
  /** Runs an expression in the extension's service worker. */
  inWorker(expression: string): Promise<unknown>;
  /** The popup, once something has opened it. */
  nextPopup(): Promise<Page>;
  stopWorker(): Promise<void>;
}

export async function chromium(profile: string): Promise<Chromium> {
  const browser = await launchChromium({ userDataDir: profile, enableExtensions: true });
  const extension = await browser.installExtension(join(OUTPUT, "chrome-mv3"));
  const tab = await browser.newPage();
  const target = (file: string) =>
    browser.waitForTarget((each) => each.url() === `chrome-extension://${extension.id}/${file}`);
  const nextPopup = async (): Promise<Page> => (await target("popup.html")).asPage();
  const worker = async () => (await target("background.js")).worker();
  const inWorker = async (expression: string): Promise<unknown> =>
    (await worker())?.evaluate(expression);
  await eventually(() => inWorker("chrome.runtime.id"));

  return {
    inWorker,
    nextPopup,
    stopWorker: async () => (await worker())?.close(),
    async openPopup(url) {
      await tab.goto(url);
      await extension.triggerAction(tab);
      return nextPopup();
    },
    badge: () => inWorker("chrome.action.getBadgeText({})") as Promise<string>,
    close: () => browser.close(),
  };
}

interface BidiConnection {
  send<Result>(method: string, parameters: object): Promise<{ result: Result }>;
}

/** Runs an expression in Firefox's own window, where the toolbar is. */
async function inFirefoxWindow(browser: Browser, expression: string): Promise<string> {
  const { connection } = browser as unknown as { connection: BidiConnection };
  const tree = await connection.send<{ contexts: { context: string }[] }>(
    "browsingContext.getTree",
    { "moz:scope": "chrome" },
  );
  const target = { context: tree.result.contexts[0]?.context };
  const { result } = await connection.send<{ result?: { value: string } }>("script.evaluate", {
    expression,
    target,
    awaitPromise: true,
  });
  if (!result.result) throw new Error(JSON.stringify(result));
  return result.result.value;
}

export async function firefox(profile: string): Promise<ExtensionBrowser> {
  const manifest = JSON.parse(readFileSync(join(OUTPUT, "firefox-mv3/manifest.json"), "utf8"));
  const id: string = manifest.browser_specific_settings.gecko.id;
  // Installed from the zip, since a temporary add-on wouldn't survive a restart.
  cpSync(join(OUTPUT, `finds-${version}-firefox.zip`), join(profile, `extensions/${id}.xpi`), {
    force: false,
  });
  const browser = await launch({
    browser: "firefox",
    executablePath: programPath("firefox"),
    userDataDir: profile,
    args: ["--remote-allow-system-access"],
    extraPrefsFirefox: {
      "xpinstall.signatures.required": false,
      "extensions.autoDisableScopes": 0,
      "network.dns.disabled": true,
    },
  });
  const tab = await browser.newPage();
  const policy = `WebExtensionPolicy.getByID("${id}")`;
  const button = `ChromeUtils.importESModule("resource://gre/modules/ExtensionParent.sys.mjs")
    .ExtensionParent.apiManager.global.browserActionFor(${policy}.extension)`;
  const badge = (): Promise<string> =>
    inFirefoxWindow(browser, `${button}.action.getContextData(null).badgeText`);
  await eventually(badge);

  return {
    // WebDriver can't reach into Firefox's panel. The popup's page is opened in a tab behind the
    // shop's instead, after the grant that pressing the button makes.
    async openPopup(url) {
      await tab.goto(url);
      const popup = await browser.newPage({ background: true });
      await tab.bringToFront();
      await inFirefoxWindow(
        browser,
        `${policy}.extension.tabManager.addActiveTabPermission(gBrowser.selectedTab)`,
      );
      const address = await inFirefoxWindow(browser, `${policy}.getURL("popup.html")`);
      // It loads, but WebDriver never hears so.
      void popup.goto(address).catch(() => null);
      await eventually(() => popup.$eval("header", () => true));
      return popup;
    },
    badge,
    close: () => browser.close(),
  };
}
