import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen variant="bare">
      <EmptyState
        icon="compass-outline"
        title="There's nothing here"
        message="The link may be incomplete or out of date."
        action={{ label: "Go to Groups", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
