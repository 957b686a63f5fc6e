import { Api, SignedOut } from "@finds/core/api/client";
import type { SessionStorage } from "@finds/core/api/client";
import type { ServerAddress } from "@finds/core/api/http";
import { systemClock } from "@finds/core/clock";
import { storedSession } from "./stored";
import type { Account } from "./stored";

const sessionStorage: SessionStorage = {
  read: () => storedSession.getValue(),
  write: (session) => storedSession.setValue(session),
};

export function serverAt(baseUrl: string): ServerAddress {
  return { baseUrl, clock: systemClock, fetch: (input, init) => fetch(input, init) };
}

/** The API with a live token. Throws `SignedOut` when the account has no session. */
export function apiFor(account: Account): Promise<Api> {
  // The popup and the worker share one refresh token, so they take turns to use it.
  return navigator.locks.request("session", async () => {
    const session = await storedSession.getValue();
    if (session?.userId !== account.userId) throw new SignedOut();
    const api = new Api(serverAt(account.server), sessionStorage, session);
    await api.token();
    return api;
  });
}
