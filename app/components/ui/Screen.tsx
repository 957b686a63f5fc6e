import { radius, READABLE_WIDTH, space } from "@finds/core/look/tokens";
import { router } from "expo-router";
import { useState } from "react";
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
  /** Sets the header on a tinted band, with this under the title. */
  band?: ReactNode;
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
  const { variant = "stack", band, scroll, footer, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setScrolled] = useState(false);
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
        <View
          style={[
            { paddingTop: insets.top + (band ? space.md : 0) },
            band
              ? [styles.band, { backgroundColor: colors.accentTint }]
              : [styles.ruled, { borderColor: isScrolled ? colors.outline : "transparent" }],
          ]}
        >
          {variant !== "bare" && <Header {...props} />}
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
            scrollEventThrottle={100}
            contentContainerStyle={[
              styles.readable,
              styles.padded,
              Boolean(band) && styles.underBand,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.readable]}>{children}</View>
        )}
        {footer && (
          <View style={{ borderTopWidth: 1, borderColor: colors.outline }}>
            <View style={[styles.readable, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

function Header(props: ScreenProps): ReactNode {
  const { title, subtitle, variant, band, actions, onBack = goBack } = props;
  const isTab = variant === "tab";
  return (
    <View style={[styles.readable, styles.header, isTab && styles.tabHeader]}>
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
        {band}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: "100%", maxWidth: READABLE_WIDTH, alignSelf: "center" },
  padded: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  ruled: { borderBottomWidth: 1 },
  band: {
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  underBand: { paddingTop: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: 56,
    padding: space.xs,
  },
  tabHeader: { minHeight: 71, paddingHorizontal: space.lg, paddingTop: space.md },
});
