import { radius, space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/context/theme";
import { Button } from "./Button";
import type { ButtonProps } from "./Button";

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingButton(props: Pick<ButtonProps, "label" | "onPress">): ReactNode {
  const { colors } = useTheme();
  return (
    <Button
      icon="add"
      style={[styles.floating, { boxShadow: `0 4px 12px -4px ${colors.scrim}` }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    minHeight: 56,
    paddingRight: space.xl,
    borderRadius: radius.pill,
  },
});
