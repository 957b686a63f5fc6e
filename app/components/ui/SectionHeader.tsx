import { space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconTile } from "./Icon";
import type { IconName } from "./Icon";
import { Text } from "./Text";

interface SectionHeaderProps {
  icon: IconName;
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ icon, title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconTile name={icon} size={32} />
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1, minWidth: 0 },
});
