import { nearestFirst } from "./layout";
import type { Layout } from "./layout";
import { all, lineage, squeezed, textOf, tidy } from "./page";
import type { Page, PageElement } from "./page";
import type { StatedProduct } from "./product";

const PRODUCT = '[itemtype*="/Product" i], [itemtype$="/Book" i], [typeof$="Product"]';

/** RDFa names the same properties with another attribute. */
const property = (...names: string[]): string =>
  names
    .map((name) => `[itemprop~="${name}" i], [property="${name}"], [property="schema:${name}"]`)
    .join(", ");

function valueOf(element: PageElement | undefined): string | null {
  if (!element) return null;
  const stated = element.getAttribute("content") ?? element.getAttribute("src");
  return tidy(stated) || textOf(element) || tidy(element.getAttribute("alt")) || null;
}

/** The product around the heading, or else the only one. Null on a page that lists several. */
function mainScope(page: Page, layout: Layout): Page["root"] | null {
  const products = all(page.root, PRODUCT);
  const aroundHeading = layout.heading && lineage(layout.heading);
  const around = aroundHeading?.find((ancestor) => products.includes(ancestor));
  if (around) return around;

  const candidates = nearestFirst(layout, products);
  const headline = squeezed(textOf(layout.heading));
  const named = candidates.find((product) =>
    all(product, property("name")).some(
      (name) => headline && squeezed(valueOf(name) ?? "") === headline,
    ),
  );
  if (named || candidates.length > 1) return named ?? null;
  return candidates[0] ?? page.root;
}

export function readMicrodata(page: Page, layout: Layout): StatedProduct | null {
  const scope = mainScope(page, layout);
  if (!scope) return null;
  const own = (...names: string[]): PageElement[] =>
    all(scope, property(...names)).filter(
      (element) => (element.closest(PRODUCT) ?? page.root) === scope,
    );

  const marked = own("price", "lowPrice");
  // A product's only price is its own, wherever the template puts it.
  const isOnlyOne = scope !== page.root && marked.length === 1;
  const prices = (isOnlyOne ? marked : nearestFirst(layout, marked)).flatMap((element) => {
    const amount = element.closest("del, s, strike") ? null : valueOf(element);
    const offer = element.parentElement?.closest("[itemscope], [typeof]") ?? scope;
    const [currency] = [...all(offer, property("priceCurrency")), ...own("priceCurrency")];
    return amount ? [{ amount, currency: valueOf(currency) }] : [];
  });
  if (scope === page.root && prices.length === 0) return null;

  const [brand] = [...own("brand"), ...own("manufacturer")];
  const [image] = own("image");
  return {
    name: null,
    image: image?.getAttribute("href") ?? valueOf(image),
    brand: valueOf(brand && (all(brand, property("name"))[0] ?? all(brand, "a")[0] ?? brand)),
    prices,
  };
}
