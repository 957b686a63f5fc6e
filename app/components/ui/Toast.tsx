import { radius, space } from "@finds/core/look/tokens";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/context/theme";
import { errorMessage } from "./errorMessage";
import { Text } from "./Text";

const SHORTEST_MS = 2500;
const MS_PER_CHARACTER = 50;

let display: ((toast: { message: string }) => void) | undefined;

export function showToast(message: string): void {
  display?.({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For an action with no form to show its failure in: `action().catch(showError)`. */
export function showError(error: unknown): void {
  showToast(errorMessage(error));
}

export function ToastHost(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string }>();

  useEffect(() => {
    display = setToast;
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const readingTime = SHORTEST_MS + toast.message.length * MS_PER_CHARACTER;
    const timer = setTimeout(() => setToast(undefined), readingTime);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View aria-live="polite" style={[styles.host, { bottom: insets.bottom + 88 }]}>
      {toast && (
        <View style={[styles.toast, { backgroundColor: colors.text }]}>
          <Text variant="label" color="background">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.tile,
  },
});
