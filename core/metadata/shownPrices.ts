import { groupBy } from "../lists";
import { splitPrice } from "../money/prices";
import type { Price } from "../money/prices";
import { nearestFirst } from "./layout";
import type { Layout } from "./layout";
import { all, lineage, namesOf, textOf } from "./page";
import type { Page, PageElement } from "./page";
import { priceInLine } from "./priceInLine";

const PRICE_NAMES = [
  "price",
  "prix",
  "preis",
  "precio",
  "prezzo",
  "preco",
  "prijs",
  "pris",
  "cena",
  "fiyat",
];
const PRICE_BOXES = [
  ...PRICE_NAMES.flatMap((name) => [`[class*="${name}" i]`, `[id*="${name}" i]`]),
  '[data-testid*="price" i]',
  '[data-test*="price" i]',
].join(", ");

/** A former price, a saving, a rate or a charge. OpenCart's `price-old-live` is a normal price. */
const NOT_TO_PAY =
  /\b(old(?! live)\w*|was|before|previous|original|compare|strike\w*|crossed|through|barre|rrp|msrp|uvp|list ?price|save|savings?|shipping|delivery|per|unit price|install?ments?|month\w*|price tax|excl\w*|ex (vat|tax)|hidden)\b/;
const NOT_TO_PAY_WORDS =
  /\b(was|rrp|msrp|uvp|statt|save|off|shipping|delivery|over|month|mo|ex(cl)?\.? vat)\b|\/ ?(kg|l|100)\b/i;

const CURRENT = /\b(new|now|sale|special|final|current|actual)\b/;
const STRUCK_OR_ELSEWHERE =
  'del, s, strike, [style*="line-through"], [hidden], a[href]:not([href^="#"])';
const LONGEST_LINE = 50;

const countAmounts = (shown: { price: Price }[]): number =>
  new Set(shown.map(({ price }) => price.priceMinor)).size;

/** "$19<sup>99</sup>" reads as "$1999", so a line whose number spans elements isn't trusted. */
function lineOf(element: PageElement): string {
  const line = textOf(element);
  if (line.length > LONGEST_LINE) return "";
  const hidesDecimals = all(element, "*").some((part) => {
    const cents = /^\d\d$/.exec(textOf(part))?.[0];
    return cents && new RegExp(`\\d${cents}(?!\\d)`).test(line);
  });
  return hidesDecimals ? "" : line;
}

function pricesToPay(
  elements: PageElement[],
  layout: Layout,
  localCurrency: string | null,
): Price[] {
  const shown = elements.flatMap((element) => {
    const price = priceInLine(lineOf(element), localCurrency);
    if (!price || layout.isAside(element) || element.closest(STRUCK_OR_ELSEWHERE)) return [];
    const close = layout.branchOf(element).slice(0, 3);
    const names = close.map(namesOf);
    // Words such as "Was" often stand just outside the element with the number.
    const labels = close.map(textOf).filter((text) => priceInLine(text, localCurrency));
    const isToPay =
      all(element, "del, s, strike").length === 0 &&
      !labels.some((text) => NOT_TO_PAY_WORDS.test(text)) &&
      !names.some((name) => NOT_TO_PAY.test(name)) &&
      // A box says no more than the element inside it that holds the number.
      !all(element, "*").some((part) => priceInLine(textOf(part), localCurrency));
    const rank = layout.levelsFromHeading(element) - (CURRENT.test(names.join(" ")) ? 0.5 : 0);
    return isToPay ? [{ price, rank, look: names.join(">") }] : [];
  });

  // Several amounts that all look alike are a list of products.
  const byLook = groupBy(shown, ({ look }) => look);
  const single = shown.filter(({ look }) => countAmounts(byLook.get(look) ?? []) <= 2);
  const best = Math.min(...single.map(({ rank }) => rank));
  return single.filter(({ rank }) => rank === best).map(({ price }) => price);
}

/** The prices that a reader would take for this product's. Several are equally likely. */
export function shownPrices(page: Page, layout: Layout, localCurrency: string | null): Price[] {
  const boxes = all(page.root, PRICE_BOXES).filter((box) => textOf(box).length < 300);
  const inBoxes = [...new Set(boxes.flatMap((box) => [box, ...all(box, "*")]))];
  const named = pricesToPay(inBoxes, layout, localCurrency);
  if (named.length > 0) return named;

  // Generated class names say nothing, so a bare price beside the heading has to do.
  const [, ...around] = layout.heading ? lineage(layout.heading).slice(0, 4) : [];
  const panel = around.reverse().find((ancestor) => textOf(ancestor).length < 1000);
  const bare = panel ? all(panel, "*").filter((element) => splitPrice(textOf(element))) : [];
  return pricesToPay(bare, layout, localCurrency);
}

const BUY_BUTTON =
  /\b(add ?(to|2) ?(cart|basket|bag)|(cart|basket) add|add cart|buy (now|button|btn)|(button|btn) (buy|cart))\b/;

/** Whether the page offers to buy one thing: a list has such a button for each. */
export function sellsOneThing(page: Page, layout: Layout): boolean {
  const buttons = all(page.root, "button, input, a").filter((control) => {
    const action =
      control.getAttribute("type") === "submit" && control.closest("form")?.getAttribute("action");
    const words = [namesOf(control), control.getAttribute("name"), action, textOf(control)].join(
      " ",
    );
    return BUY_BUTTON.test(words.toLowerCase().replace(/[-_/]/g, " "));
  });
  const levels = nearestFirst(layout, buttons).map((button) => layout.levelsFromHeading(button));
  const nearest = levels.filter((level) => level === levels[0]).length;
  return nearest >= 1 && nearest <= 2;
}
