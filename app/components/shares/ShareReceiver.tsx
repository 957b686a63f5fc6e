import { useLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { ShareIntentModule } from "expo-share-intent";
import { useEffect } from "react";
import { Platform } from "react-native";
import { showError, showToast } from "@/components/ui/Toast";
import { sharesIn } from "./deliveredShares";
import { addIncomingShares, readIncomingShares } from "./incomingShares";
import { SHARE_LINK } from "./shareLink";

const openShares = (): void => router.navigate("/share");
const sayUnshared = (): void =>
  showToast("That couldn't be shared to Finds. Try adding it from here.");

/** iOS keeps a share under `key` until it is cleared. */
async function receive(delivered: unknown, key: string | undefined): Promise<void> {
  const shares = await sharesIn(delivered);
  if (shares.length === 0) return sayUnshared();
  await addIncomingShares(shares);
  if (key) await ShareIntentModule?.clearShareIntent(key);
  openShares();
}

/** Takes what other apps share, signed in or not, and opens Add Find on it. */
export function ShareReceiver(): null {
  const link = useLinkingURL() ?? "";

  useEffect(() => {
    const [, key] = SHARE_LINK.exec(link) ?? [];
    const subscriptions = [
      ShareIntentModule?.addListener("onError", sayUnshared),
      ShareIntentModule?.addListener("onChange", ({ value }) => {
        receive(value, key).catch(sayUnshared);
      }),
    ];
    // Android holds the share that started the app until asked, and sends later ones by itself.
    if (key || Platform.OS === "android") ShareIntentModule?.getShareIntent(link);
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  }, [link]);

  useEffect(() => {
    readIncomingShares().then((waiting) => waiting.length > 0 && openShares(), showError);
  }, []);
  return null;
}
