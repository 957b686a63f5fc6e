import type { Attachment } from "@finds/core/finds/save";
import { space } from "@finds/core/look/tokens";
import { formatSize } from "@finds/core/uploads/fileTypes";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Picture } from "@/components/finds/FindPicture";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { attach, captureWithCamera, pickFile, pickFromGallery } from "@/platform/pickers";
import type { Picked } from "@/platform/pickers";
import { enter } from "./findForm";
import type { FindForm } from "./findForm";
import { RecordButton } from "./RecordButton";

interface AttachmentFieldProps {
  form: FindForm;
  attachment: Attachment | null;
  onChange: (attachment: Attachment | null) => void;
}

export function AttachmentField({ form, attachment, onChange }: AttachmentFieldProps): ReactNode {
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  const { fieldState } = useController({ control, name: "fileName" });

  function change(next: Attachment | null): void {
    onChange(next);
    enter(form, { fileName: next?.name ?? "" });
  }
  const { mutate: choose, error } = useMutation({
    async mutationFn(pick: () => Promise<Picked | null>) {
      const picked = await pick();
      if (picked) change(await attach(picked));
    },
  });

  if (attachment) {
    return (
      <Card padding="rows">
        <ListRow
          leading={<Picture type={type} uri={attachment.thumbnail} size={56} />}
          title={attachment.name}
          detail={formatSize(attachment.sizeBytes)}
          trailing={
            <IconButton icon="close" label="Remove the file" onPress={() => change(null)} />
          }
        />
      </Card>
    );
  }

  const media = type === "photo" ? "images" : type === "video" && "videos";
  return (
    <View style={{ gap: space.sm }}>
      {type === "audio" && <RecordButton onPick={choose} />}
      {media ? (
        <>
          <Button
            variant="secondary"
            icon="images-outline"
            label="Choose from gallery"
            onPress={() => choose(() => pickFromGallery(media))}
          />
          <Button
            variant="secondary"
            icon="camera-outline"
            label="Use the camera"
            onPress={() => choose(() => captureWithCamera(media))}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          icon="folder-open-outline"
          label="Choose a file"
          onPress={() => choose(() => pickFile(type === "audio" ? "audio/*" : undefined))}
        />
      )}
      <ErrorBanner error={error} />
      {!error && fieldState.error?.message && (
        <Banner tone="danger" message={fieldState.error.message} />
      )}
    </View>
  );
}
