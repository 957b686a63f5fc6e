import { space } from "@finds/core/look/tokens";
import { findsLabel } from "@finds/core/search/language/labels";
import type { Sort } from "@finds/core/search/query";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { Text } from "@/components/ui/Text";
import { SortButton } from "./SortButton";

const SORT_LABELS = {
  newest: "Newest",
  priceAsc: "Lowest price",
  priceDesc: "Highest price",
  reactions: "Most reactions",
} satisfies Partial<Record<Sort, string>>;

export type ListSort = keyof typeof SORT_LABELS;

interface SortBarProps {
  total: number;
  sort: ListSort;
  onChange: (sort: ListSort) => void;
}

export function SortBar({ total, sort, onChange }: SortBarProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.bar}>
      <Text variant="label" color="quietText" style={styles.count}>
        {findsLabel(total)}
      </Text>
      <SortButton label={SORT_LABELS[sort]} onPress={() => setOpen(true)} />
      <ActionSheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title="Sort by"
        actions={(Object.keys(SORT_LABELS) as ListSort[]).map((each) => ({
          label: SORT_LABELS[each],
          selected: each === sort,
          onPress: () => onChange(each),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingVertical: space.xs },
  count: { flex: 1 },
});
