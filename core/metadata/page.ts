/** The part of the DOM that the rules read. A browser's elements fit it as they are. */
export interface PageElement {
  readonly textContent: string | null;
  readonly parentElement: PageElement | null;
  readonly nextElementSibling: PageElement | null;
  readonly childElementCount: number;
  getAttribute(name: string): string | null;
  closest(selector: string): PageElement | null;
  querySelectorAll(selector: string): Iterable<PageElement>;
}

export interface Page {
  /** Where the page was read from, after any redirects. */
  url: string;
  root: Pick<PageElement, "querySelectorAll">;
}

type Scope = Page["root"];

export function all(scope: Scope, selector: string): PageElement[] {
  return [...scope.querySelectorAll(selector)];
}

/** One line, without the invisible marks that shops pad their tables with. */
export function tidy(text: string | null | undefined): string {
  return (text ?? "")
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

export function textOf(element: PageElement | null | undefined): string {
  return tidy(element?.textContent);
}

/** The first non-empty `attribute` among the matches of the selector. */
export function firstAttribute(page: Page, selector: string, attribute: string): string | null {
  const values = all(page.root, selector).map((element) => tidy(element.getAttribute(attribute)));
  return values.find(Boolean) ?? null;
}

/** The content of the first of these meta tags that has any. */
export function metaContent(page: Page, ...names: string[]): string | null {
  for (const name of names) {
    const content = firstAttribute(
      page,
      `meta[property="${name}" i], meta[name="${name}" i]`,
      "content",
    );
    if (content) return content;
  }
  return null;
}

/** The element, then its parent, and so on up. */
export function lineage(element: PageElement): PageElement[] {
  const chain: PageElement[] = [];
  for (let next: PageElement | null = element; next; next = next.parentElement) chain.push(next);
  return chain;
}

/** Class and id as lower-case words: "oldPrice_box" gives "old price box". */
export function namesOf(element: PageElement): string {
  return `${element.getAttribute("class") ?? ""} ${element.getAttribute("id") ?? ""}`
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replace(/[^a-z]+/gi, " ")
    .toLowerCase();
}

/** Letters and digits alone, for telling whether two names are the same. */
export function squeezed(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}
