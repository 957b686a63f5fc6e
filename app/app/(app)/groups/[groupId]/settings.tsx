import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GroupSettings } from "@/components/groups/GroupSettings";
import { WithGroup } from "@/components/groups/WithGroup";

export default function GroupSettingsRoute(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  return <WithGroup groupId={groupId}>{(group) => <GroupSettings group={group} />}</WithGroup>;
}
