import { space } from "@finds/core/look/tokens";
import { FIND_TYPES } from "@finds/core/records/schemas";
import type { FindType } from "@finds/core/records/types";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FIND_KINDS } from "@/components/finds/findKinds";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

export function TypePicker({ onPick }: { onPick: (type: FindType) => void }): ReactNode {
  return (
    <Screen scroll title="Add a find">
      <Text color="quietText">What did you find?</Text>
      <View style={styles.grid}>
        {FIND_TYPES.map((type) => (
          <Card key={type} padding="none" style={styles.tile} onPress={() => onPick(type)}>
            <IconTile name={FIND_KINDS[type].icon} size={48} />
            <Text variant="label" centered numberOfLines={1} adjustsFontSizeToFit>
              {FIND_KINDS[type].label}
            </Text>
          </Card>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  tile: {
    flexGrow: 1,
    flexBasis: "28%",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
  },
});
