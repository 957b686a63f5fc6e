import { space } from "@finds/core/look/tokens";
import type { SearchState } from "@finds/core/search/language/filters";
import { forgetSearches, keptSearches } from "@finds/core/search/language/history";
import type { KeptSearch } from "@finds/core/search/language/history";
import { searchLabel } from "@finds/core/search/language/labels";
import { printSearch } from "@finds/core/search/language/print";
import type { Vocabulary } from "@finds/core/search/language/vocabulary";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";

export function useKeptSearches(): KeptSearch[] {
  return useLocalQuery(["keptSearches"], ["settings"], ({ db }) => keptSearches(db)).data ?? [];
}

interface KeptSearchesProps {
  vocabulary: Vocabulary;
  onPick: (state: SearchState) => void;
}

/** Saved searches, then recent ones. */
export function KeptSearches({ vocabulary, onPick }: KeptSearchesProps): ReactNode {
  const { store } = useDevice();
  const kept = [...useKeptSearches()].sort((a, b) => Number(b.saved) - Number(a.saved));
  if (kept.length === 0) return null;
  return (
    <Card padding="rows" role="group" aria-label="Saved and recent searches" style={styles.card}>
      {kept.map(({ state, saved }) => {
        const label = searchLabel(state, vocabulary);
        return (
          <ListRow
            key={printSearch(state)}
            icon={saved ? "star" : "time-outline"}
            title={label}
            aria-label={`${saved ? "Saved" : "Recent"} search: ${label}`}
            onPress={() => onPick(state)}
            trailing={
              <IconButton
                icon="close"
                label={`Forget ${label}`}
                color="quietText"
                onPress={() => void forgetSearches(store, [state]).catch(showError)}
              />
            }
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.sm, paddingRight: space.xs } });
