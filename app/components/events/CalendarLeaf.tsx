import type { EventTimes } from "@finds/core/events/eventTimes";
import { radius, space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { TONES } from "@/components/ui/tones";
import { useTheme } from "@/context/theme";

/** Decoration: the full date is always written beside it. */
export function CalendarLeaf({
  times,
  isPast,
}: {
  times: EventTimes;
  isPast?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const { ink, tint } = TONES[isPast ? "neutral" : "accent"];
  return (
    <View aria-hidden style={[styles.leaf, { backgroundColor: colors[tint] }]}>
      <Text variant="label" color={ink} style={styles.month}>
        {times.month}
      </Text>
      <Text variant="heading">{times.day}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: {
    alignSelf: "flex-start",
    alignItems: "center",
    minWidth: 56,
    padding: space.sm,
    borderRadius: radius.tile,
  },
  month: { textTransform: "uppercase" },
});
