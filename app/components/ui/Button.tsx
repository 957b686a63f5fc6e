import { radius, space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "@/context/theme";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import type { ColorName } from "./tones";
import { Touchable } from "./Touchable";
import type { TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { fill: "accent", ink: "onAccent" },
  secondary: { fill: "sunken", ink: "text" },
  plain: { fill: null, ink: "accentText" },
  danger: { fill: "dangerTint", ink: "danger" },
} as const satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  busy = false,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colors[fill] }], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.tile,
  },
  filled: { minHeight: 48, paddingHorizontal: space.lg },
  label: { flexShrink: 1, minWidth: 0 },
});
