import { liveRecords } from "../../db/records";
import { groupBy } from "../../lists";
import type { Collection, Group } from "../../records/types";
import { SEARCH_LIMITS, UNSORTED } from "../../search/query";
import type { SearchQuery } from "../../search/query";
import type { SearchResult } from "../../search/result";
import { search } from "../../search/search";
import type { DeviceStore } from "../store";

export function readCollections({ db }: DeviceStore, groupId: string): Promise<Collection[]> {
  return liveRecords(db, "collections", "groupId", [groupId]);
}

/** Finds by collection id, each with its sub-collections, and under `UNSORTED` the rest. */
export async function countFindsByCollection(
  store: DeviceStore,
  groupId: string,
): Promise<Record<string, number>> {
  const ask = (query: SearchQuery): Promise<SearchResult> =>
    search(store.db, store.userId, { ...query, groupIds: [groupId], limit: 1 });
  const listed = (await ask({ facets: ["collectionIds"] })).facets.collectionIds ?? [];
  const counts = Object.fromEntries(listed.map(({ value, count }) => [value, count]));
  if (listed.length < SEARCH_LIMITS.facetValues) return counts;

  // A facet stops at its largest values, so the smaller collections are counted one by one.
  const ids = (await readCollections(store, groupId)).map(({ id }) => id);
  for (const id of [UNSORTED, ...ids]) counts[id] ??= (await ask({ collectionIds: [id] })).total;
  return counts;
}

export interface GroupOutline extends Pick<Group, "id" | "name"> {
  collections: Collection[];
}

/** Everywhere that a find can be saved. */
export async function readGroupOutlines({ db }: DeviceStore): Promise<GroupOutline[]> {
  const groups = await db.selectFrom("groups").select(["id", "name"]).execute();
  const ids = groups.map(({ id }) => id);
  const byGroup = groupBy(
    await liveRecords(db, "collections", "groupId", ids),
    (each) => each.groupId,
  );
  return groups
    .map((group) => ({ ...group, collections: byGroup.get(group.id) ?? [] }))
    .sort((a, b) => a.name.localeCompare(b.name));
}
