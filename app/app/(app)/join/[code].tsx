import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { InvitePreview } from "@/components/invites/InvitePreview";
import { OpenInAppButton } from "@/components/signIn/OpenInAppButton";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";

export default function JoinRoute(): ReactNode {
  const { code, server } = useLocalSearchParams<{ code: string; server?: string }>();
  return (
    <Screen title="Join a group" scroll>
      <InvitePreview code={code} origin={server} />
      <OpenInAppButton path={`/join/${encodeURIComponent(code)}`} />
      <Button variant="plain" label="Enter another code" onPress={() => router.replace("/join")} />
    </Screen>
  );
}
