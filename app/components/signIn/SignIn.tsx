import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { useSessionState } from "@/context/session";
import { FIXED_SERVER_URL } from "@/platform/host";
import { recall } from "./remembered";
import type { Remembered } from "./remembered";
import { ServerStep } from "./ServerStep";
import type { SignInLink } from "./signInLink";
import { SignInSteps } from "./SignInSteps";

export function SignIn({ link }: { link: SignInLink }): ReactNode {
  const { data: remembered, isPending } = useQuery({
    queryKey: ["rememberedSignIn"],
    queryFn: recall,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (isPending) return null;
  return <Flow key={`${link.token} ${link.serverUrl}`} link={link} remembered={remembered ?? {}} />;
}

function Flow({ link, remembered }: { link: SignInLink; remembered: Remembered }): ReactNode {
  const state = useSessionState();
  const usual = remembered.serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL;
  const [serverUrl, setServerUrl] = useState(FIXED_SERVER_URL ?? link.serverUrl ?? usual);
  const [isChoosingServer, setChoosingServer] = useState(
    // A link can name any server, so the person sees a new one before typing their address.
    !FIXED_SERVER_URL && !link.token && serverUrl !== usual,
  );
  const [next, setNext] = useState(link.next ?? (link.token ? remembered.next : undefined));

  if (state.phase === "signedIn") return <Redirect href={next ?? "/"} />;
  if (isChoosingServer || !serverUrl) {
    return (
      <ServerStep
        suggestion={serverUrl ?? ""}
        onChosen={(chosen, invitePath) => {
          setServerUrl(chosen);
          setNext(invitePath ?? next);
          setChoosingServer(false);
        }}
      />
    );
  }
  return (
    <SignInSteps
      serverUrl={serverUrl}
      token={link.token}
      next={next}
      hasExpired={state.phase === "signedOut" && state.reason === "expired"}
      onChangeServer={FIXED_SERVER_URL ? undefined : () => setChoosingServer(true)}
    />
  );
}
