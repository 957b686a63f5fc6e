import { field } from "../support/finds";
import { unusedPhone } from "../support/person";
import { button } from "../support/screens";
import { test } from "./crowdedGroup";
import { inspect } from "./inspect";

test("signing in, and a new account's empty screens", async ({ server, openDevice }) => {
  const { page } = await openDevice(null);
  await inspect(page, "sign-in", "Welcome to Finds");
  await page.getByRole("radio", { name: "Phone" }).click();
  await field(page, "Phone number").fill("12");
  await button(page, "Send code").click();
  await page.getByRole("alert").waitFor();
  await inspect(page, "sign-in refused", "Phone number");
  const phone = unusedPhone();
  await field(page, "Phone number").fill(phone);
  await button(page, "Send code").click();
  await inspect(page, "sign-in code", "Enter your code");
  await field(page, "Code").fill(server.textedCode(phone));
  await button(page, "Sign in").click();
  await inspect(page, "sign-in name", "What's your name?");
  await field(page, "Name").fill("Ana");
  await button(page, "Continue").click();

  await inspect(page, "groups empty", "Create your first group");
  await page.getByRole("tab", { name: "Search" }).click();
  await inspect(page, "search empty", "Found by");
  await page.goto(`/share?url=${server.url}/lamp`);
  await inspect(page, "share without a group", "Create a group to save it in");
});

test("the profile", async ({ crowded }) => {
  const { page, goOffline } = await crowded.open("/profile");
  await inspect(page, "profile", "Last synced just now");
  await button(page, "Change name").click();
  await inspect(page, "profile rename", "Change name");
  await button(page, "Close").click();
  await page.getByRole("switch", { name: "Location tagging" }).click();
  await inspect(page, "profile location refused", "may not use your location");
  await page.getByRole("button", { name: /^Sign out Web browser/ }).click();
  await inspect(page, "profile device", "It stops syncing at once");
  await button(page, "Cancel").click();
  await goOffline();
  await inspect(page, "profile offline", "This list may be out of date");
  await button(page, "Delete account").click();
  await button(page, "Delete my account").click();
  await inspect(page, "profile delete offline", "Can't reach the server");
});

test("links that lead nowhere", async ({ crowded, openDevice }) => {
  const { page, context } = await crowded.open("/nowhere");
  await inspect(page, "missing page", "There's nothing here");
  const id = crypto.randomUUID();
  for (const [name, path, sign] of [
    ["group", `/groups/${id}`, "You're not in this group"],
    ["collection", `/groups/${crowded.groupId}/collections/${id}`, "This collection isn't here"],
    ["find", `/finds/${id}`, "This find is gone"],
    ["event", `/events/${id}`, "This event isn't here"],
    ["share", "/share", "Nothing was shared"],
  ] as const) {
    await page.goto(path);
    await inspect(page, `missing ${name}`, sign);
  }
  await (await context.newPage()).goto("/");
  await page.bringToFront();
  await inspect(page, "other tab", "Finds is open in another tab");

  const stranger = (await openDevice(null, { path: "/sign-in#token=used" })).page;
  await button(stranger, "Sign in").click();
  await stranger.getByRole("alert").waitFor();
  await inspect(stranger, "sign-in link used", "Almost there");
});
