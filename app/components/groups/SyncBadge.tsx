import { radius, space } from "@finds/core/look/tokens";
import type { SyncStatus } from "@finds/core/sync/syncer";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import type { IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TONES } from "@/components/ui/tones";
import type { Tone } from "@/components/ui/tones";
import { Touchable } from "@/components/ui/Touchable";
import { useDevice } from "@/context/device";
import { useTheme } from "@/context/theme";
import { useSyncStatus } from "@/hooks/useSyncStatus";

function describe(status: SyncStatus): { text: string; icon: IconName; tone: Tone } {
  const { online, pending, progress, problem } = status;
  if (online === false) {
    const text = pending > 0 ? `Offline · ${pending} pending` : "Offline";
    return { text, icon: "cloud-offline-outline", tone: "neutral" };
  }
  if (progress !== null) {
    const text = `Syncing ${Math.floor(progress * 100)}%`;
    return { text, icon: "cloud-download-outline", tone: "accent" };
  }
  if (pending > 0) {
    return { text: `${pending} pending`, icon: "cloud-upload-outline", tone: "accent" };
  }
  if (problem) return { text: "Not synced", icon: "alert-circle-outline", tone: "danger" };
  if (online === null) return { text: "Connecting", icon: "cloud-outline", tone: "neutral" };
  return { text: "Synced", icon: "cloud-done-outline", tone: "success" };
}

export function SyncBadge(): ReactNode {
  const { colors } = useTheme();
  const { sync } = useDevice();
  const { text, icon, tone } = describe(useSyncStatus());
  const { ink } = TONES[tone];
  return (
    <Touchable
      testID="sync-badge"
      aria-label={`${text}. Sync now`}
      onPress={() => sync.wake()}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={16} color={ink} />
        <Text variant="label" color={ink} style={styles.text}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: "flex-start", justifyContent: "center", maxWidth: "100%" },
  text: { flexShrink: 1 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
});
