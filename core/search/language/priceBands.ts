import type { PriceBucket } from "../result";
import type { PriceFilter } from "./filters";

export interface PriceBand {
  filter: PriceFilter;
  count: number;
}

/** Round limits near the quartiles, for choosing a budget with one tap. */
export function priceBands(buckets: readonly PriceBucket[], currency: string): PriceBand[] {
  const total = buckets.reduce((sum, { count }) => sum + count, 0);
  const under: PriceBand[] = [];
  let count = 0;
  for (const bucket of buckets) {
    count += bucket.count;
    const isDue = bucket.count > 0 && count >= (total * (under.length + 1)) / 4;
    if (!isDue || count === total) continue;
    under.push({
      count,
      filter: { field: "price", currency, minMinor: null, maxMinor: bucket.maxMinor },
    });
  }
  const top = under.at(-1);
  if (!top) return [];
  const rest = { ...top.filter, minMinor: (top.filter.maxMinor ?? 0) + 1, maxMinor: null };
  return [...under, { count: total - top.count, filter: rest }];
}
