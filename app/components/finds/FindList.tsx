import { space } from "@finds/core/look/tokens";
import type { Find } from "@finds/core/records/types";
import type { SearchQuery } from "@finds/core/search/query";
import { search } from "@finds/core/search/search";
import { FlashList } from "@shopify/flash-list";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MoveFindSheet } from "@/components/collections/MoveFindSheet";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/FloatingButton";
import { ErrorState, LoadingState } from "@/components/ui/States";
import { useDevice } from "@/context/device";
import { localQueryOptions } from "@/hooks/useLocalQuery";
import { FindCard } from "./FindCard";
import { SortBar } from "./SortBar";
import type { ListSort } from "./SortBar";
import { useCardLookups } from "./useCardLookups";

interface FindListProps {
  groupId: string;
  /** Lists this collection with its sub-collections, or Unsorted. */
  collectionId?: string;
  header?: ReactNode;
  empty: ReactNode;
}

const PAGE_SIZE = 30;
const TOPICS = ["finds", "findCollections", "collections", "reactions", "memberships"] as const;
// A new find arrives at the top, where it should push the others down and be seen.
const NO_ANCHOR = { disabled: true };

const Gap = (): ReactNode => <View style={styles.gap} />;

export function FindList({ groupId, collectionId, header, empty }: FindListProps): ReactNode {
  const { store } = useDevice();
  const lookups = useCardLookups();
  const [sort, setSort] = useState<ListSort>("newest");
  const [moving, setMoving] = useState<Find | null>(null);
  const query: SearchQuery = {
    groupIds: [groupId],
    collectionIds: collectionId ? [collectionId] : [],
    sort,
    limit: PAGE_SIZE,
  };
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...localQueryOptions(["findList", query], TOPICS),
    queryFn: ({ pageParam }) => search(store.db, store.userId, { ...query, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.cursor,
    placeholderData: keepPreviousData,
    // Each write reads every held page again, so a list that was left starts from its first.
    gcTime: 0,
  });
  const hits = useMemo(() => data?.pages.flatMap((page) => page.hits) ?? [], [data]);
  const total = data?.pages[0]?.total ?? 0;
  const blank = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : data ? (
    empty
  ) : (
    <LoadingState />
  );

  return (
    <>
      <FlashList
        data={hits}
        keyExtractor={(hit) => hit.find.id}
        renderItem={({ item }) => <FindCard hit={item} lookups={lookups} onLongPress={setMoving} />}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          <View>
            {header}
            {total > 0 && <SortBar total={total} sort={sort} onChange={setSort} />}
          </View>
        }
        ListEmptyComponent={<View style={!header && styles.alone}>{blank}</View>}
        onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={styles.content}
      />
      {moving && (
        <MoveFindSheet find={moving} within={collectionId} onClose={() => setMoving(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  alone: { paddingTop: 96 },
  gap: { height: space.md },
});
