import { systemClock } from "@finds/core/clock";
import { countPending } from "@finds/core/device/outbox";
import type { Day } from "@finds/core/search/language/days";
import type { SearchState } from "@finds/core/search/language/filters";
import { Handover } from "@finds/core/search/language/handover";
import type { Answer } from "@finds/core/search/language/handover";
import { toSearchQuery } from "@finds/core/search/language/toQuery";
import type { SearchQuery } from "@finds/core/search/query";
import type { SearchResult } from "@finds/core/search/result";
import { search } from "@finds/core/search/search";
import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect, useMemo, useSyncExternalStore } from "react";
import { useDevice } from "@/context/device";
import { SEARCHED_TOPICS } from "./useDeviceSearch";

export interface ShownAnswer extends Answer {
  /** The search that `result` is for, which trails the box by a moment. */
  state: SearchState | undefined;
  loadMore: () => void;
  retry: () => void;
}

const statesByQuery = new WeakMap<SearchQuery, SearchState>();

/** Searches while the screen is in front. `state` must keep its identity until it changes. */
export function useAnswer(state: SearchState, today: Day): ShownAnswer {
  const { store, api, sync } = useDevice();
  const { syncer } = sync;
  const isFocused = useIsFocused();

  const handover = useMemo(
    () =>
      new Handover(
        {
          device: (query) => search(store.db, store.userId, query),
          server: (body, signal) => api.call<SearchResult>("/search", { body, signal }),
          serverIsCurrent: async ({ groupIds }) =>
            syncer.status.online !== false &&
            (await countPending(store.db, groupIds ?? undefined)) === 0,
        },
        systemClock,
      ),
    [store, api, syncer],
  );

  // Before the paint, so that the database works while the keystroke is being drawn.
  useLayoutEffect(() => {
    if (!isFocused) return;
    const query: SearchQuery = {
      ...toSearchQuery(state, today),
      insights: ["unjudged", "waysOut"],
    };
    statesByQuery.set(query, state);
    handover.ask(query);
    return () => handover.stop();
  }, [handover, state, today, isFocused]);

  useEffect(() => {
    const subscriptions = [
      store.subscribe(({ topics }) => {
        if (SEARCHED_TOPICS.some((topic) => topics.has(topic))) handover.refresh();
      }),
      syncer.caughtUp.subscribe(() => {
        if (handover.current().from === "device") handover.refresh();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [store, syncer, handover]);

  const answer = useSyncExternalStore(handover.subscribe, handover.current);
  return useMemo(
    () => ({
      ...answer,
      state: answer.query ? statesByQuery.get(answer.query) : undefined,
      loadMore: () => void handover.loadMore(),
      retry: () => handover.refresh(),
    }),
    [answer, handover],
  );
}
