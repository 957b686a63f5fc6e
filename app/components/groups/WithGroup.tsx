import type { Group } from "@finds/core/records/types";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/States";
import { useGroup } from "@/hooks/useGroups";
import { useSyncStatus } from "@/hooks/useSyncStatus";

interface WithGroupProps {
  groupId: string;
  children: (group: Group) => ReactNode;
}

/** Draws its children once the group is read, and otherwise says why it isn't there. */
export function WithGroup({ groupId, children }: WithGroupProps): ReactNode {
  const { data: group, error, isFetching, refetch } = useGroup(groupId);
  if (group) return children(group);
  return (
    <Screen title="Group">
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : isFetching ? (
        <LoadingState />
      ) : (
        <MissingGroup />
      )}
    </Screen>
  );
}

function MissingGroup(): ReactNode {
  const { online, syncing } = useSyncStatus();
  if (online === null || (online && syncing)) return <LoadingState label="Getting the group…" />;
  return (
    <EmptyState
      icon="people-outline"
      title={online ? "You're not in this group" : "This group isn't on this device"}
      message={
        online
          ? "It may have been deleted. If not, its owner can send you an invite."
          : "If you're a member, it will be here once you're back online."
      }
      action={{ label: "Go to Groups", onPress: () => router.dismissTo("/") }}
    />
  );
}
