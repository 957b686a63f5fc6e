import { text } from "@finds/core/records/fields";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { FormField } from "@/components/ui/TextField";
import { useSubmit } from "@/components/ui/useSubmit";
import type { Channel, CodeSent } from "./authCalls";
import { Step, WELCOME } from "./Step";

const CHANNELS = [
  { value: "email", label: "Email" },
  { value: "phone", label: "Phone" },
] as const;

const FIELDS = {
  email: {
    label: "Email address",
    placeholder: "you@example.org",
    inputMode: "email",
    autoComplete: "email",
  },
  phone: {
    label: "Phone number",
    placeholder: "+351 912 345 678",
    inputMode: "tel",
    autoComplete: "tel",
  },
} as const;

interface AddressStepProps {
  /** What the last code went to, for a person who comes back to correct it. */
  previous?: CodeSent;
  notice?: string;
  onSubmit: (channel: Channel, to: string) => Promise<void>;
  /** Other ways to sign in. */
  children: ReactNode;
}

export function AddressStep({ previous, notice, onSubmit, children }: AddressStepProps): ReactNode {
  const [channel, setChannel] = useState(previous?.channel ?? "email");
  const form = useForm<Partial<Record<Channel, string>>>({
    defaultValues: previous && { [previous.channel]: previous.sentTo },
    resolver: zodResolver(z.object({ [channel]: text(FIELDS[channel].label, 254) })),
  });
  const { submit, isBusy, error } = useSubmit(form, channel, (values) =>
    onSubmit(channel, values[channel] ?? ""),
  );
  return (
    <Step {...WELCOME}>
      {notice ? <Banner message={notice} /> : null}
      <SegmentedControl
        label="Sign in with"
        options={CHANNELS}
        value={channel}
        onChange={setChannel}
      />
      <FormField
        key={channel}
        control={form.control}
        name={channel}
        {...FIELDS[channel]}
        hint="New here? This makes your account too."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} onRetry={submit} />
      <Button label="Send code" busy={isBusy} onPress={submit} />
      {children}
    </Step>
  );
}
