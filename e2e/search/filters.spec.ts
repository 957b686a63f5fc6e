import type { Find } from "@finds/core/records/types";
import type { Page } from "@playwright/test";
import { expect, test } from "../support/test";
import { button } from "../support/screens";
import { expectCount, expectFinds, openFilter, searchBox, showFinds } from "./screen";

test("5. Reaction filter", async ({ newPerson, openDevice }) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id: groupId } = await ana.createGroup("Lisbon trip", ben);
  const liked = await ana.addFind(groupId, { title: "Casa Azul" });
  const other = await ana.addFind(groupId, { title: "Casa Verde" });
  for (const [person, { id: findId }] of [
    [ana, liked],
    [ben, liked],
    [ben, other],
  ] as const) {
    await person.push("reactions", { groupId, findId, userId: person.id, emoji: "👍" });
  }

  const { page } = await openDevice(ana, { path: "/search" });
  let sheet = await openFilter(page, "Reactions");
  await button(sheet, "More 👍").click({ clickCount: 2 });
  await showFinds(sheet, 1);
  await expectFinds(page, ["Casa Azul"]);

  sheet = await openFilter(page, "Reactions");
  await button(sheet, "More 👍").click();
  await showFinds(sheet, 0);
  await expect(button(page, "Reactions: 👍 ≥ 3")).toBeVisible();
  await expectFinds(page, []);

  await button(page, "👍 ≥ 2: 1").click();
  await expectFinds(page, ["Casa Azul"]);
});

test("6. Price and brand filter", async ({ newPerson, openDevice }) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("New flat");
  const acme = { type: "product", brand: "Acme", currency: "EUR" } as const;
  await ana.addFind(id, { ...acme, title: "Small lamp", priceMinor: 4000 });
  await ana.addFind(id, { ...acme, title: "Large lamp", priceMinor: 9000 });
  await ana.addFind(id, { ...acme, title: "British lamp", priceMinor: 4000, currency: "GBP" });
  await ana.addFind(id, { ...acme, title: "Rival lamp", priceMinor: 4000, brand: "Rival" });

  const { page } = await openDevice(ana, { path: "/search" });
  const brands = await openFilter(page, "Brand");
  await brands.getByRole("checkbox", { name: "Acme, 3 finds" }).click();
  await showFinds(brands, 3);
  const price = await openFilter(page, "Price");
  await price.getByLabel("Lowest (EUR)").fill("30");
  await price.getByLabel("Highest (EUR)").fill("20");
  await expect(price.getByText("The lowest price is above the highest")).toBeVisible();
  await price.getByLabel("Highest (EUR)").fill("50,00");
  await showFinds(price, 1);
  await expectFinds(page, ["Small lamp"]);
  await expect(page.getByText("1 in GBP not compared")).toBeVisible();
});

test("11. Offline search", async ({ newPerson, openDevice }) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("Lisbon trip");
  await ana.addFind(id, { title: "Tile museum", url: "https://www.art.example/tiles" });
  await ana.addFind(id, { title: "Smart plug", url: "https://smart.example/plug" });

  const device = await openDevice(ana, { path: "/search" });
  const { page } = device;
  const banner = page.getByText("Searching this device");
  await expectCount(page, 2);
  await device.goOffline();
  await searchBox(page).fill("art.example");
  await expectFinds(page, ["Tile museum"]);
  await expect(banner).toBeVisible();

  await device.goOnline();
  await expect(banner).toBeHidden();
});

