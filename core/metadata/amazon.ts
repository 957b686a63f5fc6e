import { all, firstAttribute, textOf } from "./page";
import type { Page } from "./page";
import type { StatedProduct } from "./product";

/** The price to pay in each generation of the layout. Struck and per-unit ones are `a-text-price`. */
const PRICES = [
  "#corePrice_feature_div .a-price:not(.a-text-price) .a-offscreen",
  ".priceToPay .a-offscreen, .apexPriceToPay .a-offscreen",
  "#priceblock_dealprice, #priceblock_saleprice",
  "#priceblock_ourprice, #priceblock_pospromoprice",
  "#price_inside_buybox, #newBuyBoxPrice",
  "#buyNewSection .offer-price, #buybox #price, #kindle-price",
  "#tmmSwatches .selected .a-color-price, #tmmSwatches .selected .slot-price",
];

const BYLINES = [
  /^[\p{L} ]{2,12}: ?(.+)$/u,
  /^Visit the (.+) Store$/i,
  /^Besuchen? (?:Sie )?den (.+)-Store$/i,
  /^(?:Visiter la boutique|Visita lo Store di|Visita la tienda de|Visite a loja|Odwiedź sklep|Besök) (.+)$/i,
  /^De (.+) Store openen$/i,
  /^(.+)のストアを表示$/,
];

/** Amazon's shops have no structured data, and the same element ids in every country. */
export function readAmazon(page: Page): StatedProduct | null {
  const first = (selector: string): string | null =>
    all(page.root, selector).map(textOf).find(Boolean) ?? null;
  const name = first("#productTitle, #ebooksProductTitle");
  if (!name || all(page.root, "#dp, #dp-container, #ASIN").length === 0) return null;

  // On books and music the byline is a `div` of authors.
  const byline = first("a#bylineInfo") ?? "";
  const image = "#landingImage, #imgBlkFront";
  return {
    name,
    image: firstAttribute(page, image, "data-old-hires") ?? firstAttribute(page, image, "src"),
    brand:
      BYLINES.map((pattern) => pattern.exec(byline)?.[1]).find(Boolean) ??
      first(".po-brand td:last-child"),
    prices: PRICES.flatMap((selector) => {
      const [amount] = first(selector)?.split(" - ") ?? [];
      return amount ? [{ amount, currency: null }] : [];
    }),
  };
}
