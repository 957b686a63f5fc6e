import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { ErrorBanner } from "./Banner";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import type { SheetProps } from "./SheetParts";
import { FormField } from "./TextField";
import { useSubmit } from "./useSubmit";

interface NameSheetProps extends Pick<SheetProps, "open" | "onClose" | "title"> {
  name?: string;
  rule: z.ZodString;
  saveLabel?: string;
  /** The sheet closes once it resolves. If it throws, the sheet says why. */
  onSave: (name: string) => Promise<unknown>;
}

export function NameSheet({ open, title, ...form }: NameSheetProps): ReactNode {
  return (
    <Sheet open={open} title={title} onClose={form.onClose}>
      <NameForm {...form} />
    </Sheet>
  );
}

function NameForm(props: Omit<NameSheetProps, "open" | "title">): ReactNode {
  const { name = "", rule, saveLabel = "Save", onSave, onClose } = props;
  const form = useForm({
    defaultValues: { name },
    resolver: zodResolver(z.object({ name: rule })),
  });
  const { submit, isBusy, error } = useSubmit(form, "name", async (values) => {
    await onSave(values.name);
    onClose();
  });
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button label={saveLabel} busy={isBusy} onPress={submit} />
    </>
  );
}
