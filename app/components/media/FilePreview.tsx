import { space } from "@finds/core/look/tokens";
import type { FileRecord } from "@finds/core/records/types";
import { findTypeFor, formatSize, isPicture } from "@finds/core/uploads/fileTypes";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FIND_KINDS } from "@/components/finds/findKinds";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { showError } from "@/components/ui/Toast";
import { HAND_OVER_LABEL, handOver } from "@/platform/files";
import { DocumentView, readText } from "@/platform/viewers";
import { AudioPlayer, VideoPlayer } from "./Players";
import { useOpenedFile } from "./useOpenedFile";
import type { FileState } from "./useOpenedFile";
import { WidePicture } from "./WidePicture";

const DOCUMENT_HEIGHT = 420;
const LONGEST_TEXT_BYTES = 1024 * 1024;

/** Also for HTML, which is shown as its source and never runs. */
function TextExcerpt({ uri }: { uri: string }): ReactNode {
  const { data } = useQuery({
    queryKey: ["fileText", uri],
    queryFn: async () => (await readText(uri)).slice(0, 4000),
    networkMode: "always",
    gcTime: 0,
  });
  return (
    <Text selectable variant="caption" numberOfLines={20} style={styles.excerpt}>
      {data}
    </Text>
  );
}

function Content({ file, uri }: { file: FileRecord; uri: string }): ReactNode {
  if (file.mime.startsWith("text/"))
    return file.sizeBytes <= LONGEST_TEXT_BYTES && <TextExcerpt uri={uri} />;
  const kind = findTypeFor(file.mime);
  if (kind === "video") return <VideoPlayer uri={uri} />;
  if (kind === "audio") return <AudioPlayer uri={uri} />;
  return kind === "document" && <DocumentView uri={uri} file={file} height={DOCUMENT_HEIGHT} />;
}

function progressOf(state: FileState): string | null {
  if (state.phase === "notUploaded") return "Not uploaded yet";
  if (state.phase !== "loading") return null;
  return state.share === null ? "Opening…" : `Downloading ${Math.round(state.share * 100)}%`;
}

export function FilePreview({ file, title }: { file: FileRecord; title: string }): ReactNode {
  const state = useOpenedFile(file);
  const uri = state.phase === "ready" ? state.uri : null;
  return (
    <Card padding="none">
      {isPicture(file.mime) && <WidePicture sources={[uri, file.thumbnail]} label={title} />}
      {uri && <Content file={file} uri={uri} />}
      <View style={styles.footer}>
        <ListRow
          icon={FIND_KINDS[findTypeFor(file.mime)].icon}
          title={file.name ?? "File"}
          detail={[formatSize(file.sizeBytes), progressOf(state)].filter(Boolean).join(" · ")}
          trailing={
            state.phase === "offered" ? (
              <Button variant="plain" label="Open" onPress={state.download} />
            ) : (
              uri && (
                <Button
                  variant="plain"
                  label={HAND_OVER_LABEL}
                  onPress={() => handOver(uri, file).catch(showError)}
                />
              )
            )
          }
        />
        {state.phase === "failed" && <ErrorBanner error={state.error} onRetry={state.retry} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  excerpt: { margin: space.lg, marginBottom: 0 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
