import { space } from "@finds/core/look/tokens";
import type { SearchState } from "@finds/core/search/language/filters";
import { findsLabel, SORT_LABELS, unjudgedLabels } from "@finds/core/search/language/labels";
import { sortOf } from "@finds/core/search/language/toQuery";
import type { SearchResult } from "@finds/core/search/result";
import { memo } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

interface ResultsHeaderProps {
  state: SearchState;
  result: SearchResult;
  onOpenSheet: (sheet: "sort") => void;
}

const SortButton = memo(function SortButton(props: {
  sort: string;
  onOpen: (sheet: "sort") => void;
}) {
  const { sort, onOpen } = props;
  return (
    <Touchable aria-label={`Sort: ${sort}`} style={styles.sort} onPress={() => onOpen("sort")}>
      <Icon name="swap-vertical" size={16} color="accentText" />
      <Text variant="label" color="accentText">
        {sort}
      </Text>
    </Touchable>
  );
});

/** The count and the order, then whatever the search changed or couldn't judge. */
export function ResultsHeader({ state, result, onOpenSheet }: ResultsHeaderProps): ReactNode {
  const { total, correctedText, unjudged } = result;
  const notes = unjudged ? unjudgedLabels(unjudged) : [];
  return (
    <>
      <View testID={`results:${state.text}`} style={styles.line}>
        <Text role="status" aria-live="polite" variant="label" color="quietText">
          {findsLabel(total)}
        </Text>
        {total > 0 && <SortButton sort={SORT_LABELS[sortOf(state)]} onOpen={onOpenSheet} />}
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
  sort: { flexDirection: "row", alignItems: "center", gap: space.xs },
  note: { marginTop: -space.xs, marginBottom: space.md },
});
