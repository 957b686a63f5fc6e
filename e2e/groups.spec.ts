import { button, groupCard } from "./support/screens";
import { expect, expectAccessible, expectSyncBadge, test } from "./support/test";

test("1. First group", async ({ newPerson, openDevice }) => {
  const ana = await newPerson("Ana");
  const { page } = await openDevice(ana);
  await expect(page.getByText("Create your first group")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Create group").click();
  await page.getByLabel("Name").fill("Lisbon trip");
  await button(page, "Create").click();
  await expect(page.getByRole("heading", { name: "Lisbon trip" })).toBeVisible();
  await expect(button(page, "Add collection")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Back").click();
  await expect(groupCard(page, "Lisbon trip")).toBeVisible();
  await expectSyncBadge(page, "Synced");
  expect(await ana.pull("groups")).toMatchObject([{ name: "Lisbon trip" }]);
});

// A browser never gives access to contacts. The phone's refusal is in groups.test.tsx.
test("7. Contacts refused", async ({ newPerson, openDevice }) => {
  const { page } = await openDevice(await newPerson("Ana"), {
    path: "/groups/new",
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await page.getByLabel("Name").fill("New flat");
  await expectAccessible(page);
  await button(page, "Share invite link").click();
  const sheet = page.getByRole("dialog", { name: "Invite people" });
  await expect(sheet.getByRole("img", { name: "QR code" })).toBeVisible();
  await expectAccessible(page);
  await sheet.getByRole("button", { name: "Copy link" }).click();
  await expect(page.getByText("Link copied")).toBeVisible();
  const link = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  await page.keyboard.press("Escape");
  await expect(page.getByRole("heading", { name: "New flat" })).toBeVisible();

  const ben = await openDevice(await newPerson("Ben"), { path: link.pathname });
  await expect(ben.page.getByRole("heading", { name: "New flat" })).toBeVisible();
  await expectAccessible(ben.page);
  await button(ben.page, "Join").click();
  await expect(ben.page.getByText("2 members")).toBeVisible();
  await expect(page.getByText("2 members")).toBeVisible();
});

test("12. Removed member", async ({ newPerson, openDevice }) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const group = await ana.createGroup("Lisbon trip", ben);
  await ana.addFind(group.id, { title: "Rooftop bar" });
  const member = await openDevice(ben);
  await expect(groupCard(member.page, "Lisbon trip")).toContainText("Ana added Rooftop bar");
  await member.goOffline();

  const { page } = await openDevice(ana, { path: `/groups/${group.id}/settings` });
  await button(page, "Remove Ben").click();
  await expectAccessible(page);
  await button(page, "Remove").click();
  await expect.poll(() => ana.pull("memberships")).toHaveLength(1);
  await expect(groupCard(member.page, "Lisbon trip")).toBeVisible();

  await member.goOnline();
  await expect(member.page.getByText("You're no longer in “Lisbon trip”")).toBeVisible();
  await expect(member.page.getByText("Create your first group")).toBeVisible();
  await member.page.goto(`/groups/${group.id}`);
  await expect(member.page.getByText("You're not in this group")).toBeVisible();
});

test("a name is checked, and isn't dropped without a question", async ({
  newPerson,
  openDevice,
}) => {
  const { page } = await openDevice(await newPerson("Ana"));
  await button(page, "New group").click();
  await button(page, "Create").click();
  await expect(page.getByText("Name is required")).toBeVisible();
  await page.getByLabel("Name").fill("x".repeat(61));
  await expect(page.getByText("Name can have at most 60 characters")).toBeVisible();

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(page.getByLabel("Name")).toHaveValue("x".repeat(61));
  // The app holds this navigation back, so Playwright would wait for it for ever.
  page.goBack().catch(() => {});
  await button(page, "Discard").click();
  await expect(page.getByText("Create your first group")).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("a group made offline waits in the badge, and so does its invite", async ({
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  const device = await openDevice(ana);
  const { page } = device;
  await expectSyncBadge(page, "Synced");
  device.loseServer();
  await expectSyncBadge(page, "Offline");

  await button(page, "New group").click();
  await page.getByLabel("Name").fill("Bees");
  await button(page, "Share invite link").click();
  await expect(page.getByText("Making an invite needs the server")).toBeVisible();
  await expectSyncBadge(page, "Offline · 1 pending");

  await device.goOnline();
  await button(page, "Try again").click();
  await expect(page.getByTestId("invite-code")).toHaveText(/^\w{8}$/);
  await expectSyncBadge(page, "Synced");
});

test("joining takes a code as people type it, and a member can leave", async ({
  newPerson,
  openDevice,
}) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { code } = await ana.invite((await ana.createGroup("Lisbon trip")).id);
  const { page } = await openDevice(ben);
  await button(page, "Join with an invite").click();
  const field = page.getByLabel("Invite code or link");
  await field.fill("abc");
  await field.press("Enter");
  await expect(page.getByText("An invite code has 8 letters and digits")).toBeVisible();
  await field.fill("00000000");
  await expect(page.getByText("There is no invite with this code")).toBeVisible();
  await expectAccessible(page);

  await field.fill(` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase());
  await expect(page.getByRole("heading", { name: "Lisbon trip" })).toBeVisible();
  await button(page, "Join").click();
  await button(page, "Members").click();
  await expect(page.getByText("Ben (you)")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Leave group").click();
  await button(page, "Leave").click();
  await expect(page.getByText("Create your first group")).toBeVisible();
  await expect.poll(() => ana.pull("memberships")).toHaveLength(1);
});

test("unread counts follow a person across devices", async ({ newPerson, openDevice }) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const { id: groupId } = await ana.createGroup("Lisbon trip", ben);
  const [phone, laptop] = [await openDevice(ana), await openDevice(ana)];
  for (const text of ["Landed", "Where are you?"]) {
    await ben.push("messages", { groupId, authorId: ben.id, text, sentAt: Date.now() });
  }
  await expect(laptop.page.getByRole("img", { name: "2 unread" })).toBeVisible();
  await expect(laptop.page.getByText("Ben: Where are you?")).toBeVisible();
  await expectAccessible(laptop.page);

  await groupCard(phone.page, "Lisbon trip").click();
  await phone.page.getByRole("tab", { name: "Chat, 2 unread" }).click();
  await expect(laptop.page.getByRole("img", { name: "unread" })).toBeHidden();
});

test("the owner renames and deletes a group, for everyone", async ({ newPerson, openDevice }) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const group = await ana.createGroup("Lisbon trip", ben);
  const member = await openDevice(ben, { path: `/groups/${group.id}/settings` });
  await expect(member.page.getByText("Only the owner can change these")).toBeVisible();
  await button(member.page, "Open group").click();

  const { page } = await openDevice(ana, { path: `/groups/${group.id}` });
  await button(page, "Group settings").click();
  await page.getByRole("button", { name: "Rename" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Porto trip");
  await button(page, "Save").click();
  await expect(member.page.getByRole("heading", { name: "Porto trip" })).toBeVisible();

  await button(page, "Delete group").click();
  await button(page, "Delete for everyone").click();
  await expect(page.getByText("Create your first group")).toBeVisible();
  await expect(member.page.getByText("You're not in this group")).toBeVisible();
});

test("a sheet holds the keyboard's focus and gives it back", async ({ newPerson, openDevice }) => {
  const { page } = await openDevice(await newPerson("Ana"), { path: "/profile" });
  await button(page, "Sign out").press("Enter");
  const sheet = page.getByRole("dialog", { name: "Sign out?" });
  for (let presses = 0; presses < 5; presses++) {
    await expect(sheet.locator(":focus")).toHaveCount(1);
    await page.keyboard.press("Tab");
  }
  await page.keyboard.press("Escape");
  await expect(sheet).toBeHidden();
  await expect(button(page, "Sign out")).toBeFocused();
});

test("an unknown address leads back to Groups", async ({ newPerson, openDevice }) => {
  const { page } = await openDevice(await newPerson("Ana"), { path: "/no/such/page" });
  await expect(page.getByText("There's nothing here")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Go to Groups").click();
  await expect(page.getByText("Create your first group")).toBeVisible();
});
