import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { GOOGLE, GOOGLE_SCOPES, noToken, redirectValue } from "./providers";
import type { AskProvider, Provider } from "./providers";

/** Only a browser opens the app a second time, in a pop-up. */
export const IS_SIGN_IN_POPUP = false;

const askApple: AskProvider = async (_clientId, nonce) => {
  const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
  const credential = await signInAsync({ nonce, requestedScopes }).catch(
    (error: { code?: string }) => {
      if (error.code === "ERR_REQUEST_CANCELED") return null;
      throw noToken();
    },
  );
  if (!credential) return null;
  const { identityToken, fullName } = credential;
  if (!identityToken) throw noToken();
  const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(" ");
  return { idToken: identityToken, displayName: name || undefined };
};

/** Google lets an installed app use only the code flow, returning to a scheme named as the app is. */
const askGoogle: AskProvider = async (clientId, nonce) => {
  const redirectUri = `${Constants.expoConfig?.ios?.bundleIdentifier}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: GOOGLE_SCOPES,
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const code = redirectValue(await request.promptAsync(GOOGLE), "code");
  if (code === null) return null;
  const extraParams = { code_verifier: request.codeVerifier ?? "" };
  const { idToken } = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, GOOGLE);
  if (!idToken) throw noToken();
  return { idToken };
};

export const ASK_PROVIDER: Partial<Record<Provider, AskProvider>> = {
  google: askGoogle,
  ...(Platform.OS === "ios" && { apple: askApple }),
};
