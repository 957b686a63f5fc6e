import { space } from "@finds/core/look/tokens";
import { memo } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";

interface SortButtonProps {
  /** The order in force. */
  label: string;
  onPress: () => void;
}

export const SortButton = memo(function SortButton({ label, onPress }: SortButtonProps): ReactNode {
  return (
    <Touchable aria-label={`Sort: ${label}`} style={styles.button} onPress={onPress}>
      <Icon name="swap-vertical" size={16} color="accentText" />
      <Text variant="label" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
