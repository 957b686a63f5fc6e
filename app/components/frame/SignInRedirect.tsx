import { Redirect, usePathname, useRootNavigationState, useSegments } from "expo-router";
import { findFocusedRoute } from "expo-router/react-navigation";
import { useState } from "react";
import type { ReactNode } from "react";

/** The router's own href decodes parameters twice, which would change a shared address. */
function useOpenedHref(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const query = Object.entries(findFocusedRoute(useRootNavigationState())?.params ?? {})
    .filter(([name, value]) => typeof value === "string" && name !== "screen")
    .filter(([name]) => !segments.includes(`[${name}]`))
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return query.length > 0 ? `${pathname}?${query.join("&")}` : pathname;
}

/** Goes to Sign-in, which can then come back to the link, invite or share that was opened. */
export function SignInRedirect({ comeBack }: { comeBack: boolean }): ReactNode {
  const [opened] = useState(useOpenedHref());
  const params = comeBack && opened !== "/" ? { next: opened } : {};
  return <Redirect href={{ pathname: "/sign-in", params }} />;
}
