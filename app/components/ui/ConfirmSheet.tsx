import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorBanner } from "./Banner";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import type { SheetProps } from "./SheetParts";
import { Text } from "./Text";

interface ConfirmSheetProps extends Pick<SheetProps, "open" | "onClose" | "title"> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet waits for it, then closes. If it throws, the sheet stays and says why. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const confirm = useMutation({ mutationFn: async () => onConfirm(), onSuccess: sheet.onClose });
  const close = (): void => {
    confirm.reset();
    sheet.onClose();
  };
  return (
    <Sheet {...sheet} onClose={close}>
      <Text color="quietText">{message}</Text>
      <ErrorBanner error={confirm.error} />
      <Button
        label={confirmLabel}
        variant="danger"
        busy={confirm.isPending}
        onPress={() => confirm.mutate()}
      />
      <Button label={cancelLabel} variant="secondary" onPress={close} />
    </Sheet>
  );
}
