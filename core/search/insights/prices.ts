import { FIND_COLUMNS } from "../columns/definitions";
import { matchingFinds } from "../filters";
import type { SearchQuery } from "../query";
import type { PriceBucket } from "../result";
import type { Scope } from "../scope";

const MOST_STEPS = 20;
/** The dearest few share the last bucket, so that one outlier doesn't flatten the rest. */
const ORDINARY_SHARE = 0.95;

/** The first of 1, 2, 5, 10, 20, … that is at least `width`. */
function roundStep(width: number): number {
  for (let power = 1; ; power *= 10) {
    const factor = [1, 2, 5].find((each) => each * power >= width);
    if (factor) return factor * power;
  }
}

/** Adjoining buckets of one round width, empty ones included. The last runs to the top price. */
function bucketsOf(sorted: Float64Array): PriceBucket[] {
  const at = (share: number): number => sorted[Math.ceil(share * (sorted.length - 1))] as number;
  const step = roundStep((at(ORDINARY_SHARE) - at(0)) / MOST_STEPS);
  const first = Math.floor(at(0) / step);
  const last = Math.floor(at(ORDINARY_SHARE) / step);
  const buckets = Array.from({ length: last - first + 1 }, (_, index) => {
    const minMinor = (first + index) * step;
    const stepEnd = minMinor + step - 1;
    const maxMinor = first + index === last ? Math.max(stepEnd, at(1)) : stepEnd;
    return { minMinor, maxMinor, count: 0 };
  });
  for (const price of sorted) {
    (buckets[Math.min(Math.floor(price / step), last) - first] as PriceBucket).count++;
  }
  return buckets;
}

export async function priceDistribution(scope: Scope, query: SearchQuery): Promise<PriceBucket[]> {
  if (!query.price) return [];
  const finds = await matchingFinds(scope, { ...query, price: { currency: query.price.currency } });
  const prices = new Float64Array(finds.count());
  let filled = 0;
  (await scope.blocksOf(FIND_COLUMNS.price)).forEach((numbers, block) => {
    for (const row of finds.rowsOf(block)) prices[filled++] = numbers.values[row] as number;
  });
  return filled > 0 ? bucketsOf(prices.sort()) : [];
}
