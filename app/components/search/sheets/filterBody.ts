import type { Filter, SearchState } from "@finds/core/search/language/filters";
import type { Vocabulary } from "@finds/core/search/language/vocabulary";
import type { SearchQuery } from "@finds/core/search/query";

export interface SheetOnSearch {
  state: SearchState;
  onChange: (filters: Filter[]) => void;
  onClose: () => void;
}

export interface FilterBodyProps {
  filters: readonly Filter[];
  /** The search without this sheet's filter. Counts come from it, so rows hold still when ticked. */
  rest: SearchQuery;
  vocabulary: Vocabulary;
  onChange: (filters: Filter[]) => void;
}
