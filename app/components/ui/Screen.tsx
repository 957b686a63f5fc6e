import { READABLE_WIDTH, space } from "@finds/core/look/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/context/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** A tab has a large title and no back button; "bare" has no header at all. */
  variant?: "stack" | "tab" | "bare";
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Pads, spaces and scrolls the children. Leave it off around a list, which does its own. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onBack?: () => void;
  children?: ReactNode;
}

/** A screen opened by a link has nothing behind it, so it goes to Groups. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function Screen(props: ScreenProps): ReactNode {
  const { variant = "stack", scroll, footer, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: variant === "tab" ? 0 : insets.bottom,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.readable, { paddingTop: insets.top }]}>
          {variant !== "bare" && <Header {...props} />}
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.readable, styles.padded]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.readable]}>{children}</View>
        )}
        {footer && <View style={[styles.readable, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

function Header({ title, subtitle, variant, actions, onBack = goBack }: ScreenProps): ReactNode {
  const isTab = variant === "tab";
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />}
      <View style={styles.fill}>
        {title ? (
          <Text
            role="heading"
            variant={isTab ? "screenTitle" : "heading"}
            maxFontSizeMultiplier={isTab ? 1.2 : 2}
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="quietText" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: "100%", maxWidth: READABLE_WIDTH, alignSelf: "center" },
  padded: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  tabHeader: { minHeight: 72, paddingHorizontal: space.lg, paddingTop: space.sm },
});
