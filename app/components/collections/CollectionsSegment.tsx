import { space } from "@finds/core/look/tokens";
import { UNSORTED } from "@finds/core/search/query";
import { useState } from "react";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/FloatingButton";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/States";
import { CollectionLinks } from "./CollectionLinks";
import { NewCollectionSheet } from "./NewCollectionSheet";
import { useCollectionTree, useFindCounts } from "./useCollections";

export function CollectionsSegment({ groupId }: { groupId: string }): ReactNode {
  const { data: tree, error, refetch } = useCollectionTree(groupId);
  const counts = useFindCounts(groupId);
  const [isAdding, setAdding] = useState(false);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!tree || (tree.size === 0 && !counts)) return <LoadingState />;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {tree.size > 0 || counts?.[UNSORTED] ? (
        <CollectionLinks groupId={groupId} tree={tree} />
      ) : (
        <EmptyState
          icon="folder-outline"
          title="No collections yet"
          message="Collections keep finds in order, such as Stay, Eat and Day trips."
          action={{ label: "Add collection", onPress: () => setAdding(true) }}
        />
      )}
      {isAdding && <NewCollectionSheet groupId={groupId} onClose={() => setAdding(false)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: space.lg,
    paddingTop: space.md,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
