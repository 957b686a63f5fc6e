import { createHash } from "node:crypto";
import type { Page } from "@playwright/test";
import { button, createGroup, groupCard, signInByPhone } from "./support/screens";
import { startServer } from "./support/server";
import type { Server } from "./support/server";
import { expect, expectAccessible, expectSyncBadge, test } from "./support/test";

async function askByEmail(page: Page, server: Server): Promise<{ code: string; link: URL }> {
  await page.getByLabel("Email address").fill(" Ana@Example.org ");
  await button(page, "Send code").click();
  await expect(page.getByText("The code is printed in the server's terminal.")).toBeVisible();
  await expect.poll(() => server.output()).toContain("ana@example.org");
  const [, code = "", link = ""] = /: (\d{6}) or (\S+)/.exec(server.output()) ?? [];
  return { code, link: new URL(link) };
}

/** The names of everything that the origin keeps in files and in local storage. */
function storedNames(page: Page): Promise<string[]> {
  return page.evaluate(async () => [
    ...(await Array.fromAsync((await navigator.storage.getDirectory()).keys())),
    ...Object.keys(localStorage),
  ]);
}

test("a new person signs in by email code and gives a name", async ({ server, openDevice }) => {
  const device = await openDevice(null);
  const { page } = device;
  await button(page, "Send code").click();
  await expect(page.getByText("Email address is required")).toBeVisible();
  await page.getByLabel("Email address").fill("ana");
  await button(page, "Send code").click();
  await expect(page.getByRole("alert")).toContainText("Enter an address such as");
  await expectAccessible(page);
  const { code } = await askByEmail(page, server);

  const field = page.getByLabel("Code", { exact: true });
  await field.fill(code === "111111" ? "222222" : "111111");
  await field.press("Enter");
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await expectAccessible(page);

  await field.fill(code);
  await device.goOffline();
  await button(page, "Sign in").click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await device.goOnline();
  await button(page, "Try again").click();

  await page.getByLabel("Name").fill("Ana Silva");
  await button(page, "Continue").click();
  await expectSyncBadge(page, "Synced");
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByText("Ana Silva")).toBeVisible();
  await expect(page.getByText("ana@example.org")).toBeVisible();
  await expect(page.getByText("Web browser (this device)")).toBeVisible();
  await expectAccessible(page);
});

test("an invite opened while signed out continues in the mailed link's tab", async ({
  server,
  newPerson,
  openDevice,
}) => {
  const ben = await newPerson("Ben");
  const { code } = await ben.invite((await ben.createGroup("Lisbon trip")).id);
  const { page, context } = await openDevice(null, { path: `/join/${code}` });
  await expect(page.getByText("You've been invited to a group")).toBeVisible();
  const { link } = await askByEmail(page, server);

  const newTab = await context.newPage();
  await newTab.goto(link.pathname + link.hash);
  await expect(page.getByText("Finds is open in another tab")).toBeVisible();
  await button(newTab, "Sign in").click();
  await newTab.getByLabel("Name").fill("Ana");
  await button(newTab, "Continue").click();
  await button(newTab, "Join").click();
  await expect(newTab.getByText("2 members")).toBeVisible();
});

test("a share opened while signed out continues after sign-in", async ({
  server,
  newPerson,
  openDevice,
}) => {
  const ana = await newPerson("Ana");
  await ana.createGroup("Lisbon trip");
  const shared = `${server.url}/lamp?size=2&colour=red%20wine`;
  const path = `/share?url=${encodeURIComponent(shared)}`;
  const { page } = await openDevice(null, { path });
  await signInByPhone(page, server, ana.phone);
  await expect(page.getByRole("textbox", { name: "Link" })).toHaveValue(shared);
});

test("an ended session keeps its queue, for that person only", async ({
  server,
  newPerson,
  openDevice,
}) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  const device = await openDevice(ana);
  const { page } = device;
  await expectSyncBadge(page, "Synced");
  await device.goOffline();
  await createGroup(page, "Surprise party");

  const { deviceId } = await page.evaluate(() => JSON.parse(localStorage.account).session);
  await ana.call(`/devices/${deviceId}`, { method: "DELETE" });
  await device.goOnline();
  await expect(page.getByText("Your session has ended")).toBeVisible();

  await signInByPhone(page, server, ben.phone);
  await expectSyncBadge(page, "Synced");
  await expect(page.getByText("Create your first group")).toBeVisible();
  await page.getByRole("tab", { name: "Profile" }).click();
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();

  await signInByPhone(page, server, ana.phone);
  await expect(groupCard(page, "Surprise party")).toBeVisible();
  await expect.poll(() => ana.pull("groups")).toMatchObject([{ name: "Surprise party" }]);
  expect(await ben.pull("groups")).toEqual([]);
});

