import type { Topic } from "@finds/core/device/schema";
import type { DeviceStore } from "@finds/core/device/store";
import { useQuery } from "@tanstack/react-query";
import type { QueryKey, QueryMeta, UseQueryOptions, UseQueryResult } from "@tanstack/react-query";
import { useDevice } from "@/context/device";

/** What makes any kind of query a local one: fresh until a commit touches one of its topics. */
export function localQueryOptions(
  key: QueryKey,
  topics: readonly Topic[],
): { queryKey: QueryKey; meta: QueryMeta; staleTime: number } {
  return { queryKey: ["local", ...key], meta: { topics }, staleTime: Infinity };
}

/** `read` must not resolve to undefined. */
export function useLocalQuery<Data>(
  key: QueryKey,
  topics: readonly Topic[],
  read: (store: DeviceStore) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, "queryKey" | "queryFn" | "meta">,
): UseQueryResult<Data> {
  const { store } = useDevice();
  return useQuery({ ...localQueryOptions(key, topics), queryFn: () => read(store), ...options });
}
