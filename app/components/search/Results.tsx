import { withoutFields } from "@finds/core/search/language/filters";
import type { SearchState } from "@finds/core/search/language/filters";
import { fieldsOfChip } from "@finds/core/search/language/labels";
import type { ChipName } from "@finds/core/search/language/labels";
import { printSearch } from "@finds/core/search/language/print";
import type { ReadingContext } from "@finds/core/search/language/qualifiers";
import type { Find } from "@finds/core/records/types";
import { memo, useCallback } from "react";
import type { ReactNode } from "react";
import { FindCard } from "@/components/finds/FindCard";
import { useCardLookups } from "@/components/finds/useCardLookups";
import { ErrorState, LoadingState } from "@/components/ui/States";
import { AppliedChips } from "./FilterChips";
import { HitList } from "./HitList";
import { KeptSearches } from "./KeptSearches";
import { NoResults } from "./NoResults";
import { ResultsHeader } from "./ResultsHeader";
import type { ShownAnswer } from "./useAnswer";

interface ResultsProps {
  answer: ShownAnswer;
  context: ReadingContext;
  onPick: (state: SearchState) => void;
  onOpenSheet: (sheet: ChipName | "sort") => void;
  onOpenFind: (findId: string, state: SearchState) => void;
}

/** It depends on the answer and not on the box, so a keystroke draws the list only once. */
export const Results = memo(function Results(props: ResultsProps): ReactNode {
  const { answer, context, onPick, onOpenSheet, onOpenFind } = props;
  const { state, result, error } = answer;
  const { vocabulary } = context;
  const lookups = useCardLookups();
  const open = useCallback(({ id }: Find) => state && onOpenFind(id, state), [state, onOpenFind]);

  if (!state) return <LoadingState />;
  const isBlank = state.text === "" && state.filters.length === 0;
  const isLibraryEmpty = result?.total === 0 && !result.waysOut?.length;
  const queryText = result?.correctedText ?? state.text;

  return (
    <HitList
      hits={result?.hits ?? []}
      search={printSearch(state)}
      renderHit={(hit) => <FindCard {...{ hit, lookups, queryText }} onPress={open} />}
      header={
        <>
          {isBlank && <KeptSearches vocabulary={vocabulary} onPick={onPick} />}
          <AppliedChips
            filters={state.filters}
            vocabulary={vocabulary}
            onOpen={onOpenSheet}
            onRemove={(chip) =>
              onPick({ ...state, filters: withoutFields(state.filters, fieldsOfChip(chip)) })
            }
          />
          {result && !isLibraryEmpty && (
            <ResultsHeader state={state} result={result} onOpenSheet={onOpenSheet} />
          )}
        </>
      }
      footer={
        <>
          {result?.hits.length === 0 && (
            <NoResults {...{ state, context, onPick }} waysOut={result.waysOut ?? []} />
          )}
          {error && <ErrorState error={error} onRetry={answer.retry} />}
        </>
      }
      onEndReached={answer.loadMore}
    />
  );
});
