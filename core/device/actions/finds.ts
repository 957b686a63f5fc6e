import type { z } from "zod";
import { liveRecords } from "../../db/records";
import { canonicalEmoji } from "../../records/emoji";
import type { findFields } from "../../records/schemas";
import type { Find } from "../../records/types";
import type { Draft, Fields } from "../draft";
import type { DeviceStore } from "../store";

export type FindFields = z.input<typeof findFields>;

export interface NewFind {
  groupId: string;
  collectionIds?: readonly string[];
  fields: FindFields & Partial<Pick<Fields<"finds">, "source" | "foundLat" | "foundLng">>;
  /** Given when the same save may be asked for twice, or its id is needed beforehand. */
  id?: string;
}

/** Files the find into `add`, and out of every filing seen in `remove`. */
export async function refile(
  draft: Draft,
  findId: string,
  { add = [], remove = [] }: { add?: readonly string[]; remove?: readonly string[] },
): Promise<void> {
  const { groupId } = await draft.get("finds", findId);
  const filings = await liveRecords(draft.tx, "findCollections", "findId", [findId]);
  for (const collectionId of new Set(add)) {
    if (filings.some((filing) => filing.collectionId === collectionId)) continue;
    await draft.create("findCollections", { groupId, findId, collectionId });
  }
  for (const { id, collectionId } of filings) {
    if (remove.includes(collectionId) && !add.includes(collectionId)) {
      await draft.remove("findCollections", id);
    }
  }
}

/** Takes a draft, so that a find's file and uploads can commit with it. */
export async function addFind(
  draft: Draft,
  { groupId, collectionIds, fields, id }: NewFind,
): Promise<Find> {
  const origin = { groupId, foundById: draft.userId, foundAt: draft.now };
  const find = await draft.create("finds", { source: "app", ...fields, ...origin }, id);
  await refile(draft, find.id, { add: collectionIds });
  return find;
}

export function createFind(store: DeviceStore, find: NewFind): Promise<Find> {
  return store.write((draft) => addFind(draft, find));
}

export function editFind(
  store: DeviceStore,
  id: string,
  fields: Partial<FindFields>,
): Promise<Find> {
  return store.write((draft) => draft.edit("finds", id, fields));
}

export function deleteFind(store: DeviceStore, id: string): Promise<void> {
  return store.write((draft) => draft.remove("finds", id));
}

export function toggleReaction(store: DeviceStore, findId: string, emoji: string): Promise<void> {
  return store.write(async (draft) => {
    const { userId } = draft;
    const { groupId } = await draft.get("finds", findId);
    const own = (await liveRecords(draft.tx, "reactions", "findId", [findId])).filter(
      (reaction) =>
        reaction.userId === userId && canonicalEmoji(reaction.emoji) === canonicalEmoji(emoji),
    );
    for (const { id } of own) await draft.remove("reactions", id);
    if (own.length === 0) await draft.create("reactions", { groupId, findId, userId, emoji });
  });
}
