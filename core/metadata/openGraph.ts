import { metaContent } from "./page";
import type { Page } from "./page";
import type { StatedProduct } from "./product";

const PRICE_TAGS = ["product:sale_price", "product:price", "og:price", "og:product:price"];

export function readOpenGraph(page: Page): StatedProduct | null {
  const currency = metaContent(page, ...PRICE_TAGS.map((tag) => `${tag}:currency`));
  const prices = PRICE_TAGS.flatMap((tag) => {
    const amount = metaContent(page, `${tag}:amount`, tag);
    return amount ? [{ amount, currency }] : [];
  });
  const brand = metaContent(page, "product:brand", "og:brand", "og:product:brand");
  const isProduct = /product(?!\.group)/i.test(metaContent(page, "og:type") ?? "");
  return isProduct || prices.length > 0 ? { name: null, image: null, brand, prices } : null;
}
