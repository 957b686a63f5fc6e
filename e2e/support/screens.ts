import type { Locator, Page } from "@playwright/test";
import type { Server } from "./server";

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole("button", { name, exact: true });
}

export function groupCard(page: Page, name: string): Locator {
  return page.getByRole("link", { name });
}

/** From the Groups tab, and back to it. */
export async function createGroup(page: Page, name: string): Promise<void> {
  await button(page, "New group").click();
  await page.getByLabel("Name").fill(name);
  await button(page, "Create").click();
  await page.getByRole("heading", { name }).waitFor();
  await button(page, "Back").click();
}

export async function signInByPhone(page: Page, server: Server, phone: string): Promise<void> {
  await page.getByRole("radio", { name: "Phone" }).click();
  await page.getByLabel("Phone number").fill(phone);
  await button(page, "Send code").click();
  const code = page.getByLabel("Code", { exact: true });
  await code.waitFor();
  await code.fill(server.textedCode(phone));
  await button(page, "Sign in").click();
}
