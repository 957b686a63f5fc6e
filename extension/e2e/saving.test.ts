import { describe, expect, test } from "bun:test";
import { parseChange } from "@finds/core/records/tables";
import type { Page } from "puppeteer-core";
import { holds, press, shows, type } from "./testing/actions";
import { chromium, firefox } from "./testing/browsers";
import type { ExtensionBrowser } from "./testing/browsers";
import { eventually } from "./testing/eventually";
import { EMAIL, setScene } from "./testing/scene";
import type { Scene } from "./testing/scene";
import { openWebApp } from "./testing/webApp";

const browsers: [string, (profile: string) => Promise<ExtensionBrowser>][] = [
  ["Chromium", chromium],
  ["Firefox", firefox],
];

const badgeShows = (scene: Scene<ExtensionBrowser>, text: string): Promise<void> =>
  eventually(async () => expect(await scene.browser.badge()).toBe(text));

async function extensionDevices({ phone }: Scene<ExtensionBrowser>): Promise<string[]> {
  const { devices } = await phone.call<{ devices: { id: string; platform: string }[] }>("/devices");
  return devices.filter(({ platform }) => platform === "extension").map(({ id }) => id);
}

/** After this, the popup learns nothing new from the server until Save. */
const hasAskedServer = (popup: Page): Promise<void> =>
  eventually(async () => {
    const answered = await popup.evaluate(() =>
      performance.getEntriesByType("resource").map(({ name }) => new URL(name).pathname),
    );
    expect(answered).toEqual(expect.arrayContaining(["/saving/groups", "/saving/check"]));
  });

async function saveToTrip(popup: Page, outcome: string): Promise<void> {
  await press(popup, "Lisbon trip");
  await press(popup, "Save");
  await shows(popup, outcome);
}

