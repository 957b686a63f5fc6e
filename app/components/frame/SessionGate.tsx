import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/ui/States";
import { useSession, useSessionState } from "@/context/session";

void preventAutoHideAsync();

/** Shows its children once it is known who, if anyone, is signed in. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const state = useSessionState();
  const restart = (): void => void session.start();

  useEffect(() => {
    if (state.phase !== "starting") hide();
  }, [state.phase]);

  if (state.phase === "signedIn" || state.phase === "signedOut") return children;
  return (
    <Screen variant="bare">
      {state.phase === "starting" && <LoadingState />}
      {state.phase === "failed" && <ErrorState error={state.error} onRetry={restart} />}
      {state.phase === "takenOver" && (
        <EmptyState
          icon="browsers-outline"
          title="Finds is open in another tab"
          message="It works in one tab at a time. Everything you saved is there."
          action={{ label: "Use it here", onPress: restart }}
        />
      )}
    </Screen>
  );
}
