import { describe, expect, test } from "bun:test";
import type { LinkMetadata } from "@finds/core/metadata/linkMetadata";
import { readPage } from "@finds/core/metadata/readPage";
import { findFields } from "@finds/core/records/schemas";
import * as fc from "fast-check";
import { parseHtml } from "./parseHtml";

const read = (html: string, url = "https://shop.example/lamp"): LinkMetadata =>
  readPage(parseHtml({ url, bytes: Buffer.from(html) }));

function priceOf(html: string, url?: string): string | null {
  const { priceMinor, currency } = read(html, url);
  return priceMinor === null ? null : `${priceMinor} ${currency}`;
}

const jsonLd = (data: unknown): string =>
  `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
const offer = (price: unknown, priceCurrency = "EUR"): object => ({ price, priceCurrency });
const product = (fields: object): string => jsonLd({ "@type": "Product", ...fields });
const tag = (name: string, content: string): string =>
  `<meta property="${name}" content="${content}">`;
const shopPage = (body: string): string =>
  `<title>Arc lamp</title><main><h1>Arc lamp</h1>${body}<button>Add to cart</button></main>`;

describe("titles and images", () => {
  test("entities are decoded once", () => {
    expect(read("<title>Bed &amp; Ana&#39;s</title>").title).toBe("Bed & Ana's");
    expect(read(tag("og:title", "Write &amp;lt;")).title).toBe("Write &lt;");
    expect(read(product({ brand: "Bed &amp; Ana&#39;s" })).brand).toBe("Bed & Ana's");
  });

  test("only the site's own name is dropped from a title", () => {
    expect(read("<title>Arc lamp | Shop</title>").title).toBe("Arc lamp");
    expect(read("<title>Arc lamp - brass</title>").title).toBe("Arc lamp - brass");
    expect(read("<svg><title>Logo</title></svg>").title).toBe("https://shop.example/lamp");
  });

  test("the name of a product on sale beats the tab's title, but not on a review", () => {
    const name = "Brass lamp";
    expect(read(`<title>Shop</title>${product({ name, offers: offer(5) })}`).title).toBe(name);
    expect(read(`<title>Our verdict</title>${product({ name })}`).title).toBe("Our verdict");
  });

  test("an image that is no web address gives way to the next", () => {
    const html =
      tag("og:image", "javascript:alert(1)") + tag("twitter:image", "//cdn.example/a.jpg");
    expect(read(html).imageUrl).toBe("https://cdn.example/a.jpg");
  });
});

describe("prices in markup", () => {
  test.each<[unknown, string, string | null]>([
    ["19.99", "USD", "1999 USD"],
    ["25.000", "EUR", "2500 EUR"],
    ["1.250", "KWD", "1250 KWD"],
    ["1200", "JPY", "1200 JPY"],
    [19.989999, "eur", "1999 EUR"],
    ["1.299,00", "EUR", "129900 EUR"],
    ["25.000", "CLP", "25000 CLP"],
    ["1.299", "EUR", null],
    ["0.00", "EUR", null],
    ["19.99", "", null],
  ])("JSON-LD %p %s", (price, currency, expected) => {
    expect(priceOf(product({ offers: offer(price, currency) }))).toBe(expected);
  });

  test.each(["1.299,00 €", "1\u00A0299,00\u00A0€", "1\u202F299,00 €", "€1,299.00"])(
    "%p in any kind of markup",
    (written) => {
      expect(priceOf(`<span itemprop="price">${written}</span>`)).toBe("129900 EUR");
      expect(priceOf(tag("product:price:amount", written))).toBe("129900 EUR");
      expect(priceOf(product({ offers: { price: written } }))).toBe("129900 EUR");
      expect(priceOf(shopPage(`<p class="price">${written}</p>`))).toBe("129900 EUR");
    },
  );

  test("a graph's references are followed, past a list price", () => {
    const priceSpecification = [{ ...offer(60), priceType: "ListPrice" }, offer(40)];
    const graph = [
      { "@type": "Product", brand: { "@id": "#b" }, offers: { "@id": "#o" } },
      { "@id": "#b", name: "Acme" },
      { "@id": "#o", priceSpecification },
    ];
    expect(read(jsonLd({ "@graph": graph }))).toMatchObject({ priceMinor: 4000, brand: "Acme" });
  });

  test("JSON-LD with a template's slips is still read", () => {
    const script = `<!-- {"@type": "Product", "brand": "Ana\\'s\n",
      "offers": {"price": 5, "priceCurrency": "EUR",}}; -->`;
    const html = `<script type="application/ld+json">${script}</script>`;
    expect(read(html)).toMatchObject({ brand: "Ana's", priceMinor: 500 });
  });

  test("the variant in the address is the one priced", () => {
    const hasVariant = [10, 20].map((id) => ({
      offers: { ...offer(id), url: `/l?variant=${id}` },
    }));
    const html = jsonLd({ "@type": "ProductGroup", hasVariant });
    expect(priceOf(html, "https://shop.example/l?ref=a&variant=20")).toBe("2000 EUR");
  });

  test("where markup disagrees, the printed price decides", () => {
    const markup = product({ offers: offer(90) }) + tag("og:price:amount", "40");
    expect(priceOf(markup + shopPage('<b class="price">€40</b>'))).toBe("4000 EUR");
  });

  test("microdata of a related product is not the page's", () => {
    const item = (price: number, inside = ""): string =>
      `<div itemscope itemtype="https://schema.org/Product">${inside}<i itemprop="price">€${price}</i></div>`;
    expect(priceOf(item(40, `<h1>Arc lamp</h1>${item(5)}`))).toBe("4000 EUR");
    expect(priceOf(`<h1>Lamps</h1>${item(5)}${item(6)}`)).toBeNull();
  });

  test("a list of products in JSON-LD has no price", () => {
    const products = ["Arc", "Globe", "Spot"].map((name) => product({ name, offers: offer(5) }));
    expect(priceOf(`<h1>Lamps</h1>${products.join("")}`)).toBeNull();
  });

  test("Amazon's price to pay and byline", () => {
    const price = (amount: string, kind = ""): string =>
      `<span class="a-price ${kind}"><span class="a-offscreen">${amount}</span></span>`;
    const page = (buyBox: string): string => `<div id="dp"><h1 id="productTitle">Arc lamp</h1>
      <a id="bylineInfo">Visit the Acme Store</a>${price("$3.00")}
      <div id="corePrice_feature_div">${buyBox}</div></div>`;
    const onSale = page(price("$60.00", "a-text-price") + price("$40.00"));
    expect(read(onSale, "https://www.amazon.ca/dp/1")).toMatchObject({
      priceMinor: 4000,
      currency: "CAD",
      brand: "Acme",
    });
    expect(priceOf(page("Currently unavailable"))).toBeNull();
  });
});

describe("printed prices", () => {
  test.each([
    '<p class="price"><del>€60</del> <ins>€40</ins></p>',
    '<p class="oldPrice">€60</p><p class="price">€40 incl. VAT</p>',
    '<p class="price">Was <b>€60</b></p><p class="price">Now €40</p>',
    '<p class="price-regular">€60</p><p class="price-sale">€40</p>',
    '<div class="related"><p class="price">€5</p></div><p class="price">€40</p>',
    '<p class="x1f">€40</p><p>Free delivery over €50</p>',
  ])("%s is 40", (body) => expect(priceOf(shopPage(body))).toBe("4000 EUR"));

  test.each([
    '<p class="price">$19<sup>99</sup></p>',
    '<p class="price">199 kr</p>',
    '<p class="price">€10 – €20</p>',
    '<p class="price">Top 10</p>',
    '<p class="price">Net €40</p><p class="price">Gross €48</p>',
    '<p class="price">€1</p><p class="price">€2</p><p class="price">€3</p>',
  ])("%s is too unsure", (body) => expect(priceOf(shopPage(body))).toBeNull());

  test("a shared sign is read by the site's country", () => {
    expect(priceOf(shopPage('<p class="price">199 kr</p>'), "https://lampor.se/")).toBe(
      "19900 SEK",
    );
  });

  test("an article that mentions a price has none", () => {
    expect(priceOf('<h1>News</h1><p class="price">€40</p>')).toBeNull();
  });
});

test.each([
  [tag("product:brand", "Acme") + tag("og:type", "product"), "Acme"],
  [shopPage("<table><tr><th>Marke</th><td>Acme</td></tr></table>"), "Acme"],
  [shopPage("<ul><li>Brand: <a href='/acme'>Acme</a></li></ul>"), "Acme"],
  [shopPage('<p class="product__vendor">Acme</p>'), "Acme"],
  [shopPage("<dl><dt>Brand</dt><dd>Unbranded</dd></dl>"), null],
  [shopPage("<p>Brand</p><ul><li>Acme</li><li>Glow</li></ul>"), null],
])("brand %#", (html, brand) => expect(read(html).brand).toBe(brand));

test("whatever a page says fits a find", async () => {
  const keys = fc.constantFrom("price", "priceCurrency", "name", "url", "offers", "@id");
  const scalar = fc.oneof(
    fc.constantFrom("EUR", "1e30", "-1", "9".repeat(30), "🙂".repeat(300), "\0", "\uD800"),
    fc.jsonValue({ maxDepth: 1 }),
  );
  const value = fc.oneof(scalar, fc.dictionary(keys, scalar));
  const fields = fc.record({ name: value, brand: value, image: value, offers: value });
  await fc.assert(
    fc.property(fields, (stated) => {
      const metadata = read(product(stated));
      expect(findFields.parse({ type: "link", ...metadata }).title).toBe(metadata.title);
    }),
    { seed: 5, numRuns: 300 },
  );
});
