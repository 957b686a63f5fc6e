import { createServer } from "node:http";
import type { Page } from "@playwright/test";
import { field, findCard, save, startAdding } from "./support/finds";
import { button } from "./support/screens";
import { listenOnLoopback } from "./support/server";
import { expect, expectAccessible, test } from "./support/test";

const LAMP_PAGE = `<title>Brass lamp</title><script type="application/ld+json">${JSON.stringify({
  "@type": "Product",
  name: "Brass lamp",
  brand: { name: "Acme" },
  offers: { price: "40.00", priceCurrency: "EUR" },
})}</script><p>In stock</p>`;
const shop = createServer((_request, response) =>
  response.setHeader("content-type", "text/html").end(LAMP_PAGE),
);
const shopUrl = await listenOnLoopback(shop.unref());
test.use({ serverEnv: { META_ALLOW_HOSTS: new URL(shopUrl).host } });

const allFinds = (groupId: string): { path: string } => ({
  path: `/groups/${groupId}?segment=finds`,
});

async function addCollection(page: Page, opener: string, name: string): Promise<void> {
  await button(page, opener).click();
  await field(page, "Name").fill(name);
  await button(page, "Create").click();
}

const openCollection = (page: Page, name: string): Promise<void> =>
  page.getByRole("button", { name: new RegExp(`^${name}, \\d`) }).click();

test("2. Offline find", async ({ newPerson, openDevice }) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("Lisbon trip");
  const [phone, tablet] = [
    await openDevice(ana, allFinds(id)),
    await openDevice(ana, allFinds(id)),
  ];
  for (const { page } of [phone, tablet])
    await expect(page.getByText("No finds yet")).toBeVisible();

  await phone.goOffline();
  await startAdding(phone.page, "Link");
  await field(phone.page, "Link").fill(`${shopUrl}/lamp`);
  await save(phone.page);
  await expect(findCard(phone.page, `${shopUrl}/lamp`)).toContainText("Pending");

  await phone.goOnline();
  // The five seconds are the specification's promise.
  await expect(tablet.page.getByTestId("find-card")).toHaveCount(1, { timeout: 5000 });
  await expect(findCard(tablet.page, "Brass lamp")).toContainText("€40 · Acme");
  await expect(findCard(phone.page, "Brass lamp")).not.toContainText("Pending");
});

test("3. Sub-collections", async ({ newPerson, openDevice }) => {
  const ana = await newPerson("Ana");
  const { page } = await openDevice(ana, {
    path: `/groups/${(await ana.createGroup("Lisbon trip")).id}`,
  });
  await addCollection(page, "Add collection", "Stay");
  await openCollection(page, "Stay");
  await addCollection(page, "Add sub-collection", "Hotels");
  await openCollection(page, "Hotels");
  await startAdding(page, "Link");
  await field(page, "Link").fill(`${shopUrl}/hotel`);
  await field(page, "Title").fill("Casa do Miradouro");
  await save(page);
  await expect(findCard(page, "Casa do Miradouro")).toBeVisible();
  await expect(page.getByRole("navigation", { name: "Breadcrumb" })).toHaveText(
    /Lisbon trip.*Stay.*Hotels/,
  );
  await expectAccessible(page);

  for (const name of ["Third", "Fourth", "Fifth"]) {
    await addCollection(page, "Add sub-collection", name);
    await openCollection(page, name);
  }
  await addCollection(page, "Add sub-collection", "Sixth");
  await expect(page.getByText("Collections nest at most 5 levels deep.")).toBeVisible();
  await expect.poll(async () => (await ana.pull("collections")).length).toBe(5);
});

test("4. Share from another app", async ({ newPerson, openDevice }) => {
  const ana = await newPerson("Ana");
  await ana.createGroup("Lisbon trip");
  const flat = await ana.createGroup("New flat");
  const lights = await ana.push("collections", { groupId: flat.id, name: "Lights" });
  const path = `/share?${new URLSearchParams({ text: `Nice lamp ${shopUrl}/lamp.` })}`;
  const { page } = await openDevice(ana, { path });
  await expect(field(page, "Link")).toHaveValue(`${shopUrl}/lamp`);
  await expect(field(page, "Note")).toHaveValue("Nice lamp");
  await expect(field(page, "Title")).toHaveValue("Brass lamp");

  await page.getByRole("button", { name: /^Save to/ }).click();
  await page.getByRole("checkbox", { name: "New flat" }).click();
  await page.getByRole("checkbox", { name: "Lights" }).click();
  await expectAccessible(page);
  await button(page, "Done").click();
  await save(page);
  await expect.poll(() => ana.pull("findCollections")).toMatchObject([{ collectionId: lights.id }]);
  expect(await ana.pull("finds")).toMatchObject([
    { title: "Brass lamp", source: "share", groupId: flat.id },
  ]);

  await page.goto(path);
  await expect(page.getByText("You've already saved this")).toBeVisible();
});

