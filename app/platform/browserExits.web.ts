import { useIsFocused } from "expo-router";
import { useEffect } from "react";

/** Guards what the router can't: closing the tab, and the browser's own Back button. */
export function useBrowserExits(isGuarded: boolean, ask: (goOn: () => void) => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isGuarded) return undefined;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });

    function holdBack(event: NavigateEvent): void {
      const isBack = event.navigationType === "traverse" && event.userInitiated;
      if (!isBack || !event.cancelable || !isFocused) return;
      event.preventDefault();
      ask(() => window.navigation.traverseTo(event.destination.key));
    }
    // Older browsers lack this API, and there Back leaves without a question.
    window.navigation?.addEventListener("navigate", holdBack, { signal });
    return () => listening.abort();
  }, [isGuarded, isFocused, ask]);
}
