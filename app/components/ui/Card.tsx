import { radius, space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/context/theme";
import { Touchable } from "./Touchable";
import type { TouchableProps } from "./Touchable";

interface CardProps extends Pick<
  TouchableProps,
  "onPress" | "onLongPress" | "style" | "role" | "aria-label" | "testID"
> {
  children: ReactNode;
  /** "rows" suits a stack of `ListRow`s, which bring their own vertical padding. */
  padding?: keyof typeof paddings;
}

export function Card({ padding = "all", style, ...rest }: CardProps): ReactNode {
  const { colors } = useTheme();
  const look = [
    styles.card,
    paddings[padding],
    { backgroundColor: colors.surface, borderColor: colors.outline },
    style,
  ];
  return rest.onPress ? <Touchable style={look} {...rest} /> : <View style={look} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: "hidden" },
});

const paddings = StyleSheet.create({
  all: { padding: space.lg },
  rows: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  none: {},
});
