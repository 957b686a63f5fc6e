import { deleteFind } from "@finds/core/device/actions/finds";
import type { FindDetail } from "@finds/core/device/reads/finds";
import { router } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { MoveFindSheet } from "@/components/collections/MoveFindSheet";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { copyText } from "@/components/ui/copyText";
import { IconButton } from "@/components/ui/IconButton";
import { goBack } from "@/components/ui/Screen";
import { useDevice } from "@/context/device";

export function FindMenu({ find, mayEdit }: FindDetail): ReactNode {
  const { store } = useDevice();
  const [sheet, setSheet] = useState<"menu" | "move" | "delete">();
  const close = (): void => setSheet(undefined);
  const { id, url } = find;
  return (
    <>
      {mayEdit && (
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => router.push(`/finds/${id}/edit`)}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setSheet("menu")}
      />
      <ActionSheet
        open={sheet === "menu"}
        onClose={close}
        title={find.title}
        actions={[
          {
            label: "Move to a collection",
            icon: "folder-outline",
            onPress: () => setSheet("move"),
          },
          url !== null && {
            label: "Copy link",
            icon: "copy-outline",
            onPress: () => copyText(url),
          },
          mayEdit && {
            label: "Delete",
            icon: "trash-outline",
            danger: true,
            onPress: () => setSheet("delete"),
          },
        ]}
      />
      {sheet === "move" && <MoveFindSheet find={find} onClose={close} />}
      <ConfirmSheet
        open={sheet === "delete"}
        onClose={close}
        title="Delete this find?"
        message="It goes for everyone in the group, with its comments and reactions. This can't be undone."
        confirmLabel="Delete find"
        onConfirm={() => deleteFind(store, id).then(goBack)}
      />
    </>
  );
}
