import type { Circle, SearchQuery, Sort, ValueLists } from "../query";
import { dayStart, periodDays } from "./days";
import type { Day } from "./days";
import { VALUE_FIELDS, filtersOn } from "./filters";
import type { AreaField, Filter, SearchState } from "./filters";

function valueLists(filters: readonly Filter[], excluded: boolean): ValueLists {
  const lists = VALUE_FIELDS.map((field) => {
    const chosen = filtersOn(filters, field).filter((filter) => filter.excluded === excluded);
    return [field, chosen.map((filter) => filter.value)] as const;
  });
  return Object.fromEntries(lists.filter(([, values]) => values.length > 0));
}

/** The days that the filters allow: from `after`, up to but without `before`. */
export function foundDays(filters: readonly Filter[], today: Day): { after?: Day; before?: Day } {
  const [relative] = filtersOn(filters, "period");
  if (relative) return periodDays(relative.period, today);
  return {
    after: filtersOn(filters, "after")[0]?.day,
    before: filtersOn(filters, "before")[0]?.day,
  };
}

function circle(filters: readonly Filter[], field: AreaField): Circle | undefined {
  const [area] = filtersOn(filters, field);
  return area && { lat: area.lat, lng: area.lng, radiusKm: area.radiusKm };
}

export function canSortBy(sort: Sort, { text, filters }: SearchState): boolean {
  if (sort === "relevance") return text !== "";
  return sort !== "distance" || filters.some((filter) => "radiusKm" in filter);
}

/** The chosen order, unless what it needs has since been taken out of the search. */
export function sortOf(state: SearchState): Sort {
  const chosen = filtersOn(state.filters, "sort")[0]?.sort;
  if (chosen && canSortBy(chosen, state)) return chosen;
  return state.text ? "relevance" : "newest";
}

export function toSearchQuery(state: SearchState, today: Day): SearchQuery {
  const { text, filters } = state;
  const { after, before } = foundDays(filters, today);
  const [price] = filtersOn(filters, "price");
  const reactions = filtersOn(filters, "reactions").map(({ emoji, min }) => ({ emoji, min }));
  const not = valueLists(filters, true);
  return {
    text: text || undefined,
    ...valueLists(filters, false),
    not: Object.keys(not).length > 0 ? not : undefined,
    foundFrom: after === undefined ? undefined : dayStart(after).getTime(),
    foundBefore: before === undefined ? undefined : dayStart(before).getTime(),
    reactions: reactions.length > 0 ? reactions : undefined,
    price: price && {
      currency: price.currency,
      minMinor: price.minMinor,
      maxMinor: price.maxMinor,
    },
    locatedNear: circle(filters, "locatedNear"),
    foundNear: circle(filters, "foundNear"),
    sort: sortOf(state),
  };
}
