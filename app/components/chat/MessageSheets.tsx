import { deleteMessage } from "@finds/core/device/actions/messages";
import type { ThreadMessage } from "@finds/core/device/reads/messages";
import type { ReactNode } from "react";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { copyText } from "@/components/ui/copyText";
import { useDevice } from "@/context/device";

export interface MessageChoice {
  message: ThreadMessage;
  step: "options" | "delete";
}

interface MessageSheetsProps {
  choice: MessageChoice | null;
  onChoose: (choice: MessageChoice | null) => void;
}

/** One pair of sheets serves a whole thread. */
export function MessageSheets({ choice, onChoose }: MessageSheetsProps): ReactNode {
  const { store } = useDevice();
  if (!choice) return null;
  const { message, step } = choice;
  const close = (): void => onChoose(null);
  return (
    <>
      <ActionSheet
        open={step === "options"}
        onClose={close}
        title={message.isOwn ? "Your message" : `From ${message.author.displayName}`}
        actions={[
          { label: "Copy text", icon: "copy-outline", onPress: () => copyText(message.text) },
          message.mayDelete && {
            label: "Delete",
            icon: "trash-outline",
            danger: true,
            onPress: () => onChoose({ message, step: "delete" }),
          },
        ]}
      />
      <ConfirmSheet
        open={step === "delete"}
        onClose={close}
        title="Delete this message?"
        message={
          message.state === "sent"
            ? "It will be deleted for everyone in the group."
            : "It won't be sent."
        }
        confirmLabel="Delete message"
        onConfirm={() => deleteMessage(store, message.id)}
      />
    </>
  );
}
