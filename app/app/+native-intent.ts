/** These links carry no route: expo-share-intent and expo-auth-session read them themselves. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!/^[\w.-]+:\/*(dataUrl=|oauthredirect)/.test(path)) return path;
  return initial ? "/" : null;
}
