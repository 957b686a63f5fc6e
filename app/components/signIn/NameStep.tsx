import { userFields } from "@finds/core/records/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/TextField";
import { useSubmit } from "@/components/ui/useSubmit";
import { Step } from "./Step";

interface NameStepProps {
  suggestion: string;
  onSubmit: (displayName: string) => Promise<void>;
}

export function NameStep({ suggestion, onSubmit }: NameStepProps): ReactNode {
  const form = useForm({
    defaultValues: { displayName: suggestion },
    resolver: zodResolver(userFields),
  });
  const { submit, isBusy, error } = useSubmit(form, "displayName", ({ displayName }) =>
    onSubmit(displayName),
  );
  return (
    <Step
      title="What's your name?"
      message="People in your groups see this name, and never your email address or number."
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Name"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} onRetry={submit} />
      <Button label="Continue" busy={isBusy} onPress={submit} />
    </Step>
  );
}
