import { readUserNames } from "@finds/core/device/reads/finds";
import { useLocalQuery } from "@/hooks/useLocalQuery";

const NO_NAMES = {};

/** Names by user id, former members included. */
export function useUserNames(): Record<string, string> {
  return useLocalQuery(["userNames"], ["users"], readUserNames).data ?? NO_NAMES;
}
