import { countUnread } from "@finds/core/device/reads/groups";
import { space } from "@finds/core/look/tokens";
import type { Group } from "@finds/core/records/types";
import { router } from "expo-router";
import { useMemo } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChatSegment } from "@/components/chat/ChatSegment";
import { CollectionsSegment } from "@/components/collections/CollectionsSegment";
import { EventsSegment } from "@/components/events/EventsSegment";
import { AllFindsSegment } from "@/components/finds/AllFindsSegment";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { useMembers } from "@/hooks/useMembers";
import { MembersButton } from "./MembersButton";
import { Notices } from "./Notices";

const SEGMENTS = [
  { value: "collections", label: "Collections", Content: CollectionsSegment, holdsFinds: true },
  { value: "finds", label: "All finds", Content: AllFindsSegment, holdsFinds: true },
  { value: "chat", label: "Chat", Content: ChatSegment, holdsFinds: false },
  { value: "events", label: "Events", Content: EventsSegment, holdsFinds: false },
] as const;

export function GroupScreen({ group, segment }: { group: Group; segment?: string }): ReactNode {
  const groupId = group.id;
  const isOwner = group.ownerId === useDevice().userId;
  const memberCount = useMembers(groupId).length;
  const { data: unread } = useLocalQuery(
    ["unread", groupId],
    ["messages", "readMarkers"],
    (store) => countUnread(store, groupId),
  );
  const shown = SEGMENTS.find(({ value }) => value === segment) ?? SEGMENTS[0];
  // The same element, so that a new unread or member count doesn't draw its rows again.
  const content = useMemo(() => <shown.Content groupId={groupId} />, [shown, groupId]);

  return (
    <Screen
      title={group.name}
      subtitle={memberCount > 1 ? `${memberCount} members` : memberCount ? "Only you so far" : " "}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label="Search this group"
            onPress={() => router.push({ pathname: "/search", params: { groupId } })}
          />
          {isOwner ? (
            <IconButton
              icon="settings-outline"
              label="Group settings"
              onPress={() => router.push(`/groups/${groupId}/settings`)}
            />
          ) : (
            <MembersButton group={group} />
          )}
        </>
      }
    >
      <View style={styles.top}>
        <Notices groupId={groupId} />
        <SegmentedControl
          kind="tabs"
          label="Group"
          options={SEGMENTS.map((option) =>
            option.value === "chat" && option !== shown ? { ...option, unread } : option,
          )}
          value={shown.value}
          onChange={(chosen) => router.setParams({ segment: chosen })}
        />
      </View>
      {content}
      {shown.holdsFinds && (
        <FloatingButton
          label="Add"
          onPress={() => router.push({ pathname: "/add", params: { groupId } })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
