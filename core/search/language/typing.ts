import { withFilters } from "./filters";
import type { Filter, SearchState } from "./filters";
import { filtersOf, readTerms, stateOf } from "./parse";
import type { ReadTerm } from "./parse";
import type { ReadingContext } from "./qualifiers";
import { knownSpelling } from "./vocabulary";
import type { Vocabulary } from "./vocabulary";

/** The search box and the chips under it. */
export interface SearchBox {
  typed: string;
  /** Where the last edit ended; null once the person has pressed Enter. */
  caret: number | null;
  filters: Filter[];
}

export interface BoxReading {
  /** What to search for now, with the qualifier being typed if it already makes sense. */
  state: SearchState;
  /** The word or qualifier at the caret. */
  open: ReadTerm | null;
  problems: { raw: string; problem: string }[];
  placesToLookUp: string[];
}

/** Text fields report a change before its selection, so the caret is worked out from the edit. */
function caretAfterEdit(before: string, after: string): number {
  if (after.startsWith(before) || before.startsWith(after)) return after.length;
  let kept = 0;
  const shortest = Math.min(before.length, after.length);
  while (kept < shortest && before.at(-1 - kept) === after.at(-1 - kept)) kept++;
  return after.length - kept;
}

export function typeInto(box: SearchBox, typed: string): SearchBox {
  return { ...box, typed, caret: caretAfterEdit(box.typed, typed) };
}

const isAt = (term: ReadTerm, caret: number | null): boolean =>
  caret !== null && term.start < caret && caret <= term.end;

/** Takes a stretch out of the box with the spaces after it, and adds chips in its place. */
export function replaceWithChips(
  box: SearchBox,
  { start, end }: { start: number; end: number },
  filters: readonly Filter[],
): SearchBox {
  const typed = box.typed.slice(0, start) + box.typed.slice(end).trimStart();
  const removed = box.typed.length - typed.length;
  const caret =
    box.caret !== null && box.caret > start ? Math.max(start, box.caret - removed) : box.caret;
  return { typed, caret, filters: withFilters(box.filters, filters) };
}

/** Turns every finished qualifier into a chip. Returns the same box when there is none. */
export function liftChips(box: SearchBox, context: ReadingContext): SearchBox {
  const finished = readTerms(box.typed, context).filter(
    (term) => filtersOf(term).length > 0 && !isAt(term, box.caret),
  );
  if (finished.length === 0) return box;
  const rest = finished.reduceRight((left, term) => replaceWithChips(left, term, []), box);
  return { ...rest, filters: withFilters(box.filters, finished.flatMap(filtersOf)) };
}

/** Any letters are a valid brand, tag or site, so half of one would empty the list for a moment. */
function looksWhole(filter: Filter, vocabulary: Vocabulary): boolean {
  if (filter.field === "domains") {
    return vocabulary.domains.some((domain) => `.${domain}`.endsWith(`.${filter.value}`));
  }
  if (filter.field !== "brands" && filter.field !== "tags") return true;
  return knownSpelling(filter.value, vocabulary[filter.field]) !== undefined;
}

function isComplete(term: ReadTerm, vocabulary: Vocabulary): boolean {
  const filters = filtersOf(term);
  return filters.length > 0 && filters.every((filter) => looksWhole(filter, vocabulary));
}

/** For the Enter key, which finishes half a qualifier with its first completion. */
export function submitBox(
  box: SearchBox,
  completion: readonly Filter[] | undefined,
  context: ReadingContext,
): SearchBox {
  const { open } = readBox(box, context);
  const isAwaited = open?.reading && "lookUp" in open.reading;
  const isHalf = open?.qualifier && !isAwaited && !isComplete(open, context.vocabulary);
  const finished = isHalf && completion ? replaceWithChips(box, open, completion) : box;
  return liftChips({ ...finished, caret: null }, context);
}

export function readBox(box: SearchBox, context: ReadingContext): BoxReading {
  const terms = readTerms(box.typed, context);
  const open = terms.find((term) => isAt(term, box.caret)) ?? null;
  const counted = terms.filter((term) => {
    if (term.reading && "lookUp" in term.reading) return false;
    return term !== open || !term.qualifier || isComplete(term, context.vocabulary);
  });
  const { text, filters } = stateOf(counted);
  return {
    state: { text, filters: withFilters(box.filters, filters) },
    open,
    problems: counted.flatMap(({ raw, reading }) =>
      reading && "problem" in reading ? [{ raw, problem: reading.problem }] : [],
    ),
    placesToLookUp: terms.flatMap(({ reading }) =>
      reading && "lookUp" in reading ? [reading.lookUp] : [],
    ),
  };
}
