import { SORTS } from "../query";
import type { FacetValue } from "../result";
import { choicesFor, narrowed } from "./choices";
import { PERIODS } from "./days";
import { VALUE_FIELDS, slotOf } from "./filters";
import type { Filter, ValueField } from "./filters";
import { filterLabel } from "./labels";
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
    label: [...new Set(filters.map((filter) => filterLabel(filter, vocabulary)))].join(", "),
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
