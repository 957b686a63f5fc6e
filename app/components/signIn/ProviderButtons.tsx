import { radius } from "@finds/core/look/tokens";
import { useMutation } from "@tanstack/react-query";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/theme";
import { ASK_PROVIDER } from "@/platform/identity/askProviders";
import type { Provider } from "@/platform/identity/providers";
import type { SignInMethods } from "./authCalls";

interface ProviderButtonsProps {
  methods: SignInMethods;
  onToken: (proof: object) => Promise<void>;
}

const LABELS = { apple: "Continue with Apple", google: "Continue with Google" };

/** The server lists Apple's ids with the iOS app's first and the web's second. */
function clientIdFor(provider: Provider, { apple, google }: SignInMethods): string | undefined {
  if (provider === "apple") return apple?.clientIds[Platform.OS === "web" ? 1 : 0];
  return google?.[Platform.OS as "ios" | "android" | "web"] ?? undefined;
}

export function ProviderButtons({ methods, onToken }: ProviderButtonsProps): ReactNode {
  const { scheme } = useTheme();
  const offered = (["apple", "google"] as const).flatMap((provider) => {
    const [ask, clientId] = [ASK_PROVIDER[provider], clientIdFor(provider, methods)];
    return ask && clientId ? [{ provider, ask, clientId }] : [];
  });
  const signIn = useMutation({
    async mutationFn({ provider, ask, clientId }: (typeof offered)[number]) {
      // The token holds only the hash, so a stolen token is no use without this value.
      const nonce = randomUUID();
      const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const token = await ask(clientId, hash);
      if (token) await onToken({ ...token, provider, nonce });
    },
  });

  if (offered.length === 0) return null;
  return (
    <>
      <Text variant="caption" color="quietText" centered>
        or
      </Text>
      {offered.map((offer) =>
        offer.provider === "apple" && Platform.OS === "ios" ? (
          <AppleAuthenticationButton
            key={offer.provider}
            testID="apple-button"
            buttonType={AppleAuthenticationButtonType.CONTINUE}
            buttonStyle={AppleAuthenticationButtonStyle[scheme === "dark" ? "WHITE" : "BLACK"]}
            cornerRadius={radius.tile}
            style={{ height: 48 }}
            onPress={() => signIn.mutate(offer)}
          />
        ) : (
          <Button
            key={offer.provider}
            variant="secondary"
            icon={`logo-${offer.provider}`}
            label={LABELS[offer.provider]}
            busy={signIn.isPending && signIn.variables.provider === offer.provider}
            onPress={() => signIn.mutate(offer)}
          />
        ),
      )}
      <ErrorBanner error={signIn.error} />
    </>
  );
}
