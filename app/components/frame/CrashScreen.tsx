import type { ErrorBoundaryProps } from "expo-router";
import { hide } from "expo-splash-screen";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { ErrorState } from "@/components/ui/States";
import { ThemeProvider } from "@/context/theme";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hide(), []);
  return (
    <ThemeProvider>
      <Screen variant="bare">
        <ErrorState error={error} onRetry={retry} />
      </Screen>
    </ThemeProvider>
  );
}
