import { radius, space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { useTheme } from "@/context/theme";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  /** The label then only names the control for screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FrameProps extends FieldProps {
  focused?: boolean;
  rounded?: boolean;
  children: ReactNode;
}

/** The label, outlined box and message around any kind of input. */
export function Field(props: FrameProps): ReactNode {
  const { label, hideLabel, hint, error, style, focused, rounded, children } = props;
  const { colors } = useTheme();
  const edge = colors[error ? "danger" : focused ? "accentText" : "fieldOutline"];
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: edge },
          rounded && { borderRadius: radius.sheet },
          focused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        {children}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="quietText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
});
