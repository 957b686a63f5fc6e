import { fitsUnder, subtreeOf } from "@finds/core/collections/tree";
import type { CollectionNode } from "@finds/core/collections/tree";
import {
  deleteCollection,
  moveCollection,
  renameCollection,
  reorderCollections,
} from "@finds/core/device/actions/collections";
import { collectionFields } from "@finds/core/records/schemas";
import { memo, useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { NameSheet } from "@/components/ui/NameSheet";
import { Sheet } from "@/components/ui/Sheet";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { NewCollectionSheet } from "./NewCollectionSheet";
import { CollectionRow } from "./CollectionRow";
import type { Tree } from "./useCollections";

interface CollectionMenuProps {
  node: CollectionNode;
  tree: Tree;
  onDeleted?: () => void;
}

type Step = "menu" | "add" | "rename" | "move" | "delete";

export const CollectionMenu = memo(function CollectionMenu(props: CollectionMenuProps): ReactNode {
  const [step, setStep] = useState<Step | null>(null);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${props.node.collection.name}`}
        color="quietText"
        onPress={() => setStep("menu")}
      />
      {step && <MenuSheet {...props} step={step} onStep={setStep} />}
    </>
  );
});

interface MenuSheetProps extends CollectionMenuProps {
  step: Step;
  onStep: (step: Step | null) => void;
}

function MenuSheet({ node, tree, onDeleted, step, onStep }: MenuSheetProps): ReactNode {
  const { store } = useDevice();
  const { collection } = node;
  const { id, name, groupId } = collection;
  const close = (): void => onStep(null);
  const siblings = [...tree.values()].filter((each) => each.parent === node.parent);
  const place = siblings.indexOf(node);

  function shift(by: number): void {
    const ids = siblings.filter((each) => each !== node).map((each) => each.collection.id);
    ids.splice(place + by, 0, id);
    reorderCollections(store, ids).catch(showError);
  }

  if (step === "add")
    return <NewCollectionSheet groupId={groupId} parent={collection} onClose={close} />;
  if (step === "move") return <MoveCollectionSheet node={node} tree={tree} onClose={close} />;
  if (step === "rename") {
    return (
      <NameSheet
        open
        rule={collectionFields.shape.name}
        title="Rename collection"
        name={name}
        saveLabel="Rename"
        onSave={(typed) => renameCollection(store, id, typed)}
        onClose={close}
      />
    );
  }
  if (step === "delete") {
    const below = node.children.length > 0 ? "Its sub-collections go with it. " : "";
    return (
      <ConfirmSheet
        open
        onClose={close}
        title={`Delete “${name}”?`}
        message={`${below}No find is deleted: those in no other collection move to Unsorted.`}
        confirmLabel="Delete collection"
        onConfirm={() => deleteCollection(store, id).then(onDeleted)}
      />
    );
  }
  return (
    <ActionSheet
      open
      onClose={close}
      title={name}
      actions={[
        { label: "Add sub-collection", icon: "add", onPress: () => onStep("add") },
        { label: "Rename", icon: "create-outline", onPress: () => onStep("rename") },
        place > 0 && { label: "Move up", icon: "arrow-up", onPress: () => shift(-1) },
        place < siblings.length - 1 && {
          label: "Move down",
          icon: "arrow-down",
          onPress: () => shift(1),
        },
        { label: "Move into…", icon: "folder-open-outline", onPress: () => onStep("move") },
        { label: "Delete", icon: "trash-outline", danger: true, onPress: () => onStep("delete") },
      ]}
    />
  );
}

function MoveCollectionSheet({
  node,
  tree,
  onClose,
}: CollectionMenuProps & { onClose: () => void }): ReactNode {
  const { store } = useDevice();
  const own = new Set(subtreeOf(node));
  const parents = [null, ...tree.values()].filter((parent) => !parent || !own.has(parent));

  function move(parent: CollectionNode | null): void {
    onClose();
    if (parent === node.parent) return;
    moveCollection(store, node.collection.id, parent?.collection.id ?? null).catch(showError);
  }

  return (
    <Sheet open title={`Move “${node.collection.name}” into`} onClose={onClose}>
      <View>
        {parents.map((parent) => (
          <CollectionRow
            key={parent?.collection.id ?? "top"}
            icon={parent ? "folder-outline" : "home-outline"}
            title={parent?.collection.name ?? "Top level"}
            detail={fitsUnder(node, parent) ? undefined : "Too many levels"}
            disabled={!fitsUnder(node, parent)}
            depth={parent ? parent.depth + 1 : 0}
            selected={parent === node.parent}
            onPress={() => move(parent)}
          />
        ))}
      </View>
    </Sheet>
  );
}
