import { Slot } from "expo-router";
import type { ReactNode } from "react";
import { AppFrame } from "@/components/frame/AppFrame";
import { SessionGate } from "@/components/frame/SessionGate";

export { CrashScreen as ErrorBoundary } from "@/components/frame/CrashScreen";

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <SessionGate>
        <Slot />
      </SessionGate>
    </AppFrame>
  );
}
