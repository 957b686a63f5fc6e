import type { Town } from "../../places/gazetteer";
import type { Position } from "../../records/types";
import { SORTS } from "../query";
import type { FacetValue } from "../result";
import { areaAround, radiusIn } from "./area";
import { choicesFor, narrowed } from "./choices";
import { PERIODS } from "./days";
import { DEFAULT_RADIUS_KM, VALUE_FIELDS, slotOf } from "./filters";
import type { Filter, ValueField } from "./filters";
import { filtersLabel } from "./labels";
import { filtersOf } from "./parse";
import type { ReadTerm } from "./parse";
import { SORT_WORDS } from "./qualifiers";
import type { Qualifier } from "./terms";
import type { Vocabulary } from "./vocabulary";

export interface Completion {
  label: string;
  /** Tells apart two values with one name. */
  detail?: string;
  count?: number;
  filters: Filter[];
}

const MOST_COMPLETIONS = 8;

/** The facet whose values complete this qualifier, if any does. */
export function facetFor({ field }: Qualifier): ValueField | undefined {
  return VALUE_FIELDS.find((each) => each === field);
}

function fixedValues({ field, value }: Qualifier): Filter[] {
  const matching = <Word extends string>(words: readonly Word[]): Word[] =>
    narrowed(
      words.map((label) => ({ label })),
      value,
    ).map(({ label }) => label);
  if (field === "period") return matching(PERIODS).map((period) => ({ field, period }));
  if (field !== "sort") return [];
  const words = matching(Object.values(SORT_WORDS));
  return SORTS.filter((sort) => words.includes(SORT_WORDS[sort])).map((sort) => ({ field, sort }));
}

/** Ways to finish the qualifier being typed. `counts` is its facet, from `facetFor`. */
export function completionsFor(
  term: ReadTerm,
  counts: readonly FacetValue[],
  vocabulary: Vocabulary,
): Completion[] {
  const { qualifier } = term;
  if (!qualifier) return [];
  const { value, excluded } = qualifier;
  const field = facetFor(qualifier);
  const labelled = (filters: Filter[]): Completion => ({
    label: filtersLabel(filters, vocabulary),
    filters,
  });

  const listed: Completion[] = field
    ? narrowed(choicesFor(field, counts, [], vocabulary), value).map((choice) => ({
        ...labelled([{ field, value: choice.value, excluded }]),
        detail: choice.place?.path,
        count: choice.count,
      }))
    : fixedValues(qualifier).map((filter) => labelled([filter]));

  const asTyped = filtersOf(term);
  const slots = new Set(listed.flatMap(({ filters }) => filters.map(slotOf)));
  const isNew = asTyped.some((filter) => !slots.has(slotOf(filter)));
  return [...listed.slice(0, MOST_COMPLETIONS), ...(isNew ? [labelled(asTyped)] : [])];
}

/** The name typed so far after `near:` or `found-near:`; null for any other term. */
export function placeBeingTyped({ qualifier }: ReadTerm): string | null {
  const isPlace = qualifier?.field === "locatedNear" || qualifier?.field === "foundNear";
  return isPlace ? qualifier.value.replace(/~.*/s, "") : null;
}

/** The town that has the very name, then the groups' own places, then other towns. */
export function placeCompletions(
  { qualifier }: ReadTerm,
  towns: readonly Town[],
  saved: readonly (Position & { name: string; region?: string })[],
): Completion[] {
  const field = qualifier?.field === "foundNear" ? "foundNear" : "locatedNear";
  const radiusKm = radiusIn(qualifier?.value ?? "") ?? DEFAULT_RADIUS_KM;
  const leading = towns[0]?.exact ? 1 : 0;
  return [...towns.slice(0, leading), ...saved, ...towns.slice(leading)]
    .slice(0, MOST_COMPLETIONS)
    .map((place) => ({
      label: place.region ? `${place.name}, ${place.region}` : place.name,
      filters: [areaAround(field, place, radiusKm)],
    }));
}
