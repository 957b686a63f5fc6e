import { groupBy } from "../lists";
import { FILED_IN } from "./columns/definitions";
import type { FindSet } from "./columns/findSet";
import type { CollectionLink } from "./columns/reader";
import { UNSORTED } from "./query";
import type { Scope } from "./scope";

/** Gives collections and all below them. A cycle, which a device can briefly hold, ends too. */
function descendantsIn(collections: CollectionLink[]): (ids: string[]) => Set<string> {
  const childrenOf = groupBy(collections, ({ parentId }) => parentId);
  return (ids) => {
    const found = new Set(ids);
    for (const id of found) for (const child of childrenOf.get(id) ?? []) found.add(child.id);
    return found;
  };
}

/** Those of `finds` that are in any of these collections or below, or unsorted if that is listed. */
export async function inCollections(
  scope: Scope,
  finds: FindSet,
  collectionIds: readonly string[],
): Promise<FindSet> {
  const trees = await scope.collections();
  const [chosen, filed] = [scope.none(), scope.none()];
  const wanted = new Set(collectionIds);
  (await scope.labels(FILED_IN)).forEach(([{ firstBlock }, filings], at) => {
    const collections = trees[at] ?? [];
    const live = collections.map(({ id }) => id);
    const roots = live.filter((id) => wanted.has(id));
    const subtrees = roots.length > 0 ? descendantsIn(collections)(roots) : [];
    for (const id of subtrees) chosen.add(firstBlock, filings.slotsOf(id));
    if (wanted.has(UNSORTED)) for (const id of live) filed.add(firstBlock, filings.slotsOf(id));
  });
  return wanted.has(UNSORTED) ? finds.copy().drop(filed.drop(chosen)) : chosen.keep(finds);
}

/** How many of `finds` each collection holds with its descendants, and how many are unsorted. */
export async function countByCollection(
  scope: Scope,
  finds: FindSet,
): Promise<Map<string, number>> {
  const trees = await scope.collections();
  const counts = new Map([[UNSORTED, (await inCollections(scope, finds, [UNSORTED])).count()]]);
  (await scope.labels(FILED_IN)).forEach(([{ firstBlock, slots }, filings], at) => {
    const collections = trees[at] ?? [];
    const withDescendants = descendantsIn(collections);
    // A find can be filed several times in one subtree.
    const lastCountedIn = new Int32Array(slots).fill(-1);
    collections.forEach(({ id }, turn) => {
      let count = 0;
      for (const member of withDescendants([id])) {
        const filed = filings.slotsOf(member);
        for (let next = 0; next < filed.length; next++) {
          const slot = filed[next] as number;
          if (!finds.has(firstBlock, slot) || lastCountedIn[slot] === turn) continue;
          lastCountedIn[slot] = turn;
          count++;
        }
      }
      counts.set(id, count);
    });
  });
  return counts;
}
