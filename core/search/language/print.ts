import { printArea } from "./area";
import type { Filter, SearchState } from "./filters";
import { printPriceRange } from "./priceRange";
import { SORT_WORDS } from "./qualifiers";
import { QUALIFIERS, quoteValue } from "./terms";

const KEYS = new Map<string, string>(
  Object.entries(QUALIFIERS).map(([key, field]) => [field, key]),
);

function printFilter(filter: Filter): string {
  const key = KEYS.get(filter.field);
  switch (filter.field) {
    case "reactions":
      return `${filter.emoji}>=${filter.min}`;
    case "price":
      return `${key}:${printPriceRange(filter)}`;
    case "period":
      return `${key}:${filter.period}`;
    case "after":
    case "before":
      return `${key}:${filter.day}`;
    case "locatedNear":
    case "foundNear":
      return `${key}:${printArea(filter)}`;
    case "sort":
      return `${key}:${SORT_WORDS[filter.sort]}`;
    default:
      return `${filter.excluded ? "-" : ""}${key}:${quoteValue(filter.value)}`;
  }
}

/**
 * The form kept in the route and in saved searches. It names ids, so it survives a rename, and
 * puts the text last, where an unclosed quote can't swallow a filter.
 */
export function printSearch({ text, filters }: SearchState): string {
  return [...filters.map(printFilter), text].filter(Boolean).join(" ");
}
