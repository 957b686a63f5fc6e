import type { Locator, Page } from "@playwright/test";
import type { Person } from "./support/person";
import { expect, expectAccessible, test } from "./support/test";

const chatOf = (groupId: string): { path: string } => ({ path: `/groups/${groupId}?segment=chat` });
const composer = (page: Page): Locator => page.getByRole("textbox", { name: "Message" });
const message = (page: Page, text: string): Locator =>
  page.getByTestId("message").filter({ hasText: text });

async function say(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await composer(page).press("Enter");
  await expect(message(page, text)).toBeVisible();
}

/** From the top of the screen down. The list is inverted, so the newest is first in the document. */
async function expectChat(page: Page, texts: string[]): Promise<void> {
  await expect(page.getByTestId("message-text")).toHaveText(texts.toReversed());
}

async function post(person: Person, groupId: string, text: string): Promise<void> {
  await person.push("messages", { groupId, text, authorId: person.id, sentAt: Date.now() });
}

test("messages queued offline send in order, and everyone sees the same order", async ({
  newPerson,
  openDevice,
}) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id } = await ana.createGroup("Lisbon trip", ben);
  const [anas, bens] = [await openDevice(ana, chatOf(id)), await openDevice(ben, chatOf(id))];
  await expect(anas.page.getByText("No messages yet")).toBeVisible();

  await anas.goOffline();
  for (const text of ["One", "Two", "Three"]) await say(anas.page, text);
  await expect(anas.page.getByText("Queued")).toHaveCount(3);
  await expect(anas.page.getByText("Messages will send later")).toBeVisible();
  await expectAccessible(anas.page);
  await say(bens.page, "Meanwhile");
  await expect(bens.page.getByText("Queued")).toHaveCount(0);

  await anas.goOnline();
  for (const { page } of [anas, bens]) await expectChat(page, ["Meanwhile", "One", "Two", "Three"]);
  await expect(anas.page.getByText("Queued")).toHaveCount(0);
});

test("a message whose acknowledgement is lost isn't doubled", async ({ newPerson, openDevice }) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("Lisbon trip");
  const { page } = await openDevice(ana, chatOf(id));
  await expect(composer(page)).toBeVisible();
  const seen = { ready: false, lostAcks: 0 };
  await page.routeWebSocket(/socket/, (device) => {
    device.connectToServer().onMessage((said) => {
      if (String(said).includes("message.ack") && seen.lostAcks++ === 0) return void device.close();
      device.send(said);
      seen.ready = true;
    });
  });
  await page.reload();
  await expect.poll(() => seen.ready).toBe(true);

  await say(page, "Only once");
  await expect(page.getByText("Queued")).toHaveCount(0);
  expect(seen.lostAcks).toBeGreaterThan(0);
  await expectChat(page, ["Only once"]);
  expect(await ana.pull("messages")).toHaveLength(1);
});

test("after three failed attempts a message can be retried or deleted", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("Lisbon trip");
  const { page } = await openDevice(ana, chatOf(id));
  await expect(composer(page)).toBeVisible();
  let attempts = 0;
  await page.routeWebSocket(/socket/, (device) => device.close());
  await page.route("**/sync/push", (route) => {
    if (route.request().postData()?.includes("Keep me")) attempts++;
    return route.fulfill({
      status: 500,
      json: { error: { code: "internal", message: "Broken." } },
    });
  });
  await page.reload();

  for (const text of ["Keep me", "Drop me"]) await say(page, text);
  await expect(page.getByText("Failed to send")).toHaveCount(2);
  expect(attempts).toBe(3);
  await expectAccessible(page);

  await page.unroute("**/sync/push");
  await message(page, "Drop me").getByRole("button", { name: "Delete" }).click();
  await page.getByRole("button", { name: "Delete message" }).click();
  await message(page, "Keep me").getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText(/Failed to send|Queued/)).toHaveCount(0);
  await expectChat(page, ["Keep me"]);
  expect(await ana.pull("messages")).toMatchObject([{ text: "Keep me" }]);
});

