import type { FindDetail } from "@finds/core/device/reads/finds";
import { changedFields, editedFindSchema, formOfFind } from "@finds/core/finds/form";
import { reviseFind } from "@finds/core/finds/save";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { goBack, Screen } from "@/components/ui/Screen";
import { useSubmit } from "@/components/ui/useSubmit";
import { useDevice } from "@/context/device";
import { DestinationsField } from "./DestinationsField";
import { FindFields } from "./FindFields";
import { localCurrency } from "./findForm";
import { useLinkDetails } from "./useLinkDetails";

export function EditFind(detail: FindDetail): ReactNode {
  const { store } = useDevice();
  // As it was on opening, so that Save writes only what the person changed.
  const [{ find, collectionIds: filedBefore }] = useState(detail);
  const [opened] = useState(() => formOfFind(find, localCurrency()));
  const [filedNow, setFiledNow] = useState(filedBefore);
  const form = useForm({ resolver: zodResolver(editedFindSchema), defaultValues: opened });
  const link = useLinkDetails(form, find.url);

  const { submit, isBusy, error } = useSubmit(form, "title", async () => {
    const changes = changedFields(opened, form.getValues());
    await reviseFind(store, find.id, {
      changes,
      filedBefore,
      filedNow,
      hasDetails: link.state === "read",
    });
    goBack();
  });

  return (
    <Screen
      scroll
      title="Edit find"
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label="Save" busy={isBusy} onPress={submit} />
        </>
      }
    >
      <FindFields form={form} link={link}>
        <DestinationsField
          onlyGroupId={find.groupId}
          value={{ [find.groupId]: filedNow }}
          onChange={(chosen) => setFiledNow(chosen[find.groupId] ?? [])}
        />
      </FindFields>
      <DiscardGuard control={form.control} alsoChanged={filedNow !== filedBefore} />
    </Screen>
  );
}
