import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CollectionScreen } from "@/components/collections/CollectionScreen";

export default function CollectionRoute(): ReactNode {
  const { groupId, collectionId } = useLocalSearchParams<{
    groupId: string;
    collectionId: string;
  }>();
  return <CollectionScreen groupId={groupId} collectionId={collectionId} />;
}
