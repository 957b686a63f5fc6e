import { space } from "@finds/core/look/tokens";
import { dayOf, dayStart, readDays, shiftDay } from "@finds/core/search/language/days";
import type { Day, Period } from "@finds/core/search/language/days";
import {
  DATE_FIELDS,
  filtersOn,
  withFilters,
  withoutFields,
} from "@finds/core/search/language/filters";
import type { Filter } from "@finds/core/search/language/filters";
import { periodLabel } from "@finds/core/search/language/labels";
import { foundDays, toSearchQuery } from "@finds/core/search/language/toQuery";
import type { SearchQuery } from "@finds/core/search/query";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { WrappingChips } from "../ChipRow";
import { CountedChip } from "../CountedChip";
import type { FilterBodyProps } from "./filterBody";

const PRESETS: Period[] = [
  "today",
  "yesterday",
  "last-7-days",
  "last-week",
  "this-month",
  "last-30-days",
  "this-year",
];

/** Both days are included. */
type Range = Record<"first" | "last", Date | null>;

function rangeOf(filters: readonly Filter[], today: Day): Range {
  const { after, before } = foundDays(filters, today);
  return {
    first: after ? dayStart(after) : null,
    last: before ? dayStart(shiftDay(before, -1)) : null,
  };
}

/** A browser reports the years 2, 20 and 202 on the way to 2026; those set no filter. */
function filtersFor({ first, last }: Range): Filter[] {
  const after = first && readDays(dayOf(first))?.after;
  const before = last && readDays(dayOf(last))?.before;
  return [
    ...(after ? [{ field: "after", day: after } as const] : []),
    ...(before ? [{ field: "before", day: before } as const] : []),
  ];
}

function instantsOf(period: Period, today: Day): SearchQuery {
  const { foundFrom, foundBefore } = toSearchQuery(
    { text: "", filters: [{ field: "period", period }] },
    today,
  );
  return { foundFrom, foundBefore };
}

export function DatesBody({
  filters,
  rest,
  today,
  onChange,
}: FilterBodyProps & { today: Day }): ReactNode {
  const [range, setRange] = useState(() => rangeOf(filters, today));
  const chosen = filtersOn(filters, "period")[0]?.period;
  const undated = withoutFields(filters, DATE_FIELDS);

  function choose(period: Period): void {
    const next = period === chosen ? undated : withFilters(undated, [{ field: "period", period }]);
    setRange(rangeOf(next, today));
    onChange(next);
  }

  function pick(change: Partial<Range>): void {
    const next = { ...range, ...change };
    setRange(next);
    onChange([...undated, ...filtersFor(next)]);
  }

  const isBackwards = range.first && range.last && range.last < range.first;
  return (
    <>
      <WrappingChips>
        {[...new Set([...PRESETS, chosen ?? "today"])].map((period) => (
          <CountedChip
            key={period}
            label={periodLabel(period)}
            query={{ ...rest, ...instantsOf(period, today) }}
            selected={period === chosen}
            onPress={() => choose(period)}
          />
        ))}
      </WrappingChips>
      <View style={styles.range}>
        <DateTimeField
          mode="date"
          label="From"
          value={range.first}
          onChange={(first) => pick({ first })}
          style={styles.day}
        />
        <DateTimeField
          mode="date"
          label="To"
          value={range.last}
          onChange={(last) => pick({ last })}
          error={isBackwards ? "This is before the first day" : undefined}
          style={styles.day}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  day: { flexGrow: 1 },
});
