import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useSession } from "@/context/session";
import { AddressStep } from "./AddressStep";
import { fetchMethods, prove, sendCode } from "./authCalls";
import type { Channel, CodeSent, Proven } from "./authCalls";
import { CodeStep } from "./CodeStep";
import { DemoStep } from "./DemoStep";
import { LinkStep } from "./LinkStep";
import { NameStep } from "./NameStep";
import { OpenInAppButton } from "./OpenInAppButton";
import { ProviderButtons } from "./ProviderButtons";
import { remember } from "./remembered";

type Stage =
  | { name: "address"; previous?: CodeSent }
  | { name: "link"; token: string }
  | { name: "code"; sent: CodeSent }
  | { name: "name"; reply: Proven; suggestion: string };

interface SignInStepsProps {
  serverUrl: string;
  token?: string;
  next?: string;
  hasExpired: boolean;
  onChangeServer?: () => void;
}

const RETRY_METHODS_MS = 5000;

export function SignInSteps(props: SignInStepsProps): ReactNode {
  const { serverUrl, token, next, hasExpired, onChangeServer } = props;
  const session = useSession();
  const [stage, setStage] = useState<Stage>(token ? { name: "link", token } : { name: "address" });
  const { data: methods } = useQuery({
    queryKey: ["signInMethods", serverUrl],
    queryFn: () => fetchMethods(serverUrl),
    refetchInterval: ({ state }) => (state.data ? false : RETRY_METHODS_MS),
    gcTime: 0,
  });
  const invitePath = next && /^\/join\/\w+/.exec(next)?.[0];

  async function send(channel: Channel, to: string): Promise<void> {
    await remember({ serverUrl, next });
    setStage({ name: "code", sent: await sendCode(serverUrl, channel, to) });
  }

  async function signIn(way: "verify" | "oauth", proof: object): Promise<void> {
    const reply = await prove(serverUrl, way, proof);
    await remember({ serverUrl });
    if (!reply.isNewAccount) return session.signIn({ serverUrl, reply });
    setStage({ name: "name", reply, suggestion: way === "oauth" ? reply.user.displayName : "" });
  }

  if (methods?.demo) return <DemoStep serverUrl={serverUrl} />;
  switch (stage.name) {
    case "link":
      return (
        <LinkStep
          serverUrl={serverUrl}
          token={stage.token}
          onSubmit={() => signIn("verify", { token: stage.token })}
          onBack={() => setStage({ name: "address" })}
        />
      );
    case "code": {
      const { channel, sentTo } = stage.sent;
      return (
        <CodeStep
          sent={stage.sent}
          onSubmit={(code) => signIn("verify", { [channel]: sentTo, code })}
          onResend={() => send(channel, sentTo)}
          onBack={() => setStage({ name: "address", previous: stage.sent })}
        />
      );
    }
    case "name":
      return (
        <NameStep
          suggestion={stage.suggestion}
          onSubmit={(displayName) => session.signIn({ serverUrl, reply: stage.reply, displayName })}
        />
      );
    case "address":
      return (
        <AddressStep
          previous={stage.previous}
          notice={
            hasExpired
              ? "Your session has ended. Sign in again, and your unsent changes will sync."
              : invitePath && "You've been invited to a group. Sign in to join it."
          }
          onSubmit={send}
        >
          {methods && (
            <ProviderButtons methods={methods} onToken={(proof) => signIn("oauth", proof)} />
          )}
          {invitePath ? <OpenInAppButton path={invitePath} /> : null}
          {onChangeServer && (
            <Button
              variant="plain"
              label={`Change server (${new URL(serverUrl).host})`}
              onPress={onChangeServer}
            />
          )}
        </AddressStep>
      );
  }
}
