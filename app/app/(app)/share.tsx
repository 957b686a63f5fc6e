import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SharedFind } from "@/components/shares/SharedFind";
import { WaitingShares } from "@/components/shares/WaitingShares";

export default function ShareRoute(): ReactNode {
  const params = useLocalSearchParams();
  const [url, text, title] = [params.url, params.text, params.title].map(
    (value) => [value].flat()[0],
  );
  if (!url && !text) return <WaitingShares />;
  return <SharedFind share={{ url, text, title }} onDone={(next) => router.replace(next)} />;
}
