import { EVENT_TOPICS, listEvents, readEvent } from "@finds/core/device/reads/events";
import type { EventDetail, EventList } from "@finds/core/device/reads/events";
import type { UseQueryResult } from "@tanstack/react-query";
import { useGrowingQuery } from "@/hooks/useGrowingQuery";
import { useLocalQuery } from "@/hooks/useLocalQuery";

const PAGE_SIZE = 50;

export function useEvents(groupId: string): [UseQueryResult<EventList>, showMore: () => void] {
  const [query, grow] = useGrowingQuery(
    ["events", groupId],
    EVENT_TOPICS,
    PAGE_SIZE,
    (store, count) => listEvents(store, groupId, count),
  );
  return [query, () => query.data?.hasMore && grow()];
}

export function useEvent(eventId: string): UseQueryResult<EventDetail | null> {
  return useLocalQuery(["event", eventId], [...EVENT_TOPICS, "groups", "reactions"], (store) =>
    readEvent(store, eventId),
  );
}
