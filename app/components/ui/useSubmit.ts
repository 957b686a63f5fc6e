import { ServerRefusal } from "@finds/core/api/http";
import { useMutation } from "@tanstack/react-query";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { errorMessage } from "./errorMessage";

interface Submit {
  submit: () => void;
  isBusy: boolean;
  /** A failure that is no field's fault, for an `ErrorBanner`. */
  error: Error | null;
}

/** Validates, then runs `action` once at a time. Input that the server refuses is `field`'s error. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  field: FieldPath<Values>,
  action: (values: Output) => Promise<unknown>,
): Submit {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      form
        .handleSubmit(action)()
        .catch((failure: unknown) => {
          if (!(failure instanceof ServerRefusal && failure.status === 400)) throw failure;
          form.setError(field, { message: errorMessage(failure) }, { shouldFocus: true });
        }),
  });
  const submit = (): void => {
    if (!isPending) mutate();
  };
  return { submit, isBusy: isPending, error };
}
