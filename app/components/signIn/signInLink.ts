import { parseServerAddress } from "@finds/core/links/serverAddress";

type SignInParams = Partial<Record<"next" | "server" | "token" | "#", string>>;

export interface SignInLink {
  /** From a mailed link. */
  token?: string;
  /** Named by an invite or a mailed link that opened the phone app. */
  serverUrl?: string;
  next?: string;
}

const valueIn = (query: string | undefined, name: string): string | undefined =>
  new URLSearchParams(query).get(name) ?? undefined;

export function readSignInLink(params: SignInParams): SignInLink {
  // Only a path inside the app: "//host" and "/\host" would lead to another site.
  const next = /^\/[a-z]/i.test(params.next ?? "") ? params.next : undefined;
  const server = parseServerAddress(params.server ?? valueIn(next?.split("?")[1], "server") ?? "");
  return {
    token: params.token ?? valueIn(params["#"], "token"),
    serverUrl: server.ok ? server.url : undefined,
    next,
  };
}
