import { dismissNotice, listNotices } from "@finds/core/device/notices";
import { space } from "@finds/core/look/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { showError } from "@/components/ui/Toast";
import { useDevice } from "@/context/device";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { useReloadForNewRelease } from "@/platform/host";
import { copyText } from "@/components/ui/copyText";

const SHOWN_AT_ONCE = 3;
const PREVIEW_LENGTH = 140;

function preview(text: string): string {
  return `“${text.slice(0, PREVIEW_LENGTH)}${text.length > PREVIEW_LENGTH ? "…" : ""}”`;
}

/** What sync undid or can't do, and a new release. With a `groupId`, only that group's notices. */
export function Notices({ groupId }: { groupId?: string }): ReactNode {
  const { store, sync } = useDevice();
  const { problem } = useSyncStatus();
  const reload = useReloadForNewRelease();
  const { data: notices = [] } = useLocalQuery(["notices"], ["notices"], listNotices);
  return (
    <View>
      {reload && !groupId && (
        <Banner
          message="A new version of Finds is ready."
          action={{ label: "Reload", onPress: reload }}
          style={styles.notice}
        />
      )}
      {problem && (
        <Banner
          tone="danger"
          message={problem}
          detail="Your changes are kept on this device."
          action={{ label: "Try again", onPress: () => sync.wake() }}
          style={styles.notice}
        />
      )}
      {notices
        .filter((notice) => !groupId || notice.groupId === groupId)
        .slice(0, groupId ? 1 : SHOWN_AT_ONCE)
        .map(({ id, message, lostText }) => (
          <Banner
            key={id}
            message={message}
            detail={lostText ? preview(lostText) : undefined}
            action={lostText ? { label: "Copy", onPress: () => copyText(lostText) } : undefined}
            onDismiss={() => void dismissNotice(store, id).catch(showError)}
            style={styles.notice}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: space.md } });
