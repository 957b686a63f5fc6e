import { decodeHTMLStrict } from "entities/lib/decode.js";
import { all, squeezed, tidy } from "./page";
import type { Page } from "./page";
import type { StatedPrice, StatedProduct } from "./product";

type Node = Record<string, unknown>;

const PRODUCT_TYPE = /(^|\/|:)((Individual)?Product(Group|Model)?|Book|Car|Vehicle|VideoGame)$/i;
const FORMER_PRICE = /ListPrice|Strikethrough|MSRP|SRP|Installment|Downpayment/i;
/** Lists such as `itemListElement` and `isRelatedTo` hold other pages' products. */
const OWN_CONTENT = ["@graph", "mainEntity", "object"];

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value.flat() : [value]);
const isNode = (value: unknown): value is Node => typeof value === "object" && value !== null;

/** A script's content isn't decoded by the parser, yet templates escape it as HTML. */
function stringOf(value: unknown): string | null {
  const [first] = listOf(value);
  if (typeof first === "number") return String(first);
  return typeof first === "string" ? tidy(decodeHTMLStrict(first)) || null : null;
}

/** Forgives what templates commonly leave: wrappers, line breaks, `\'`, last commas. */
function parseScript(script: string): unknown {
  const json = script
    .replace(/\p{Cc}/gu, " ")
    .replace(/(\/[/*] ?)?<!\[CDATA\[( ?\*\/)?|(\/[/*] ?)?\]\]>( ?\*\/)?|<!--|-->/g, "")
    .replace(/\\(.)/g, (escape, next: string) => (/["\\/bfnrtu]/.test(next) ? escape : next))
    .trim()
    .replace(/;$/, "")
    .replace(/,\s*([}\]])/g, "$1");
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function nodesIn(value: unknown, depth = 0): Node[] {
  if (depth > 3) return [];
  return listOf(value)
    .filter(isNode)
    .flatMap((node) => [node, ...OWN_CONTENT.flatMap((key) => nodesIn(node[key], depth + 1))]);
}

/** Reads a property's nodes, following references such as `{"@id": "#brand"}`. */
type Linked = (value: unknown) => Node[];

function pricesOf(offer: Node, linked: Linked): StatedPrice[] {
  const specifications = linked(offer.priceSpecification).filter(
    ({ priceType, validForMemberTier }) =>
      !validForMemberTier && !FORMER_PRICE.test(stringOf(priceType) ?? ""),
  );
  return [offer, ...specifications, ...linked(offer.offers)].flatMap((node) => {
    const amount = stringOf(node.price ?? node.Price) ?? stringOf(node.lowPrice);
    const currency = stringOf(node.priceCurrency ?? offer.priceCurrency);
    return amount ? [{ amount, currency }] : [];
  });
}

/** The variant that the address selects comes first, and what is sold out last. */
function offersOf(products: Node[], page: Page, linked: Linked): Node[] {
  const selected = page.url.split(/[?#]/)[1]?.split("&") ?? [];
  const rank = (offer: Node): number => {
    const variant = stringOf(offer.url)?.split(/[?#]/)[1]?.split("&");
    if (variant?.every((pair) => selected.includes(pair))) return 0;
    return /OutOfStock|SoldOut|Discontinued/i.test(stringOf(offer.availability) ?? "") ? 2 : 1;
  };
  return products
    .flatMap((product) => [product, ...linked(product.hasVariant)])
    .flatMap((variant) => linked(variant.offers ?? variant.Offers))
    .sort((a, b) => rank(a) - rank(b));
}

/** The product that the page is about. A page that lists several and names none has none. */
export function readJsonLd(page: Page, headline: string): StatedProduct | null {
  const nodes = all(page.root, 'script[type*="ld+json" i]').flatMap((script) =>
    nodesIn(parseScript(script.textContent ?? "")),
  );
  const byId = new Map(nodes.map((node) => [node["@id"], node]));
  const linked: Linked = (value) =>
    listOf(value)
      .filter(isNode)
      .map((node) => (node["@id"] ? { ...byId.get(node["@id"]), ...node } : node));
  const named = (value: unknown, key: string): string | null =>
    stringOf(value) ?? stringOf(linked(value)[0]?.[key]);

  const products = nodes.filter(
    (node) =>
      node.offers || listOf(node["@type"]).some((type) => PRODUCT_TYPE.test(stringOf(type) ?? "")),
  );
  const nameOf = (node: Node): string => squeezed(stringOf(node.name) ?? "");
  const inHeadline = products.filter((node) => squeezed(headline).includes(nameOf(node)));
  const isList = new Set(products.map(nameOf)).size > 2;
  // Review widgets and variants describe the same product again, each knowing a part.
  const own = inHeadline.some((node) => node.offers) || isList ? inHeadline : products;
  if (own.length === 0) return null;

  const first = (read: (node: Node) => string | null): string | null =>
    own.map(read).find(Boolean) ?? null;
  return {
    name: first((node) => stringOf(node.name)),
    image: first((node) => named(node.image, "url") ?? named(node.image, "contentUrl")),
    brand: first((node) => named(node.brand, "name") ?? named(node.manufacturer, "name")),
    prices: offersOf(own, page, linked).flatMap((offer) => pricesOf(offer, linked)),
  };
}
