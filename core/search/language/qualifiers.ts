import { typedDomain } from "../../links/address";
import { canonicalEmoji } from "../../records/emoji";
import { id } from "../../records/fields";
import { LIMITS } from "../../records/limits";
import { FIND_TYPES } from "../../records/schemas";
import type { Position } from "../../records/types";
import { Refusal } from "../../refusal";
import { SORTS } from "../query";
import type { Sort } from "../query";
import { areaAround, readArea } from "./area";
import { PERIODS, periodDays, readDays } from "./days";
import type { Day, Period } from "./days";
import type { AreaField, Filter, ValueField } from "./filters";
import { readPriceRange } from "./priceRange";
import { REACTION_COUNT } from "./terms";
import type { Qualifier } from "./terms";
import { matchName, nameKey, namesOf } from "./vocabulary";
import type { IdField, Vocabulary } from "./vocabulary";

export interface ReadingContext {
  vocabulary: Vocabulary;
  today: Day;
  /** Place names that have been looked up, with null for those that nothing is called. */
  places?: ReadonlyMap<string, (Position & { name: string }) | null>;
}

export type Reading = { filters: Filter[] } | { problem: string } | { lookUp: string };

export const SORT_WORDS: Record<Sort, string> = {
  relevance: "relevance",
  newest: "newest",
  oldest: "oldest",
  priceAsc: "cheapest",
  priceDesc: "priciest",
  reactions: "reactions",
  distance: "nearest",
};

const LONGEST_HOST = 253;
const NOUNS = { foundBy: "member", groupIds: "group", collectionIds: "collection" };

function refuse(message: string): never {
  throw new Refusal("invalid", message);
}

function readIds(field: IdField, value: string, vocabulary: Vocabulary): string[] {
  if (id.safeParse(value).success) return [value.toLowerCase()];
  if (field === "foundBy" && nameKey(value) === "me" && vocabulary.myId) return [vocabulary.myId];
  const ids = matchName(value, namesOf(field, vocabulary)).map((named) => named.id);
  return ids.length > 0 ? ids : refuse(`No ${NOUNS[field]} is called “${value}”`);
}

export const typeCalled = (word: string): string | undefined =>
  FIND_TYPES.find((type) => [type, `${type}s`].includes(word.toLowerCase()));

function readValues(field: ValueField, value: string, vocabulary: Vocabulary): string[] {
  switch (field) {
    case "domains": {
      const domain = typedDomain(value);
      const isSite = domain && domain.length <= LONGEST_HOST && typedDomain(domain) === domain;
      return isSite ? [domain] : refuse("Write a site such as site:example.com");
    }
    case "types":
      return [typeCalled(value) ?? refuse(`A type is one of ${FIND_TYPES.join(", ")}`)];
    case "brands":
    case "tags":
      return value.length <= 2 * LIMITS.brand ? [value] : refuse("No brand or tag is that long");
    default:
      return readIds(field, value, vocabulary);
  }
}

const periodCalled = (value: string): Period | undefined =>
  PERIODS.find((period) => nameKey(period) === nameKey(value));

function readDates(field: "period" | "after" | "before", value: string, today: Day): Filter[] {
  const period = periodCalled(value);
  if (period && field === "period") return [{ field, period }];
  const days = period ? periodDays(period, today) : readDays(value);
  if (!days) refuse("Write a date such as 2026-05-01, or today or last-week");
  if (field !== "period") return [{ field, day: days.after }];
  return [
    { field: "after", day: days.after },
    { field: "before", day: days.before },
  ];
}

function readReaction(value: string): Filter {
  const [, emoji = "", comparison = ""] = REACTION_COUNT.exec(value) ?? [];
  const [, sign, count] = /^(>=|=>|≥|>)?(\d{1,6})\+?$/.exec(comparison) ?? [];
  const min = Number(count) + (sign === ">" ? 1 : 0);
  if (!(min >= 1 && min < 1e6)) refuse(`Write a smallest count such as ${emoji}>=2`);
  return { field: "reactions", emoji: canonicalEmoji(emoji), min };
}

function readSort(value: string): Filter {
  const word = value.toLowerCase();
  const sort = SORTS.find((each) => [each.toLowerCase(), SORT_WORDS[each]].includes(word));
  return { field: "sort", sort: sort ?? refuse(`Sort by ${Object.values(SORT_WORDS).join(", ")}`) };
}

function readNear(field: AreaField, value: string, { places }: ReadingContext): Reading {
  const { name, position, radiusKm } = readArea(value);
  const centre = position ? { name, ...position } : places?.get(name);
  if (centre === undefined) return { lookUp: name };
  if (centre === null) refuse(`No town or saved place is called “${name}”`);
  return { filters: [areaAround(field, centre, radiusKm)] };
}

function read({ field, value, excluded }: Qualifier, context: ReadingContext): Reading {
  if (!value) refuse("Put the value straight after it, without a space");
  const excludable = ["foundBy", "collectionIds", "domains", "brands", "tags", "types"];
  if (excluded && !excludable.includes(field)) {
    refuse("Only members, collections, sites, brands, tags and types can be left out");
  }
  switch (field) {
    case "price":
      return { filters: [readPriceRange(value, context.vocabulary.currency)] };
    case "period":
    case "after":
    case "before":
      return { filters: readDates(field, value, context.today) };
    case "locatedNear":
    case "foundNear":
      return readNear(field, value, context);
    case "reactions":
      return { filters: [readReaction(value)] };
    case "sort":
      return { filters: [readSort(value)] };
    default: {
      const values = readValues(field, value, context.vocabulary);
      return { filters: values.map((each) => ({ field, value: each, excluded })) };
    }
  }
}

export function readQualifier(qualifier: Qualifier, context: ReadingContext): Reading {
  try {
    return read(qualifier, context);
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.message };
    throw error;
  }
}
