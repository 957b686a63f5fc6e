import { router } from "expo-router";
import type { ReactNode } from "react";
import { SharedFind } from "@/components/shares/SharedFind";
import { WaitingShares } from "@/components/shares/WaitingShares";
import { useExactParams } from "@/hooks/useExactParams";

export default function ShareRoute(): ReactNode {
  const { url, text, title } = useExactParams();
  if (!url && !text) return <WaitingShares />;
  return <SharedFind share={{ url, text, title }} onDone={(next) => router.replace(next)} />;
}
