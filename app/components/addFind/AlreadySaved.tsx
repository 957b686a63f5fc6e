import { findsOfPage } from "@finds/core/links/findsOfPage";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { useLocalQuery } from "@/hooks/useLocalQuery";

export function AlreadySaved({ url, groupIds }: { url: string; groupIds: string[] }): ReactNode {
  // It doesn't follow writes, or Save would flash a notice about the find that it has just made.
  const { data = [] } = useLocalQuery(
    ["findsOfPage", url, groupIds],
    [],
    (store) => findsOfPage(store.db, groupIds, url),
    { gcTime: 0 },
  );
  return data.map(({ id, title, groupName }) => (
    <Banner
      key={id}
      message={`Already saved in ${groupName}`}
      detail={title}
      action={{ label: "Open", onPress: () => router.push(`/finds/${id}`) }}
    />
  ));
}
