import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";
import { useTheme } from "@/context/theme";
import type { ColorName } from "./tones";
import { typeStyle } from "./typography";
import type { TextVariant } from "./typography";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

const variants = StyleSheet.create({
  screenTitle: typeStyle("screenTitle"),
  heading: typeStyle("heading"),
  strong: typeStyle("strong"),
  body: typeStyle("body"),
  label: typeStyle("label"),
  caption: typeStyle("caption"),
});

export function Text({
  variant = "body",
  color = "text",
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        variants[variant],
        { color: colors[color] },
        centered && { textAlign: "center" },
        style,
      ]}
      {...rest}
    />
  );
}
