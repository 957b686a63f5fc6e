import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { z } from "zod";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { LoadingState } from "@/components/ui/States";
import { timeAgo } from "@/components/ui/timeAgo";
import { useDevice } from "@/context/device";
import { PERSISTED } from "@/device/queryCache";
import { useMinute } from "@/hooks/useMinute";
import { useSyncStatus } from "@/hooks/useSyncStatus";

const PLATFORMS: Record<string, { name: string; icon: IconName }> = {
  ios: { name: "iPhone or iPad", icon: "phone-portrait-outline" },
  android: { name: "Android device", icon: "phone-portrait-outline" },
  web: { name: "Web browser", icon: "globe-outline" },
  extension: { name: "Browser extension", icon: "extension-puzzle-outline" },
};

const devicesShape = z.object({
  devices: z.array(
    z.object({
      id: z.string(),
      platform: z.string(),
      lastSyncAt: z.number().nullable(),
      current: z.boolean(),
    }),
  ),
});

export function DeviceList(): ReactNode {
  const { api } = useDevice();
  const now = useMinute();
  const { online, syncing } = useSyncStatus();
  const [leaving, setLeaving] = useState<{ id: string; name: string }>();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ["devices"],
    queryFn: () => api.call("/devices", { shape: devicesShape }),
    // A tab stays mounted, so this is what asks again when it is opened and after each sync.
    enabled: useIsFocused() && online !== false && !syncing,
    ...PERSISTED,
  });
  const devices = [...(data?.devices ?? [])].sort((a, b) => Number(b.current) - Number(a.current));

  return (
    <>
      <SectionHeader icon="phone-portrait-outline" title="Devices" />
      {online === false ? (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={
            data
              ? "Offline. This list may be out of date."
              : "Your devices show when you're online."
          }
        />
      ) : isPending ? (
        <LoadingState />
      ) : (
        <ErrorBanner error={error} onRetry={refetch} />
      )}
      {data && (
        <Card padding="rows">
          {devices.map(({ id, platform, lastSyncAt, current }) => {
            const { name = platform, icon } = PLATFORMS[platform] ?? {};
            const synced = lastSyncAt
              ? `Last synced ${timeAgo(lastSyncAt, now)}`
              : "Not synced yet";
            return (
              <ListRow
                key={id}
                icon={icon}
                title={current ? `${name} (this device)` : name}
                detail={synced}
                trailing={
                  !current && (
                    <IconButton
                      icon="log-out-outline"
                      label={`Sign out ${name}. ${synced}`}
                      color="quietText"
                      onPress={() => setLeaving({ id, name })}
                    />
                  )
                }
              />
            );
          })}
        </Card>
      )}
      <ConfirmSheet
        open={leaving !== undefined}
        onClose={() => setLeaving(undefined)}
        title={`Sign out “${leaving?.name}”?`}
        message="It stops syncing at once. Changes that it hasn't sent wait there until you sign in again."
        confirmLabel="Sign it out"
        onConfirm={() => api.call(`/devices/${leaving?.id}`, { method: "DELETE" }).finally(refetch)}
      />
    </>
  );
}
