import type { Locator } from "@playwright/test";
import type { Person } from "../support/person";
import { expect, expectAccessible, test } from "../support/test";
import { button } from "../support/screens";
import { cards, expectCount, expectFinds, openFilter, searchBox, showFinds } from "./screen";

const CHIPS =
  "Date,Found by,Collection,Reactions,Price,Brand,Site,Located near,Found near,Type,Tag,Group".split(
    ",",
  );

async function furnish(ana: Person): Promise<{ groupId: string; collectionId: string }> {
  const { id: groupId } = await ana.createGroup("New flat");
  const { id: collectionId } = await ana.push("collections", { groupId, name: "Living room" });
  const sold = { type: "product", currency: "EUR", url: "https://shop.example/a" } as const;
  const sofa = await ana.addFind(groupId, {
    ...sold,
    title: "Green sofa",
    brand: "Acme",
    priceMinor: 80_000,
    tags: ["cosy"],
  });
  await ana.addFind(groupId, {
    ...sold,
    title: "Leather sofa",
    brand: "Rival",
    priceMinor: 150_000,
  });
  await ana.addFind(groupId, { type: "place", title: "Flea market", lat: 38.71, lng: -9.12 });
  await ana.push("findCollections", { groupId, findId: sofa.id, collectionId });
  await ana.push("reactions", { groupId, findId: sofa.id, userId: ana.id, emoji: "👍" });
  return { groupId, collectionId };
}

test("plain words are offered as filters, and typos and unread qualifiers are explained", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  await furnish(ana);
  const { page } = await openDevice(ana, { path: "/search" });
  await expectCount(page, 3);

  await searchBox(page).fill("that sofa under €900 Ana found today");
  await expectCount(page, 0);
  await expect(button(page, "Filter by Under €900")).toBeVisible();
  await button(page, "sofa · Today · Ana · Under €900, 1 find").click();
  await expectFinds(page, ["Green sofa"]);

  await button(page, "Clear search").click();
  await searchBox(page).fill("lether");
  await expect(page.getByText("No match for “lether”. Showing leather")).toBeVisible();
  await expectFinds(page, ["Leather sofa"]);

  await searchBox(page).fill("by:zoe sofa");
  await searchBox(page).press("Enter");
  await expect(page.getByText("No member is called “zoe”")).toBeVisible();
});

test("the screen and every sheet work by keyboard and pass axe", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  await furnish(ana);
  const { page } = await openDevice(ana, { path: "/search" });
  await expectCount(page, 3);

  await searchBox(page).pressSequentially("-brand:ri");
  await expect(button(page, "Filter by Not Rival · 1")).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press("Enter");
  await expectFinds(page, ["Flea market", "Green sofa"]);

  await button(page, "Clear search").focus();
  for (const title of CHIPS) {
    await page.keyboard.press("Tab");
    await expect(button(page, title)).toBeFocused();
    await page.keyboard.press("Enter");
    const sheet = page.getByRole("dialog", { name: title });
    await expect(button(sheet, "Show 2 finds")).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press("Escape");
    await expect(button(page, title)).toBeFocused();
  }

  await button(page, "Type").press("Enter");
  await page.getByRole("checkbox", { name: "Leave out Place" }).press("Space");
  await button(page, "Show 1 find").press("Enter");
  await expectFinds(page, ["Green sofa"]);
  for (const name of ["Sort: Newest", "Search tips"]) {
    await button(page, name).press("Enter");
    await expect(page.getByRole("dialog")).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press("Escape");
  }
  await button(page, "Remove Not Rival").press("Enter");
  await expectCount(page, 2);
});

