import { expect, test } from "bun:test";
import { join } from "node:path";
import axe from "axe-core";
import type { Page } from "puppeteer-core";
import { holds, press, shows, type } from "./testing/actions";
import { chromium } from "./testing/browsers";
import { EMAIL, setScene } from "./testing/scene";

/** Waits for `sign`, then runs axe in both themes. `SCREENSHOTS=<folder>` also leaves pictures. */
async function inspect(popup: Page, sign: string): Promise<void> {
  await shows(popup, sign);
  await popup.evaluate(axe.source);
  for (const value of ["light", "dark"]) {
    await popup.emulateMediaFeatures([{ name: "prefers-color-scheme", value }]);
    const { violations } = (await popup.evaluate("axe.run()")) as axe.AxeResults;
    const faults = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${sign}, ${value}, ${id}: ${html}`));
    expect(faults).toEqual([]);
    const folder = process.env.SCREENSHOTS;
    if (folder)
      await Bun.write(join(folder, `popup ${value}`, `${sign}.png`), await popup.screenshot());
  }
}

test("axe finds nothing serious on any screen of the popup", async () => {
  await using scene = await setScene(chromium);
  const url = scene.shopUrl("Hand-blown Murano glass floor lamp with a brushed brass arc, 210 cm");
  const popup = await scene.browser.openPopup(url);
  await inspect(popup, "Sign in to Finds");
  await type(popup, "server", new URL(scene.server.url).host);
  await press(popup, "Send a code");
  await inspect(popup, "Enter your email address");
  await type(popup, "contact", EMAIL);
  await press(popup, "Send a code");
  await inspect(popup, "Enter the code");
  await type(popup, "code", (await scene.server.mailTo(EMAIL)).code);
  await popup.keyboard.press("Enter");

  await holds(popup, "price", "1299.50");
  await press(popup, "Save");
  await inspect(popup, "Choose at least one group");
  await press(popup, "Lisbon trip");
  await inspect(popup, "Hotels");
  await press(popup, "Save");
  await inspect(popup, "Saved in Lisbon trip");
  await popup.close();

  const blank = await scene.browser.openPopup("about:blank");
  await inspect(blank, "This page can't be saved");
  await blank.close();

  await scene.server.stop();
  const offline = await scene.browser.openPopup(url);
  await inspect(offline, "Can't reach the server");
  await press(offline, "Save");
  await inspect(offline, "Waiting for the server");
  await offline.close();

  const account = await scene.browser.openPopup(url);
  await press(account, "1 not sent");
  await press(account, "Sign out");
  await inspect(account, "Signing out discards");
});
