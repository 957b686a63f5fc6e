import { radius } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/context/theme";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import type { ColorName } from "./tones";
import { Touchable } from "./Touchable";
import type { TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  variant?: "plain" | "primary";
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  color = variant === "primary" ? "onAccent" : "text",
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === "primary" && { backgroundColor: colors.accent }, style]}
      {...rest}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
