import type { Position } from "../../records/types";
import type { Sort } from "../query";
import { labelKey } from "../text/fold";
import type { Day, Period } from "./days";

export const VALUE_FIELDS = [
  "groupIds",
  "foundBy",
  "collectionIds",
  "domains",
  "brands",
  "tags",
  "types",
] as const;

export type ValueField = (typeof VALUE_FIELDS)[number];
export type AreaField = "locatedNear" | "foundNear";

export interface ValueFilter {
  field: ValueField;
  value: string;
  excluded: boolean;
}

export interface PriceFilter {
  field: "price";
  currency: string;
  minMinor: number | null;
  maxMinor: number | null;
}

export interface AreaFilter extends Position {
  field: AreaField;
  name: string;
  radiusKm: number;
}

export type Filter =
  | ValueFilter
  | PriceFilter
  | AreaFilter
  | { field: "reactions"; emoji: string; min: number }
  | { field: "period"; period: Period }
  | { field: "after" | "before"; day: Day }
  | { field: "sort"; sort: Sort };

export type Field = Filter["field"];
export type FilterOn<Name extends Field> = Filter & { field: Name };

/** A search as the person put it. Unlike a `SearchQuery`, "last 7 days" is still relative here. */
export interface SearchState {
  text: string;
  filters: Filter[];
}

export const DATE_FIELDS = ["period", "after", "before"] as const;
export const DEFAULT_RADIUS_KM = 10;

/** Two filters with the same slot can't both apply, so the later one replaces the earlier. */
export function slotOf(filter: Filter): string {
  if ("value" in filter) return `${filter.field}:${labelKey(filter.value)}`;
  return filter.field === "reactions" ? `reactions:${filter.emoji}` : filter.field;
}

function replaces(added: Filter, held: Filter): boolean {
  const fields: Field[] = [added.field, held.field];
  const bothDates = fields.every((field) => DATE_FIELDS.some((date) => date === field));
  return slotOf(added) === slotOf(held) || (bothDates && fields.includes("period"));
}

export function withFilters(filters: readonly Filter[], added: readonly Filter[]): Filter[] {
  return added.reduce<Filter[]>(
    (all, filter) => [...all.filter((held) => !replaces(filter, held)), filter],
    [...filters],
  );
}

export function withoutFields(filters: readonly Filter[], fields: readonly Field[]): Filter[] {
  return filters.filter((filter) => !fields.includes(filter.field));
}

export function withoutSlot(filters: readonly Filter[], filter: Filter): Filter[] {
  return filters.filter((held) => slotOf(held) !== slotOf(filter));
}

export function filtersOn<Name extends Field>(
  filters: readonly Filter[],
  field: Name,
): FilterOn<Name>[] {
  return filters.filter((filter): filter is FilterOn<Name> => filter.field === field);
}

export const including = (field: ValueField, value: string): ValueFilter => ({
  field,
  value,
  excluded: false,
});
