import { radius, space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { useTheme } from "@/context/theme";
import { tick } from "@/platform/haptics";
import { CountBadge } from "./CountBadge";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Writes the label above, as a form's fields have it. */
  showLabel?: boolean;
  options: readonly { value: Value; label: string; unread?: number }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** "tabs" switch what is shown below; "choice" sets a value. */
  kind?: "tabs" | "choice";
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  showLabel,
  options,
  value,
  onChange,
  kind = "choice",
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isTabs = kind === "tabs";
  const track = (
    <View
      role={isTabs ? "tablist" : "radiogroup"}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.sunken }, style]}
    >
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={isTabs ? "tab" : "radio"}
            aria-label={option.unread ? `${option.label}, ${option.unread} unread` : option.label}
            {...(isTabs ? { "aria-selected": active } : { "aria-checked": active })}
            onPress={() => {
              tick();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              { borderColor: active ? colors.fieldOutline : "transparent" },
              active && { backgroundColor: colors.surface },
            ]}
          >
            <Text variant="label" color={active ? "text" : "quietText"} centered>
              {option.label}
            </Text>
            <CountBadge count={option.unread ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
  if (!showLabel) return track;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {track}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: radius.tile },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
});
