import { space } from "@finds/core/look/tokens";
import type { SearchState } from "@finds/core/search/language/filters";
import { findsLabel, SORT_LABELS, unjudgedLabels } from "@finds/core/search/language/labels";
import { sortOf } from "@finds/core/search/language/toQuery";
import type { SearchResult } from "@finds/core/search/result";
import { useCallback } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SortButton } from "@/components/finds/SortButton";
import { Text } from "@/components/ui/Text";

interface ResultsHeaderProps {
  state: SearchState;
  result: SearchResult;
  onOpenSheet: (sheet: "sort") => void;
}

/** The count and the order, then whatever the search changed or couldn't judge. */
export function ResultsHeader({ state, result, onOpenSheet }: ResultsHeaderProps): ReactNode {
  const { total, correctedText, unjudged } = result;
  const openSort = useCallback(() => onOpenSheet("sort"), [onOpenSheet]);
  const notes = unjudged ? unjudgedLabels(unjudged) : [];
  return (
    <>
      <View testID={`results:${state.text}`} style={styles.line}>
        <Text role="status" aria-live="polite" variant="label" color="quietText">
          {findsLabel(total)}
        </Text>
        {total > 0 && <SortButton label={SORT_LABELS[sortOf(state)]} onPress={openSort} />}
      </View>
      {correctedText !== null && total > 0 && (
        <Text style={styles.note}>
          No match for “{state.text}”. Showing <Text variant="strong">{correctedText}</Text>
        </Text>
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="quietText" style={styles.note}>
          {notes.join(" · ")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 44,
  },
  note: { marginTop: -space.xs, marginBottom: space.md },
});
