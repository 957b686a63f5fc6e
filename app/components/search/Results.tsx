import { space } from "@finds/core/look/tokens";
import { withoutFields } from "@finds/core/search/language/filters";
import type { SearchState } from "@finds/core/search/language/filters";
import { fieldsOfChip } from "@finds/core/search/language/labels";
import type { ChipName } from "@finds/core/search/language/labels";
import type { ReadingContext } from "@finds/core/search/language/qualifiers";
import type { Hit } from "@finds/core/search/result";
import { FlashList } from "@shopify/flash-list";
import type { FlashListRef } from "@shopify/flash-list";
import { printSearch } from "@finds/core/search/language/print";
import { useIsFocused } from "expo-router";
import { memo, useCallback, useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { FindCard } from "@/components/finds/FindCard";
import { ErrorState, LoadingState } from "@/components/ui/States";
import { AppliedChips } from "./FilterChips";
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

const Gap = (): ReactNode => <View style={styles.gap} />;
/** By place, so that a new answer refills the rows on screen rather than making new ones. */
const keyOf = (_hit: Hit, place: number): string => String(place);
const NOT_ANCHORED = { disabled: true };

/** It depends on the answer and not on the box, so a keystroke draws the list only once. */
export const Results = memo(function Results(props: ResultsProps) {
  const { answer, context, onPick, onOpenSheet, onOpenFind } = props;
  const { state, result, error } = answer;
  const { vocabulary } = context;
  const list = useRef<FlashListRef<Hit>>(null);
  const offset = useRef(0);
  const isFocused = useIsFocused();
  const [scrolledIn, setScrolledIn] = useState<SearchState>();
  const isScrolled = scrolledIn !== undefined && scrolledIn === state;
  const queryText = result?.correctedText ?? state?.text;

  const printed = state && printSearch(state);
  useEffect(() => {
    if (offset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
    offset.current = 0;
  }, [printed]);

  // A browser loses the position when the list is laid out while another screen hides it.
  useEffect(() => {
    const left = { offset: offset.current, animated: false };
    if (!isFocused || left.offset === 0 || Platform.OS !== "web") return undefined;
    const frame = requestAnimationFrame(() => list.current?.scrollToOffset(left));
    return () => cancelAnimationFrame(frame);
  }, [isFocused]);

  const renderHit = useCallback(
    ({ item }: { item: Hit }) => (
      <FindCard
        hit={item}
        queryText={queryText}
        onPress={({ id }) => state && onOpenFind(id, state)}
      />
    ),
    [queryText, state, onOpenFind],
  );

  if (!state) return <LoadingState />;
  const isBlank = state.text === "" && state.filters.length === 0;

  return (
    <FlashList
      ref={list}
      data={result?.hits}
      keyExtractor={keyOf}
      renderItem={renderHit}
      // Rows out of sight would double the work of a keystroke, so they wait for a scroll.
      drawDistance={isScrolled ? 500 : 1}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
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
          {result && (
            <ResultsHeader state={state} result={result} onSort={() => onOpenSheet("sort")} />
          )}
        </>
      }
      ListEmptyComponent={
        result && (
          <NoResults
            state={state}
            waysOut={result.waysOut ?? []}
            context={context}
            onPick={onPick}
          />
        )
      }
      ListFooterComponent={error && <ErrorState error={error} onRetry={answer.retry} />}
      onEndReached={answer.loadMore}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) => {
        // A hidden list has no height, and reports that it is at the top.
        if (!isFocused || nativeEvent.layoutMeasurement.height === 0) return;
        offset.current = nativeEvent.contentOffset.y;
        if (offset.current > 0) setScrolledIn(state);
      }}
      maintainVisibleContentPosition={NOT_ANCHORED}
      keyboardShouldPersistTaps="handled"
      // In a browser any scroll would take the focus from the box, also the jump to the top.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  gap: { height: space.md },
});
