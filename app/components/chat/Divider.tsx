import { formatMoment } from "@finds/core/events/zones";
import { space } from "@finds/core/look/tokens";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/theme";

export function dayName(instant: number): string {
  if (isToday(instant)) return "Today";
  if (isYesterday(instant)) return "Yesterday";
  const year = isThisYear(instant) ? undefined : "numeric";
  return formatMoment(instant, { weekday: "short", day: "numeric", month: "short", year });
}

export function Divider({ label, accent }: { label: string; accent?: boolean }): ReactNode {
  const { colors } = useTheme();
  const rule = (
    <View style={[styles.rule, { backgroundColor: colors[accent ? "accent" : "outline"] }]} />
  );
  return (
    <View style={styles.divider}>
      {rule}
      <Text variant="caption" color={accent ? "accentText" : "quietText"}>
        {label}
      </Text>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: "row", alignItems: "center", gap: space.md, paddingTop: space.lg },
  rule: { flex: 1, height: 1 },
});
