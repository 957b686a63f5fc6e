import { router } from "expo-router";
import type { ReactNode } from "react";
import { GroupList } from "@/components/groups/GroupList";
import { SyncBadge } from "@/components/groups/SyncBadge";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";

export default function GroupsRoute(): ReactNode {
  return (
    <Screen
      variant="tab"
      title="Groups"
      band={<SyncBadge />}
      actions={
        <IconButton
          variant="primary"
          icon="add"
          label="New group"
          onPress={() => router.push("/groups/new")}
        />
      }
    >
      <GroupList />
    </Screen>
  );
}
