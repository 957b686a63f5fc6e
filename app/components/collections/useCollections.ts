import { collectionTree } from "@finds/core/collections/tree";
import type { CollectionNode } from "@finds/core/collections/tree";
import { readCollections } from "@finds/core/device/reads/collections";
import type { SearchQuery } from "@finds/core/search/query";
import { wholeFacets } from "@finds/core/search/search";
import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useLocalQuery } from "@/hooks/useLocalQuery";

export type Tree = Map<string, CollectionNode>;

export function useCollectionTree(groupId: string): UseQueryResult<Tree> {
  return useLocalQuery(["collectionTree", groupId], ["collections"], async (store) =>
    collectionTree(await readCollections(store, groupId)),
  );
}

export function useFindCounts(groupId: string): Record<string, number> | undefined {
  const topics = ["collections", "findCollections", "finds"] as const;
  return useLocalQuery(["findCounts", groupId], topics, async ({ db, userId }) => {
    const query: SearchQuery = { groupIds: [groupId], facets: ["collectionIds"] };
    const { collectionIds = [] } = await wholeFacets(db, userId, query);
    return Object.fromEntries(collectionIds.map(({ value, count }) => [value, count]));
  }).data;
}

export function openCollection(groupId: string, collectionId: string): void {
  router.push(`/groups/${groupId}/collections/${collectionId}`);
}
