import { FIND_COLUMNS, REACTION_COLUMNS } from "./columns/definitions";
import type { NumberColumn } from "./columns/definitions";
import type { FindSet } from "./columns/findSet";
import type { NumberBlock } from "./columns/numbers";
import { shownDistances } from "./places";
import type { Distances } from "./places";
import type { SearchQuery, Sort } from "./query";
import type { Scope } from "./scope";

/** What a tier's finds are sorted by, ascending. */
export interface Order {
  valuesIn(block: number): (row: number) => number;
  /** No value in the block is lower, so a full page can skip it. */
  lowestIn(block: number): number;
  /** Whether the best rows tend to come first. Slots are roughly in the order found. */
  oldestFirst: boolean;
}

export interface Tier {
  name: string;
  finds: FindSet;
  order: Order;
}

/** Both sort after any currency code. */
const [FIRST, REST] = ["first", "rest"];

async function byColumn(scope: Scope, column: NumberColumn, sign: 1 | -1): Promise<Order> {
  const blocks = await scope.blocksOf(column);
  return {
    valuesIn(block) {
      const { values } = blocks[block] as NumberBlock;
      return (row) => sign * (values[row] as number);
    },
    lowestIn(block) {
      const { min, max } = blocks[block] as NumberBlock;
      return sign > 0 ? min : -max;
    },
    oldestFirst: column === FIND_COLUMNS.foundAt && sign > 0,
  };
}

/** Splits the finds into tiers that follow one another. The last has the rest, newest first. */
export async function tiersOf(
  scope: Scope,
  finds: FindSet,
  query: SearchQuery,
  sort: Sort,
): Promise<Tier[]> {
  const newest = await byColumn(scope, FIND_COLUMNS.foundAt, -1);
  const rest = finds.copy();
  const tiers: Tier[] = [];
  const take = (name: string, members: FindSet, order: Order): void => {
    tiers.push({ name, finds: members.keep(finds), order });
    rest.drop(members);
  };

  if (sort === "oldest") {
    take(FIRST, finds, await byColumn(scope, FIND_COLUMNS.foundAt, 1));
  } else if (sort === "relevance") {
    take(FIRST, scope.textFilter(query.text ?? "").inTitle.copy(), newest);
  } else if (sort === "reactions") {
    const { reactionTotal } = REACTION_COLUMNS;
    const order = await byColumn(scope, reactionTotal, -1);
    take(FIRST, await scope.withValue(reactionTotal), order);
  } else if (sort === "distance") {
    const valuesIn = (await shownDistances(scope, query)) as Distances;
    take(FIRST, finds, { valuesIn, lowestIn: () => 0, oldestFirst: false });
  } else if (sort === "priceAsc" || sort === "priceDesc") {
    const order = await byColumn(scope, FIND_COLUMNS.price, sort === "priceAsc" ? 1 : -1);
    const currencies = await scope.labels(FIND_COLUMNS.currency);
    for (const code of [...new Set(currencies.flatMap(([, { labels }]) => labels))].sort()) {
      take(code, await scope.withLabel(FIND_COLUMNS.currency, [code]), order);
    }
  }
  return [...tiers, { name: REST, finds: rest, order: newest }];
}
