import { space } from "@finds/core/look/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/ui/FloatingButton";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/States";
import { useMinute } from "@/hooks/useMinute";
import { EventCard } from "./EventCard";
import { useEvents } from "./useEvents";

export function EventsSegment({ groupId }: { groupId: string }): ReactNode {
  const [query, showMore] = useEvents(groupId);
  const now = useMinute();
  const create = (): void => router.push({ pathname: "/events/new", params: { groupId } });

  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!query.data) return <LoadingState />;
  const sections = [
    { key: "Upcoming", icon: "calendar-outline" as const, data: query.data.upcoming },
    { key: "Past", icon: "time-outline" as const, data: query.data.past },
  ].filter((section) => section.data.length > 0);

  if (sections.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No events yet"
        message="Pick a time, attach the finds that go with it, and see who's coming."
        action={{ label: "New event", onPress: create }}
      />
    );
  }
  return (
    <View style={styles.fill}>
      <SectionList
        sections={sections}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <EventCard summary={item} now={now} />
          </View>
        )}
        renderSectionHeader={({ section }) => (
          <View style={styles.header}>
            <SectionHeader icon={section.icon} title={section.key} />
          </View>
        )}
        extraData={now}
        stickySectionHeadersEnabled={false}
        onEndReached={showMore}
        contentContainerStyle={styles.list}
      />
      <FloatingButton label="New event" onPress={create} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: space.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingTop: space.lg },
  row: { paddingTop: space.md },
});
