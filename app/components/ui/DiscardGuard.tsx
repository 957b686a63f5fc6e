import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { ConfirmSheet } from "./ConfirmSheet";

interface DiscardGuardProps {
  /**
   * With react-hook-form: `isDirty && !isSubmitting && !isSubmitSuccessful`,
   * so that the submit handler can leave the screen.
   */
  when: boolean;
}

/** Asks before the screen or the browser tab is closed on text that isn't saved. */
export function DiscardGuard({ when }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [leave, setLeave] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeave(data.action));

  useEffect(() => {
    if (Platform.OS !== "web" || !when) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [when]);

  return (
    <ConfirmSheet
      open={leave !== undefined}
      onClose={() => setLeave(undefined)}
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => leave && navigation.dispatch(leave)}
    />
  );
}
