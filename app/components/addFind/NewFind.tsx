import { blankFindForm, FILE_TYPES, newFindSchema } from "@finds/core/finds/form";
import type { FindFormValues } from "@finds/core/finds/form";
import { saveFinds } from "@finds/core/finds/save";
import type { Attachment, Destinations } from "@finds/core/finds/save";
import { Refusal } from "@finds/core/refusal";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FIND_KINDS } from "@/components/finds/findKinds";
import { useTransfers } from "@/components/finds/useTransfers";
import { isTaggingLocation, recordFoundLocation } from "@/components/places/foundLocation";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { Screen } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/Toast";
import { useSubmit } from "@/components/ui/useSubmit";
import { useDevice } from "@/context/device";
import { useGroups } from "@/hooks/useGroups";
import { AlreadySaved } from "./AlreadySaved";
import { AttachmentField } from "./AttachmentField";
import { DestinationsField } from "./DestinationsField";
import { FindFields } from "./FindFields";
import { localCurrency } from "./findForm";
import { useLinkDetails } from "./useLinkDetails";

interface NewFindProps {
  prefill: Partial<FindFormValues> & Pick<FindFormValues, "type">;
  /** Without them, a person's only group is ticked, also if it arrives after the form has opened. */
  destinations?: Destinations;
  attachment?: Attachment | null;
  shareKey?: string;
  subtitle?: string;
  /** Takes the place of leaving the screen while the form is untouched. */
  onBack?: () => void;
  onSaved: (groupId: string) => unknown;
}

export function NewFind(props: NewFindProps): ReactNode {
  const { prefill, shareKey, onSaved } = props;
  const { store } = useDevice();
  const { files } = useTransfers();
  const [chosen, setDestinations] = useState(props.destinations);
  const [firstGroup, ...otherGroups] = useGroups().data ?? [];
  const destinations =
    chosen ?? (firstGroup && otherGroups.length === 0 ? { [firstGroup.id]: [] } : {});
  const [attachment, setAttachment] = useState(props.attachment ?? null);
  const form = useForm({
    resolver: zodResolver(newFindSchema),
    defaultValues: {
      ...blankFindForm(prefill.type, localCurrency()),
      fileName: attachment?.name ?? "",
      ...prefill,
    },
  });
  const { isDirty } = form.formState;
  const link = useLinkDetails(form);
  const groupIds = Object.keys(destinations);

  const { submit, isBusy, error } = useSubmit(form, "title", async (content) => {
    const [groupId] = groupIds;
    if (!groupId) throw new Refusal("invalid", "Choose a group under “Save to”.");
    const hasDetails = link.state === "read";
    const keepGps = await isTaggingLocation(store);
    const finds = await saveFinds(store, files, {
      content,
      destinations,
      attachment,
      keepGps,
      hasDetails,
      shareKey,
    });
    recordFoundLocation(
      store,
      finds.map(({ id }) => id),
    );
    showToast(finds.length > 1 ? `Saved to ${finds.length} groups` : "Saved");
    await onSaved(groupId);
  });

  return (
    <Screen
      scroll
      title={`Add ${FIND_KINDS[prefill.type].label.toLowerCase()}`}
      subtitle={props.subtitle}
      onBack={isDirty ? undefined : props.onBack}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label="Save" busy={isBusy} onPress={submit} />
        </>
      }
    >
      {FILE_TYPES.includes(prefill.type) && (
        <AttachmentField form={form} attachment={attachment} onChange={setAttachment} />
      )}
      <FindFields form={form} link={link}>
        <DestinationsField value={destinations} onChange={setDestinations} />
        {link.url && <AlreadySaved url={link.url} groupIds={groupIds} />}
      </FindFields>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
