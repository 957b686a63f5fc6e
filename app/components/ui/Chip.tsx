import { radius, space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useTheme } from "@/context/theme";
import { tick } from "@/platform/haptics";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  /** The accessible name, where the label alone says too little. */
  "aria-label"?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  onPress?: () => void;
  /** Adds a cross named "Remove <label>". */
  onRemove?: () => void;
}

/** The pill is drawn shorter than its 44 px target, so rows of chips need no vertical gap. */
export function Chip(props: ChipProps): ReactNode {
  const { label, icon, trailingIcon, selected, onPress, onRemove } = props;
  const { colors } = useTheme();
  const ink = selected ? "accentText" : "text";
  const body = [styles.body, onRemove && styles.beforeCross];
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={selected ? ink : "quietText"} />}
      <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
    </>
  );
  return (
    <View style={styles.chip}>
      <View
        style={[
          styles.pill,
          selected
            ? { backgroundColor: colors.accentTint, borderColor: colors.accentText }
            : { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      />
      {onPress ? (
        <Touchable
          aria-label={props["aria-label"] ?? label}
          {...{ [Platform.OS === "web" ? "aria-pressed" : "aria-selected"]: selected }}
          style={body}
          onPress={() => {
            tick();
            onPress();
          }}
        >
          {content}
        </Touchable>
      ) : (
        <View style={body}>{content}</View>
      )}
      {onRemove && (
        <Touchable aria-label={`Remove ${label}`} style={styles.cross} onPress={onRemove}>
          <Icon name="close" size={16} color={ink} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: "row", alignSelf: "flex-start", maxWidth: "100%" },
  pill: {
    position: "absolute",
    top: space.xs,
    bottom: space.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  body: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: space.md,
  },
  beforeCross: { paddingRight: 0 },
  label: { flexShrink: 1 },
  cross: { alignItems: "center", justifyContent: "center", marginLeft: -space.xs },
});
