import { liveRecords, storedVersion } from "../../db/records";
import type { Group } from "../../records/types";
import { ownerMembership } from "../../rules/settle";
import { purgeGroup } from "../purge";
import type { DeviceStore } from "../store";

export async function renameSelf(store: DeviceStore, displayName: string): Promise<void> {
  await store.write((draft) => draft.edit("users", draft.userId, { displayName }));
}

export function createGroup(store: DeviceStore, name: string): Promise<Group> {
  return store.write(async (draft) => {
    const fields = { name, ownerId: draft.userId, createdAt: draft.now };
    const group = await draft.create("groups", fields);
    await draft.writer.put("memberships", [ownerMembership(group)]);
    return group;
  });
}

export function renameGroup(store: DeviceStore, groupId: string, name: string): Promise<Group> {
  return store.write((draft) => draft.edit("groups", groupId, { name }));
}

export function deleteGroup(store: DeviceStore, groupId: string): Promise<void> {
  return store.write(async (draft) => {
    await draft.remove("groups", groupId);
    const record = await storedVersion(draft.tx, "groups", groupId);
    if (!record) return;
    await purgeGroup(draft, groupId);
    // The tombstone stays, so that the delete is sent again if the server is restored.
    await draft.writer.put("groups", [record]);
    await draft.queue([{ table: "groups", record }]);
  });
}

export function removeMember(store: DeviceStore, groupId: string, userId: string): Promise<void> {
  return store.write(async (draft) => {
    const memberships = await liveRecords(draft.tx, "memberships", "groupId", [groupId]);
    for (const { id } of memberships.filter((membership) => membership.userId === userId)) {
      await draft.remove("memberships", id);
    }
  });
}

/** The group is hidden at once, and purged when the server has taken what was still unsent. */
export function leaveGroup(store: DeviceStore, groupId: string): Promise<void> {
  return removeMember(store, groupId, store.userId);
}
