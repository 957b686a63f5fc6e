import { liveRecords } from "../../db/records";
import { groupBy } from "../../lists";
import type { Collection, Group } from "../../records/types";
import type { DeviceStore } from "../store";

export function readCollections({ db }: DeviceStore, groupId: string): Promise<Collection[]> {
  return liveRecords(db, "collections", "groupId", [groupId]);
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