test("10. Conflicting edits", async ({ newPerson, openDevice }) => {
  const ana = await newPerson("Ana");
  const find = await ana.addFind((await ana.createGroup("Lisbon trip")).id, { title: "Original" });
  const at = { path: `/finds/${find.id}` };
  const [earlier, later] = [await openDevice(ana, at), await openDevice(ana, at)];
  for (const device of [earlier, later]) {
    await button(device.page, "Edit").click();
    await device.goOffline();
  }
  for (const [{ page }, title] of [
    [earlier, "Earlier edit"],
    [later, "Later edit"],
  ] as const) {
    await field(page, "Title").fill(title);
    await save(page);
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
  }

  await later.goOnline();
  await expect.poll(() => ana.pull("finds")).toMatchObject([{ title: "Later edit" }]);
  await earlier.goOnline();
  for (const { page } of [earlier, later])
    await expect(page.getByRole("heading", { name: "Later edit" })).toBeVisible();
});

test("bad input is named and nothing typed is lost; a page's details don't replace it", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("New flat");
  await ana.addFind(id, { title: "The first lamp", url: `${shopUrl}/lamp` });
  const { page } = await openDevice(ana, allFinds(id));
  await startAdding(page, "Product");
  await field(page, "Link").fill("javascript:alert(1)");
  await field(page, "Price").fill("1.299,00 €");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("http");
  await expectAccessible(page);
  await button(page, "Back").click();
  await button(page, "Keep editing").click();

  await field(page, "Link").fill(` ${shopUrl}/lamp?utm_source=mail `);
  await expect(field(page, "Brand")).toHaveValue("Acme");
  await expect(page.getByText("Already saved in New flat")).toBeVisible();
  await save(page);
  await expect(findCard(page, "Brass lamp")).toContainText("€1,299 ·");

  await findCard(page, "Brass lamp").click();
  await button(page, "Preview").click();
  await expect(page.frameLocator("iframe").getByText("In stock")).toBeVisible();
});

test("members react and move a find, and only its author or the owner deletes it", async ({
  newPerson,
  openDevice,
}) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id: groupId } = await ana.createGroup("Lisbon trip", ben);
  await ana.push("collections", { groupId, name: "Eat" });
  const find = await ana.addFind(groupId, { title: "Pastéis de Belém" });
  const owner = (await openDevice(ana, { path: `/finds/${find.id}` })).page;
  const { page } = await openDevice(ben, allFinds(groupId));

  await findCard(page, "Pastéis").click({ delay: 800 });
  await button(page, "Eat").click();
  await expect(button(owner, "Eat")).toBeVisible();
  await findCard(page, "Pastéis").click();
  await button(page, "👍").click();
  await button(owner, "👍 1").click();
  await expect(button(page, "👍 2")).toHaveAttribute("aria-pressed", "true");
  await expect(button(page, "Edit")).toHaveCount(0);
  await expectAccessible(page);

  await button(owner, "More actions").click();
  await button(owner, "Delete").click();
  await button(owner, "Delete find").click();
  await expect(page.getByText("This find is gone")).toBeVisible();
});

test("deleting a collection leaves its finds in Unsorted, sorted as asked", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { id: groupId } = await ana.createGroup("New flat");
  const sofas = await ana.push("collections", { groupId, name: "Sofas" });
  for (const [title, priceMinor] of [
    ["Cheap", 4000],
    ["Dear", 9000],
  ] as const) {
    const find = await ana.addFind(groupId, { title, priceMinor, currency: "EUR" });
    await ana.push("findCollections", { groupId, findId: find.id, collectionId: sofas.id });
  }
  const { page } = await openDevice(ana, { path: `/groups/${groupId}` });
  await button(page, "Options for Sofas").click();
  await button(page, "Delete").click();
  await button(page, "Delete collection").click();
  await button(page, "Unsorted, 2 finds").click();
  await button(page, "Sort: Newest").click();
  await page.getByRole("radio", { name: "Lowest price" }).click();
  const top = async (title: string): Promise<number> =>
    (await findCard(page, title).boundingBox())?.y ?? 0;
  await expect.poll(async () => (await top("Cheap")) < (await top("Dear"))).toBe(true);
});
