import { Slot } from "expo-router";
import type { ReactNode } from "react";
import { AppFrame } from "@/components/frame/AppFrame";
import { SessionGate } from "@/components/frame/SessionGate";
import { ShareReceiver } from "@/components/shares/ShareReceiver";
import { IS_SIGN_IN_POPUP } from "@/platform/identity/askProviders";

export { CrashScreen as ErrorBoundary } from "@/components/frame/CrashScreen";

export default function RootLayout(): ReactNode {
  if (IS_SIGN_IN_POPUP) return null;
  return (
    <AppFrame>
      <SessionGate>
        <Slot />
        <ShareReceiver />
      </SessionGate>
    </AppFrame>
  );
}
