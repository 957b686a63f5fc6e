import { parseServerAddress } from "@finds/core/links/serverAddress";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/TextField";
import { useSubmit } from "@/components/ui/useSubmit";
import { fetchMethods } from "./authCalls";
import { Step, WELCOME } from "./Step";

interface ServerStepProps {
  suggestion: string;
  /** `invitePath` is there when an invite link was pasted. */
  onChosen: (serverUrl: string, invitePath?: string) => void;
}

export function ServerStep({ suggestion, onChosen }: ServerStepProps): ReactNode {
  const form = useForm({ defaultValues: { address: suggestion } });
  const { submit, isBusy, error } = useSubmit(form, "address", async ({ address }) => {
    const server = parseServerAddress(address);
    if (!server.ok) return form.setError("address", { message: server.message });
    await fetchMethods(server.url);
    onChosen(server.url, /\/join\/\w+/.exec(address)?.[0]);
  });
  return (
    <Step {...WELCOME}>
      <FormField
        control={form.control}
        name="address"
        label="Server address"
        hint="Where your groups live. You can also paste an invite link."
        placeholder="finds.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} onRetry={submit} />
      <Button label="Continue" busy={isBusy} onPress={submit} />
    </Step>
  );
}
