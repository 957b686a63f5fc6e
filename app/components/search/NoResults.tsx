import { space } from "@finds/core/look/tokens";
import type { SearchState } from "@finds/core/search/language/filters";
import { countLabel, searchLabel } from "@finds/core/search/language/labels";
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

  const ways = [
    ...(meant && meantTotal !== undefined
      ? [{ label: searchLabel(meant, vocabulary), state: meant, total: meantTotal, isMeant: true }]
      : []),
    ...waysOut.map((way) => ({
      ...followWayOut(state, way, vocabulary),
      total: way.total,
      isMeant: false,
    })),
  ];
  return (
    <View style={styles.ways}>
      <Text role="heading" aria-level={2} variant="heading">
        {meant ? "Did you mean filters?" : "Nothing matches all of that"}
      </Text>
      <Card padding="rows">
        {ways.map((way) => (
          <ListRow
            key={way.label}
            icon={way.isMeant ? "funnel-outline" : "expand-outline"}
            title={`${way.label}: ${countLabel(way.total)}`}
            chevron
            onPress={() => onPick(way.state)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ ways: { gap: space.md, paddingTop: space.sm } });
