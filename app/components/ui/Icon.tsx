import Ionicons from "@expo/vector-icons/Ionicons";
import { radius } from "@finds/core/look/tokens";
import { memo } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/context/theme";
import { TONES } from "./tones";
import type { ColorName, Tone } from "./tones";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, size = 22, color = "text" }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});

interface IconTileProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ name, size = 40, tone = "accent" }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.min(size * 0.3, radius.sheet),
        backgroundColor: colors[TONES[tone].tint],
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={name} size={Math.round(size / 2)} color={TONES[tone].ink} />
    </View>
  );
}
