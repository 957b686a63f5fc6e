import { space } from "@finds/core/look/tokens";
import { editableAmount } from "@finds/core/money/amounts";
import { filtersOn, withFilters, withoutFields } from "@finds/core/search/language/filters";
import type { PriceFilter } from "@finds/core/search/language/filters";
import { countLabel, filterLabel } from "@finds/core/search/language/labels";
import { priceBands } from "@finds/core/search/language/priceBands";
import { priceBetween, printPriceRange } from "@finds/core/search/language/priceRange";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { errorMessage } from "@/components/ui/errorMessage";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { WrappingChips } from "../ChipRow";
import { useDeviceSearch } from "../useDeviceSearch";
import type { FilterBodyProps } from "./filterBody";
import { PriceChart } from "./PriceChart";

type Bounds = Record<"low" | "high", string>;

function boundsOf(price: PriceFilter | undefined): Bounds {
  const amount = (minor: number | null | undefined): string =>
    price && minor != null ? editableAmount(minor, price.currency) : "";
  return { low: amount(price?.minMinor), high: amount(price?.maxMinor) };
}

export function PriceBody({ filters, rest, vocabulary, onChange }: FilterBodyProps): ReactNode {
  const [price] = filtersOn(filters, "price");
  const [bounds, setBounds] = useState(() => boundsOf(price));
  const [problem, setProblem] = useState<string>();
  const [picked, setPicked] = useState(price?.currency);

  const counts = useDeviceSearch({ ...rest, facets: ["currencies"] })?.facets.currencies;
  const currency = price?.currency ?? picked ?? counts?.[0]?.value ?? vocabulary.currency;
  const spread = useDeviceSearch(
    currency ? { ...rest, price: { currency }, insights: ["prices"] } : null,
  );
  if (!currency) return counts && <Text color="quietText">No find has a price yet.</Text>;
  const buckets = spread?.prices ?? [];
  const unpriced = withoutFields(filters, ["price"]);

  function apply(next: Bounds, inCurrency: string): void {
    setBounds(next);
    setPicked(inCurrency);
    try {
      const isBlank = !next.low.trim() && !next.high.trim() && inCurrency === currency;
      onChange(
        isBlank ? unpriced : withFilters(filters, [priceBetween(next.low, next.high, inCurrency)]),
      );
      setProblem(undefined);
    } catch (error) {
      setProblem(errorMessage(error));
    }
  }

  return (
    <>
      <WrappingChips>
        {[...new Set([...(counts ?? []).map(({ value }) => value), currency])].map((code) => (
          <Chip
            key={code}
            label={`${code} · ${countLabel(counts?.find(({ value }) => value === code)?.count ?? 0)}`}
            selected={code === currency}
            onPress={() => apply(bounds, code)}
          />
        ))}
      </WrappingChips>
      <PriceChart buckets={buckets} range={price ?? priceBetween("", "", currency)} />
      <WrappingChips>
        {priceBands(buckets, currency).map(({ filter, count }) => {
          const selected =
            price !== undefined && printPriceRange(price) === printPriceRange(filter);
          return (
            <Chip
              key={printPriceRange(filter)}
              label={`${filterLabel(filter, vocabulary)} · ${countLabel(count)}`}
              selected={selected}
              onPress={() => apply(boundsOf(selected ? undefined : filter), currency)}
            />
          );
        })}
      </WrappingChips>
      <View style={styles.bounds}>
        {(["low", "high"] as const).map((bound) => (
          <TextField
            key={bound}
            label={`${bound === "low" ? "Lowest" : "Highest"} (${currency})`}
            placeholder="Any"
            inputMode="decimal"
            value={bounds[bound]}
            onChangeText={(amount) => apply({ ...bounds, [bound]: amount }, currency)}
            style={styles.bound}
          />
        ))}
      </View>
      <Text aria-live="polite" variant="caption" color={problem ? "danger" : "quietText"}>
        {problem ?? "Prices are compared within one currency."}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  bounds: { flexDirection: "row", gap: space.md },
  bound: { flex: 1 },
});
