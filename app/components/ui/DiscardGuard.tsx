import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useState } from "react";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import type { Control, FieldValues } from "react-hook-form";
import { useBrowserExits } from "@/platform/browserExits";
import { ConfirmSheet } from "./ConfirmSheet";

interface DiscardGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Whether something that the form doesn't hold has changed. */
  alsoChanged?: boolean;
}

/** Asks before the screen or the browser tab is closed on text that isn't saved. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
  alsoChanged = false,
}: DiscardGuardProps<Values, Output>): ReactNode {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  // Lowered while saving, so that the submit handler can leave the screen.
  const when = (isDirty || alsoChanged) && !isSubmitting && !isSubmitSuccessful;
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
