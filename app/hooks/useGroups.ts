import { listGroups, readGroup } from "@finds/core/device/reads/groups";
import type { Group } from "@finds/core/records/types";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalQuery } from "./useLocalQuery";

const TOPICS = ["groups", "memberships"] as const;

/** The person's groups, by name. */
export function useGroups(): UseQueryResult<Group[]> {
  return useLocalQuery(["groups"], TOPICS, listGroups);
}

/** Null when the person isn't in it. */
export function useGroup(groupId: string): UseQueryResult<Group | null> {
  return useLocalQuery(["group", groupId], TOPICS, (store) => readGroup(store, groupId));
}
