import { domainOf } from "../links/address";
import { cut, text, webUrl } from "../records/fields";
import { LIMITS } from "../records/limits";
import { readAmazon } from "./amazon";
import { asBrand, labelledBrand, markedBrand } from "./brand";
import { readJsonLd } from "./jsonLd";
import { readLayout } from "./layout";
import { unreadLink } from "./linkMetadata";
import type { LinkMetadata } from "./linkMetadata";
import { localCurrency } from "./localCurrency";
import { readMicrodata } from "./microdata";
import { readOpenGraph } from "./openGraph";
import { all, firstAttribute, metaContent, squeezed, textOf } from "./page";
import type { Page } from "./page";
import { choosePrice } from "./price";
import { sellsOneThing, shownPrices } from "./shownPrices";

function fitted(value: string | null | undefined, max: number): string | null {
  return text("Text", max).safeParse(cut(value ?? "", max)).data ?? null;
}

/** "Lamp | Acme Shop" on Acme Shop's site is "Lamp". */
function withoutSiteName(title: string, names: (string | null)[]): string {
  const [, start, end = ""] = /^(.+) [|–—·•-] (.+)$/.exec(cut(title, 1000)) ?? [];
  const isSite = names.some((name) => name && squeezed(name) === squeezed(end));
  return start && isSite ? start : title;
}

function absoluteUrl(address: string | null | undefined, base: string): string | null {
  try {
    return address ? webUrl.parse(new URL(address, base).href) : null;
  } catch {
    return null;
  }
}

/** Reads a page by the same rules on the server and in the extension. */
export function readPage(page: Page, linkUrl = page.url): LinkMetadata {
  const tabTitle = textOf(all(page.root, "title").find((title) => !title.closest("svg")));
  const cardTitle = metaContent(page, "og:title", "twitter:title");
  const layout = readLayout(page, `${cardTitle ?? ""} ${tabTitle}`);
  const heading = textOf(layout.heading);

  // Amazon prints dozens of other products' prices, so only its own elements are believed.
  const amazon = readAmazon(page);
  const headline = `${heading} ${cardTitle ?? ""} ${tabTitle}`;
  const stated = amazon
    ? [amazon]
    : [readJsonLd(page, headline), readMicrodata(page, layout), readOpenGraph(page)];
  const products = stated.filter((product) => product !== null);
  const isProduct = products.length > 0 || sellsOneThing(page, layout);

  const local = localCurrency(page);
  const shown = isProduct && !amazon ? shownPrices(page, layout, local) : [];
  const price = choosePrice(
    products.flatMap((product) => product.prices),
    shown,
    local,
  );
  const brand =
    products.map((product) => asBrand(product.brand)).find(Boolean) ??
    (isProduct ? (labelledBrand(page, layout) ?? markedBrand(page, layout, heading)) : null);

  const base = absoluteUrl(firstAttribute(page, "base", "href"), page.url) ?? page.url;
  const images = [
    amazon?.image,
    metaContent(page, "og:image:secure_url"),
    metaContent(page, "og:image", "og:image:url"),
    ...products.map((product) => product.image),
    metaContent(page, "twitter:image", "twitter:image:src"),
    firstAttribute(page, 'link[rel="image_src"]', "href"),
  ];

  const unread = unreadLink(linkUrl);
  const site = metaContent(page, "og:site_name");
  const domain = domainOf(page.url);
  const siteNames = [site, domain, domain?.split(".")[0] ?? null];
  // Some sites put their own name in every page's card.
  const ownCardTitle = cardTitle === site ? null : cardTitle;
  // A review describes a product too, but neither sells it nor has its name as the heading.
  const subject = products.find(
    ({ name, prices }) => name && (prices.length > 0 || name === heading),
  );
  const titles = [
    amazon?.name,
    ownCardTitle,
    subject?.name,
    tabTitle,
    products[0]?.name,
    cardTitle,
    heading,
  ];
  const title = titles.find(Boolean);
  return {
    title: fitted(withoutSiteName(title ?? "", siteNames), LIMITS.title) ?? unread.title,
    imageUrl: images.map((image) => absoluteUrl(image, base)).find(Boolean) ?? null,
    site: fitted(site, LIMITS.title) ?? unread.site,
    priceMinor: price?.priceMinor ?? null,
    currency: price?.currency ?? null,
    brand: fitted(brand, LIMITS.brand),
  };
}
