import { useRoute } from "expo-router";

/**
 * The route's parameters as they were given, the first of each name. Use it for free text and
 * addresses: `useLocalSearchParams` decodes them a second time, turning "%26" into "&".
 */
export function useExactParams(): Partial<Record<string, string>> {
  const params: [string, string | string[]][] = Object.entries(useRoute().params ?? {});
  return Object.fromEntries(params.map(([name, value]) => [name, [value].flat()[0]]));
}
