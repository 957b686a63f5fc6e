import { AuthRequest } from "expo-auth-session";
import type { AuthRequestConfig } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { GOOGLE, GOOGLE_SCOPES, redirectValue } from "./providers";
import type { AskProvider, Provider } from "./providers";

const APPLE = { authorizationEndpoint: "https://appleid.apple.com/auth/authorize" };

/** The provider sends its pop-up back to the app, which only hands the answer to its opener. */
export const IS_SIGN_IN_POPUP =
  window.opener !== null && maybeCompleteAuthSession().type === "success";

function inPopup(provider: typeof APPLE, config: Partial<AuthRequestConfig>): AskProvider {
  return async (clientId, nonce) => {
    const request = new AuthRequest({
      ...config,
      clientId,
      redirectUri: `${location.origin}/sign-in`,
      usePKCE: false,
      extraParams: { nonce, response_mode: "fragment" },
    });
    const idToken = redirectValue(await request.promptAsync(provider), "id_token");
    return idToken === null ? null : { idToken };
  };
}

export const ASK_PROVIDER: Partial<Record<Provider, AskProvider>> = {
  google: inPopup(GOOGLE, { responseType: "id_token", scopes: GOOGLE_SCOPES }),
  // Apple answers in the fragment only when it is asked for no name or email.
  apple: inPopup(APPLE, { responseType: "code id_token" }),
};
