import { space } from "@finds/core/look/tokens";
import { formatPrice } from "@finds/core/money/prices";
import type { PriceFilter } from "@finds/core/search/language/filters";
import type { PriceBucket } from "@finds/core/search/result";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/theme";

const HEIGHT = 72;

export function PriceChart({
  buckets,
  range,
}: {
  buckets: readonly PriceBucket[];
  range: PriceFilter;
}): ReactNode {
  const { colors } = useTheme();
  const [first, last] = [buckets[0], buckets.at(-1)];
  if (!first || !last || first === last) return null;
  const tallest = Math.max(...buckets.map(({ count }) => count));
  const lowest = formatPrice(first.minMinor, range.currency);
  const highest = `${formatPrice(last.minMinor, range.currency)}+`;
  return (
    <View
      role="img"
      aria-label={`How prices spread from ${lowest} to ${highest}`}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {buckets.map(({ minMinor, maxMinor, count }) => {
          const isIn =
            maxMinor >= (range.minMinor ?? 0) && minMinor <= (range.maxMinor ?? Infinity);
          const height = count > 0 ? Math.max(6, (HEIGHT * count) / tallest) : 2;
          return (
            <View
              key={minMinor}
              style={[styles.bar, { height, backgroundColor: colors[isIn ? "accent" : "outline"] }]}
            />
          );
        })}
      </View>
      <View style={styles.axis}>
        {[lowest, highest].map((label) => (
          <Text key={label} variant="caption" color="quietText">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 3, height: HEIGHT },
  bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  axis: { flexDirection: "row", justifyContent: "space-between" },
});
