import type { Locator, Page } from "@playwright/test";
import { button } from "../support/screens";
import { expect } from "../support/test";

export const searchBox = (page: Page): Locator =>
  page.getByRole("searchbox", { name: "Search finds" });
export const cards = (page: Page): Locator =>
  page.getByTestId("find-card").filter({ visible: true });

export async function openFilter(page: Page, chip: string): Promise<Locator> {
  await button(page, chip).click();
  return page.getByRole("dialog", { name: chip });
}

export function showFinds(sheet: Locator, count?: number): Promise<void> {
  return button(sheet, new RegExp(`^Show ${count ?? "\\d+"} finds?$`)).click();
}

export async function expectCount(page: Page, count: number): Promise<void> {
  const label = new RegExp(`^${count} finds?$`);
  await expect(page.getByRole("status").filter({ hasText: label })).toBeVisible();
}

/** From the top down. */
export async function expectFinds(page: Page, titles: string[]): Promise<void> {
  await expectCount(page, titles.length);
  await expect(cards(page)).toHaveCount(titles.length);
  await expect(cards(page)).toContainText(titles);
}
