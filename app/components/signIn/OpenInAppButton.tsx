import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";

/**
 * Hands a link over from a phone's browser. A phone opens an app for a web address only if the app
 * was built for that host, and Finds can be on any host.
 */
export function OpenInAppButton(props: { path: string; token?: string }): ReactNode {
  if (Platform.OS !== "web" || !/Android|iPhone|iPad/.test(navigator.userAgent)) return null;
  const { path, token } = props;
  const query = new URLSearchParams({ server: location.origin, ...(token && { token }) });
  return (
    <Button
      variant="plain"
      icon="phone-portrait-outline"
      label="Open in the Finds app"
      onPress={() => location.assign(`finds:/${path}?${query.toString()}`)}
    />
  );
}
