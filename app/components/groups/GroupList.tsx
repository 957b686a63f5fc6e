import { summariseGroups } from "@finds/core/device/reads/groups";
import { readSetting } from "@finds/core/device/settings";
import { space } from "@finds/core/look/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/States";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { useMinute } from "@/hooks/useMinute";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { GroupCard } from "./GroupCard";
import { Notices } from "./Notices";

const TOPICS = ["groups", "memberships", "users", "finds", "messages", "readMarkers"] as const;

export function GroupList(): ReactNode {
  const groups = useLocalQuery(["groupSummaries"], TOPICS, summariseGroups);
  const now = useMinute();
  if (groups.isError) return <ErrorState error={groups.error} onRetry={groups.refetch} />;
  if (groups.isPending) return <LoadingState />;
  return (
    <FlatList
      data={groups.data}
      extraData={now}
      renderItem={({ item }) => <GroupCard group={item} now={now} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={Notices}
      ListEmptyComponent={NoGroups}
      ListFooterComponent={groups.data.length > 0 ? JoinButton : null}
    />
  );
}

function JoinButton(): ReactNode {
  return (
    <Button
      variant="plain"
      icon="enter-outline"
      label="Join with an invite"
      onPress={() => router.push("/join")}
    />
  );
}

function NoGroups(): ReactNode {
  const { online, progress } = useSyncStatus();
  const hasPulled = useLocalQuery(["hasPulled"], ["settings"], async ({ db }) =>
    Boolean(await readSetting(db, "cursor")),
  );
  if (progress !== null || (online === null && !hasPulled.data)) {
    return <LoadingState label="Getting your groups…" />;
  }
  return (
    <EmptyState
      icon="people-outline"
      title="Create your first group"
      message="Collect links, places and products for a trip, a purchase or a project, together."
      action={{ label: "Create group", onPress: () => router.push("/groups/new") }}
    >
      <JoinButton />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg },
});
