import { domainOf } from "../links/address";
import { firstAttribute, metaContent } from "./page";
import type { Page } from "./page";

/** Only the places whose sign, such as "$" or "kr", isn't theirs alone. */
const BY_COUNTRY = new Map(
  Object.entries({
    ar: "ARS",
    au: "AUD",
    br: "BRL",
    by: "BYN",
    ca: "CAD",
    cl: "CLP",
    cn: "CNY",
    co: "COP",
    dk: "DKK",
    eg: "EGP",
    hk: "HKD",
    is: "ISK",
    jp: "JPY",
    lk: "LKR",
    md: "MDL",
    mx: "MXN",
    no: "NOK",
    np: "NPR",
    nz: "NZD",
    pk: "PKR",
    se: "SEK",
    sg: "SGD",
    tw: "TWD",
    us: "USD",
    uy: "UYU",
  }),
);

const BY_LANGUAGE = new Map(
  Object.entries({ sv: "SEK", da: "DKK", nb: "NOK", nn: "NOK", no: "NOK", is: "ISK", zh: "CNY" }),
);

/** What a shared sign most likely means on this page: by its markup, country or language. */
export function localCurrency(page: Page): string | null {
  const stated =
    metaContent(page, "product:price:currency", "og:price:currency") ??
    firstAttribute(page, '[itemprop="priceCurrency"]', "content");
  if (stated) return stated.toUpperCase();

  const addresses = [
    page.url,
    firstAttribute(page, 'link[rel="canonical"]', "href"),
    metaContent(page, "og:url"),
  ];
  // Anyone may use plain ".co"; Colombian shops use ".com.co".
  const endings = addresses.map((url) =>
    /\.(?!co$)(\w+)$|\.com\.(co)$/.exec(domainOf(url ?? "") ?? ""),
  );
  const locale = firstAttribute(page, "html", "lang") ?? metaContent(page, "og:locale") ?? "";
  const [language = "", ...subtags] = locale.toLowerCase().split(/[-_]/);
  const countries = [...endings.map((ending) => ending?.[1] ?? ending?.[2]), ...subtags];
  const byCountry = countries.map((country) => BY_COUNTRY.get(country ?? "")).find(Boolean);
  return byCountry ?? BY_LANGUAGE.get(language) ?? null;
}
