import { join } from "node:path";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, test } from "../support/test";

const SMALL_PHONE = { width: 360, height: 740 };

/** Names of whatever is cut off by the screen's side, outside maps and rows that scroll sideways. */
function overhanging(): string[] {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("[dir=auto], button, input, textarea")]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Names of date fields narrower than their date, which can't be scrolled as typed text can. */
function squeezedDates(): (string | null)[] {
  return [...document.querySelectorAll<HTMLElement>("input[type=date]")]
    .filter((input) => {
      const [width, { minWidth }] = [input.offsetWidth, input.style];
      input.style.minWidth = "max-content";
      const needed = input.offsetWidth;
      input.style.minWidth = minWidth;
      return width < needed;
    })
    .map((input) => input.ariaLabel);
}

/** A browser has no large-text setting for sizes in pixels, so this scales each size in use. */
function largeTextRules(): string {
  const rules = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule)
    .filter(({ style }) => style.length === 1);
  const styled = [...rules, ...document.querySelectorAll<HTMLElement>("[style]")];
  const scaled = styled.flatMap((holder) =>
    ["font-size", "line-height"].flatMap((size) => {
      const value = holder.style.getPropertyValue(size);
      const selector =
        "selectorText" in holder ? holder.selectorText : `[style*="${size}: ${value}"]`;
      return value.endsWith("px") ? `${selector}{${size}:calc(${value}*1.6)!important}` : [];
    }),
  );
  return [...new Set(scaled)].join("");
}

/** With `SCREENSHOTS=<folder>`, the tour also leaves pictures to look through. */
async function photograph(page: Page, name: string, variant: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(folder, variant, `${name}.png`) });
}

/**
 * Checks what is on screen in both themes on a small phone, and with large text.
 * It first waits for `sign`, a text that only this state shows.
 */
export function inspect(page: Page, name: string, sign: string | RegExp): Promise<void> {
  return test.step(name, async () => {
    await expect(page.getByText(sign).filter({ visible: true }).first()).toBeVisible();
    const usual = page.viewportSize() ?? SMALL_PHONE;
    await expectAccessible(page);
    await photograph(page, name, "light");

    await page.setViewportSize({ width: 1280, height: 800 });
    await photograph(page, name, "wide");

    await page.setViewportSize(SMALL_PHONE);
    await page.emulateMedia({ colorScheme: "dark" });
    await expect(page.getByRole("main", { includeHidden: true }).last()).toHaveCSS(
      "background-color",
      "rgb(23, 19, 14)",
    );
    await expectAccessible(page, ["color-contrast"]);
    await photograph(page, name, "dark");

    await page.emulateMedia({ colorScheme: "light" });
    const largeText = await page.addStyleTag({ content: await page.evaluate(largeTextRules) });
    await expect.poll(() => page.evaluate(overhanging)).toEqual([]);
    await expect.poll(() => page.evaluate(squeezedDates)).toEqual([]);
    await photograph(page, name, "large");
    await largeText.evaluate((style: Element) => style.remove());
    await page.setViewportSize(usual);
  });
}
