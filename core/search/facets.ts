import punycode from "punycode/";
import { groupBy } from "../lists";
import { countByCollection } from "./collections";
import {
  FIND_COLUMNS,
  REACTION_COLUMNS,
  reactionCountOf,
  withParentDomains,
} from "./columns/definitions";
import type { LabelColumn } from "./columns/definitions";
import type { FindSet } from "./columns/findSet";
import { matchingFinds } from "./filters";
import type { Library } from "./library";
import { SEARCH_LIMITS } from "./query";
import type { FacetName, SearchQuery } from "./query";
import type { FacetValue, SearchResult } from "./result";
import type { Scope } from "./scope";
import { byCodePoint, labelKey } from "./text/fold";

type Counts = Map<string, number>;
type Counter = (scope: Scope, finds: FindSet) => Promise<Counts>;

function addTo(counts: Counts, value: string, count: number): void {
  counts.set(value, (counts.get(value) ?? 0) + count);
}

export async function countLabels(
  scope: Scope,
  finds: FindSet,
  column: LabelColumn,
): Promise<Counts> {
  const counts: Counts = new Map();
  for (const [{ firstBlock, blocks }, { labels, starts, slots }] of await scope.labels(column)) {
    if (!finds.hasAny(firstBlock, blocks)) continue;
    for (let at = 0; at < labels.length; at++) {
      const count = finds.countAmong(
        firstBlock,
        slots,
        starts[at] as number,
        starts[at + 1] as number,
      );
      if (count > 0) addTo(counts, labels[at] as string, count);
    }
  }
  return counts;
}

function byCount(a: FacetValue, b: FacetValue): number {
  return b.count - a.count || byCodePoint(a.value, b.value);
}

export function largestFirst(counts: Counts, limit = Infinity): FacetValue[] {
  // Sorting bare numbers is cheap, and spares most values the slower sort.
  // Hermes fills a typed array from an array, but not from an iterator.
  const sizes = new Int32Array(Array.from(counts.values())).sort();
  const least = Math.max(1, sizes[sizes.length - limit] ?? 0);
  const values: FacetValue[] = [];
  counts.forEach((count, value) => count >= least && values.push({ value, count }));
  return values.sort(byCount).slice(0, limit);
}

/** Adds up the spellings of each brand or tag under the commonest one. */
function bySpelling(column: LabelColumn): Counter {
  return async (scope, finds) => {
    const counts = await countLabels(scope, finds, column);
    const spellings = groupBy(counts.keys(), labelKey);
    for (const alike of spellings.values()) {
      if (alike.length === 1) continue;
      const [commonest, ...others] = alike
        .map((value) => ({ value, count: counts.get(value) ?? 0 }))
        .sort(byCount) as [FacetValue, ...FacetValue[]];
      for (const { value, count } of others) {
        addTo(counts, commonest.value, count);
        counts.delete(value);
      }
    }
    return counts;
  };
}

const COUNTERS: Record<FacetName, Counter> = {
  groupIds: async ({ groups }, finds) =>
    new Map(groups.map((group) => [group.groupId, finds.count(group.firstBlock, group.blocks)])),
  foundBy: (scope, finds) => countLabels(scope, finds, FIND_COLUMNS.foundBy),
  collectionIds: countByCollection,
  async reactions(scope, finds) {
    const counts: Counts = new Map();
    for (const [label, count] of await countLabels(scope, finds, REACTION_COLUMNS.reactions)) {
      addTo(counts, reactionCountOf(label).emoji, count);
    }
    return counts;
  },
  async domains(scope, finds) {
    const exact = await countLabels(scope, finds, FIND_COLUMNS.domain);
    const counts = new Map(exact);
    exact.forEach((count, domain) => {
      for (const site of withParentDomains(domain)) {
        if (site !== domain && exact.has(site)) addTo(counts, site, count);
      }
    });
    return counts;
  },
  brands: bySpelling(FIND_COLUMNS.brand),
  tags: bySpelling(FIND_COLUMNS.tag),
  types: (scope, finds) => countLabels(scope, finds, FIND_COLUMNS.type),
  currencies: (scope, finds) => countLabels(scope, finds, FIND_COLUMNS.currency),
};

/** An international name is stored in ASCII, and people type the other spelling. */
function bothSpellings(domain: string): string {
  try {
    return `${domain}\n${punycode.toUnicode(domain)}`;
  } catch {
    return domain;
  }
}

function containing(name: FacetName, counts: Counts, facetText: string): Counts {
  const sought = labelKey(facetText);
  if (!sought || !(name === "domains" || name === "brands" || name === "tags")) return counts;
  const holds = (value: string): boolean =>
    labelKey(name === "domains" ? bothSpellings(value) : value).includes(sought);
  return new Map([...counts].filter(([value]) => holds(value)));
}

/** Each facet counts the finds that pass every filter but its own. */
export async function facetsOf(
  library: Library,
  query: SearchQuery,
  matching: FindSet,
  limit: number = SEARCH_LIMITS.facetValues,
): Promise<SearchResult["facets"]> {
  const facets: SearchResult["facets"] = {};
  for (const name of new Set(query.facets)) {
    const field = name === "currencies" ? "price" : name;
    const without = { ...query, [field]: null };
    const scope = library.scopeOf(without);
    const finds = query[field] ? await matchingFinds(scope, without) : matching;
    const counts = containing(name, await COUNTERS[name](scope, finds), query.facetText ?? "");
    facets[name] = largestFirst(counts, limit);
  }
  return facets;
}
