import { createCollection } from "@finds/core/device/actions/collections";
import { collectionFields } from "@finds/core/records/schemas";
import type { Collection } from "@finds/core/records/types";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/Button";
import { errorMessage } from "@/components/ui/errorMessage";
import { Sheet } from "@/components/ui/Sheet";
import { FormField } from "@/components/ui/TextField";
import { useDevice } from "@/context/device";

interface NameSheetProps {
  title: string;
  name?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function CollectionNameSheet(props: NameSheetProps): ReactNode {
  const { title, name = "", submitLabel, onSubmit, onClose } = props;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(collectionFields),
    defaultValues: { name },
  });
  const submit = handleSubmit((values) =>
    onSubmit(values.name).then(onClose, (error) =>
      setError("name", { message: errorMessage(error) }),
    ),
  );
  return (
    <Sheet open title={title} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Collection name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      <Button label={submitLabel} busy={formState.isSubmitting} onPress={() => submit()} />
    </Sheet>
  );
}

interface NewCollectionProps {
  groupId: string;
  parent?: Collection;
  onCreated?: (collection: Collection) => void;
  onClose: () => void;
}

export function NewCollectionSheet({
  groupId,
  parent,
  onCreated,
  onClose,
}: NewCollectionProps): ReactNode {
  const { store } = useDevice();
  return (
    <CollectionNameSheet
      title={parent ? `New collection in “${parent.name}”` : "New collection"}
      submitLabel="Create"
      onSubmit={(name) =>
        createCollection(store, { groupId, parentId: parent?.id ?? null, name }).then(onCreated)
      }
      onClose={onClose}
    />
  );
}