test("search opens scoped, and its saved searches leave with the group", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { groupId, collectionId } = await furnish(ana);
  const path = `/search?groupId=${groupId}&collectionId=${collectionId}`;
  const { page } = await openDevice(ana, { path });
  await expectFinds(page, ["Green sofa"]);
  await expect(button(page, "Collection: Living room")).toBeVisible();
  await button(page, "Save search").click();
  await expect(button(page, "Unsave search")).toBeVisible();

  await button(page, "Clear search").click();
  await searchBox(page).fill("market found:last-7-days");
  await searchBox(page).press("Enter");
  await button(page, "Clear search").click();
  const recent = button(page, "Recent search: market · Last 7 days");
  await expect(recent).toBeVisible();

  await page.goto("/search");
  const saved = button(page, "Saved search: Living room · New flat");
  await saved.click();
  await expectFinds(page, ["Green sofa"]);
  await button(page, "Clear search").click();
  await expect(saved).toBeVisible();

  await ana.push("groups", { id: groupId, deleted: true as never });
  await expect(page.getByText("Nothing to search yet")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Saved search/ })).toHaveCount(0);
  await expect(recent).toBeVisible();
});

test("Back restores the search and its scroll position, and a reload the search", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("New flat");
  for (let n = 1; n <= 50; n++) await ana.addFind(id, { title: `Lamp no. ${n}.`, foundAt: n });
  const { page } = await openDevice(ana, { path: "/search" });
  await searchBox(page).fill("lamp");
  await button(page, "Sort: Best match").click();
  await page.getByRole("radio", { name: "Oldest" }).click();

  const far = cards(page).filter({ hasText: "Lamp no. 45." });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(far).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
  await far.click();
  await expect(page).toHaveURL(/\/finds\//);
  await page.goBack();
  await expect(far).toBeInViewport();
  await expect(searchBox(page)).toHaveValue("lamp");

  await searchBox(page).fill("lamp -50%25");
  await expect(page).toHaveURL(/2525/);
  await page.reload();
  await expect(button(page, "Sort: Oldest")).toBeVisible();
  await expect(searchBox(page)).toHaveValue("lamp -50%25");
});

test("a find that only the server has is listed, and opening it pulls it", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { groupId } = await furnish(ana);
  const { page, context } = await openDevice(ana, { path: "/search" });
  await expectCount(page, 3);

  const pulls = Promise.withResolvers<void>();
  await context.route("**/sync/pull*", (route) => pulls.promise.then(() => route.continue()));
  await ana.addFind(groupId, { title: "Wardrobe", note: "Fits the hall" });
  await searchBox(page).fill("wardrobe");
  await cards(page).filter({ hasText: "Wardrobe" }).click();
  pulls.resolve();
  await expect(page.getByText("Fits the hall")).toBeVisible();
});

test("the banner shows while the server is slow, over the device's answer", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  await furnish(ana);
  const { page, context } = await openDevice(ana, { path: "/search" });
  await expectCount(page, 3);

  const answers = Promise.withResolvers<void>();
  await context.route("**/search", (route) => answers.promise.then(() => route.continue()));
  const sheet = await openFilter(page, "Located near");
  await button(sheet, "Flea market, Saved in New flat").click();
  await showFinds(sheet, 1);
  await expect(page.getByText("Searching this device")).toBeVisible();
  await expect(page.getByText("2 without a location")).toBeVisible();
  answers.resolve();
  await expect(page.getByText("Searching this device")).toBeHidden();
  await expectFinds(page, ["Flea market"]);
});

test("results fill any window, go on to the last find, and restart at the top", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("New flat");
  for (let n = 1; n <= 45; n++) await ana.addFind(id, { title: `Lamp no. ${n}.`, foundAt: 99 - n });
  const { page } = await openDevice(ana, { path: "/search" });
  const lamp = (n: number): Locator => cards(page).filter({ hasText: `Lamp no. ${n}.` });
  await expectCount(page, 45);

  await page.setViewportSize({ width: 390, height: 3200 });
  await expect(lamp(25)).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 844 });
  await searchBox(page).fill("lam");
  await expect(page.getByTestId("results:lam")).toBeVisible();
  await lamp(1).focus();
  for (let n = 2; n <= 45; n++) {
    await expect(lamp(n)).toBeAttached();
    await page.keyboard.press("Tab");
    await expect(lamp(n)).toBeFocused();
  }

  await searchBox(page).fill("lamp");
  await expect(lamp(1)).toBeInViewport({ ratio: 1 });
});
