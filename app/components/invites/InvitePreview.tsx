import { ServerRefusal } from "@finds/core/api/http";
import { space } from "@finds/core/look/tokens";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { Avatar } from "@/components/ui/Avatar";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LoadingState } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { useDevice } from "@/context/device";
import type { TypedInvite } from "./typedInvite";

const previewShape = z.object({ groupName: z.string(), groupId: z.string().optional() });
const joinedShape = z.object({ groupId: z.string() });

export function InvitePreview({ code, origin }: TypedInvite): ReactNode {
  const { api, sync, serverUrl } = useDevice();
  const path = `/invites/${encodeURIComponent(code)}`;
  const preview = useQuery({
    queryKey: ["invite", code],
    queryFn: () => api.call(path, { shape: previewShape }),
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  const join = useMutation({
    async mutationFn() {
      // An unsent leave must reach the server first, or it would undo this.
      await sync.syncer.sync();
      const { groupId } = await api.call(`${path}/join`, { method: "POST", shape: joinedShape });
      void sync.syncer.sync();
      return groupId;
    },
    onSuccess: (groupId) => router.replace(`/groups/${groupId}`),
  });

  if (preview.isError) {
    const status = preview.error instanceof ServerRefusal ? preview.error.status : 0;
    if (status === 404 && origin && origin !== serverUrl) {
      const message = `This invite is for ${origin}, and you're signed in to ${serverUrl}.`;
      return <Banner tone="danger" message={message} detail="Sign in to that server to use it." />;
    }
    const retry = status === 404 || status === 410 ? undefined : preview.refetch;
    return <ErrorBanner error={preview.error} onRetry={retry} />;
  }
  if (preview.isPending) return <LoadingState label="Looking for the group…" />;

  const { groupName, groupId } = preview.data;
  return (
    <>
      <Card style={styles.card}>
        <Avatar person={{ displayName: groupName }} shape="tile" size={72} />
        <Text role="heading" aria-level={2} variant="heading" centered style={styles.name}>
          {groupName}
        </Text>
        <Text color="quietText" centered>
          {groupId
            ? "You're in this group already."
            : "Its members will see your name and what you add."}
        </Text>
      </Card>
      <ErrorBanner error={join.error} />
      <Button
        label={groupId ? "Open group" : "Join"}
        busy={join.isPending}
        onPress={() => join.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.sm, paddingVertical: space.xl },
  name: { width: "100%" },
});
