import { READABLE_WIDTH, space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

export function WrappingChips({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.wrapping}>{children}</View>;
}

/** One line that a thumb slides. A mouse can't slide it, so in a wide window it wraps. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const isWide = useWindowDimensions().width >= READABLE_WIDTH;
  if (isWide) return <View style={[styles.wrapping, styles.inset]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
      contentContainerStyle={styles.inset}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  line: { flexGrow: 0, flexShrink: 0 },
  inset: { paddingHorizontal: space.lg, columnGap: space.sm, alignItems: "center", minHeight: 44 },
});
