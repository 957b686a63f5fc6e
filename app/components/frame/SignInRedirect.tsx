import { Redirect, useUnstableGlobalHref } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";

/** Goes to Sign-in, which can then come back to the link, invite or share that was opened. */
export function SignInRedirect({ comeBack }: { comeBack: boolean }): ReactNode {
  const [opened] = useState(useUnstableGlobalHref());
  const params = comeBack && opened !== "/" ? { next: opened } : {};
  return <Redirect href={{ pathname: "/sign-in", params }} />;
}
