import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { OpenInAppButton } from "./OpenInAppButton";
import { Step } from "./Step";

interface LinkStepProps {
  serverUrl: string;
  token: string;
  onSubmit: () => Promise<void>;
  onBack: () => void;
}

/** It waits for a press, since a mail scanner that runs the page would use the link up. */
export function LinkStep({ serverUrl, token, onSubmit, onBack }: LinkStepProps): ReactNode {
  const signIn = useMutation({ mutationFn: onSubmit });
  return (
    <Step title="Almost there" message={`This link signs you in to ${new URL(serverUrl).host}.`}>
      <ErrorBanner error={signIn.error} />
      <Button label="Sign in" busy={signIn.isPending} onPress={() => signIn.mutate()} />
      <OpenInAppButton path="/sign-in" token={token} />
      <Button variant="plain" label="Get a new code" onPress={onBack} />
    </Step>
  );
}
