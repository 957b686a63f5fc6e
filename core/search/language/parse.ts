import { withFilters } from "./filters";
import type { Filter, SearchState } from "./filters";
import { readQualifier } from "./qualifiers";
import type { Reading, ReadingContext } from "./qualifiers";
import { splitTerms } from "./terms";
import type { Term } from "./terms";

export interface ReadTerm extends Term {
  /** Null for a plain word or phrase. */
  reading: Reading | null;
}

export function readTerms(typed: string, context: ReadingContext): ReadTerm[] {
  return splitTerms(typed).map((term) => ({
    ...term,
    reading: term.qualifier && readQualifier(term.qualifier, context),
  }));
}

export function filtersOf({ reading }: ReadTerm): Filter[] {
  return reading && "filters" in reading ? reading.filters : [];
}

/** Qualifiers become filters. Everything else stays text, also a qualifier that can't be read. */
export function stateOf(terms: readonly ReadTerm[]): SearchState {
  const words = terms.filter((term) => filtersOf(term).length === 0);
  return {
    text: words.map((term) => term.raw).join(" "),
    filters: withFilters([], terms.flatMap(filtersOf)),
  };
}

export function parseSearch(typed: string, context: ReadingContext): SearchState {
  return stateOf(readTerms(typed, context));
}
