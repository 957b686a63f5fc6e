import { groupBy } from "../lists";
import { FILED_IN } from "./columns/definitions";
import { FindSet } from "./columns/findSet";
import type { LabelBlock } from "./columns/kinds";
import type { CollectionLink } from "./columns/memory";
import { UNSORTED } from "./query";
import type { Scope } from "./scope";
import type { ScopedGroup } from "./tables";

/** These collections and all below them. A cycle, which a device can briefly hold, ends too. */
function withDescendants(
  childrenOf: Map<string | null, CollectionLink[]>,
  ids: readonly string[],
): Set<string> {
  const found = new Set(ids);
  for (const id of found) for (const child of childrenOf.get(id) ?? []) found.add(child.id);
  return found;
}

const childrenIn = (collections: CollectionLink[]): Map<string | null, CollectionLink[]> =>
  groupBy(collections, ({ parentId }) => parentId);

function addFiled(
  finds: FindSet,
  filings: LabelBlock[],
  { firstBlock, blocks }: ScopedGroup,
  collectionIds: Iterable<string>,
): void {
  for (const id of collectionIds) {
    for (let block = firstBlock; block < firstBlock + blocks; block++) {
      const rows = filings[block]?.get(id);
      if (rows) finds.add(block, rows);
    }
  }
}

/** Those of `finds` that are in any of these collections or below, or unsorted if that is listed. */
export async function inCollections(
  scope: Scope,
  finds: FindSet,
  collectionIds: readonly string[],
): Promise<FindSet> {
  const filings = await scope.read(FILED_IN);
  const [chosen, filed] = [scope.none(), scope.none()];
  const unsorted = collectionIds.includes(UNSORTED);
  (await scope.collections()).forEach((collections, at) => {
    const group = scope.groups[at] as ScopedGroup;
    const live = collections.map(({ id }) => id);
    const roots = live.filter((id) => collectionIds.includes(id));
    if (roots.length > 0) {
      addFiled(chosen, filings, group, withDescendants(childrenIn(collections), roots));
    }
    if (unsorted) addFiled(filed, filings, group, live);
  });
  return unsorted ? finds.copy().drop(filed.drop(chosen)) : chosen.keep(finds);
}

/** How many of `finds` each collection holds with its descendants, and how many are unsorted. */
export async function countByCollection(
  scope: Scope,
  finds: FindSet,
): Promise<Map<string, number>> {
  const filings = await scope.read(FILED_IN);
  const counts = new Map([[UNSORTED, (await inCollections(scope, finds, [UNSORTED])).count()]]);
  const held = FindSet.empty(1);
  (await scope.collections()).forEach((collections, at) => {
    const { firstBlock, blocks } = scope.groups[at] as ScopedGroup;
    const childrenOf = childrenIn(collections);
    for (const { id } of collections) {
      const subtree = withDescendants(childrenOf, [id]);
      let count = 0;
      for (let block = firstBlock; block < firstBlock + blocks; block++) {
        held.clearBlock(0);
        for (const member of subtree) held.add(0, filings[block]?.get(member) ?? []);
        count += finds.countShared(block, held);
      }
      counts.set(id, count);
    }
  });
  return counts;
}
