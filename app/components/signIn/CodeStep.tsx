import { text } from "@finds/core/records/fields";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/TextField";
import { showToast } from "@/components/ui/Toast";
import { useSubmit } from "@/components/ui/useSubmit";
import type { CodeSent } from "./authCalls";
import { Step } from "./Step";

interface CodeStepProps {
  sent: CodeSent;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

const codeForm = z.object({ code: text("Code", 32) });

function whereItWent({ channel, sentTo, printed }: CodeSent): string {
  if (printed) return `Enter the six-digit code for ${sentTo}.`;
  if (channel === "phone") return `We sent a six-digit code to ${sentTo}.`;
  return `We sent a link and a six-digit code to ${sentTo}. Either one signs you in.`;
}

export function CodeStep({ sent, onSubmit, onResend, onBack }: CodeStepProps): ReactNode {
  const form = useForm({ defaultValues: { code: "" }, resolver: zodResolver(codeForm) });
  const { submit, isBusy, error } = useSubmit(form, "code", ({ code }) => onSubmit(code));
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      form.reset();
      showToast(sent.printed ? "New code printed" : "New code sent");
    },
  });
  return (
    <Step title="Enter your code" message={whereItWent(sent)}>
      {sent.printed && (
        <Banner
          icon="terminal-outline"
          message="The code is printed in the server's terminal."
          detail={`This server isn't set up to send ${sent.channel === "email" ? "mail" : "texts"}.`}
        />
      )}
      <FormField
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} onRetry={submit} />
      <ErrorBanner error={resend.error} />
      <Button label="Sign in" busy={isBusy} onPress={submit} />
      <View style={styles.otherWays}>
        <Button
          variant="plain"
          label={sent.channel === "email" ? "Change address" : "Change number"}
          onPress={onBack}
        />
        <Button
          variant="plain"
          label="Send a new code"
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      </View>
    </Step>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, lineHeight: 30, letterSpacing: 6 },
  otherWays: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