async function byTaps(page: Page): Promise<void> {
  const tick = async (chip: string, value: RegExp): Promise<void> => {
    const sheet = await openFilter(page, chip);
    await sheet.getByRole("checkbox", { name: value }).click();
    await showFinds(sheet);
  };
  await searchBox(page).fill("sofa");
  const dates = await openFilter(page, "Date");
  await button(dates, /^Last 7 days/).click();
  await showFinds(dates);
  await tick("Found by", /^Ana,/);
  await tick("Collection", /^Shortlist,/);
  await tick("Brand", /^Acme,/);
  await tick("Site", /^shop\.example,/);
  const reactions = await openFilter(page, "Reactions");
  await button(reactions, "More 👍").click({ clickCount: 2 });
  await showFinds(reactions);
  const price = await openFilter(page, "Price");
  await price.getByLabel("Highest (EUR)").fill("900");
  await showFinds(price);

  const located = await openFilter(page, "Located near");
  await located.getByLabel("Town or saved place").fill("lisboa");
  await button(located, "Lisbon, Portugal").click();
  await button(located, /^5 km/).click();
  await showFinds(located);
  const found = await openFilter(page, "Found near");
  await button(found, "Current position").click();
  await showFinds(found, 2);
}

async function byTyping(page: Page): Promise<void> {
  await searchBox(page).pressSequentially(
    "sofa found:last-7-days by:ana in:shortlist brand:acme site:shop.example 👍>=2 " +
      "price:<=900eur near:Lisbon~5km found-near:Porto",
  );
  await searchBox(page).press("Enter");
  await expect(searchBox(page)).toHaveValue("sofa ");
}

test("text and every filter give the same finds by taps and by typing, online and offline", async ({
  newPerson,
  openDevice,
}) => {
  test.slow();
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id: groupId } = await ana.createGroup("New flat", ben);
  const shortlist = await ana.push("collections", { groupId, name: "Shortlist" });
  const inner = await ana.push("collections", { groupId, name: "Best", parentId: shortlist.id });
  const fitting: Partial<Find> = {
    brand: "Acme",
    url: "https://shop.example/a",
    priceMinor: 80_000,
    currency: "EUR",
    lat: 38.72,
    lng: -9.14,
    foundLat: 41.15,
    foundLng: -8.61,
  };
  async function add(
    title: string,
    fields: Partial<Find>,
    { by = ana, likes = 2, filed = true } = {},
  ) {
    const { id: findId } = await by.addFind(groupId, { ...fitting, title, ...fields });
    if (filed) await by.push("findCollections", { groupId, findId, collectionId: inner.id });
    for (const person of [ana, ben].slice(0, likes)) {
      await person.push("reactions", { groupId, findId, userId: person.id, emoji: "👍" });
    }
  }
  await add("Green sofa", {});
  await add("Blue sofa", { priceMinor: 90_000, url: "https://eu.shop.example/b" });
  // Each of these fails exactly one part of the search.
  await add("Armchair", {});
  await add("Old sofa", { foundAt: Date.now() - 30 * 86_400_000 });
  await add("Ben's sofa", {}, { by: ben });
  await add("Unfiled sofa", {}, { filed: false });
  await add("Unloved sofa", {}, { likes: 1 });
  await add("Rival sofa", { brand: "Rival" });
  await add("Elsewhere sofa", { url: "https://other.example/a" });
  await add("Dear sofa", { priceMinor: 90_001 });
  await add("Suburban sofa", { lat: 38.78 });
  await add("Madrid sofa", { foundLat: 40.4, foundLng: -3.7 });

  for (const offline of [false, true]) {
    const device = await openDevice(ben, {
      path: "/search",
      serviceWorkers: offline ? "allow" : "block",
      permissions: ["geolocation"],
      geolocation: { latitude: 41.1496, longitude: -8.611 },
    });
    const { page } = device;
    await expectCount(page, 12);
    if (offline) {
      // The towns haven't been asked for yet, so they must come from the app's own cache.
      await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
      await device.goOffline();
    }
    for (const build of [byTaps, byTyping]) {
      const confirmed =
        offline ||
        page.waitForResponse(
          (reply) =>
            reply.ok() && /"locatedNear".*"foundNear"/.test(reply.request().postData() ?? ""),
        );
      await build(page);
      await confirmed;
      await expectFinds(page, ["Blue sofa", "Green sofa"]);
      await expect(page.getByText("Searching this device")).toBeVisible({ visible: offline });
      await button(page, "Clear search").click();
      await expectCount(page, 12);
    }
  }
});
