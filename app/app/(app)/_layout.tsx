import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { FindsBackground } from "@/components/finds/FindsBackground";
import { SignInRedirect } from "@/components/frame/SignInRedirect";
import { DeviceProvider } from "@/context/device";
import { useSessionState } from "@/context/session";

export default function SignedInLayout(): ReactNode {
  const state = useSessionState();
  if (state.phase === "signedOut") return <SignInRedirect comeBack={state.reason !== "chosen"} />;
  if (state.phase !== "signedIn") return null;
  return (
    <DeviceProvider device={state.device}>
      <FindsBackground />
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </BottomSheetModalProvider>
    </DeviceProvider>
  );
}
