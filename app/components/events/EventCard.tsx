import type { EventSummary } from "@finds/core/device/reads/events";
import { eventTimes } from "@finds/core/events/eventTimes";
import { space } from "@finds/core/look/tokens";
import { findsLabel } from "@finds/core/search/language/labels";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TONES } from "@/components/ui/tones";
import { ANSWERS, answerCounts } from "./answers";
import { CalendarLeaf } from "./CalendarLeaf";

export function EventCard({ summary, now }: { summary: EventSummary; now: number }): ReactNode {
  const { event, answers, ownAnswer, findIds } = summary;
  const times = eventTimes(event, { now });
  const own = ownAnswer && ANSWERS[ownAnswer];
  const attached = findIds.length > 0 && findsLabel(findIds.length);
  const details = [event.placeName, attached].filter(Boolean).join(" · ");
  return (
    <Card testID="event" onPress={() => router.push(`/events/${event.id}`)} style={styles.card}>
      <CalendarLeaf times={times} isPast={event.endAt < now} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="quietText">
          {times.when}
        </Text>
        {details ? (
          <Text variant="caption" color="quietText" numberOfLines={1}>
            {details}
          </Text>
        ) : null}
        <View style={styles.answers}>
          <Text variant="caption" color="quietText">
            {answerCounts(answers)}
          </Text>
          {own && (
            <View style={styles.own}>
              <Icon name={own.icon} size={16} color={TONES[own.tone].ink} />
              <Text variant="label" color={TONES[own.tone].ink}>
                You: {own.label.toLowerCase()}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: space.md },
  texts: { flex: 1, gap: 2 },
  answers: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  own: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
