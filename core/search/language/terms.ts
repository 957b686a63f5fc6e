import { ONE_EMOJI } from "../../records/emoji";
import type { Field } from "./filters";

/** What each qualifier filters by, under the name that is printed. */
export const QUALIFIERS = {
  by: "foundBy",
  in: "collectionIds",
  group: "groupIds",
  site: "domains",
  brand: "brands",
  tag: "tags",
  type: "types",
  price: "price",
  found: "period",
  after: "after",
  before: "before",
  near: "locatedNear",
  "found-near": "foundNear",
  sort: "sort",
} as const satisfies Record<string, Field>;

const FIELDS_BY_KEY = new Map<string, Field>([
  ...Object.entries(QUALIFIERS),
  ["collection", "collectionIds"],
  ["domain", "domains"],
  ["on", "period"],
  ["since", "after"],
]);

export interface Qualifier {
  field: Field;
  /** What follows the colon, without its quotes. */
  value: string;
  excluded: boolean;
}

/** A word, a phrase or a qualifier, and where it stands in what was typed. */
export interface Term {
  raw: string;
  start: number;
  end: number;
  qualifier: Qualifier | null;
}

const QUOTES = '"“”„«»＂';
const KEY = String.raw`(-?)(?:(${[...FIELDS_BY_KEY.keys()].join("|")})[:：]|#(?!\uFE0F|\u20E3))`;
const QUOTED_VALUE = String.raw`[${QUOTES}]((?:\\[^]?|[^${QUOTES}\\])*)[${QUOTES}]?`;
const PHRASE = `-?[${QUOTES}][^${QUOTES}]*[${QUOTES}]`;
/** Only a quote that starts a term or a value opens anything, so `27"` and `levi’s` are words. */
const TERM = new RegExp(String.raw`${KEY}(?:${QUOTED_VALUE})?(\S*)|(?:${PHRASE})?\S*`, "gi");
const NEEDS_QUOTES = new RegExp(String.raw`[\s${QUOTES}]`);
const NEEDS_ESCAPE = new RegExp(String.raw`[\\${QUOTES}]`, "g");

/** Splits "👍>=2" into the emoji and its comparison. */
export const REACTION_COUNT = /^(.+?)([<>≥≤=]+\d*|\d+\+?)$/u;

function qualifierIn([raw, minus, key, quoted, rest]: RegExpMatchArray): Qualifier | null {
  if (rest === undefined) {
    const isReaction = ONE_EMOJI.test(REACTION_COUNT.exec(raw.slice(0, 60))?.[1] ?? "");
    return isReaction ? { field: "reactions", value: raw, excluded: false } : null;
  }
  const field = FIELDS_BY_KEY.get(key?.toLowerCase() ?? "") ?? "tags";
  const value = (quoted?.replace(/\\([^])/g, "$1") ?? "") + rest;
  return { field, value: value.trim(), excluded: minus === "-" };
}

export function splitTerms(typed: string): Term[] {
  return Array.from(typed.matchAll(TERM))
    .filter(([raw]) => raw !== "")
    .map((match) => ({
      raw: match[0],
      start: match.index,
      end: match.index + match[0].length,
      qualifier: qualifierIn(match),
    }));
}

export function quoteValue(value: string): string {
  return NEEDS_QUOTES.test(value) ? `"${value.replace(NEEDS_ESCAPE, "\\$&")}"` : value;
}
