import { subtreeOf } from "@finds/core/collections/tree";
import { collectionIdsOf } from "@finds/core/device/reads/finds";
import { reviseFind } from "@finds/core/finds/save";
import type { Collection, Find } from "@finds/core/records/types";
import { useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { showError, showToast } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { tick } from "@/platform/haptics";
import { NewCollectionSheet } from "./NewCollectionSheet";
import { CollectionRow } from "./CollectionRow";
import { useCollectionTree } from "./useCollections";

interface MoveFindSheetProps {
  find: Find;
  /** The collection that it is seen in. It stays in any collection outside that one. */
  within?: string;
  onClose: () => void;
}

export function MoveFindSheet({ find, within, onClose }: MoveFindSheetProps): ReactNode {
  const { store } = useDevice();
  const [isNaming, setNaming] = useState(false);
  const tree = useCollectionTree(find.groupId).data;
  const filed = useLocalQuery(["filings", find.id], ["findCollections", "collections"], () =>
    collectionIdsOf(store, find.id),
  ).data;
  if (!tree || !filed) return null;

  const seenIn = tree.get(within ?? "");
  const inView = seenIn && subtreeOf(seenIn).map((node) => node.collection.id);
  const from = filed.filter((id) => inView?.includes(id) ?? true);

  function move(to: Collection | null): void {
    tick();
    onClose();
    // Unsorted means in no collection at all.
    const filings = to
      ? { filedBefore: from, filedNow: [to.id] }
      : { filedBefore: filed ?? [], filedNow: [] };
    reviseFind(store, find.id, { changes: {}, ...filings }).then(
      () => showToast(`Moved to ${to?.name ?? "Unsorted"}`),
      showError,
    );
  }

  if (isNaming)
    return <NewCollectionSheet groupId={find.groupId} onCreated={move} onClose={onClose} />;
  return (
    <Sheet open title={`Move “${find.title}” to`} onClose={onClose}>
      <View>
        {[...tree.values()].map(({ collection, depth }) => (
          <CollectionRow
            key={collection.id}
            title={collection.name}
            detail={filed.includes(collection.id) ? "Here now" : undefined}
            depth={depth}
            onPress={() => move(collection)}
          />
        ))}
        <CollectionRow
          icon="file-tray-outline"
          title="Unsorted"
          detail={filed.length === 0 ? "Here now" : undefined}
          onPress={() => move(null)}
        />
      </View>
      <Button
        variant="secondary"
        icon="add"
        label="New collection"
        onPress={() => setNaming(true)}
      />
    </Sheet>
  );
}
