import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FindScreen } from "@/components/findDetail/FindScreen";
import { WithFind } from "@/components/findDetail/WithFind";

export default function FindRoute(): ReactNode {
  const { findId } = useLocalSearchParams<{ findId: string }>();
  return <WithFind findId={findId}>{(detail) => <FindScreen {...detail} />}</WithFind>;
}
