import { readableDomain } from "../../links/readableDomain";
import { minorDigits } from "../../money/currencies";
import { formatPrice } from "../../money/prices";
import type { Sort } from "../query";
import type { Unjudged } from "../result";
import { dayStart, shiftDay } from "./days";
import type { Day, Period } from "./days";
import { DATE_FIELDS, filtersOn } from "./filters";
import type { Field, Filter, PriceFilter, SearchState, ValueField } from "./filters";
import { knownSpelling, namesOf } from "./vocabulary";
import type { Vocabulary } from "./vocabulary";

/** The screen has one chip for each of these, in this order. */
export const CHIP_TITLES = {
  dates: "Date",
  foundBy: "Found by",
  collectionIds: "Collection",
  reactions: "Reactions",
  price: "Price",
  brands: "Brand",
  domains: "Site",
  locatedNear: "Located near",
  foundNear: "Found near",
  types: "Type",
  tags: "Tag",
  groupIds: "Group",
} as const;

export type ChipName = keyof typeof CHIP_TITLES;
export const CHIP_NAMES = Object.keys(CHIP_TITLES) as ChipName[];

export const fieldsOfChip = (chip: ChipName): readonly Field[] =>
  chip === "dates" ? DATE_FIELDS : [chip];

export const SORT_LABELS: Record<Sort, string> = {
  relevance: "Best match",
  newest: "Newest",
  oldest: "Oldest",
  priceAsc: "Lowest price",
  priceDesc: "Highest price",
  reactions: "Most reactions",
  distance: "Nearest",
};

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
const numbers = new Intl.NumberFormat();

export const countLabel = (count: number): string => numbers.format(count);
export const findsLabel = (count: number): string =>
  `${countLabel(count)} ${count === 1 ? "find" : "finds"}`;
export const periodLabel = (period: Period): string => capitalised(period.replaceAll("-", " "));
export const radiusLabel = (km: number): string =>
  km < 1 ? `${countLabel(Math.round(km * 1000))} m` : `${countLabel(Math.round(km * 10) / 10)} km`;

export function dayLabel(day: Day): string {
  const style = { day: "numeric", month: "short", year: "numeric" } as const;
  return dayStart(day).toLocaleDateString(undefined, style);
}

export function valueLabel(field: ValueField, value: string, vocabulary: Vocabulary): string {
  if (field === "domains") return readableDomain(value);
  if (field === "types") return capitalised(value);
  if (field === "brands") return knownSpelling(value, vocabulary.brands) ?? value;
  if (field === "tags") return `#${knownSpelling(value, vocabulary.tags) ?? value}`;
  const named = namesOf(field, vocabulary).find(({ id }) => id === value);
  return named?.name ?? (field === "foundBy" ? "Former member" : "No longer here");
}

function priceLabel({ currency, minMinor, maxMinor }: PriceFilter): string {
  const price = (minor: number): string => formatPrice(minor, currency);
  const unit = 10 ** Math.max(minorDigits(currency), 1);
  if (minMinor === null) {
    if (maxMinor === null) return `Priced in ${currency}`;
    return (maxMinor + 1) % unit === 0
      ? `Under ${price(maxMinor + 1)}`
      : `Up to ${price(maxMinor)}`;
  }
  if (maxMinor === null) {
    return minMinor % unit === 1 ? `Over ${price(minMinor - 1)}` : `From ${price(minMinor)}`;
  }
  return minMinor === maxMinor ? price(minMinor) : `${price(minMinor)} – ${price(maxMinor)}`;
}

export function filterLabel(filter: Filter, vocabulary: Vocabulary): string {
  switch (filter.field) {
    case "reactions":
      return `${filter.emoji} ≥ ${filter.min}`;
    case "price":
      return priceLabel(filter);
    case "period":
      return periodLabel(filter.period);
    case "after":
      return `From ${dayLabel(filter.day)}`;
    case "before":
      return `Before ${dayLabel(filter.day)}`;
    case "locatedNear":
    case "foundNear":
      return `${CHIP_TITLES[filter.field]} ${filter.name} · ${radiusLabel(filter.radiusKm)}`;
    case "sort":
      return SORT_LABELS[filter.sort];
    default: {
      const label = valueLabel(filter.field, filter.value, vocabulary);
      return filter.excluded ? `Not ${label}` : label;
    }
  }
}

/** Collections in different groups often share a name, which is then said once. */
export function filtersLabel(filters: readonly Filter[], vocabulary: Vocabulary): string {
  const labels = [...new Set(filters.map((filter) => filterLabel(filter, vocabulary)))];
  const shown = labels.slice(0, 2).join(", ");
  return labels.length > 2 ? `${shown} +${labels.length - 2}` : shown;
}

/** What a chip reads while it filters; null while it doesn't. */
export function chipLabel(
  chip: ChipName,
  filters: readonly Filter[],
  vocabulary: Vocabulary,
): string | null {
  const [after] = filtersOn(filters, "after");
  const [before] = filtersOn(filters, "before");
  if (chip === "dates" && after && before) {
    const days = new Set([after.day, shiftDay(before.day, -1)]);
    return [...days].map(dayLabel).join(" – ");
  }
  const chosen = filters.filter((filter) => fieldsOfChip(chip).includes(filter.field));
  return filtersLabel(chosen, vocabulary) || null;
}

/** A whole search on one line, for the lists of recent and saved ones. */
export function searchLabel({ text, filters }: SearchState, vocabulary: Vocabulary): string {
  const chips = CHIP_NAMES.map((chip) => chipLabel(chip, filters, vocabulary));
  return [text, ...chips].filter(Boolean).join(" · ");
}

function listed(parts: string[]): string {
  return [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(" and ");
}

/** One sentence per filter that had to skip finds. */
export function unjudgedLabels(unjudged: Unjudged): string[] {
  const counted = (count: number, what: string): string[] =>
    count > 0 ? [`${countLabel(count)} ${what}`] : [];
  const prices = [
    ...unjudged.otherCurrencies.flatMap(({ value, count }) => counted(count, `in ${value}`)),
    ...counted(unjudged.unpriced, "without a price"),
  ];
  return [
    ...(prices.length > 0 ? [`${listed(prices)} not compared`] : []),
    ...counted(unjudged.withoutLocation, "without a location"),
    ...counted(unjudged.withoutFoundLocation, "without a found location"),
  ];
}
