import type { UnsentFinds } from "@finds/core/device/reads/finds";
import { useMemo } from "react";
import { useUnsentFinds } from "./FindStatus";
import { useUserNames } from "./useUserNames";

export interface CardLookups {
  names: Record<string, string>;
  unsent: UnsentFinds | undefined;
}

/** What every card of a list needs. The list reads it, since a query in each card is slow. */
export function useCardLookups(): CardLookups {
  const names = useUserNames();
  const unsent = useUnsentFinds();
  return useMemo(() => ({ names, unsent }), [names, unsent]);
}
