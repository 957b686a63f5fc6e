import { withFilters } from "@finds/core/search/language/filters";
import { SORT_LABELS } from "@finds/core/search/language/labels";
import { canSortBy, sortOf } from "@finds/core/search/language/toQuery";
import { SORTS } from "@finds/core/search/query";
import type { ReactNode } from "react";
import { ActionSheet } from "@/components/ui/ActionSheet";
import type { SheetOnSearch } from "./filterBody";

export function SortSheet({ state, onChange, onClose }: SheetOnSearch): ReactNode {
  const actions = SORTS.filter((sort) => canSortBy(sort, state)).map((sort) => ({
    label: SORT_LABELS[sort],
    selected: sort === sortOf(state),
    onPress: () => onChange(withFilters(state.filters, [{ field: "sort", sort }])),
  }));
  return <ActionSheet open title="Sort by" actions={actions} onClose={onClose} />;
}
