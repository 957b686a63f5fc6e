import { pathTo } from "@finds/core/collections/tree";
import { UNSORTED } from "@finds/core/search/query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FindList } from "@/components/finds/FindList";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import { goBack, Screen } from "@/components/ui/Screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/States";
import { useGroup } from "@/hooks/useGroups";
import { Breadcrumb } from "./Breadcrumb";
import { CollectionLinks } from "./CollectionLinks";
import { CollectionMenu } from "./CollectionMenu";
import { useCollectionTree } from "./useCollections";

export function CollectionScreen(params: { groupId: string; collectionId: string }): ReactNode {
  const { groupId, collectionId } = params;
  const { data: tree, error, refetch } = useCollectionTree(groupId);
  const group = useGroup(groupId).data;
  const node = tree?.get(collectionId);

  if (!tree || !group || (!node && collectionId !== UNSORTED)) {
    return (
      <Screen title="Collection">
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : !tree || group === undefined ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="folder-outline"
            title="This collection isn't here"
            message="It was deleted, or hasn't reached this device yet. Deleting a collection deletes none of its finds."
            action={{ label: "Go back", onPress: goBack }}
          />
        )}
      </Screen>
    );
  }

  const name = node?.collection.name ?? "Unsorted";
  return (
    <Screen
      title={name}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={`Search in ${name}`}
            onPress={() => router.navigate({ pathname: "/search", params })}
          />
          {node && <CollectionMenu node={node} tree={tree} onDeleted={goBack} />}
        </>
      }
    >
      <FindList
        {...params}
        header={
          <>
            <Breadcrumb group={group} path={node ? pathTo(node) : [{ id: UNSORTED, name }]} />
            {node && <CollectionLinks groupId={groupId} tree={tree} parent={node} />}
          </>
        }
        empty={
          <EmptyState
            icon={node ? "bookmark-outline" : "file-tray-outline"}
            title={node ? "No finds here yet" : "Everything is sorted"}
            message={
              node
                ? "Tap Add to save one, or long-press a find elsewhere to move it here."
                : "Finds that are in no collection wait here."
            }
          />
        }
      />
      <FloatingButton label="Add" onPress={() => router.push({ pathname: "/add", params })} />
    </Screen>
  );
}
