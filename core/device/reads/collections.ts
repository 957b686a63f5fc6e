import { liveRecords } from "../../db/records";
import { groupBy } from "../../lists";
import type { Collection, Group } from "../../records/types";
import type { DeviceStore } from "../store";
import { listGroups } from "./groups";

export function readCollections({ db }: DeviceStore, groupId: string): Promise<Collection[]> {
  return liveRecords(db, "collections", "groupId", [groupId]);
}

export interface GroupOutline extends Pick<Group, "id" | "name"> {
  collections: Collection[];
}

/** Everywhere that a find can be saved. */
export async function readGroupOutlines(store: DeviceStore): Promise<GroupOutline[]> {
  const groups = await listGroups(store);
  const ids = groups.map(({ id }) => id);
  const byGroup = groupBy(
    await liveRecords(store.db, "collections", "groupId", ids),
    (each) => each.groupId,
  );
  return groups.map(({ id, name }) => ({ id, name, collections: byGroup.get(id) ?? [] }));
}
