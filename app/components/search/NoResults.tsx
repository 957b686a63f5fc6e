import { space } from "@finds/core/look/tokens";
import type { SearchState } from "@finds/core/search/language/filters";
import { countLabel, findsLabel, searchLabel } from "@finds/core/search/language/labels";
import { offersIn, takeOffers } from "@finds/core/search/language/phrases";
import type { ReadingContext } from "@finds/core/search/language/qualifiers";
import { toSearchQuery } from "@finds/core/search/language/toQuery";
import { followWayOut } from "@finds/core/search/language/waysOut";
import type { WayOut } from "@finds/core/search/result";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { EmptyState } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { useDeviceSearch } from "./useDeviceSearch";

interface NoResultsProps {
  state: SearchState;
  waysOut: readonly WayOut[];
  context: ReadingContext;
  onPick: (state: SearchState) => void;
}

/** The search with every plain phrase in its text turned into a filter; null if it has none. */
function withPhrasesAsFilters(state: SearchState, context: ReadingContext): SearchState | null {
  const offers = offersIn(state.text, context);
  if (offers.length === 0) return null;
  const box = takeOffers({ typed: state.text, caret: null, filters: state.filters }, offers);
  return { text: box.typed.trim(), filters: box.filters };
}

export function NoResults({ state, waysOut, context, onPick }: NoResultsProps): ReactNode {
  const { vocabulary, today } = context;
  const meant = withPhrasesAsFilters(state, context);
  const meantTotal = useDeviceSearch(meant && toSearchQuery(meant, today))?.total;

  if (waysOut.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing to search yet"
        message="Finds from all your groups show up here, also when you're offline."
        action={{ label: "Go to Groups", onPress: () => router.navigate("/") }}
      />
    );
  }

  return (
    <View style={styles.ways}>
      <Text role="heading" aria-level={2} variant="heading">
        {meant ? "Did you mean these as filters?" : "Nothing matches that"}
      </Text>
      <Card padding="rows">
        {meant && (
          <ListRow
            icon="funnel-outline"
            title={searchLabel(meant, vocabulary)}
            detail={meantTotal === undefined ? "Counting…" : findsLabel(meantTotal)}
            chevron
            onPress={() => onPick(meant)}
          />
        )}
        {waysOut.map((way, index) => {
          const { label, state: looser } = followWayOut(state, way, vocabulary);
          return (
            <ListRow
              key={index}
              icon="expand-outline"
              title={`${label}: ${countLabel(way.total)}`}
              chevron
              onPress={() => onPick(looser)}
            />
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ ways: { gap: space.md, paddingTop: space.sm } });
