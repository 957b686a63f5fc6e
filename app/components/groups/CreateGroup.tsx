import { createGroup } from "@finds/core/device/actions/groups";
import { groupFields } from "@finds/core/records/schemas";
import type { Group } from "@finds/core/records/types";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { ContactPicker } from "@/components/invites/ContactPicker";
import type { Invitee } from "@/components/invites/invitee";
import { InviteSheet } from "@/components/invites/InviteSheet";
import { PickedPeople } from "@/components/invites/PickedPeople";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { FormField } from "@/components/ui/TextField";
import { useSubmit } from "@/components/ui/useSubmit";
import { useDevice } from "@/context/device";

const openGroup = (group: Group): void => router.replace(`/groups/${group.id}`);

export function CreateGroup(): ReactNode {
  const { store } = useDevice();
  const [people, setPeople] = useState<Invitee[]>([]);
  const [invitingTo, setInvitingTo] = useState<Group | null>(null);
  const form = useForm({ defaultValues: { name: "" }, resolver: zodResolver(groupFields) });
  const { isSubmitting } = form.formState;

  const share = useSubmit(form, "name", async ({ name }) =>
    setInvitingTo(await createGroup(store, name)),
  );
  const create = useSubmit(form, "name", async ({ name }) =>
    (people.length > 0 ? setInvitingTo : openGroup)(await createGroup(store, name)),
  );

  return (
    <Screen
      title="New group"
      scroll
      footer={<Button label="Create" busy={isSubmitting} onPress={create.submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Lisbon trip"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={create.submit}
      />
      <ErrorBanner error={create.error ?? share.error} />
      <SectionHeader icon="people-outline" title="People" />
      <Text color="quietText">People join by an invite, which you can send now or later.</Text>
      <PickedPeople picked={people} onChange={setPeople} />
      <ContactPicker
        picked={people}
        onChange={setPeople}
        fallback={
          <Button
            variant="secondary"
            icon="link-outline"
            label="Share invite link"
            disabled={isSubmitting}
            onPress={share.submit}
          />
        }
      />
      <InviteSheet
        group={invitingTo}
        people={people}
        onClose={() => invitingTo && openGroup(invitingTo)}
      />
      <DiscardGuard control={form.control} alsoChanged={people.length > 0} />
    </Screen>
  );
}
