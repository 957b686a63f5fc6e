import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { typeScale } from "@finds/core/look/tokens";
import { Platform } from "react-native";
import type { TextStyle } from "react-native";

export type TextVariant = keyof typeof typeScale;

export const FONTS = {
  Figtree400: Figtree_400Regular,
  Figtree600: Figtree_600SemiBold,
  Figtree700: Figtree_700Bold,
  ...Ionicons.font,
};

/** Figtree has only Latin letters. Left to choose, a browser adds serifs and outline emoji. */
const BROWSER_FALLBACKS = ', "Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji", sans-serif';
const OTHER_SCRIPTS = Platform.OS === "web" ? BROWSER_FALLBACKS : "";

/** Each weight is its own family: Android can't pick a weight from fonts loaded at run time. */
export function typeStyle(variant: TextVariant): TextStyle {
  const { fontSize, lineHeight, weight } = typeScale[variant];
  return { fontSize, lineHeight, fontFamily: `Figtree${weight}${OTHER_SCRIPTS}` };
}
