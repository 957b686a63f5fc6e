import { radius } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/context/theme";
import { Text } from "./Text";

export function CountBadge({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  const shown = count > 99 ? "99+" : count;
  return (
    <View
      role="img"
      aria-label={`${shown} unread`}
      style={[styles.badge, { backgroundColor: colors.accent }]}
    >
      <Text variant="label" color="onAccent" centered>
        {shown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 21, paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.pill },
});
