import type { Topic } from "@finds/core/device/schema";
import type { DeviceStore } from "@finds/core/device/store";
import { keepPreviousData } from "@tanstack/react-query";
import type { QueryKey, UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useLocalQuery } from "./useLocalQuery";

/** A local query for the first rows of a list, and a function that asks for a page more. */
export function useGrowingQuery<Data>(
  key: QueryKey,
  topics: readonly Topic[],
  pageSize: number,
  read: (store: DeviceStore, count: number) => Promise<Data>,
): [UseQueryResult<Data>, grow: () => void] {
  const [count, setCount] = useState(pageSize);
  const query = useLocalQuery([...key, count], topics, (store) => read(store, count), {
    placeholderData: keepPreviousData,
    // Each size is a copy of the one before, so none is worth keeping.
    gcTime: 0,
  });
  return [query, () => setCount(query.isPlaceholderData ? count : count + pageSize)];
}
