import { FIND_COLUMNS } from "./columns/definitions";
import type { TextBlock } from "./columns/kinds";
import type { NumberBlock } from "./columns/numbers";
import type { SortKey } from "./cursor";
import type { Scope } from "./scope";
import type { Tier } from "./sorts";

export interface Ranked extends SortKey {
  block: number;
  row: number;
}

type Place = Omit<Ranked, "id" | "tier">;

/** Ids are read only to settle a tie, and for the finds that make the page. */
async function bestOfTier(
  scope: Scope,
  { name, finds, order }: Tier,
  wanted: number,
  after: SortKey | null,
): Promise<Ranked[]> {
  const times = await scope.blocksOf(FIND_COLUMNS.foundAt);
  let ids = await scope.blocksOf(FIND_COLUMNS.id);
  const idOf = ({ block, row }: Place): string => (ids[block] as TextBlock)(row);
  const compare = (place: Place, other: Place | SortKey): number => {
    const difference = place.value - other.value || other.foundAt - place.foundAt;
    if (difference !== 0) return difference;
    return idOf(place) > ("id" in other ? other.id : idOf(other)) ? 1 : -1;
  };

  const blocks: { block: number; lowest: number }[] = [];
  for (let block = scope.blocks - 1; block >= 0; block--) {
    if (finds.hasAny(block, 1)) blocks.push({ block, lowest: order.lowestIn(block) });
  }
  blocks.sort((a, b) => a.lowest - b.lowest);

  const best: Place[] = [];
  const floor = after?.value ?? -Infinity;
  let ceiling = Infinity;
  for (const { block, lowest } of blocks) {
    if (lowest > ceiling) break;
    if (!ids[block]) ids = await scope.withBlock(FIND_COLUMNS.id, block);
    const valueOf = order.valuesIn(block);
    const foundAts = (times[block] as NumberBlock).values;
    const rows = finds.rowsOf(block);
    for (const row of order.oldestFirst ? rows : rows.reverse()) {
      const value = valueOf(row);
      if (value > ceiling || value < floor) continue;
      const place = { value, foundAt: foundAts[row] as number, block, row };
      if (after && compare(place, after) < 0) continue;
      let at = best.length;
      while (at > 0 && compare(place, best[at - 1] as Place) < 0) at--;
      if (at === wanted) continue;
      best.splice(at, 0, place);
      if (best.length > wanted) best.pop();
      ceiling = best[wanted - 1]?.value ?? Infinity;
    }
  }
  return best.map((place) => ({ tier: name, id: idOf(place), ...place }));
}

/** The first `wanted` finds of the tiers that come after a cursor's key. */
export async function rankedFinds(
  scope: Scope,
  tiers: readonly Tier[],
  wanted: number,
  after: SortKey | null,
): Promise<Ranked[]> {
  const ranked: Ranked[] = [];
  for (const tier of tiers) {
    if (ranked.length === wanted) break;
    if (after && tier.name < after.tier) continue;
    const start = tier.name === after?.tier ? after : null;
    ranked.push(...(await bestOfTier(scope, tier, wanted - ranked.length, start)));
  }
  return ranked;
}
