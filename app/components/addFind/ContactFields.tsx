import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/TextField";
import { pickContact } from "@/platform/contactPicker";
import { enter } from "./findForm";
import type { FindForm } from "./findForm";

export function ContactFields({ form }: { form: FindForm }): ReactNode {
  const { control } = form;
  const picking = useMutation({
    async mutationFn() {
      const contact = await pickContact?.();
      if (!contact) return;
      const { name, phones, emails } = contact;
      enter(form, { contactName: name, phones: phones.join(", "), emails: emails.join(", ") });
    },
  });
  return (
    <>
      {pickContact && (
        <Button
          variant="secondary"
          icon="people-outline"
          label="Choose from contacts"
          onPress={() => picking.mutate()}
        />
      )}
      <ErrorBanner error={picking.error} />
      <FormField control={control} name="contactName" label="Name" autoCapitalize="words" />
      <FormField control={control} name="phones" label="Phone" inputMode="tel" />
      <FormField
        control={control}
        name="emails"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
      />
    </>
  );
}
