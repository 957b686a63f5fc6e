import { TOUCH_TARGET } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET } });

const TOGGLE_ROLES = new Set<string>(["checkbox", "radio", "switch", "tab"]);

/** The base of every control: a role, a thumb-sized target and a pressed look. */
export function Touchable({ style, role = "button", ...rest }: TouchableProps): ReactNode {
  // react-native-web presses only buttons with the space bar.
  const spaceBar = Platform.OS === "web" &&
    TOGGLE_ROLES.has(role) && {
      onKeyDown: (event: GestureResponderEvent & { key: string }) => {
        if (event.key !== " " || rest.disabled) return;
        event.preventDefault();
        rest.onPress?.(event);
      },
    };
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && { opacity: 0.65 },
        rest.disabled && { opacity: 0.5 },
      ]}
      {...spaceBar}
      {...rest}
    />
  );
}
