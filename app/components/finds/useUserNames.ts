import { readUserNames } from "@finds/core/device/reads/finds";
import { useLocalQuery } from "@/hooks/useLocalQuery";

/** Names by user id, former members included. One read serves every card. */
export function useUserNames(): Record<string, string> {
  return useLocalQuery(["userNames"], ["users"], readUserNames).data ?? {};
}
