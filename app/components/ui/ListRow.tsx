import { space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  detail?: string;
  "aria-label"?: string;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Sits outside the pressable part, so it may hold its own buttons. */
  trailing?: ReactNode;
  chevron?: boolean;
  danger?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** Makes the row a radio button. */
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** It has no side padding: put it in a sheet or a `<Card padding="rows">`. */
export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, icon, leading, trailing, danger, checked, selected, onPress } = props;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={danger ? "danger" : "accentText"} />)}
      <View style={styles.texts}>
        <Text color={danger ? "danger" : "text"} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="quietText">
            {detail}
          </Text>
        ) : null}
      </View>
      {checked !== undefined && <Mark on={checked} icons={["square-outline", "checkbox"]} />}
      {selected !== undefined && (
        <Mark on={selected} icons={["radio-button-off", "radio-button-on"]} />
      )}
      {props.chevron && <Icon name="chevron-forward" size={18} color="quietText" />}
    </>
  );
  return (
    <View style={[styles.row, props.style]}>
      {onPress ? (
        <Touchable
          role={checked !== undefined ? "checkbox" : selected !== undefined ? "radio" : "button"}
          aria-label={props["aria-label"] ?? (detail ? `${title}, ${detail}` : title)}
          aria-checked={checked ?? selected}
          disabled={props.disabled}
          onPress={() => onPress()}
          onLongPress={props.onLongPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

function Mark({ on, icons }: { on: boolean; icons: [off: IconName, on: IconName] }): ReactNode {
  return <Icon name={icons[on ? 1 : 0]} color={on ? "accentText" : "fieldOutline"} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
});
