import { typedDomain } from "../links/address";
import { canonicalEmoji } from "../records/emoji";
import type { ReactionCount } from "../records/types";
import { inCollections } from "./collections";
import { FIND_COLUMNS, REACTION_COLUMNS, reactionCountOf } from "./columns/definitions";
import type { LabelColumn, NumberColumn } from "./columns/definitions";
import type { FindSet } from "./columns/findSet";
import { KM_PER_DEGREE_OF_LATITUDE } from "./distance";
import { COORDINATES, distancesFrom, PLACE_FILTERS } from "./places";
import type { PlaceFilter } from "./places";
import type { Circle, SearchQuery, ValueLists } from "./query";
import type { Scope } from "./scope";
import { labelKey } from "./text/fold";

type ListName = keyof ValueLists;
/** The finds that have any of the values. It may leave out those not in `among`. */
type ListFilter = (scope: Scope, among: FindSet, values: string[]) => Promise<FindSet>;

function byLabel(column: LabelColumn, keyOf = (value: string): string => value): ListFilter {
  return (scope, _among, values) => scope.withLabel(column, values.map(keyOf));
}

const LIST_FILTERS: Record<ListName, ListFilter> = {
  foundBy: byLabel(FIND_COLUMNS.foundBy),
  collectionIds: inCollections,
  domains: byLabel(FIND_COLUMNS.withinDomain, (site) => typedDomain(site) ?? site),
  brands: byLabel(FIND_COLUMNS.brandKey, labelKey),
  tags: byLabel(FIND_COLUMNS.tagKey, labelKey),
  types: byLabel(FIND_COLUMNS.type),
};

export const LIST_NAMES = Object.keys(LIST_FILTERS) as ListName[];

/** Keeps the finds whose value is within inclusive bounds, a block at a time where it can. */
async function keepBetween(
  scope: Scope,
  finds: FindSet,
  column: NumberColumn,
  [low, high]: [number, number],
): Promise<void> {
  finds.keep(await scope.withValue(column));
  (await scope.blocksOf(column)).forEach((numbers, block) => {
    const { min, max } = numbers;
    if (!finds.hasAny(block, 1)) return;
    if (max < low || min > high) finds.clearBlock(block);
    else if (min < low || max > high) {
      const { values } = numbers;
      finds.filterBlock(block, (row) => {
        const value = values[row] as number;
        return value >= low && value <= high;
      });
    }
  });
}

async function keepNear(
  scope: Scope,
  finds: FindSet,
  filter: PlaceFilter,
  circle: Circle,
): Promise<void> {
  // Comparing latitudes rules most finds out without trigonometry. The slack covers rounding.
  const reach = (circle.radiusKm + 0.001) / KM_PER_DEGREE_OF_LATITUDE;
  await keepBetween(scope, finds, COORDINATES[filter].lat, [
    circle.lat - reach,
    circle.lat + reach,
  ]);
  const distances = await distancesFrom(scope, filter, circle);
  for (let block = 0; block < scope.blocks; block++) {
    if (!finds.hasAny(block, 1)) continue;
    const distanceOf = distances(block);
    finds.filterBlock(block, (row) => distanceOf(row) <= circle.radiusKm);
  }
}

async function withReaction(scope: Scope, { emoji, count }: ReactionCount): Promise<FindSet> {
  const finds = scope.none();
  for (const [{ firstBlock }, index] of await scope.labels(REACTION_COLUMNS.reactions)) {
    for (const label of index.labels) {
      const given = reactionCountOf(label);
      if (given.emoji === emoji && given.count >= count)
        finds.add(firstBlock, index.slotsOf(label));
    }
  }
  return finds;
}

/** The live finds of the scope that pass every filter of the query. Text costs most, so it goes last. */
export async function matchingFinds(scope: Scope, query: SearchQuery): Promise<FindSet> {
  const { text, foundFrom, foundBefore, price } = query;
  const finds = await scope.withValue(FIND_COLUMNS.foundAt);
  for (const name of LIST_NAMES) {
    const [wanted, unwanted] = [query[name], query.not?.[name]];
    if (wanted?.length) finds.keep(await LIST_FILTERS[name](scope, finds, wanted));
    if (unwanted?.length) finds.drop(await LIST_FILTERS[name](scope, finds, unwanted));
  }
  for (const { emoji, min } of query.reactions ?? []) {
    finds.keep(await withReaction(scope, { emoji: canonicalEmoji(emoji), count: min }));
  }
  if (foundFrom != null || foundBefore != null) {
    const last = (foundBefore ?? Infinity) - 1;
    await keepBetween(scope, finds, FIND_COLUMNS.foundAt, [foundFrom ?? -Infinity, last]);
  }
  if (price) {
    finds.keep(await scope.withLabel(FIND_COLUMNS.currency, [price.currency]));
    const bounds: [number, number] = [price.minMinor ?? 0, price.maxMinor ?? Infinity];
    await keepBetween(scope, finds, FIND_COLUMNS.price, bounds);
  }
  for (const filter of PLACE_FILTERS) {
    const circle = query[filter];
    if (circle) await keepNear(scope, finds, filter, circle);
  }
  if (text) await scope.textFilter(text).narrow(finds);
  return finds;
}
