import type { Find, ReactionCount } from "../records/types";
import type { FacetName, SearchQuery } from "./query";

/** A piece of text to draw, marked where it matches. Never markup. */
export interface Span {
  text: string;
  match: boolean;
}

export interface Snippet {
  field: "tags" | "brand" | "placeName" | "fileName" | "url" | "note" | "comments";
  spans: Span[];
}

export interface Hit {
  find: Find;
  /** Distinct members per emoji, largest first. */
  reactions: ReactionCount[];
  /** Where the text matches, when the title doesn't hold all of it. */
  snippet: Snippet | null;
  /** From the centre of `locatedNear`, else `foundNear`. */
  distanceKm: number | null;
}

export interface FacetValue {
  value: string;
  count: number;
}

/** Finds that pass every other filter, but lack what one filter compares. */
export interface Unjudged {
  otherCurrencies: FacetValue[];
  unpriced: number;
  withoutLocation: number;
  withoutFoundLocation: number;
}

/** One change to a query with no results, and how many finds it would show. */
export interface WayOut {
  /** Replaces these fields of the query; null drops a filter. */
  change: Partial<SearchQuery>;
  total: number;
}

/** Both bounds are inclusive. */
export interface PriceBucket {
  minMinor: number;
  maxMinor: number;
  count: number;
}

export interface SearchResult {
  hits: Hit[];
  total: number;
  cursor: string | null;
  facets: Partial<Record<FacetName, FacetValue[]>>;
  correctedText: string | null;
  /** These three are present when `insights` asks for them. */
  unjudged?: Unjudged;
  waysOut?: WayOut[];
  /** The distribution in `price.currency`, without the price filter's bounds. */
  prices?: PriceBucket[];
}
