import { listMembers } from "@finds/core/device/reads/groups";
import type { Member } from "@finds/core/device/reads/groups";
import { useLocalQuery } from "./useLocalQuery";

const NOBODY: Member[] = [];

/** Empty while it loads. */
export function useMembers(groupId: string): Member[] {
  const members = useLocalQuery(["members", groupId], ["memberships", "users"], (store) =>
    listMembers(store, groupId),
  );
  return members.data ?? NOBODY;
}
