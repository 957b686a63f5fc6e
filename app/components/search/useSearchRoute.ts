import { dayOf } from "@finds/core/search/language/days";
import { withFilters } from "@finds/core/search/language/filters";
import type { SearchState } from "@finds/core/search/language/filters";
import { parseSearch } from "@finds/core/search/language/parse";
import { printSearch } from "@finds/core/search/language/print";
import { NO_VOCABULARY } from "@finds/core/search/language/vocabulary";
import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { useDevice } from "@/context/device";
import { useExactParams } from "@/hooks/useExactParams";

/** `q` is a printed search. The other two open Search scoped, and are then folded into `q`. */
type SearchParams = Partial<Record<"q" | "groupId" | "collectionId", string>>;

/** A change of route draws every navigator again, which must not land between two keys. */
const WRITE_PAUSE_MS = 800;

export function useRouteSearch(): SearchState {
  const { q = "", groupId, collectionId } = useExactParams();
  const { store } = useDevice();
  return useMemo(() => {
    const context = { vocabulary: NO_VOCABULARY, today: dayOf(store.now()) };
    const scope = [groupId && `group:${groupId}`, collectionId && `in:${collectionId}`];
    const { text, filters } = parseSearch(String(q), context);
    return { text, filters: withFilters(filters, parseSearch(scope.join(" "), context).filters) };
  }, [store, q, groupId, collectionId]);
}

/** Keeps the route and the screen on the same search. Returns a function that writes it now. */
export function useSearchInRoute(
  inRoute: SearchState,
  onScreen: SearchState,
  show: (state: SearchState) => void,
): (state: SearchState) => void {
  const navigation = useNavigation<{ setParams(params: SearchParams): void }>();
  const written = useRef(printSearch(inRoute));

  const write = useMemo(
    () => (state: SearchState) => {
      const q = printSearch(state);
      if (q === written.current) return;
      written.current = q;
      navigation.setParams({ q: q || undefined, groupId: undefined, collectionId: undefined });
    },
    [navigation],
  );

  const follow = useEffectEvent((state: SearchState) => {
    if (printSearch(state) === written.current) return;
    written.current = printSearch(state);
    show(state);
  });
  useEffect(() => follow(inRoute), [inRoute]);

  useEffect(() => {
    const timer = setTimeout(() => write(onScreen), WRITE_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [write, onScreen]);

  return write;
}
