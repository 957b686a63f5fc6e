import type { Topic } from "@finds/core/device/schema";
import type { SearchQuery } from "@finds/core/search/query";
import type { SearchResult } from "@finds/core/search/result";
import { search } from "@finds/core/search/search";
import { useLocalQuery } from "@/hooks/useLocalQuery";

/** A write to any of these can change what a search finds. */
export const SEARCHED_TOPICS: Topic[] = [
  "finds",
  "findCollections",
  "collections",
  "reactions",
  "messages",
  "files",
  "memberships",
  "groups",
];

/** Counts for sheets and completions. They are the device's, so they never wait for a network. */
export function useDeviceSearch(query: SearchQuery | null): SearchResult | undefined {
  const { data } = useLocalQuery(
    ["searchCounts", query],
    SEARCHED_TOPICS,
    async ({ db, userId }) => query && search(db, userId, { ...query, sort: "newest", limit: 1 }),
    { placeholderData: (previous) => previous, gcTime: 0 },
  );
  return data ?? undefined;
}
