import { nearestFirst } from "./layout";
import type { Layout } from "./layout";
import { all, squeezed, textOf, tidy } from "./page";
import type { Page } from "./page";

const BRAND_WORDS =
  "brand|brand name|make|marke|marque|marca|marka|merk|merke|mærke|märke|varumärke|merkki|tuotemerkki|značka|znamka|márka|kaubamärk|bränd|бренд|марка|торговая марка|μάρκα|מותג|الماركة|品牌|ブランド|브랜드|thương hiệu|merek";
const MAKER_WORDS =
  "manufacturer|make ?/ ?manufacturer|hersteller|fabricant|fabricante|produttore|fabrikant|producent|producător|výrobca|výrobce|proizvajalec|proizvođač|gyártó|tootja|valmistaja|tillverkare|производитель|виробник|יצרן|メーカー|제조사";

/** A label alone, or with its value after a colon. */
const labelled = (words: string): RegExp => new RegExp(`^(?:${words}) ?(?:[:：] ?(.*))?$`, "iu");
const LABELS = [labelled(BRAND_WORDS), labelled(MAKER_WORDS)];

const NO_BRAND =
  /^(unbranded.*|generic[oa]?|générique|generisch|markenlos|sans marque.*|senza marca.*|sin marca|no ?(brand|name)|does not apply|not (applicable|specified)|n\/?a|none|null|undefined|unknown|others?|default|all|brands?)$/i;

/** Null for the placeholders, addresses and sentences that shops leave in a brand's place. */
export function asBrand(stated: string | null | undefined): string | null {
  const text = tidy(stated);
  const brand = LABELS.map((label) => label.exec(text)).find(Boolean)?.[1] ?? text;
  const isName = /\p{L}/u.test(brand) && !/^https?:|^\$|[|{}<>]|^[a-z]+\.com$/.test(brand);
  const isLabel = LABELS.some((label) => label.test(brand));
  return isName && !isLabel && !NO_BRAND.test(brand) ? brand : null;
}

const shortBrand = (text: string | undefined): string | null =>
  text && text.length <= 40 && text.split(" ").length <= 5 ? asBrand(text) : null;

/** The value in a row such as "Brand: Acme", in a table, a list or a line of text. */
export function labelledBrand(page: Page, layout: Layout): string | null {
  const cells = all(page.root, "th, td, dt, li, p, span, div, b, strong, label")
    .filter((cell) => cell.childElementCount <= 2 && all(cell, "div, ul, table").length <= 1)
    .map((cell) => ({ cell, text: textOf(cell) }))
    .filter(({ text }) => text.length <= 60);
  for (const label of LABELS) {
    const matches = cells.filter(({ text }) => label.test(text)).map(({ cell }) => cell);
    for (const cell of nearestFirst(layout, matches)) {
      const next = cell.nextElementSibling;
      // A link is a menu entry, a choice of several is a filter, and headings have no values.
      const isValue =
        next &&
        all(cell, "a").length === 0 &&
        all(next, "li, option, input, a ~ a").length === 0 &&
        !next.closest("th");
      const brand = shortBrand(label.exec(textOf(cell))?.[1] || (isValue ? textOf(next) : ""));
      if (brand) return brand;
    }
  }
  return null;
}

/** An element named for the brand: believed beside the heading, or when the title repeats it. */
export function markedBrand(page: Page, layout: Layout, title: string): string | null {
  const marked = all(
    page.root,
    '[class*="brand" i], [class*="manufacturer" i], [class*="vendor" i], [data-testid*="brand" i]',
  );
  for (const element of nearestFirst(layout, marked)) {
    const logo = all(element, "img")[0]?.getAttribute("alt");
    const brand = shortBrand(textOf(element) || tidy(logo));
    if (!brand || squeezed(brand) === squeezed(textOf(layout.heading))) continue;
    const isBeside = layout.heading && layout.levelsFromHeading(element) <= 2;
    if (isBeside || squeezed(title).includes(squeezed(brand))) return brand;
  }
  return null;
}
