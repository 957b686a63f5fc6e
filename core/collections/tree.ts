import { groupBy } from "../lists";
import { LIMITS } from "../records/limits";
import type { Collection } from "../records/types";

export interface CollectionNode {
  collection: Collection;
  depth: number;
  parent: CollectionNode | null;
  children: CollectionNode[];
}

function inDisplayOrder(a: Collection, b: Collection): number {
  return a.sortIndex - b.sortIndex || a.name.localeCompare(b.name) || (a.id < b.id ? -1 : 1);
}

/**
 * Every collection by id, in the order of an open outline. Between syncs a parent can be missing
 * or a move can close a loop; such collections are shown at the top rather than hidden.
 */
export function collectionTree(collections: readonly Collection[]): Map<string, CollectionNode> {
  const sorted = [...collections].sort(inDisplayOrder);
  const childrenOf = groupBy(sorted, (collection) => collection.parentId);
  const ids = new Set<string | null>(sorted.map((collection) => collection.id));
  const nodes = new Map<string, CollectionNode>();

  function add(collection: Collection, parent: CollectionNode | null): void {
    if (nodes.has(collection.id)) return;
    const node = { collection, parent, depth: parent ? parent.depth + 1 : 0, children: [] };
    nodes.set(collection.id, node);
    parent?.children.push(node);
    for (const child of childrenOf.get(collection.id) ?? []) add(child, node);
  }

  for (const collection of sorted) if (!ids.has(collection.parentId)) add(collection, null);
  for (const collection of sorted) add(collection, null);
  return nodes;
}

/** The breadcrumb: from the top-level collection down to this one. */
export function pathTo(node: CollectionNode): Collection[] {
  return [...(node.parent ? pathTo(node.parent) : []), node.collection];
}

/** The node and everything under it. */
export function subtreeOf(node: CollectionNode): CollectionNode[] {
  return [node, ...node.children.flatMap(subtreeOf)];
}

/** Whether `node` may move under `parent`; null is the top level. */
export function fitsUnder(node: CollectionNode, parent: CollectionNode | null): boolean {
  const subtree = subtreeOf(node);
  const shift = (parent ? parent.depth + 1 : 0) - node.depth;
  return subtree.every((each) => each !== parent && each.depth + shift < LIMITS.collectionLevels);
}
