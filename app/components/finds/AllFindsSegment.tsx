import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/States";
import { FindList } from "./FindList";

export function AllFindsSegment({ groupId }: { groupId: string }): ReactNode {
  return (
    <FindList
      groupId={groupId}
      empty={
        <EmptyState
          icon="bookmark-outline"
          title="No finds yet"
          message="Tap Add to save a link, a place, a photo or anything else for the group."
        />
      }
    />
  );
}