test("signing another device out ends it at once", async ({ newPerson, openDevice }) => {
  const ana = await newPerson("Ana");
  const { devices } = await ana.call<{ devices: { id: string }[] }>("/devices");
  await ana.call(`/devices/${devices[0]?.id}`, { method: "DELETE" });
  const lost = await openDevice(ana);
  await expectSyncBadge(lost.page, "Synced");

  const { page } = await openDevice(ana, { path: "/profile" });
  const signOutOther = page.getByRole("button", { name: "Sign out Web browser. Last synced" });
  await signOutOther.click();
  await button(page, "Sign it out").click();
  await expect(signOutOther).toBeHidden();
  await expect(lost.page.getByText("Your session has ended")).toBeVisible();
});

test("sign-out warns about unsent changes, then leaves nothing behind", async ({
  newPerson,
  openDevice,
}) => {
  const device = await openDevice(await newPerson("Ana"));
  const { page } = device;
  await expectSyncBadge(page, "Synced");
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByText("Web browser (this device)")).toBeVisible();
  await device.goOffline();
  await button(page, "Change name").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Ana Silva");
  await button(page, "Save").click();

  await button(page, "Sign out").click();
  await expect(page.getByText("1 change hasn't reached the server yet")).toBeVisible();
  await button(page, "Sign out anyway").click();
  await expect(page.getByText("Welcome to Finds")).toBeVisible();
  await expect.poll(() => storedNames(page)).toEqual([]);
});

test("deleting the account takes its groups with it", async ({ newPerson, openDevice }) => {
  const [ana, ben] = [await newPerson("Ana"), await newPerson("Ben")];
  await ana.createGroup("Lisbon trip", ben);
  const { page } = await openDevice(ana, { path: "/profile" });
  await button(page, "Delete account").click();
  await button(page, "Delete my account").click();
  await expect(page.getByText("Welcome to Finds")).toBeVisible();
  await expect.poll(() => storedNames(page)).toEqual([]);
  expect(await ben.pull("groups")).toEqual([]);
});

test("the chosen theme outlasts a restart", async ({ newPerson, openDevice }) => {
  const { page } = await openDevice(await newPerson("Ana"), { path: "/profile" });
  await page.getByRole("radio", { name: "Dark" }).press("Space");
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(23, 19, 14)");
  await page.reload();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await expectAccessible(page);
});

test("the demo opens signed in and stores nothing", async ({ page }) => {
  const demo = await startServer({}, ["src/demo/main.ts"]);
  try {
    await page.goto(demo.url);
    await expect(groupCard(page, "Lisbon trip")).toBeVisible();
    await page.getByRole("tab", { name: "Profile" }).click();
    await expect(page.getByText("Demo: nothing is stored")).toBeVisible();
    expect(await storedNames(page)).toEqual([]);
  } finally {
    await demo.stop();
  }
});

test.describe("with Google configured", () => {
  test.use({ serverEnv: { GOOGLE_WEB_CLIENT_ID: "web-client" } });

  test("the pop-up's token goes to the server with its nonce", async ({
    newPerson,
    openDevice,
  }) => {
    const reply = { ...(await (await newPerson("Ana")).signIn()), isNewAccount: false };
    const { page } = await openDevice(null);
    // Stands in for Google, answering at once with the request's nonce as the token.
    await page.evaluate(() => {
      const open = window.open.bind(window);
      window.open = (address, ...rest) => {
        const asked = Object.fromEntries(new URL(String(address)).searchParams);
        return open(`${asked.redirect_uri}#state=${asked.state}&id_token=${asked.nonce}`, ...rest);
      };
    });
    await page.route("/auth/oauth", (route) => route.fulfill({ json: reply }));
    const posted = page.waitForRequest("/auth/oauth");
    await expect(button(page, "Continue with Apple")).toBeHidden();
    await button(page, "Continue with Google").click();

    const { provider, idToken, nonce } = (await posted).postDataJSON();
    expect([provider, idToken]).toEqual([
      "google",
      createHash("sha256").update(nonce).digest("hex"),
    ]);
    await expectSyncBadge(page, "Synced");
  });
});
