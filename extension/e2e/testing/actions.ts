import { expect } from "bun:test";
import type { Page } from "puppeteer-core";
import { eventually } from "./eventually";

/** Waits until the page shows the text. */
export function shows(page: Page, text: string): Promise<void> {
  return eventually(async () =>
    expect(await page.evaluate(() => document.body.innerText)).toContain(text),
  );
}

export function holds(page: Page, field: string, value: string): Promise<void> {
  return eventually(async () =>
    expect(await page.$eval(`[name=${field}]`, (input) => (input as HTMLInputElement).value)).toBe(
      value,
    ),
  );
}

/** Types over whatever the field holds. */
export async function type(page: Page, field: string, text: string): Promise<void> {
  await eventually(() =>
    page.$eval(`[name=${field}]`, (input) => {
      (input as HTMLInputElement).focus();
      (input as HTMLInputElement).select();
    }),
  );
  await page.keyboard.type(text);
}

/** Clicks the control with this label. */
export function press(page: Page, label: string): Promise<void> {
  return eventually(() =>
    page.$$eval(
      "button, label, [role=tab], :is(a, button, [role=link]) *",
      (controls, wanted) => {
        const control = controls.find(
          (each) => each.textContent === wanted && each.checkVisibility(),
        );
        if (!control) throw new Error(`Nothing is labelled ${wanted}`);
        (control as HTMLElement).click();
      },
      label,
    ),
  );
}
