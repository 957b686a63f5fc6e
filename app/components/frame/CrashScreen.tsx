import type { ErrorBoundaryProps } from "expo-router";
import { hide } from "expo-splash-screen";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { ErrorState } from "@/components/ui/States";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hide(), []);
  return (
    <Screen variant="bare">
      <ErrorState error={error} onRetry={retry} />
    </Screen>
  );
}
