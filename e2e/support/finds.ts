import type { Locator, Page } from "@playwright/test";
import { button } from "./screens";

export function findCard(page: Page, title: string): Locator {
  return page.getByTestId("find-card").filter({ hasText: title, visible: true });
}

export function field(page: Page, label: string): Locator {
  return page.getByRole("textbox", { name: label, exact: true });
}

/** From a group or a collection to the form for this type. */
export async function startAdding(page: Page, type: string): Promise<void> {
  await button(page, "Add").click();
  await button(page, type).click();
}

/** Waits until the form has closed. */
export async function save(page: Page): Promise<void> {
  await button(page, "Save").click();
  await button(page, "Save").waitFor({ state: "hidden" });
}

export async function chooseFile(
  page: Page,
  label: string,
  file: Parameters<Locator["setInputFiles"]>[0],
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, label).click(),
  ]);
  await chooser.setFiles(file);
}