describe.each(browsers)("%s", (_name, launch) => {
  test("a page is saved to the chosen groups and collection, and shows in the app", async () => {
    await using scene = await setScene(launch);
    await using app = await openWebApp(scene.server);
    const url = scene.shopUrl("My booking");
    const popup = await scene.signIn(url);
    await holds(popup, "price", "1299.50");
    for (const place of ["Lisbon trip", "Hotels", "New flat"]) await press(popup, place);
    await type(popup, "tags", "gift, rainy day");
    await type(popup, "note", "For the hall");
    await popup.keyboard.press("Enter");
    await shows(popup, "Saved in Lisbon trip and New flat");
    await shows(app.page, "My booking");

    const finds = await scene.stored("finds");
    const inTrip = finds.find(({ groupId }) => groupId === scene.ids.trip);
    expect(finds).toHaveLength(2);
    expect(inTrip).toMatchObject({
      type: "product",
      source: "extension",
      title: "My booking",
      url,
      imageUrl: scene.shopUrl("lamp.svg"),
      priceMinor: 129950,
      currency: "EUR",
      brand: "Acme",
      note: "For the hall",
      tags: ["gift", "rainy day"],
    });
    expect(await scene.stored("findCollections")).toMatchObject([
      { findId: inTrip?.id, collectionId: scene.ids.hotels },
    ]);

    await popup.close();
    const again = await scene.browser.openPopup(`${url}?utm_source=mail`);
    await shows(again, "Already saved in Lisbon trip and New flat");
    const ticked = await again.$$eval("label:has(:checked)", (rows) =>
      rows.map((row) => row.textContent),
    );
    expect(ticked).toEqual(["Lisbon trip", "Hotels", "New flat"]);
  });

  test("a find saved while the server is down outlives a browser restart", async () => {
    await using scene = await setScene(launch);
    await using app = await openWebApp(scene.server);
    const first = await scene.signIn(scene.shopUrl("Arc lamp"));
    await shows(first, "Lisbon trip");
    await first.close();

    await scene.server.stop();
    const popup = await scene.browser.openPopup(scene.shopUrl("Globe lamp"));
    await shows(popup, "Can't reach the server");
    await saveToTrip(popup, "Waiting for the server");
    await badgeShows(scene, "1");

    await scene.restartBrowser();
    await badgeShows(scene, "1");
    await scene.server.start();
    await shows(app.page, "Globe lamp");
    await badgeShows(scene, "");
    expect(await scene.titles()).toEqual(["Globe lamp"]);
  });

  test("after a sign-out under Devices, a find waits for its own account", async () => {
    await using scene = await setScene(launch);
    const url = scene.shopUrl("Arc lamp");
    const popup = await scene.signIn(url);
    await hasAskedServer(popup);
    const [deviceId] = await extensionDevices(scene);
    await scene.phone.call(`/devices/${deviceId}`, { method: "DELETE" });
    await saveToTrip(popup, "Sign in again to send 1 find");
    await badgeShows(scene, "1");
    await popup.close();

    const bens = await scene.signIn(url, "ben@example.org");
    await shows(bens, "Create your first group");
    await badgeShows(scene, "");
    await press(bens, "Account");
    await press(bens, "Sign out");
    await shows(bens, "Sign in to Finds");
    await bens.close();
    expect(await scene.titles()).toEqual([]);

    await scene.signIn(url, EMAIL);
    await eventually(async () => expect(await scene.titles()).toEqual(["Arc lamp"]));
  });

  test("mistakes and refusals are explained, and nothing typed is lost", async () => {
    await using scene = await setScene(launch);
    const blank = await scene.signIn("about:blank");
    await shows(blank, "This page can't be saved");
    await blank.close();

    const url = scene.shopUrl("Arc lamp");
    const first = await scene.browser.openPopup(url);
    await type(first, "note", "Ask about brass");
    await type(first, "price", "cheap");
    await press(first, "Save");
    await shows(first, "Price must be a number");
    await first.close();

    const popup = await scene.browser.openPopup(url);
    await holds(popup, "note", "Ask about brass");
    await type(popup, "price", "£40");
    await press(popup, "Save");
    await shows(popup, "Choose at least one group");

    await hasAskedServer(popup);
    const record = { id: scene.ids.trip, updatedAt: Date.now(), deleted: true };
    await scene.phone.push([parseChange({ table: "groups", record })]);
    await saveToTrip(popup, "Not saved");
    await press(popup, "See what you wrote");
    await shows(popup, "Ask about brass");
    await press(popup, "Sign out");
    await shows(popup, "Signing out discards 1 find");
    await press(popup, "Sign out anyway");
    await shows(popup, "Sign in to Finds");
    await badgeShows(scene, "");
    expect(await extensionDevices(scene)).toEqual([]);
  });
});

test("tags left behind by a site that changes pages without loading them are ignored", async () => {
  await using scene = await setScene(chromium);
  const popup = await scene.signIn(scene.shopUrl("Moving on"));
  await hasAskedServer(popup);
  await saveToTrip(popup, "Saved in Lisbon trip");
  expect(await scene.stored("finds")).toMatchObject([{ title: "Basket", priceMinor: null }]);
});

test("a link from the context menu, saved offline, is read and sent after the worker was stopped", async () => {
  await using scene = await setScene(chromium);
  const first = await scene.signIn(scene.shopUrl("Arc lamp"));
  await shows(first, "Lisbon trip");
  await first.close();
  await scene.server.stop();

  const linkUrl = scene.shopUrl("Globe lamp");
  // The menu itself is drawn by the system, out of a test's reach.
  await scene.browser.inWorker(`chrome.contextMenus.onClicked.dispatch({ linkUrl: "${linkUrl}" })`);
  const popup = await scene.browser.nextPopup();
  await holds(popup, "title", linkUrl);
  await saveToTrip(popup, "Waiting for the server");
  await popup.close();

  await scene.browser.stopWorker();
  await scene.server.start();
  // Only the alarm is left to wake it, and that takes half a minute.
  await eventually(async () => expect(await scene.titles()).toEqual(["Globe lamp"]), 90_000);
  expect(await scene.stored("finds")).toMatchObject([{ url: linkUrl, priceMinor: 129950 }]);
});
