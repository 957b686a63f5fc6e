import { radius, READABLE_WIDTH, space } from "@finds/core/look/tokens";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useTheme } from "@/context/theme";
import { tick } from "@/platform/haptics";

const TABS = [
  { route: "index", label: "Groups", icon: "people" },
  { route: "search", label: "Search", icon: "search" },
  { route: "profile", label: "Profile", icon: "person-circle" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      style={{
        backgroundColor: colors.surface,
        borderTopColor: colors.outline,
        borderTopWidth: 1,
        paddingBottom: insets.bottom,
      }}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const active = route === current;
          const ink = active ? "accentText" : "quietText";
          const params = state.routes.find(({ name }) => name === route)?.params;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={active}
              style={styles.tab}
              onPress={() => {
                tick();
                navigation.navigate(route, params);
              }}
            >
              <View style={[styles.pill, active && { backgroundColor: colors.accentTint }]}>
                <Icon name={active ? icon : `${icon}-outline`} color={ink} />
              </View>
              <Text variant="label" color={ink} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", width: "100%", maxWidth: READABLE_WIDTH, alignSelf: "center" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: radius.pill },
});
