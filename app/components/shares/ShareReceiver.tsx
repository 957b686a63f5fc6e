import type { Share } from "@finds/core/finds/shares";
import { router } from "expo-router";
import { useShareIntent } from "expo-share-intent";
import type { ShareIntent } from "expo-share-intent";
import { useEffect, useEffectEvent } from "react";
import { showError, showToast } from "@/components/ui/Toast";
import { addIncomingShares, readIncomingShares } from "./incomingShares";

/** It reads `text`, since the library's `webUrl` cuts addresses at a comma or an accent. */
function sharesIn({ files, text, meta }: ShareIntent): Share[] {
  if (!files?.length) return [{ text: text ?? "", title: meta?.title }];
  return files.map(({ path, fileName, mimeType, size }) => ({
    file: { uri: path, name: fileName, mime: mimeType, sizeBytes: size ?? 0 },
  }));
}

const openShares = (): void => router.navigate("/share");

/** Takes what other apps share, signed in or not, and opens Add Find on it. */
export function ShareReceiver(): null {
  const { hasShareIntent, shareIntent, resetShareIntent, error } = useShareIntent({
    resetOnBackground: false,
  });
  const reset = useEffectEvent(() => resetShareIntent());

  useEffect(() => {
    if (!hasShareIntent) return;
    addIncomingShares(sharesIn(shareIntent)).then(() => {
      reset();
      openShares();
    }, showError);
  }, [hasShareIntent, shareIntent]);

  useEffect(() => {
    readIncomingShares().then((waiting) => waiting.length > 0 && openShares(), showError);
  }, []);

  useEffect(() => {
    if (error) showToast("That couldn't be shared to Finds. Try adding it from here.");
  }, [error]);
  return null;
}
