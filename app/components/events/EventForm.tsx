import { eventForm } from "@finds/core/events/eventForm";
import type { EventDetails, EventFormValues } from "@finds/core/events/eventForm";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { Screen } from "@/components/ui/Screen";
import { FormField } from "@/components/ui/TextField";
import { useSubmit } from "@/components/ui/useSubmit";
import { AttachmentsField } from "./AttachmentsField";
import { PlaceField } from "./PlaceField";
import { TimeFields } from "./TimeFields";

export interface EventFormStart {
  groupId: string;
  values: EventFormValues;
  findIds: string[];
}

interface EventFormProps {
  isNew: boolean;
  start: EventFormStart;
  save: (details: EventDetails, findIds: string[]) => Promise<{ id: string }>;
  onSaved: (eventId: string) => void;
}

export function EventForm({ isNew, start, save, onSaved }: EventFormProps): ReactNode {
  const form = useForm({ resolver: zodResolver(eventForm), defaultValues: start.values });
  const [findIds, setFindIds] = useState(start.findIds);
  const { submit, isBusy, error } = useSubmit(form, "title", async (details) =>
    onSaved((await save(details, findIds)).id),
  );

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={isNew ? "Create event" : "Save"} busy={isBusy} onPress={submit} />
    </>
  );
  return (
    <Screen title={isNew ? "New event" : "Edit event"} scroll footer={footer}>
      <DiscardGuard control={form.control} alsoChanged={findIds !== start.findIds} />
      <FormField control={form.control} name="title" label="Title" />
      <PlaceField form={form} isNew={isNew} />
      <TimeFields form={form} />
      <FormField control={form.control} name="description" label="Description" multiline />
      <AttachmentsField groupId={start.groupId} findIds={findIds} onChange={setFindIds} />
    </Screen>
  );
}
