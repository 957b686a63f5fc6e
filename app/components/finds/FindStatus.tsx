import { readUnsentFinds } from "@finds/core/device/reads/finds";
import type { UnsentFinds } from "@finds/core/device/reads/finds";
import { radius, space } from "@finds/core/look/tokens";
import type { Find } from "@finds/core/records/types";
import { useSyncExternalStore } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import type { TouchableProps } from "@/components/ui/Touchable";
import { Text } from "@/components/ui/Text";
import { showError } from "@/components/ui/Toast";
import { TONES } from "@/components/ui/tones";
import type { Tone } from "@/components/ui/tones";
import { useTheme } from "@/context/theme";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { useTransfers } from "./useTransfers";

export type FindStatus = "synced" | "pending" | "uploading" | "failed";

export function statusOf({ id, fileId }: Find, unsent: UnsentFinds | undefined): FindStatus {
  if (!unsent) return "synced";
  const { findIds, uploads } = unsent;
  const upload = fileId && uploads[fileId];
  if (upload === "failed") return "failed";
  if (findIds[id]) return "pending";
  return upload === "pending" ? "uploading" : "synced";
}

export function useUnsentFinds(): UnsentFinds | undefined {
  return useLocalQuery(["unsentFinds"], ["outbox", "uploads"], readUnsentFinds).data;
}

export function useFindStatus(find: Find): FindStatus {
  return statusOf(find, useUnsentFinds());
}

function Badge({ icon, label, tone }: { icon: IconName; label: string; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const { ink, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={14} color={ink} />
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </View>
  );
}

function UploadBadge({ fileId }: { fileId: string }): ReactNode {
  const { uploads } = useTransfers();
  const share = useSyncExternalStore(uploads.progressChanged.subscribe, () =>
    uploads.progressOf(fileId),
  );
  const label = share === null ? "Waiting to upload" : `Uploading ${Math.round(share * 100)}%`;
  return <Badge icon="cloud-upload-outline" label={label} tone="accent" />;
}

export function StatusBadge({ find, status }: { find: Find; status: FindStatus }): ReactNode {
  if (status === "pending") return <Badge icon="time-outline" label="Pending" tone="accent" />;
  if (status === "failed")
    return <Badge icon="alert-circle-outline" label="Upload failed" tone="danger" />;
  return status === "uploading" && find.fileId && <UploadBadge fileId={find.fileId} />;
}

export function RetryUploadButton(props: {
  fileId: string;
  style?: TouchableProps["style"];
}): ReactNode {
  const { uploads } = useTransfers();
  return (
    <IconButton
      icon="refresh"
      label="Retry upload"
      color="danger"
      style={props.style}
      onPress={() => uploads.retry(props.fileId).catch(showError)}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
