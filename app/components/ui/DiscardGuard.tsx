import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useState } from "react";
import type { ReactNode } from "react";
import { useBrowserExits } from "@/platform/browserExits";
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
  const [leave, setLeave] = useState<() => void>();
  const ask = useCallback((goOn: () => void) => setLeave(() => goOn), []);
  usePreventRemove(when, ({ data }) => ask(() => navigation.dispatch(data.action)));
  useBrowserExits(when, ask);

  return (
    <ConfirmSheet
      open={leave !== undefined}
      onClose={() => setLeave(undefined)}
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => leave?.()}
    />
  );
}
