import { all, lineage, namesOf, squeezed, textOf } from "./page";
import type { Page, PageElement } from "./page";

const OTHER_PRODUCTS =
  /\b(related|recommend\w*|reco|similar|(up|cross) ?sells?|carousel|recently|also|suggest\w*|accessor\w+|mini ?(cart|basket|bag)|(cart|basket) (drawer|total|summary)|menu|navbar|footer|filters?|facets?)\b/;

/** Where things are on a page, seen from the heading that names its subject. */
export interface Layout {
  heading: PageElement | null;
  /** How many levels up from the heading the element's branch starts; 0 without a heading. */
  levelsFromHeading(element: PageElement): number;
  /** The element and its ancestors, up to the first that also holds the heading. */
  branchOf(element: PageElement): PageElement[];
  /** In navigation, a basket or a strip of other products. */
  isAside(element: PageElement): boolean;
}

/** Logos and dialogs use `h1` too, so it is the heading that shares most with the title. */
function mainHeading(page: Page, title: string): PageElement | null {
  const wanted = squeezed(title);
  const overlap = (heading: PageElement): number =>
    [...new Set(textOf(heading).split(" ").map(squeezed))]
      .filter((word) => wanted.includes(word))
      .join("").length;
  const best = (selector: string, least: number): PageElement | undefined =>
    all(page.root, selector)
      .map((heading) => ({ heading, score: overlap(heading) }))
      .filter(({ score }) => score >= least)
      .sort((a, b) => b.score - a.score)[0]?.heading;
  return best("h1", 3) ?? best("h2, h3", Math.max(3, wanted.length / 4)) ?? best("h1", 0) ?? null;
}

export function readLayout(page: Page, title: string): Layout {
  const heading = mainHeading(page, title);
  const spine = heading ? lineage(heading) : all(page.root, "body, html");
  const levels = new Map(spine.map((element, level) => [element, heading ? level : 0]));
  const branchOf = (element: PageElement): PageElement[] =>
    lineage(element).filter((ancestor) => !levels.has(ancestor));
  return {
    heading,
    branchOf,
    levelsFromHeading(element) {
      const shared = lineage(element).find((ancestor) => levels.has(ancestor));
      return (shared && levels.get(shared)) ?? spine.length;
    },
    isAside(element) {
      const landmark = element.closest("nav, footer, template, select");
      if (landmark && !levels.has(landmark)) return true;
      return branchOf(element).some((ancestor) => OTHER_PRODUCTS.test(namesOf(ancestor)));
    },
  };
}

/** Without what is aside, the closest to the heading first. */
export function nearestFirst(layout: Layout, elements: PageElement[]): PageElement[] {
  return elements
    .filter((element) => !layout.isAside(element))
    .map((element) => ({ element, levels: layout.levelsFromHeading(element) }))
    .sort((a, b) => a.levels - b.levels)
    .map(({ element }) => element);
}