test("reading the chat on one device clears the unread count on the others", async ({
  newPerson,
  openDevice,
}) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id } = await ana.createGroup("Lisbon trip", ben);
  const path = `/groups/${id}`;
  const [phone, laptop] = [await openDevice(ben, { path }), await openDevice(ben, { path })];
  for (const text of ["Flights are booked", "Now for a hotel"]) await post(ana, id, text);
  const chatTab = (page: Page): Locator => page.getByRole("tab", { name: "Chat" });
  for (const { page } of [phone, laptop]) await expect(chatTab(page)).toHaveText(/Chat\s*2/);

  await chatTab(phone.page).click();
  await expect(message(phone.page, "Flights are booked")).toContainText("New messages");
  await expect(chatTab(laptop.page)).toHaveText("Chat");

  await phone.page.getByRole("tab", { name: "Events" }).click();
  await post(ana, id, "Anyone?");
  for (const { page } of [phone, laptop]) await expect(chatTab(page)).toHaveText(/Chat\s*1/);
});

test("the composer keeps what was typed, and refuses too much without losing it", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("Lisbon trip");
  const { page } = await openDevice(ana, chatOf(id));
  await composer(page).pressSequentially("First");
  await composer(page).press("Shift+Enter");
  await composer(page).pressSequentially("second");
  await page.getByRole("tab", { name: "Events" }).click();
  await page.getByRole("tab", { name: "Chat" }).click();
  await expect(composer(page)).toHaveValue("First\nsecond");

  const tooLong = "word ".repeat(2001);
  await composer(page).fill(tooLong);
  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByText("Message can have at most 10000 characters")).toBeVisible();
  await expect(composer(page)).toHaveValue(tooLong);
});

test("links are tappable, other text stays text, and the owner can delete a message", async ({
  newPerson,
  openDevice,
}) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id } = await ana.createGroup("Lisbon trip", ben);
  const text = "<b>Look</b> (https://stay.example/Belém_(Lisbon)), not javascript:alert(1)";
  await post(ben, id, text);
  const { page } = await openDevice(ana, chatOf(id));
  await expectChat(page, [text]);
  const link = page.getByTestId("message").getByRole("link");
  await expect(link).toHaveAttribute("href", /^https:\/\/stay\.example\/Bel.+m_\(Lisbon\)$/);
  await expect(link).toHaveAttribute("target", "_blank");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Options for Ben's message" }).press("Enter");
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await page.getByRole("button", { name: "Delete message" }).click();
  await expect(page.getByText("No messages yet")).toBeVisible();
  await expect.poll(() => ben.pull("messages")).toEqual([]);
});

test("a long chat opens at its end and scrolls back to its start", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const { id } = await ana.createGroup("Lisbon trip");
  for (let turn = 1; turn <= 160; turn++) await post(ana, id, `Line ${turn}.`);
  const { page } = await openDevice(ana, chatOf(id));
  await expect(message(page, "Line 160.")).toBeInViewport();
  await expect(message(page, "Line 1.")).toHaveCount(0);

  await page.getByTestId("chat").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(message(page, "Line 1.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await post(ana, id, "A newcomer\n".repeat(20));
  await page.getByRole("button", { name: "Show the latest messages" }).click();
  await expect(message(page, "A newcomer")).toBeInViewport();
});

test("a comment reaches the others and is found by search", async ({ newPerson, openDevice }) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id } = await ana.createGroup("Lisbon trip", ben);
  const find = await ana.addFind(id, { title: "The Tile House" });
  await ana.addFind(id, { title: "Hotel Sete Colinas" });
  const anas = await openDevice(ana, { path: `/finds/${find.id}` });
  const bens = await openDevice(ben, { path: "/search" });
  await expect(bens.page.getByTestId("find-card")).toHaveCount(2);

  await anas.page.getByRole("textbox", { name: "Add a comment" }).fill("The pool is unheated");
  await anas.page.getByRole("button", { name: "Send" }).click();
  await expect(message(anas.page, "The pool is unheated")).toBeVisible();
  await expectAccessible(anas.page);

  await bens.page.getByLabel("Search finds").fill("unheat");
  await expect(bens.page.getByTestId("find-card")).toHaveText([
    /The Tile House.*The pool is unheated/,
  ]);
});
