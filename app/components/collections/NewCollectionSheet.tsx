import { createCollection } from "@finds/core/device/actions/collections";
import { collectionFields } from "@finds/core/records/schemas";
import type { Collection } from "@finds/core/records/types";
import type { ReactNode } from "react";
import { NameSheet } from "@/components/ui/NameSheet";
import { useDevice } from "@/context/device";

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
    <NameSheet
      open
      title={parent ? `New collection in “${parent.name}”` : "New collection"}
      rule={collectionFields.shape.name}
      saveLabel="Create"
      onSave={(name) =>
        createCollection(store, { groupId, parentId: parent?.id ?? null, name }).then(onCreated)
      }
      onClose={onClose}
    />
  );
}
