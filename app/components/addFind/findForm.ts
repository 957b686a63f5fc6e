import type { FindContent, FindFormValues } from "@finds/core/finds/form";
import { isCurrency } from "@finds/core/money/currencies";
import { getLocales } from "expo-localization";
import type { UseFormReturn } from "react-hook-form";

export type FindForm = UseFormReturn<FindFormValues, unknown, FindContent>;

/** Sets fields as if the person had typed them. */
export function enter(form: FindForm, values: Partial<FindFormValues>): void {
  const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
  for (const [field, value] of Object.entries(values)) {
    form.setValue(field as keyof FindFormValues, value, options);
  }
}

export function localCurrency(): string {
  const code = getLocales()[0]?.currencyCode ?? "";
  return isCurrency(code) ? code : "EUR";
}
