import { radius, space } from "@finds/core/look/tokens";
import { filtersOn, withFilters, withoutSlot } from "@finds/core/search/language/filters";
import { findsLabel } from "@finds/core/search/language/labels";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/theme";
import { tick } from "@/platform/haptics";
import { useDeviceSearch } from "../useDeviceSearch";
import type { FilterBodyProps } from "./filterBody";

export function ReactionsBody({ filters, rest, onChange }: FilterBodyProps): ReactNode {
  const { colors } = useTheme();
  const counts = useDeviceSearch({ ...rest, facets: ["reactions"] })?.facets.reactions;
  const chosen = filtersOn(filters, "reactions");
  const emojis = new Set([
    ...(counts ?? []).map(({ value }) => value),
    ...chosen.map(({ emoji }) => emoji),
  ]);

  function step(emoji: string, min: number): void {
    const filter = { field: "reactions", emoji, min } as const;
    tick();
    onChange(min > 0 ? withFilters(filters, [filter]) : withoutSlot(filters, filter));
  }

  return (
    <>
      <Text color="quietText">
        {counts && emojis.size === 0
          ? "Nobody has reacted to these finds yet."
          : "How many members must have reacted?"}
      </Text>
      {[...emojis].map((emoji) => {
        const min = chosen.find((filter) => filter.emoji === emoji)?.min ?? 0;
        const count = counts?.find(({ value }) => value === emoji)?.count ?? 0;
        return (
          <View key={emoji} style={styles.row}>
            <Text style={styles.emoji}>{emoji}</Text>
            <Text color="quietText" style={styles.count}>
              on {findsLabel(count)}
            </Text>
            <View
              style={[
                styles.stepper,
                { backgroundColor: colors[min > 0 ? "accentTint" : "sunken"] },
              ]}
            >
              <IconButton
                icon="remove"
                label={`Fewer ${emoji}`}
                color={min > 0 ? "text" : "fieldOutline"}
                onPress={() => step(emoji, min - 1)}
              />
              <Text
                aria-live="polite"
                variant="strong"
                color={min > 0 ? "accentText" : "quietText"}
                centered
                style={styles.min}
              >
                {min > 0 ? `≥ ${min}` : "Any"}
              </Text>
              <IconButton icon="add" label={`More ${emoji}`} onPress={() => step(emoji, min + 1)} />
            </View>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  emoji: { fontSize: 26, lineHeight: 34 },
  count: { flex: 1 },
  stepper: { flexDirection: "row", alignItems: "center", borderRadius: radius.pill },
  min: { minWidth: 40 },
});
