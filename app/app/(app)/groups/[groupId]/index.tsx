import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GroupScreen } from "@/components/groups/GroupScreen";
import { WithGroup } from "@/components/groups/WithGroup";

export default function GroupRoute(): ReactNode {
  const { groupId, segment } = useLocalSearchParams<{ groupId: string; segment?: string }>();
  return (
    <WithGroup groupId={groupId}>
      {(group) => <GroupScreen group={group} segment={segment} />}
    </WithGroup>
  );
}
