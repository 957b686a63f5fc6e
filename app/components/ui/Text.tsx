import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";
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
        typeStyle(variant),
        { color: colors[color] },
        centered && { textAlign: "center" },
        style,
      ]}
      {...rest}
    />
  );
}
