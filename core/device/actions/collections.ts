import { LIMITS } from "../../records/limits";
import type { Collection } from "../../records/types";
import { levelsBelow, liveAncestry, tooDeep } from "../../rules/placement";
import type { Draft } from "../draft";
import type { DeviceStore } from "../store";

async function nextSortIndex(draft: Draft, groupId: string): Promise<number> {
  const { last } = await draft.tx
    .selectFrom("collections")
    .select((eb) => eb.fn.max<number | null>("sortIndex").as("last"))
    .where("groupId", "=", groupId)
    .executeTakeFirstOrThrow();
  return (last ?? -1) + 1;
}

export function createCollection(
  store: DeviceStore,
  fields: Pick<Collection, "groupId" | "parentId" | "name">,
): Promise<Collection> {
  return store.write(async (draft) => {
    // The server would lift it a level; here the person can still be told.
    const ancestry = await liveAncestry(draft.tx, fields.groupId, fields.parentId);
    if (ancestry.length >= LIMITS.collectionLevels) throw tooDeep();
    const sortIndex = await nextSortIndex(draft, fields.groupId);
    return draft.create("collections", { ...fields, sortIndex });
  });
}

export function renameCollection(
  store: DeviceStore,
  id: string,
  name: string,
): Promise<Collection> {
  return store.write((draft) => draft.edit("collections", id, { name }));
}

export function moveCollection(
  store: DeviceStore,
  id: string,
  parentId: string | null,
): Promise<Collection> {
  return store.write(async (draft) => {
    const { groupId } = await draft.get("collections", id);
    const sortIndex = await nextSortIndex(draft, groupId);
    return draft.edit("collections", id, { parentId, sortIndex });
  });
}

/** Puts sibling collections in this order. */
export function reorderCollections(store: DeviceStore, ids: readonly string[]): Promise<void> {
  return store.write(async (draft) => {
    for (const [sortIndex, id] of ids.entries()) {
      const collection = await draft.get("collections", id);
      if (collection.sortIndex !== sortIndex) await draft.edit("collections", id, { sortIndex });
    }
  });
}

/** Deletes its sub-collections too, and no find. */
export function deleteCollection(store: DeviceStore, id: string): Promise<void> {
  return store.write(async (draft) => {
    const below = (await levelsBelow(draft.tx, id)).flat();
    await draft.remove("collections", id);
    for (const collection of below) await draft.remove("collections", collection.id);
  });
}
